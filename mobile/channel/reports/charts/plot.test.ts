import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { fittingLabels, scaleOf, widthOfLongest } from './plot';

vi.mock('@/lib/format/locale', () => ({ deviceLocale: 'en-US' }));

it('spans any counts with three to eight whole-number ticks', () => {
  const property = fc.property(fc.nat(2_000_000), fc.nat(2_000_000), (low, rise) => {
    const { min, max, ticks } = scaleOf(low, low + rise);
    expect([ticks[0], ticks.at(-1)]).toEqual([min, max]);
    expect(min >= 0 && min <= low && max >= low + rise).toBe(true);
    expect(ticks.every(Number.isInteger) && ticks.length >= 3 && ticks.length <= 8).toBe(true);
  });
  fc.assert(property, {
    seed: 5,
    numRuns: 1000,
    examples: [
      [0, 0],
      [0, 1],
      [400, 0],
    ],
  });
});

it('labels an axis without overlap or overhang at any width', () => {
  const property = fc.property(
    fc.integer({ min: 1, max: 38 }),
    fc.integer({ min: 200, max: 1200 }),
    (slots, width) => {
      const half = widthOfLongest(['Sep 28'], 11) / 2;
      const shown = fittingLabels(Array(slots).fill('Sep 28'), width, 11);
      const edges = [0, ...shown.flatMap(({ x }) => [x - half, x + half]), width].map(Math.round);
      expect(shown.length).toBeGreaterThanOrEqual(Math.min(slots, 2));
      expect(edges).toEqual(edges.toSorted((a, b) => a - b));
    },
  );
  fc.assert(property, { seed: 5, numRuns: 1000 });
});
