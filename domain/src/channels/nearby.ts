import { sortBy } from 'es-toolkit';
import { geohashesOf, GLOBE, heightKmOf, kmToCell, quarters, type Cell } from '../places/cells';
import { distanceKm, type Circle } from '../places/geo';
import type { Channel } from './model';

export const SEARCH_RADIUS_KM = { min: 1, usual: 10, max: 50 } as const;

const PAGE_SIZE = 20;
// Larger figures save round trips and cost reads.
const ROUND = { cells: 3, channelsPerCell: 5 };

export type NearbyChannel = Channel & { distanceKm: number };

type Cursor = [geohash: string, id: string];

/** Asks for the channels from one geohash to another, ordered by geohash and then id. */
export interface CellRead {
  first: string;
  last: string;
  after: Cursor | undefined;
  limit: number;
}

type UnreadCell = Cell & { km: number; after?: Cursor };

/** How far a search has come. It is finished when no cell is unread. */
interface NearbySearch {
  /** Nearest first. */
  unread: UnreadCell[];
  found: NearbyChannel[];
}

export const nearestFirst = (a: NearbyChannel, b: NearbyChannel) =>
  a.distanceKm - b.distanceKm || (a.id < b.id ? -1 : 1);

/** The channels that nothing unread can be nearer than, nearest first. */
export const settledChannels = ({ found, unread: [next] }: NearbySearch) =>
  found.filter((channel) => channel.distanceKm < (next?.km ?? Infinity));

const quartersIn = ({ center, radiusKm }: Circle, cell: Cell): UnreadCell[] =>
  quarters(cell)
    .map((quarter) => ({ ...quarter, km: kmToCell(center, quarter) }))
    .filter(({ km }) => km <= radiusKm);

/** Begins with a few large cells, so that where shops are few one round trip finds them all. */
export function startSearch(circle: Circle): NearbySearch {
  const cover = (cell: Cell): UnreadCell[] =>
    quartersIn(circle, cell).flatMap((part) =>
      heightKmOf(part) > circle.radiusKm * 2 ? cover(part) : [part],
    );
  return { unread: sortBy(cover(GLOBE), ['km']), found: [] };
}

/** What is left to read of a cell after its `last` channel, in parts that can be read or left. */
const restOf = (cell: Cell, last: Channel, circle: Circle) =>
  quartersIn(circle, cell).flatMap((part): UnreadCell[] => {
    const geohashes = geohashesOf(part);
    if (geohashes.last < last.geohash) return [];
    return [
      { ...part, after: geohashes.first <= last.geohash ? [last.geohash, last.id] : undefined },
    ];
  });

/**
 * Widens a search until it has another page of channels or fills the circle. Each round reads a
 * little of the ring of nearest cells, and quarters those that hold more. No channel is read twice,
 * so the cost follows the size of the page and not the size of the city.
 */
export async function widenSearch(
  search: NearbySearch,
  circle: Circle,
  read: (cell: CellRead) => Promise<Channel[]>,
): Promise<NearbySearch> {
  const wanted = settledChannels(search).length + PAGE_SIZE;
  const limit = ROUND.channelsPerCell;
  const unread = [...search.unread];
  const found = [...search.found];

  async function readCell(cell: UnreadCell) {
    const channels = await read({ ...geohashesOf(cell), after: cell.after, limit });
    const measured = channels.map((each) => ({
      ...each,
      distanceKm: distanceKm(circle.center, each),
    }));
    found.push(...measured.filter((channel) => channel.distanceKm <= circle.radiusKm));
    const last = channels[limit - 1];
    if (last) unread.push(...restOf(cell, last, circle));
  }

  while (unread.length > 0 && settledChannels({ unread, found }).length < wanted) {
    const neededKm = found[wanted - 1]?.distanceKm ?? Infinity;
    const ring = unread.filter(({ km }) => km <= neededKm).length;
    await Promise.all(unread.splice(0, Math.min(ring, ROUND.cells)).map(readCell));
    unread.sort((a, b) => a.km - b.km);
    found.sort(nearestFirst);
  }
  return { unread, found };
}
