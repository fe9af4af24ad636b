import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import type { Action } from './action';

type Options = { tone?: 'success' | 'danger'; action?: Action };

export const useToast = create<{ current: (Options & { message: string }) | null }>(() => ({
  current: null,
}));

/** Confirms something briefly. A new toast replaces the last. */
export function toast(message: string, options?: Options) {
  useToast.setState({ current: { message, ...options } });
  AccessibilityInfo.announceForAccessibility(message);
}

export const dismissToast = () => useToast.setState({ current: null });
