import * as SecureStore from 'expo-secure-store';
import {
  getReactNativePersistence,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';
import { KEYCHAIN } from '../session/keychain';

// The package exports this to React Native only, and its default types leave it out.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

// Firebase's keys hold colons and brackets, which the secure store refuses.
const safeKey = (key: string) => key.replace(/[^\w.-]/g, '_');

export const authPersistence = getReactNativePersistence({
  getItem: (key) => SecureStore.getItemAsync(safeKey(key)),
  setItem: (key, value) => SecureStore.setItemAsync(safeKey(key), value, KEYCHAIN),
  removeItem: (key) => SecureStore.deleteItemAsync(safeKey(key)),
});
