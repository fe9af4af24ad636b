import { addDays, DAY, dayOf, daysBetween, HOUR, MINUTE } from '@pipfold/domain/time';
import { pickBy } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { openHistory } from '../../test/history';
import { recount } from '../../test/recount';

const WEIGHTS = {
  stamp: 14,
  collect: 7,
  redeem: 7,
  undo: 5,
  join: 4,
  reward: 4,
  sweep: 4,
  view: 3,
  checkIn: 3,
  leave: 2,
  share: 2,
  sendPip: 1,
  deleteAccount: 1,
};

const move = fc.record({
  kind: fc.constantFrom(
    ...Object.entries(WEIGHTS).flatMap(([kind, weight]) => Array(weight).fill(kind)),
  ),
  wait: fc.constantFrom(MINUTE, 11 * MINUTE, 11 * MINUTE, HOUR, 3 * HOUR, 7 * HOUR, DAY, 4 * DAY),
  who: fc.nat(2),
  pick: fc.nat(59),
  byOwner: fc.boolean(),
  twice: fc.boolean(),
});

const history = fc.record({
  moves: fc.array(move, { minLength: 70, maxLength: 70 }),
  window: fc.record({ skip: fc.nat(30), days: fc.nat(20) }),
});

const withoutZeros = (counts) => pickBy(counts, Boolean);

const byKey = (rows, key) =>
  Object.fromEntries(
    rows
      .map((row) => [row[key], withoutZeros(row.counts)])
      .filter(([, counts]) => Object.keys(counts).length > 0),
  );

function expectToMatch(report, truth) {
  const { range: days, before, periods } = report;
  for (const { range: span, counts, members } of [report, before]) {
    expect(withoutZeros(counts)).toEqual(truth.counts(span));
    expect(members).toBe(truth.members(span.to));
  }
  for (const period of periods) {
    expect(withoutZeros(period.counts)).toEqual(truth.counts(period));
    expect(period.members).toBe(truth.members(period.to));
    expect(period.pipCollects).toBe(truth.pipCollects(period));
  }
  expect(byKey(report.coupons, 'id')).toEqual(truth.countsBy(days, ({ couponId }) => couponId));
  expect(byKey(report.pips, 'id')).toEqual(truth.countsBy(days, ({ pipId }) => pipId));
  expect(byKey(report.stampCards, 'id')).toEqual(truth.countsBy(days, ({ card }) => card?.id));
  expect(byKey(report.cashiers, 'name')).toEqual(
    truth.countsBy(days, ({ cashier }) => cashier?.displayName),
  );
  for (const { id, unfinished } of report.stampCards)
    expect(unfinished).toEqual(truth.unfinished(days, id));
  expect(report.busyHours).toEqual(truth.busyHours(days));
}

describe.concurrent('every figure equals an independent recount of a random history', () => {
  it.each([
    ['New York, as the clocks go forward', 'America/New_York', '2027-03-14T04:30Z'],
    ['Lord Howe, as they go back half an hour', 'Australia/Lord_Howe', '2027-04-03T12:30Z'],
    ['Santiago, where a midnight is skipped', 'America/Santiago', '2027-09-05T02:30Z'],
    ['Kiritimati, first into the new year', 'Pacific/Kiritimati', '2027-12-31T08:30Z'],
  ])('in %s', { timeout: 300_000 }, async (_, timeZone, start) => {
    const counted = new Set();

    const property = fc.asyncProperty(history, async ({ moves, window }) => {
      const { till, diary, play } = await openHistory({ timeZone, start });
      for (const next of moves) await play(next);
      const truth = recount(diary, timeZone);

      const { recency } = await till.asOwner('reports.memberMix');
      expect(recency).toEqual(truth.recency(till.server.clock.time));

      const [first, today] = [Date.parse(start), till.server.clock.time].map((at) =>
        dayOf(at, timeZone),
      );
      const from = addDays(first, Math.min(window.skip, daysBetween(first, today)));
      for (const days of [
        'today',
        'last30',
        'last90',
        'last12Months',
        { from, to: addDays(from, window.days) },
      ]) {
        const report = await till.asOwner('report', { range: days });
        expectToMatch(report, truth);
        for (const metric of Object.keys(withoutZeros(report.counts))) counted.add(metric);
      }
    });
    // Each run takes seconds, so a failure is reported as it is rather than shrunk.
    await fc.assert(property, {
      seed: Date.parse(start) / MINUTE,
      numRuns: 2,
      unbiased: true,
      endOnFailure: true,
    });

    // Of 16 metrics. A history of refused moves would agree with anything.
    expect(counted.size).toBeGreaterThanOrEqual(15);
  });
});
