import { useIsRestoring } from '@tanstack/react-query';
import { getLinkingURL, parse } from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import {
  createContext,
  use,
  useEffect,
  useLayoutEffect,
  useReducer,
  useState,
  type ReactNode,
} from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AccountCacheProvider } from '@/lib/session/AccountCacheProvider';
import { useSession } from '@/lib/session/useSession';
import { SavedWallet } from './SavedWallet';
import { useAppFonts } from './useAppFonts';

void SplashScreen.preventAutoHideAsync();

type Props = { children: ReactNode };

const TakeOver = createContext(() => {});

/** For the router's first layout. On a phone that comes some frames after the router has started. */
export function useTakeOverFromLaunch() {
  const takeOver = use(TakeOver);
  useLayoutEffect(takeOver, [takeOver]);
}

function opensOnWallet() {
  const { userId, channelId } = useSession.getState();
  const link = getLinkingURL();
  return userId !== null && channelId === null && !(link && parse(link).path);
}

const useLatch = () => useReducer(() => true, false);

function WalletFirst({ children }: Props) {
  const hasFonts = useAppFonts();
  const isRestoring = useIsRestoring();
  const [startsWithWallet] = useState(opensOnWallet);
  const [isWalletShown, markWalletShown] = useLatch();
  const [isRouted, takeOver] = useLatch();

  useEffect(() => {
    if (isWalletShown || isRouted) SplashScreen.hide();
  }, [isWalletShown, isRouted]);

  if (!hasFonts) return null;
  return (
    <TakeOver value={takeOver}>
      {startsWithWallet && !isRestoring && !isRouted && <SavedWallet onShown={markWalletShown} />}
      {(isWalletShown || !startsWithWallet) && children}
    </TakeOver>
  );
}

/** Starts the router in `children`. That is slow, so a returning customer gets their cards first. */
export function Launch({ children }: Props) {
  return (
    <AccountCacheProvider>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <WalletFirst>{children}</WalletFirst>
      </SafeAreaProvider>
    </AccountCacheProvider>
  );
}
