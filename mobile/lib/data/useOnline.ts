import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { useSyncExternalStore } from 'react';
import { Unreachable } from '../api/Unreachable';

onlineManager.setEventListener((setOnline) => {
  const report = ({ isConnected, isInternetReachable }: NetworkState) =>
    setOnline(isConnected !== false && isInternetReachable !== false);
  const check = () => void getNetworkStateAsync().then(report);
  check();
  const subscription = addNetworkStateListener(report);
  // Android cuts a background app off from the network, and sends no event when it gives it back.
  const stopChecking = focusManager.subscribe((isFocused) => isFocused && check());
  return () => {
    subscription.remove();
    stopChecking();
  };
});

const isOnline = () => onlineManager.isOnline();

export const useOnline = () => useSyncExternalStore(onlineManager.subscribe, isOnline);

export function requireOnline() {
  if (!isOnline()) throw new Unreachable();
}
