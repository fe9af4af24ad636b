export { DeleteAccountScreen } from './deletion/DeleteAccountScreen';
export { DeleteChannelScreen } from './deletion/DeleteChannelScreen';
export { AboutScreen } from './profile/AboutScreen';
export { EditProfileScreen } from './profile/EditProfileScreen';
export { ProfileScreen } from './profile/ProfileScreen';
export { SignInScreen } from './sign-in/SignInScreen';
export { WelcomeScreen } from './sign-in/WelcomeScreen';
