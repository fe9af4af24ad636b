import { focusManager, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';
import { createQueryClient } from '../data/queryClient';
import { syncClock } from '../data/useNow';
import { useOnline } from '../data/useOnline';
import { loadBackend } from '../firebase/load';
import { accountCache, wipeAccountCache } from './accountCache';
import { useSession } from './useSession';

type Props = { children: ReactNode };

function adoptUser(userId: string | null) {
  const previous = useSession.getState().userId;
  if (userId === previous) return;
  useSession.setState({ userId, channelId: null });
  if (previous) void wipeAccountCache(previous);
}

/** Follows Firebase's sign-in, once the saved Wallet has been drawn without it. */
function FirebaseSession() {
  const online = useOnline();
  const isRestoring = useIsRestoring();
  useEffect(() => {
    if (isRestoring) return;
    // A browser that is offline cannot fetch Firebase's code. This runs again when it reconnects.
    const watching = loadBackend().then(
      (backend) => backend.watchUserId(adoptUser),
      () => null,
    );
    void syncClock();
    const stopSyncing = focusManager.subscribe((focused) => void (focused && syncClock()));
    return () => {
      stopSyncing();
      void watching.then((stop) => stop?.());
    };
  }, [online, isRestoring]);
  return null;
}

function AccountScope({ userId, children }: Props & { userId: string | null }) {
  const [client] = useState(createQueryClient);
  const [persistOptions] = useState(() => accountCache(userId));
  useEffect(() => () => client.clear(), [client]);

  return (
    <PersistQueryClientProvider client={client} persistOptions={persistOptions}>
      <FirebaseSession />
      {children}
    </PersistQueryClientProvider>
  );
}

/** Gives each account a cache of its own, and starts everything below afresh when the account changes. */
export function SessionProvider({ children }: Props) {
  const userId = useSession((session) => session.userId);
  return (
    <AccountScope key={userId} userId={userId}>
      {children}
    </AccountScope>
  );
}
