import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DAY, dayOf } from '../time';
import { NOTHING_SENT, planFor } from './plan';

const START = Date.parse('2027-01-01T12:00Z');

const switchedOn = (kind) => ({ kind, enabledAt: START, form: { inactiveDays: 30 } });

const plan = (kinds, now, facts) =>
  planFor(
    {
      member: { joinedAt: START, lastActiveAt: START },
      cards: [],
      history: NOTHING_SENT,
      ...facts,
    },
    kinds.map(switchedOn),
    { now, today: dayOf(now, 'UTC'), instantAt: (day, time) => Date.parse(`${day}T${time}Z`) },
  );

describe('the birthday pip', () => {
  it.each([
    ['2027-11-30T12:00Z', 0, '2027-12-01T09:00Z'],
    ['2027-12-01T08:59Z', 0, '2027-12-01T09:00Z'],
    ['2027-12-01T09:00Z', 1, '2028-12-01T09:00Z'],
    ['2027-12-15T20:00Z', 0, '2027-12-16T09:00Z'],
    ['2027-12-31T19:59Z', 1, '2028-12-01T09:00Z'],
    ['2028-01-01T12:00Z', 0, '2028-12-01T09:00Z'],
  ])('for December, at %s, sends %i and is next due at %s', (now, count, next) => {
    const { sends, dueAt } = plan(['birthday'], Date.parse(now), { birthMonth: 12 });
    expect([sends.length, dueAt]).toEqual([count, Date.parse(next)]);
  });

  it('does not come again a month later for moving from December to January', () => {
    const { history } = plan(['birthday'], Date.parse('2027-12-20T12:00Z'), { birthMonth: 12 });
    const january = plan(['birthday'], Date.parse('2028-01-02T12:00Z'), { birthMonth: 1, history });
    expect(january.sends).toEqual([]);
  });
});

describe('the next due date', () => {
  it('lies ahead, and nothing would have been sent before it', () => {
    const kinds = ['birthday', 'winBack'];
    const instants = fc.integer({ min: START, max: START + 800 * DAY });
    const shares = fc.double({ min: 0, max: 1, noNaN: true });
    fc.assert(
      fc.property(instants, fc.integer({ min: 1, max: 12 }), shares, (now, birthMonth, share) => {
        const { history, dueAt } = plan(kinds, now, { birthMonth });
        expect(dueAt).toBeGreaterThan(now);
        const earlier = dueAt - 1 - Math.floor(share * (dueAt - 1 - now));
        expect(plan(kinds, earlier, { birthMonth, history }).sends).toEqual([]);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
