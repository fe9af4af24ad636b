import type { CollectionName, Collections } from '@pipfold/domain/collections';
import { hashKey, keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { readQuery } from './readQuery';
import type { ListSpec } from './specs';

/** A live list that grows by `spec.limit` at a time. One listener covers it, so no row can fall between pages. */
export function useLivePagedList<Name extends CollectionName>(
  collection: Name,
  spec: ListSpec<NoInfer<Name>>,
  { offline = false } = {},
) {
  const list = hashKey([collection, spec]);
  const [grown, setGrown] = useState({ list, pages: 1 });
  const pages = grown.list === list ? grown.pages : 1;
  const limit = pages * spec.limit;

  const { data, error, refetch, isPlaceholderData } = useQuery({
    ...readQuery<Collections[Name][]>(
      { collection, ...spec, limit },
      { live: true, offline: offline && pages === 1 },
    ),
    placeholderData: pages > 1 ? keepPreviousData : undefined,
  });

  return {
    data,
    error,
    refetch,
    hasNextPage: data?.length === limit,
    isFetchingNextPage: isPlaceholderData,
    fetchNextPage: () => setGrown({ list, pages: pages + 1 }),
  };
}
