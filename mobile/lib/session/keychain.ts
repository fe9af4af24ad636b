import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, type SecureStoreOptions } from 'expo-secure-store';

/**
 * iOS may start the app while the phone is locked, where an unreadable session would pass for a
 * sign-out. And a backup must not sign another phone in.
 */
export const KEYCHAIN: SecureStoreOptions = {
  keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};
