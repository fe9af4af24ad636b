import * as SecureStore from 'expo-secure-store';
import type { StateStorage } from 'zustand/middleware';
import { KEYCHAIN } from './keychain';

/** Reads are synchronous, so the first frame already knows who is signed in. */
export const deviceStorage: StateStorage = {
  getItem: (key) => SecureStore.getItem(key),
  setItem: (key, value) => SecureStore.setItem(key, value, KEYCHAIN),
  removeItem: (key) => SecureStore.deleteItemAsync(key),
};
