import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { createQueryClient } from '../data/queryClient';
import { useSession } from './useSession';

/** Raise this when a cached document changes shape. The cache is then read afresh from Firestore. */
const CACHE_VERSION = '1';

const keyOf = (userId: string | null) => `pipfold.cache.${userId}`;

/** One account's queries, of which the `offline` ones are kept on disk. */
export const accountCache = (userId: string | null): PersistQueryClientOptions => ({
  queryClient: createQueryClient(),
  buster: CACHE_VERSION,
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ meta, state }) => meta?.offline === true && state.data !== undefined,
  },
  persister: createAsyncStoragePersister({
    key: keyOf(userId),
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      async setItem(key, value) {
        // Saves are throttled, so one can come due after its account has signed out.
        if (userId && userId === useSession.getState().userId)
          await AsyncStorage.setItem(key, value);
      },
    },
  }),
});

export const wipeAccountCache = (userId: string) => AsyncStorage.removeItem(keyOf(userId));
