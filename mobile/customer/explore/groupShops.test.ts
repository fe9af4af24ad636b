import fc from 'fast-check';
import { expect, it } from 'vitest';
import { cameraFor, toScreen } from '@/components/map/camera';
import { groupShops } from './groupShops';

const center = { lat: 0, lng: 0 };
const viewOf = (radiusKm) => cameraFor({ center, radiusKm }, 400, 400);

it('joins neighbours from afar under the first of them, and parts them up close', () => {
  const [first, far, next] = [center, { lat: 0.05, lng: 0 }, { lat: 0.002, lng: 0 }];
  expect(groupShops([first, far, next], viewOf(10))).toEqual([[first, next], [far]]);
  expect(groupShops([first, far, next], viewOf(0.5))).toEqual([[first], [far], [next]]);
});

it('shows every shop once, and no marker over another', () => {
  const degrees = fc.double({ min: -0.1, max: 0.1, noNaN: true });
  const shopLists = fc.array(fc.record({ lat: degrees, lng: degrees }), { size: 'medium' });
  fc.assert(
    fc.property(shopLists, fc.integer({ min: 1, max: 50 }), (shops, radiusKm) => {
      const groups = groupShops(shops, viewOf(radiusKm));
      expect(groups.flat()).toHaveLength(shops.length);

      const spots = groups.map(([first]) => toScreen(viewOf(radiusKm), first));
      const gaps = spots.flatMap(([x, y], index) =>
        spots.slice(0, index).map((other) => Math.hypot(x - other[0], y - other[1])),
      );
      expect(Math.min(...gaps)).toBeGreaterThanOrEqual(42);
    }),
    { seed: 2027 },
  );
});
