import { MINUTE } from '@pipfold/domain/time';
import type { QueryCacheNotifyEvent, QueryClient, QueryKey } from '@tanstack/react-query';
import { loadBackend } from '../firebase/load';
import type { Read } from './specs';

// Reopening a listener is billed like a new query, so one outlives its screen for a while.
const LINGER = MINUTE;

/** How to stop the Firestore listener that feeds each cached query. */
const stoppers = new WeakMap<object, () => void>();

function stop(query: object) {
  stoppers.get(query)?.();
  stoppers.delete(query);
}

export const isListening = (query: object) => stoppers.has(query);

/** Resolves with the first answer to `read`, and writes each later one into the cache. */
export async function listen(client: QueryClient, queryKey: QueryKey, read: Read) {
  const backend = await loadBackend();
  const query = client.getQueryCache().find({ queryKey });
  if (!query) return null;
  stop(query);

  return new Promise((resolve, reject) => {
    let answered = false;
    const stopper = backend.watch(read, {
      next(data) {
        if (answered) client.setQueryData(queryKey, data);
        answered = true;
        resolve(data);
      },
      error(error) {
        stop(query);
        // Access ended while we watched. Asking again brings the refusal to the screen.
        if (answered) void client.invalidateQueries({ queryKey });
        reject(error);
      },
    });
    stoppers.set(query, stopper);
  });
}

export function closeUnwatchedListeners({ type, query }: QueryCacheNotifyEvent) {
  if (type === 'removed') stop(query);
  if (type !== 'observerRemoved') return;

  setTimeout(() => {
    if (query.getObserversCount() > 0 || !isListening(query)) return;
    stop(query);
    void query.cancel({ revert: true });
  }, LINGER);
}
