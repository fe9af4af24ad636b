import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays } from '../time';
import { customRangeOn } from './operations';
import {
  grainOf,
  lengthOf,
  LONGEST_RANGE_DAYS,
  periodsOf,
  rangeBefore,
  resolveRange,
} from './range';

const anyRange = fc.tuple(fc.nat(3000), fc.nat(LONGEST_RANGE_DAYS - 1)).map(([start, days]) => ({
  from: addDays('2024-01-01', start),
  to: addDays('2024-01-01', start + days),
}));

describe('resolving a range', () => {
  it.each([
    ['today', '2028-03-31', '2028-03-31'],
    ['last7', '2028-03-25', '2028-03-31'],
    ['last30', '2028-03-02', '2028-03-31'],
    ['last90', '2028-01-02', '2028-03-31'],
    ['thisMonth', '2028-03-01', '2028-03-31'],
    ['lastMonth', '2028-02-01', '2028-02-29'],
    ['last12Months', '2027-04-01', '2028-03-31'],
  ])('takes %s on 31 March of a leap year as %s to %s', (preset, from, to) => {
    expect(resolveRange(preset, '2028-03-31')).toEqual({ from, to });
  });

  it('stops at today', () => {
    expect(resolveRange({ from: '2027-03-01', to: '2027-03-31' }, '2027-03-10').to).toBe(
      '2027-03-10',
    );
  });

  it('blames an empty end date, not a reversed range', () => {
    const { error } = customRangeOn('2027-03-10').safeParse({ from: '2027-03-01', to: '' });
    expect(error.issues.map(({ path }) => path)).toEqual([['to']]);
  });
});

describe('charting a range', () => {
  it('goes by day for a month, by week for a quarter and by month for a year', () => {
    const grains = ['lastMonth', 'last90', 'last12Months'].map((preset) =>
      grainOf(resolveRange(preset, '2027-02-10')),
    );
    expect(grains).toEqual(['day', 'week', 'month']);
  });

  it('puts every day in exactly one of at most 38 periods', () => {
    const property = fc.property(anyRange, (range) => {
      const periods = periodsOf(range);
      const starts = [range.from, ...periods.map(({ to }) => addDays(to, 1))];
      expect([...periods.map(({ from }) => from), addDays(range.to, 1)]).toEqual(starts);
      expect(Math.min(...periods.map(lengthOf))).toBeGreaterThan(0);
      expect(periods.length).toBeLessThanOrEqual(38);
    });
    fc.assert(property, { seed: 5 });
  });

  it('compares with as many days, ending the day before', () => {
    const property = fc.property(anyRange, (range) => {
      const before = rangeBefore(range);
      expect([lengthOf(before), addDays(before.to, 1)]).toEqual([lengthOf(range), range.from]);
    });
    fc.assert(property, { seed: 5 });
  });
});
