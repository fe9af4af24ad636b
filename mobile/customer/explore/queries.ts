import { listingKey, onShelf, type Shelf } from '@pipfold/domain/channels/listings';
import type { Category, Channel } from '@pipfold/domain/channels/model';
import {
  nearestFirst,
  settledChannels,
  startSearch,
  widenSearch,
  type CellRead,
} from '@pipfold/domain/channels/nearby';
import type { Circle } from '@pipfold/domain/places/geo';
import { useInfiniteQuery } from '@tanstack/react-query';
import { orderBy, uniqBy } from 'es-toolkit';
import { useMemberships } from '@/customer/wallet/useMemberships';
import { queryKeys } from '@/lib/data/queryKeys';
import { useDocs } from '@/lib/data/useDoc';
import { useNow } from '@/lib/data/useNow';
import { loadBackend } from '@/lib/firebase/load';
import { useIsInView } from '@/lib/inView';

const USUAL_SHOPS = 3;

async function readCell(listing: string, { first, last, after, limit }: CellRead) {
  const backend = await loadBackend();
  return (await backend.read({
    collection: 'channels',
    where: [
      ['listings', 'array-contains', listing],
      ['geohash', '>=', first],
      ['geohash', '<=', last],
    ],
    orderBy: ['geohash', 'asc'],
    after,
    limit,
  })) as Channel[];
}

// Never mark this query for offline use: its key holds the person's location.
function useShelf(shelf: Shelf, circle: Circle, category: Category | null) {
  const listing = listingKey(shelf, category);
  const start = startSearch(circle);
  return useInfiniteQuery({
    queryKey: queryKeys.nearby(listing, circle),
    queryFn: ({ pageParam }) => widenSearch(pageParam, circle, (cell) => readCell(listing, cell)),
    initialPageParam: start,
    getNextPageParam: (search) => (search.unread.length > 0 ? search : undefined),
    select: ({ pages }) => settledChannels(pages.at(-1) ?? start),
    subscribed: useIsInView(),
  });
}

/** The shops in a circle, nearest first: those with live offers, and apart from them the rest. */
export function useNearbyShops(circle: Circle, category: Category | null) {
  const now = useNow();
  const offers = useShelf('offers', circle, category);
  const quiet = useShelf('quiet', circle, category);
  const unfinished = offers.hasNextPage ? offers : quiet;

  const shops =
    offers.data &&
    quiet.data &&
    uniqBy([...offers.data, ...quiet.data], ({ id }) => id).sort(nearestFirst);

  return {
    data: shops && {
      offers: onShelf(shops, 'offers', category, now),
      quiet: onShelf(shops, 'quiet', category, now),
    },
    error: offers.error ?? quiet.error,
    refetch: () => Promise.all([offers.refetch(), quiet.refetch()]),
    hasMoreOffers: offers.hasNextPage,
    hasNextPage: unfinished.hasNextPage,
    isFetchingNextPage: unfinished.isFetchingNextPage,
    fetchNextPage: unfinished.fetchNextPage,
  };
}

export type NearbyShops = ReturnType<typeof useNearbyShops>;

/** The shops that the user was at most lately, one for each area: places to start without a location. */
export function useUsualShops() {
  const memberships = useMemberships().data ?? [];
  const latest = orderBy(memberships, [(card) => card.lastVisitAt ?? card.joinedAt], ['desc']);
  const ids = latest.slice(0, USUAL_SHOPS).map(({ channelId }) => channelId);
  return uniqBy(useDocs('channels', ids).data ?? [], ({ area }) => area);
}
