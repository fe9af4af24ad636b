import { onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { useSyncExternalStore } from 'react';
import { Unreachable } from '../api/Unreachable';

onlineManager.setEventListener((setOnline) => {
  const report = ({ isConnected, isInternetReachable }: NetworkState) =>
    setOnline(isConnected !== false && isInternetReachable !== false);
  void getNetworkStateAsync().then(report);
  const subscription = addNetworkStateListener(report);
  return () => subscription.remove();
});

const isOnline = () => onlineManager.isOnline();

export const useOnline = () => useSyncExternalStore(onlineManager.subscribe, isOnline);

export function requireOnline() {
  if (!isOnline()) throw new Unreachable();
}
