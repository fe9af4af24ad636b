import { focusManager, onlineManager } from '@tanstack/react-query';
import { expect, it, vi } from 'vitest';
import './useOnline';

const network = vi.hoisted(() => ({ isConnected: false }));

vi.mock('expo-network', () => ({
  getNetworkStateAsync: async () => network,
  addNetworkStateListener: () => ({ remove() {} }),
}));

it('notices, on coming to the front, a network that returned without an event', async () => {
  await vi.waitFor(() => expect(onlineManager.isOnline()).toBe(false));

  focusManager.setFocused(false);
  network.isConnected = true;
  focusManager.setFocused(true);

  await vi.waitFor(() => expect(onlineManager.isOnline()).toBe(true));
});
