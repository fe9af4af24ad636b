import { range, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { geohashForLocation } from 'geofire-common';
import { describe, expect, it } from 'vitest';
import { distanceKm, wrap } from '../places/geo';
import { nearestFirst, settledChannels, startSearch, widenSearch } from './nearby';

const RADIANS = Math.PI / 180;
const PARIS = { lat: 48.8566, lng: 2.3522 };

/** A channel so far from `from` on a compass bearing. */
function channelAt(from, [km, bearing], index) {
  const [start, arc, turn] = [from.lat * RADIANS, km / 6371, bearing * RADIANS];
  const sinLat = Math.sin(start) * Math.cos(arc) + Math.cos(start) * Math.sin(arc) * Math.cos(turn);
  const east = Math.atan2(
    Math.sin(turn) * Math.sin(arc) * Math.cos(start),
    Math.cos(arc) - Math.sin(start) * sinLat,
  );
  const [lat, lng] = [Math.asin(sinLat) / RADIANS, wrap(from.lng + east / RADIANS, 360)];
  return { id: `shop${index}`, lat, lng, geohash: geohashForLocation([lat, lng]) };
}

function cityOf(center, spots) {
  const channels = spots.map((spot, index) => channelAt(center, spot, index));
  const ordered = sortBy(channels, ['geohash', 'id']);
  const reads = [];
  async function read({ first, last, after, limit }) {
    const found = ordered
      .slice(after ? ordered.findIndex(({ id }) => id === after[1]) + 1 : 0)
      .filter(({ geohash }) => geohash >= first && geohash <= last)
      .slice(0, limit);
    reads.push(...found);
    return found;
  }
  return { channels, reads, read };
}

const bruteForce = (channels, { center, radiusKm }) =>
  channels
    .map((channel) => ({ ...channel, distanceKm: distanceKm(center, channel) }))
    .filter((channel) => channel.distanceKm <= radiusKm)
    .sort(nearestFirst);

const between = (min, max) =>
  fc.integer({ min: min * 10_000, max: max * 10_000 }).map((value) => value / 10_000);

describe('a nearby search', () => {
  it.each([
    ['anywhere', between(-70, 70), between(-180, 180)],
    ['on the date line', between(-70, 70), between(179.75, 180.25).map((lng) => wrap(lng, 360))],
    ['where the equator meets Greenwich', between(-0.25, 0.25), between(-0.25, 0.25)],
    ['at high latitudes', fc.oneof(between(70, 85), between(-85, -70)), between(-180, 180)],
  ])('equals a brute-force sort after every page, %s', (_, lat, lng) =>
    fc.assert(
      fc.asyncProperty(
        fc.record({ center: fc.record({ lat, lng }), radiusKm: fc.integer({ min: 1, max: 50 }) }),
        fc.array(fc.tuple(fc.oneof(between(0, 1.5), between(0.995, 1)), between(0, 360)), {
          maxLength: 120,
          size: 'max',
        }),
        async (circle, spots) => {
          const scaled = spots.map(([share, bearing]) => [share * circle.radiusKm, bearing]);
          const { channels, reads, read } = cityOf(circle.center, scaled);
          const expected = bruteForce(channels, circle);

          let search = startSearch(circle);
          while (search.unread.length > 0) {
            search = await widenSearch(search, circle, read);
            const settled = settledChannels(search);
            expect(settled).toEqual(expected.slice(0, settled.length));
          }
          expect(settledChannels(search)).toEqual(expected);
          expect(new Set(reads).size).toBe(reads.length);
        },
      ),
      { seed: 2027, numRuns: 100 },
    ),
  );

  it.each([
    ['in its middle', PARIS],
    ['from outside it', channelAt(PARIS, [20, 45])],
  ])('reads a small part of a large city for its first page, %s', async (_, center) => {
    const spiral = range(2000).map((index) => [6 * Math.sqrt(index / 2000), index * 137.5]);
    const { reads, read } = cityOf(PARIS, spiral);
    const circle = { center, radiusKm: 50 };

    const search = await widenSearch(startSearch(circle), circle, read);
    expect(settledChannels(search).length).toBeGreaterThanOrEqual(20);
    expect(reads.length).toBeLessThan(200);
  });

  it('finds every shop of a mall, though they share one geohash', async () => {
    const { read } = cityOf(PARIS, Array(30).fill([1, 90]));
    const circle = { center: PARIS, radiusKm: 10 };
    expect(settledChannels(await widenSearch(startSearch(circle), circle, read))).toHaveLength(30);
  });
});
