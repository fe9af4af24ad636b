import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { canExtend, nextChangeOf, statusAt } from './status';

const instant = fc.nat(50);
const scheduled = fc
  .tuple(instant, fc.option(fc.integer({ min: 1, max: 20 })))
  .map(([startsAt, length]) => ({
    status: 'scheduled',
    startsAt,
    endsAt: length && startsAt + length,
  }));

describe('a campaign’s status', () => {
  it('is the same whichever sweeps ran before', () => {
    fc.assert(
      fc.property(scheduled, fc.array(instant), instant, (campaign, sweeps, now) => {
        const swept = sweeps
          .filter((time) => time <= now)
          .reduce((stored, time) => ({ ...stored, status: statusAt(stored, time) }), campaign);
        expect(statusAt(swept, now)).toBe(statusAt(campaign, now));
      }),
      { seed: 1 },
    );
  });

  it('is due for the sweep exactly when the stored one is out of date', () => {
    fc.assert(
      fc.property(scheduled, instant, instant, (campaign, sweptAt, now) => {
        const stored = { ...campaign, status: statusAt(campaign, sweptAt) };
        const isDue = (nextChangeOf(stored) ?? Infinity) <= now;
        expect(isDue).toBe(statusAt(stored, now) !== stored.status);
      }),
      { seed: 1 },
    );
  });

  it.each([
    ['pip', 'live', 20, true],
    ['pip', 'live', 10, false],
    ['pip', 'ended', 20, false],
    ['coupon', 'ended', 20, true],
    ['coupon', 'ended', 10, false],
    ['stampCard', 'live', null, false],
  ])(
    'of a %s that is %s and ends at %s allows extending at 10: %s',
    (kind, status, endsAt, allowed) => {
      expect(canExtend({ kind, status, startsAt: 0, endsAt }, 10)).toBe(allowed);
    },
  );
});
