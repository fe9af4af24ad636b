import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { isRefusal } from '../refusals';
import { DAY, MINUTE } from '../time';
import { heldCards } from './heldCards';
import { progressStateAt, withOnlyStamps, withStamp } from './progress';

const SEEDED = { seed: 20270310, numRuns: 200 };
const CARD = {
  id: 'coffee',
  title: 'Coffee',
  status: 'live',
  visibility: 'members',
  stampsRequired: 3,
  expiryDays: null,
};

const anyCard = fc
  .record({
    stampsRequired: fc.integer({ min: 2, max: 30 }),
    expiryDays: fc.option(fc.integer({ min: 1, max: 3 })),
  })
  .map((terms) => ({ ...CARD, ...terms }));

const anyGap = fc.oneof(
  fc.nat(12 * MINUTE),
  fc.nat(DAY),
  fc.constantFrom(0, 10 * MINUTE - 1, 10 * MINUTE, DAY),
);
const anyTaps = fc
  .array(anyGap, { minLength: 1, maxLength: 80, size: 'max' })
  .map((gaps) => gaps.reduce((times, gap) => [...times, (times.at(-1) ?? 0) + gap], []));

/** The run as it stood after each tap that landed. */
function tap(card, times) {
  const landed = [];
  for (const now of times) {
    try {
      landed.push(
        withStamp({ card, now, latest: landed.at(-1), idOfRound: (round) => `${card.id}${round}` }),
      );
    } catch (error) {
      if (!isRefusal(error, 'stampAlreadyAdded')) throw error;
    }
  }
  return landed;
}

const forAnyTaps = (check) =>
  fc.assert(
    fc.property(anyCard, anyTaps, (card, times) => check(tap(card, times), card, times)),
    SEEDED,
  );

describe('for any taps on any card', () => {
  it('a tap lands exactly when the last stamp is ten minutes old', () =>
    forAnyTaps((landed, _, times) => {
      const due = times.reduce(
        (kept, at) => (at - (kept.at(-1) ?? -Infinity) >= 600_000 ? [...kept, at] : kept),
        [],
      );
      expect(landed.map(({ lastStampAt }) => lastStampAt)).toEqual(due);
    }));

  it('every stamp is on one run, which is complete exactly when it is full', () =>
    forAnyTaps((landed, card) => {
      const runs = [...new Map(landed.map((run) => [run.id, run])).values()];
      expect(runs.reduce((sum, { stamps }) => sum + stamps, 0)).toBe(landed.length);
      for (const { state, stamps } of runs)
        expect(state === 'complete').toBe(stamps >= card.stampsRequired);
    }));

  it('a new run starts exactly when the last one is full or past its days', () =>
    forAnyTaps((landed, { stampsRequired, expiryDays }) =>
      landed.slice(1).forEach((run, index) => {
        const before = landed[index];
        const lapsed = run.lastStampAt - before.startedAt >= (expiryDays ?? Infinity) * DAY;
        expect(run.id !== before.id).toBe(lapsed || before.stamps === stampsRequired);
      }),
    ));

  it('lifting the last stamp leaves the run as it was before', () =>
    forAnyTaps((landed) => {
      const last = landed.at(-1);
      const earlier = landed.slice(0, -1).filter(({ id }) => id === last.id);
      const kept = earlier.map(({ lastStampAt }) => lastStampAt);
      expect(withOnlyStamps(last, kept, last.lastStampAt)).toEqual(earlier.at(-1) ?? null);
    }));
});

describe('a run’s state', () => {
  it('turns to expired on the instant, unless its reward was given', () => {
    expect(progressStateAt({ state: 'complete', expiresAt: DAY }, DAY - 1)).toBe('complete');
    expect(progressStateAt({ state: 'complete', expiresAt: DAY }, DAY)).toBe('expired');
    expect(progressStateAt({ state: 'rewarded', expiresAt: DAY }, DAY)).toBe('rewarded');
  });
});

describe('the cards that a member holds', () => {
  const bagel = { ...CARD, id: 'bagel', title: 'Bagel', expiryDays: 1 };
  const shown = (...args) => heldCards(...args).map(({ title, stamps }) => `${title} ${stamps}`);

  it('show 0 of N before a first stamp, and keep their order after it', () => {
    expect(shown([CARD, bagel], [], 0)).toEqual(['Bagel 0', 'Coffee 0']);
    expect(shown([CARD, bagel], tap(CARD, [0]), 0)).toEqual(['Bagel 0', 'Coffee 1']);
  });

  it('put a full card first, and offer the next one beside it', () => {
    const full = tap(CARD, [0, DAY, 2 * DAY]).slice(-1);
    expect(shown([CARD, bagel], full, 2 * DAY)).toEqual(['Coffee 3', 'Bagel 0', 'Coffee 0']);
  });

  it('include an ended card only while a run at it is open', () => {
    const started = tap(bagel, [0]);
    expect(shown([], started, DAY - 1)).toEqual(['Bagel 1']);
    expect(shown([], started, DAY)).toEqual([]);
  });
});
