import type { CollectionName, Collections } from '@pipfold/domain/collections';
import { useInfiniteQuery } from '@tanstack/react-query';
import { loadBackend } from '../firebase/load';
import { useIsInView } from '../inView';
import { queryKeys } from './queryKeys';
import type { ListRead, ListSpec } from './specs';

type PagedSpec<Name extends CollectionName> = ListSpec<Name> &
  Required<Pick<ListSpec<Name>, 'orderBy'>>;

const flatten = <Doc>({ pages }: { pages: Doc[][] }) => pages.flat();

/** A list of any length, read `spec.limit` documents at a time. */
export function usePagedList<Name extends CollectionName>(
  collection: Name,
  spec: PagedSpec<NoInfer<Name>>,
) {
  type Doc = Collections[Name];
  const read: ListRead = { collection, ...spec };

  return useInfiniteQuery({
    queryKey: queryKeys.pages(read),
    queryFn: async ({ pageParam: after }) =>
      (await (await loadBackend()).read({ ...read, after })) as Doc[],
    initialPageParam: null as ListRead['after'],
    getNextPageParam(page): ListRead['after'] {
      const last = page[spec.limit - 1];
      return last && [last[spec.orderBy[0] as keyof Doc], last.id];
    },
    select: flatten<Doc>,
    subscribed: useIsInView(),
  });
}
