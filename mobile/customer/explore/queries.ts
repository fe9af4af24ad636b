import { listingKey, onShelf, type Shelf } from '@pipfold/domain/channels/listings';
import type { Category, Channel } from '@pipfold/domain/channels/model';
import {
  nearestFirst,
  NEW_SEARCH,
  settledChannels,
  widenSearch,
} from '@pipfold/domain/channels/nearby';
import type { Circle } from '@pipfold/domain/places/geo';
import { useInfiniteQuery } from '@tanstack/react-query';
import { orderBy, uniqBy } from 'es-toolkit';
import { useIsFocused } from 'expo-router';
import { useMemberships } from '@/customer/wallet/useMemberships';
import { queryKeys } from '@/lib/data/queryKeys';
import { useDocs } from '@/lib/data/useDoc';
import { useNow } from '@/lib/data/useNow';
import { loadBackend } from '@/lib/firebase/load';

const CHANNELS_PER_READ = 200;
const USUAL_SHOPS = 3;

async function readRange(
  listing: string,
  [start, end]: [string, string],
  after?: Channel,
): Promise<Channel[]> {
  const backend = await loadBackend();
  const channels = (await backend.read({
    collection: 'channels',
    where: [
      ['listings', 'array-contains', listing],
      ['geohash', '>=', start],
      ['geohash', '<', end],
    ],
    orderBy: ['geohash', 'asc'],
    after: after && [after.geohash, after.id],
    limit: CHANNELS_PER_READ,
  })) as Channel[];

  const last = channels[CHANNELS_PER_READ - 1];
  return last ? [...channels, ...(await readRange(listing, [start, end], last))] : channels;
}

// Never mark this query for offline use: its key holds the person's location.
function useShelf(shelf: Shelf, circle: Circle, category: Category | null) {
  const listing = listingKey(shelf, category);
  return useInfiniteQuery({
    queryKey: queryKeys.nearby(listing, circle),
    queryFn: ({ pageParam }) =>
      widenSearch(pageParam, circle, (range) => readRange(listing, range)),
    initialPageParam: NEW_SEARCH,
    getNextPageParam: (search) => (search.reachedKm < circle.radiusKm ? search : undefined),
    select: ({ pages }) => settledChannels(pages.at(-1) ?? NEW_SEARCH),
    subscribed: useIsFocused(),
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
