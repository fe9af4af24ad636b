import type { Instant } from '../time';
import type { Category, Channel } from './model';

/** The map searches twice, so that a crowd of quiet shops cannot hide an offer further off. */
export type Shelf = 'offers' | 'quiet';

type Listed = Pick<Channel, 'status' | 'category' | 'offers'>;

export const listingKey = (shelf: Shelf, category: Category | null) =>
  `${shelf}:${category ?? 'all'}`;

/** A channel is found under its own category and those of its offers, and only while active. */
export function listingsOf({ status, category, offers }: Listed): string[] {
  if (status !== 'active') return [];
  const shelf = offers.length > 0 ? 'offers' : 'quiet';
  const categories = new Set([null, category, ...offers.map((offer) => offer.category)]);
  return [...categories].map((each) => listingKey(shelf, each));
}

/** The shops on one shelf at `now`. An offer that has run out is gone before the sweep says so. */
export const onShelf = <Shop extends Listed>(
  shops: Shop[],
  shelf: Shelf,
  category: Category | null,
  now: Instant,
): Shop[] =>
  shops
    .map((shop) => ({ ...shop, offers: shop.offers.filter((offer) => offer.expireAt > now) }))
    .filter((shop) => listingsOf(shop).includes(listingKey(shelf, category)));
