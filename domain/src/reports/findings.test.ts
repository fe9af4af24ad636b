import { describe, expect, it } from 'vitest';
import { channelFigures } from './channelFigures';
import { findingsOf } from './findings';
import { daysUpTo, periodsOf, weekdayOf } from './range';

function findings({ days = 30, visitsOn = () => 0, ...rest }) {
  const range = daysUpTo('2027-03-10', days);
  const ledger = periodsOf(range, 'day').map(({ from }) => {
    const visits = visitsOn(weekdayOf(from));
    return [from, { channel: { visits }, visitHours: { 9: visits } }];
  });
  const figures = channelFigures(Object.fromEntries(ledger), range, 0);
  return findingsOf({ ...figures, coupons: [], pips: [], mix: { recency: [0, 0, 0, 0] }, ...rest });
}

describe('what stands out', () => {
  const week = (weekday) => [0, 20, 10, 20, 20, 20, 40][weekday];

  it('is nothing where nothing was used or read', () => {
    expect(
      findings({ coupons: [{ counts: { collects: 3 } }], pips: [{ counts: { reached: 9 } }] }),
    ).toEqual([]);
  });

  it('names the quietest day on which the shop is open', () => {
    expect(findings({ visitsOn: week })).toEqual([
      {
        kind: 'quietDay',
        quiet: { weekday: 2, visitsPerDay: 10 },
        busy: { weekday: 6, visitsPerDay: 40 },
      },
    ]);
  });

  it('does not call a weekday quiet because the range holds it less often', () => {
    expect(findings({ days: 15, visitsOn: () => 20 })).toEqual([]);
  });

  it('sees no pattern in a single week', () => {
    expect(findings({ days: 7, visitsOn: week })).toEqual([]);
  });

  it('prefers the pip that led to collects over the one that was only read', () => {
    const pips = [
      { id: 'read', counts: { views: 90 } },
      { id: 'collected', counts: { views: 20, collects: 8 } },
    ];
    expect(findings({ pips })).toMatchObject([{ kind: 'bestPip', id: 'collected' }]);
  });

  it('counts everyone away for 30 days or more as lapsed', () => {
    expect(findings({ mix: { recency: [9, 7, 3, 2] } })).toEqual([{ kind: 'lapsed', members: 5 }]);
  });
});
