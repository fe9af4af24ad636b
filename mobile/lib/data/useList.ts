import type { CollectionName, Collections } from '@pipfold/domain/collections';
import { useQuery } from '@tanstack/react-query';
import { useIsInView } from '../inView';
import { readQuery, type ReadOptions } from './readQuery';
import type { ListSpec } from './specs';

/** A list with a known bound. It waits while `spec` is null. */
export function useList<Name extends CollectionName>(
  collection: Name,
  spec: ListSpec<NoInfer<Name>> | null,
  options: ReadOptions = {},
) {
  return useQuery({
    ...readQuery<Collections[Name][]>(spec && { collection, ...spec }, options),
    subscribed: useIsInView() || Boolean(options.live),
  });
}
