import { useIsRestoring } from '@tanstack/react-query';
import {
  Redirect,
  router,
  Stack,
  useGlobalSearchParams,
  usePathname,
  useSegments,
} from 'expo-router';
import { useEffect, useState } from 'react';
import { RoutedScreen } from '@/lib/inView';
import { useNotifications } from '@/lib/notifications/useNotifications';
import { useUser, useUserId } from '@/lib/session/useUser';
import { awaitPath, takeAwaitedPath } from './awaitedPath';
import { loadDeferredScreens } from './lazyScreen';

// Long enough for the Wallet to be drawn, short enough that the next tap finds its screen loaded.
const PRELOAD_AFTER_MS = 1000;

function useAddress() {
  const pathname = usePathname();
  const segments: string[] = useSegments();
  const params = Object.entries(useGlobalSearchParams<Record<string, string>>());
  const query = params.filter(([name]) => !segments.includes(`[${name}]`));
  return query.length > 0 ? `${pathname}?${new URLSearchParams(query)}` : pathname;
}

function Detour({ to }: { to: string }) {
  const [from] = useState(useAddress());
  useEffect(() => awaitPath(from), [from]);
  return <Redirect href={to} />;
}

function SignedInStack() {
  useNotifications();
  useEffect(() => {
    const path = takeAwaitedPath();
    if (path) router.navigate(path);
    const preload = setTimeout(loadDeferredScreens, PRELOAD_AFTER_MS);
    return () => clearTimeout(preload);
  }, []);

  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={(screen) => <RoutedScreen {...screen} />}
    >
      <Stack.Screen name="(customer)" />
    </Stack>
  );
}

/** Sends anyone without an account or a name to sign in, and afterwards on to where they were going. */
export function SignedInLayout() {
  const userId = useUserId();
  const user = useUser();
  const isRestoring = useIsRestoring();

  if (!userId) return <Detour to="/sign-in" />;
  // The saved Wallet is a few milliseconds away, so a skeleton would only flash.
  if (isRestoring) return null;
  if (user.data?.displayName === '') return <Detour to="/welcome" />;
  return <SignedInStack />;
}
