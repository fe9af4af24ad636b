import { useIsFocused } from 'expo-router';
import { createContext, use, type ReactNode } from 'react';

// The router's own hooks throw in the saved Wallet, which is drawn before the router starts.
const Focus = createContext<boolean | null>(null);

/** Wraps each screen of a navigator. */
export function RoutedScreen({ children }: { children: ReactNode }) {
  return <Focus value={useIsFocused()}>{children}</Focus>;
}

export const useIsRouted = () => use(Focus) !== null;

/** False while another screen or tab is in front of this one. */
export const useIsInView = () => use(Focus) ?? true;
