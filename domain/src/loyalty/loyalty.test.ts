import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { TIERS } from '../members/model';
import { DAY, dayOf } from '../time';
import { nextTier, withPoints } from './tiers';
import { hasVisitedToday } from './visits';

const SEEDED = { seed: 20270310 };
const LOYALTY = { pointsPerVisit: 10, silverAt: 100, goldAt: 300 };

describe('tiers', () => {
  it('promote on reaching a threshold, past several at once', () => {
    const basic = { tier: 'basic', points: 90 };
    expect([9, 10, 210].map((gain) => withPoints(basic, gain, LOYALTY).tier)).toEqual(TIERS);
  });

  it('never fall, and rise only on a gain', () => {
    const threshold = fc.option(fc.integer({ min: 1, max: 500 }));
    const standing = fc.record({ tier: fc.constantFrom(...TIERS), points: fc.nat(600) });
    const loyalty = fc.record({ silverAt: threshold, goldAt: threshold });

    const property = fc.property(
      standing,
      fc.integer({ min: -300, max: 300 }),
      loyalty,
      (before, change, settings) => {
        const rise =
          TIERS.indexOf(withPoints(before, change, settings).tier) - TIERS.indexOf(before.tier);
        expect(change > 0 ? [0, 1, 2] : [0]).toContain(rise);
      },
    );
    fc.assert(property, SEEDED);
  });

  it('show the way to the next one that points lead to', () => {
    const basic = { tier: 'basic', points: 75 };
    expect(nextTier(basic, LOYALTY)).toEqual({
      tier: 'silver',
      at: 100,
      pointsToGo: 25,
      share: 0.75,
    });
    expect(nextTier(basic, { ...LOYALTY, silverAt: null })).toMatchObject({
      tier: 'gold',
      pointsToGo: 225,
    });
    expect(nextTier(basic, { ...LOYALTY, silverAt: 50 })).toMatchObject({
      pointsToGo: 0,
      share: 1,
    });
    expect(nextTier({ tier: 'gold', points: 0 }, LOYALTY)).toBeNull();
  });
});

describe('visits', () => {
  const zone = fc.constantFrom(
    'America/New_York',
    'Asia/Kathmandu',
    'Pacific/Kiritimati',
    'America/Havana',
  );
  const nearClockChange = fc
    .tuple(
      fc.constantFrom('2027-03-12', '2027-11-05'),
      fc.array(fc.nat(4 * DAY), { maxLength: 30 }),
    )
    .map(([day, offsets]) => offsets.map((offset) => Date.parse(day) + offset));

  function daysPaid(times, timeZone) {
    let last = null;
    return times.flatMap((now) => {
      const pays = !hasVisitedToday(last, now, timeZone);
      last = Math.max(now, last);
      return pays ? [dayOf(now, timeZone)] : [];
    });
  }

  it('pay once for each of the shop’s days, through clock changes', () => {
    const property = fc.property(nearClockChange, zone, (times, timeZone) => {
      const inOrder = times.toSorted((a, b) => a - b);
      const days = inOrder.map((at) => new Date(at).toLocaleDateString('sv', { timeZone }));
      expect(daysPaid(inOrder, timeZone)).toEqual([...new Set(days)]);
    });
    fc.assert(property, SEEDED);
  });

  it('pay no day twice when requests commit out of order', () => {
    const property = fc.property(nearClockChange, zone, (times, timeZone) => {
      const paid = daysPaid(times, timeZone);
      expect(paid).toEqual([...new Set(paid)]);
    });
    fc.assert(property, SEEDED);
  });
});
