import { geohashQueryBounds, type GeohashRange } from 'geofire-common';
import { distanceKm, type Circle, type Position } from '../places/geo';
import type { Channel } from './model';

export const SEARCH_RADIUS_KM = { min: 1, usual: 10, max: 50 } as const;

const PAGE_SIZE = 20;
const FIRST_RING_KM = 0.3;
// geofire measures its cells on an ellipsoid and distances on a sphere. They differ by up to 0.5%.
const COVER_MARGIN = 1.01;

export type NearbyChannel = Channel & { distanceKm: number };

/** How far a search has come. */
export interface NearbySearch {
  /** Every channel up to this distance is in `found`, along with some beyond it. */
  reachedKm: number;
  covered: GeohashRange[];
  found: NearbyChannel[];
}

export const NEW_SEARCH: NearbySearch = { reachedKm: 0, covered: [], found: [] };

/** Reads the channels whose geohash is at least the range's start and below its end. */
type ReadRange = (range: GeohashRange) => Promise<Channel[]>;

export const nearestFirst = (a: NearbyChannel, b: NearbyChannel) =>
  a.distanceKm - b.distanceKm || (a.id < b.id ? -1 : 1);

/** The channels that nothing unread can be nearer than, nearest first. */
export const settledChannels = ({ found, reachedKm }: NearbySearch) =>
  found.filter((channel) => channel.distanceKm <= reachedKm).sort(nearestFirst);

const without = (ranges: GeohashRange[], [cutStart, cutEnd]: GeohashRange) =>
  ranges
    .flatMap(([start, end]): GeohashRange[] => [
      [start, end < cutStart ? end : cutStart],
      [start > cutEnd ? start : cutEnd, end],
    ])
    .filter(([start, end]) => start < end);

async function addRing(search: NearbySearch, center: Position, reachedKm: number, read: ReadRange) {
  const covered = [...search.covered];
  const unread: GeohashRange[] = [];
  const metres = reachedKm * 1000 * COVER_MARGIN;
  for (const range of geohashQueryBounds([center.lat, center.lng], metres)) {
    unread.push(...covered.reduce(without, [range]));
    covered.push(range);
  }

  const ring = (await Promise.all(unread.map((range) => read(range)))).flat();
  const measured = ring.map((channel) => ({ ...channel, distanceKm: distanceKm(center, channel) }));
  return { reachedKm, covered, found: [...search.found, ...measured] };
}

/**
 * Widens a search ring by ring until it has another page of channels or fills the circle. No
 * channel is read twice, so the cost follows the size of the page and not the size of the city.
 */
export async function widenSearch(from: NearbySearch, circle: Circle, read: ReadRange) {
  const wanted = settledChannels(from).length + PAGE_SIZE;
  let search = from;
  while (search.reachedKm < circle.radiusKm && settledChannels(search).length < wanted) {
    // Each ring is a round trip, so empty country is crossed in longer strides.
    const stride = search.found.length < PAGE_SIZE / 4 ? 4 : 2;
    const nextKm = Math.min(search.reachedKm * stride || FIRST_RING_KM, circle.radiusKm);
    search = await addRing(search, circle.center, nextKm, read);
  }
  return search;
}
