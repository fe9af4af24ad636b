import { DAY, HOUR, MINUTE } from '@pipfold/domain/time';
import { describe, expect, it, vi } from 'vitest';
import '@/lib/i18n/setup';
import { clockOf, formatDay, formatMonth, formatRelative, formatWeekday } from './dates';
import { formatDistance, formatMoney, formatPercent, formatSigned } from './numbers';

vi.mock('./locale', () => ({ deviceLocale: 'en-US' }));

describe('dates', () => {
  const now = Date.parse('2027-09-08T05:03Z');

  it('reads the clock in the zone asked for', () => {
    expect(clockOf(now, 'America/Chicago')).toBe('00:03');
  });

  it('names days, months and weekdays without shifting them', () => {
    expect([formatDay('2027-01-01'), formatMonth(1), formatWeekday(0)]).toEqual([
      'Jan 1, 2027',
      'January',
      'Sun',
    ]);
  });

  it.each([
    [-20_000, 'just now'],
    [-5 * MINUTE, '5 min ago'],
    [HOUR, 'in 1 hour'],
    [DAY - 1, 'in 23 hours'],
    [-45 * DAY, '45 days ago'],
    [-95 * DAY, '3 months ago'],
    [-400 * DAY, '1 year ago'],
  ])('says %i ms from now as "%s"', (offset, text) => {
    expect(formatRelative(now + offset, now)).toBe(text);
  });
});

describe('numbers', () => {
  it('gives each currency its own number of decimals', () => {
    expect(formatMoney(1999, 'USD')).toBe('$19.99');
    expect([500, 550].map((cents) => formatMoney(cents, 'USD'))).toEqual(['$5', '$5.50']);
    expect(formatMoney(275, 'JPY')).toBe('¥275');
    expect(formatMoney(1250, 'KWD')).toMatch(/1\.250$/);
  });

  it('tells a share of nothing from a share of zero', () => {
    expect([null, 0, 0.5].map(formatPercent)).toEqual(['–', '0%', '50%']);
  });

  it('signs gains and losses', () => {
    expect([10, 0, -3].map(formatSigned)).toEqual(['+10', '0', '-3']);
  });

  it('never rounds a distance up to 1,000 m', () => {
    expect([0.234, 0.998, 12.34].map(formatDistance)).toEqual(['230 m', '1 km', '12.3 km']);
  });
});
