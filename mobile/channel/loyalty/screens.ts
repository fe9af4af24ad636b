export { LoyaltySettingsScreen } from './LoyaltySettingsScreen';
