import { isRefusal } from '@pipfold/domain/refusals';
import { HOUR, SECOND } from '@pipfold/domain/time';
import { focusManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { closeUnwatchedListeners, isListening } from './listeners';

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) =>
    setFocused(state === 'active'),
  );
  return () => subscription.remove();
});

export function createQueryClient() {
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 30 * SECOND,
        gcTime: HOUR,
        retry: (failures, error) => failures < 1 && !isRefusal(error),
      },
      // A write made offline fails and offers a retry. It is never queued.
      mutations: { networkMode: 'always' },
      // What was saved for offline use must not be dropped before its screen is opened.
      hydrate: { queries: { gcTime: Infinity } },
    },
  });
  client.getQueryCache().subscribe(closeUnwatchedListeners);
  return client;
}

/** After a change: the screen in view reloads now, the others when they are next shown. */
export function refreshQueries(client: QueryClient) {
  void client.invalidateQueries({ predicate: (query) => !isListening(query) });
}
