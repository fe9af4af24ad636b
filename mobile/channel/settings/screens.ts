export { ChannelProfileScreen } from './ChannelProfileScreen';
export { ChannelSettingsScreen } from './ChannelSettingsScreen';
export { NewChannelScreen } from './NewChannelScreen';
