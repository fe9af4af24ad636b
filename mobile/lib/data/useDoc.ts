import type { CollectionName, Collections } from '@pipfold/domain/collections';
import { useQueries, useQuery } from '@tanstack/react-query';
import { useIsInView } from '../inView';
import { readQuery, type ReadOptions } from './readQuery';

/** One document, or null if it is missing or not ours to read. It waits while `id` is unset. */
export function useDoc<Name extends CollectionName>(
  collection: Name,
  id: string | null | undefined,
  options: ReadOptions = {},
) {
  return useQuery({
    ...readQuery<Collections[Name] | null>(id ? { collection, id } : null, options),
    subscribed: useIsInView() || Boolean(options.live),
  });
}

/** The documents with these ids that we may read. `data` is set once all have answered. */
export function useDocs<Name extends CollectionName>(
  collection: Name,
  ids: readonly string[] | undefined,
  options: ReadOptions = {},
) {
  const results = useQueries({
    queries: [...new Set(ids)].map((id) => readQuery<object | null>({ collection, id }, options)),
    subscribed: useIsInView() || Boolean(options.live),
  });
  const answered = ids && results.every(({ data }) => data !== undefined);
  return {
    data: answered ? (results.flatMap(({ data }) => data ?? []) as Collections[Name][]) : undefined,
    error: results.find(({ error }) => error)?.error ?? null,
    refetch: () => Promise.all(results.map((result) => result.refetch())),
  };
}
