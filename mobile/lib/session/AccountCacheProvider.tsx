import { IsRestoringProvider, QueryClientProvider } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { accountCache } from './accountCache';
import { useSession } from './useSession';

/**
 * Gives each account a cache of its own. The library's provider would have to be mounted afresh
 * for another account, and the router inside would then open the link that started the app again.
 */
export function AccountCacheProvider({ children }: { children: ReactNode }) {
  const userId = useSession((session) => session.userId);
  const cache = useMemo(() => accountCache(userId), [userId]);
  const [restored, setRestored] = useState<typeof cache>();
  const isRestoring = restored !== cache;

  useEffect(() => {
    if (restored === cache) return persistQueryClientSubscribe(cache);
    // A cache that cannot be read is thrown away, and fills again from Firestore.
    const finish = () => setRestored(cache);
    persistQueryClientRestore(cache).then(finish, finish);
  }, [cache, restored]);
  useEffect(() => () => cache.queryClient.clear(), [cache]);

  return (
    <QueryClientProvider client={cache.queryClient}>
      <IsRestoringProvider value={isRestoring}>{children}</IsRestoringProvider>
    </QueryClientProvider>
  );
}
