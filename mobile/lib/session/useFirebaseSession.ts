import { focusManager, useIsRestoring } from '@tanstack/react-query';
import { useEffect } from 'react';
import { syncClock } from '../data/useNow';
import { useOnline } from '../data/useOnline';
import { loadBackend } from '../firebase/load';
import { wipeAccountCache } from './accountCache';
import { useSession } from './useSession';

function adoptUser(userId: string | null) {
  const previous = useSession.getState().userId;
  if (userId === previous) return;
  useSession.setState({ userId, channelId: null });
  if (previous) void wipeAccountCache(previous);
}

/** Follows Firebase's sign-in, once the saved Wallet has been drawn without it. */
export function useFirebaseSession() {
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
}
