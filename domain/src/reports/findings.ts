import { compact, maxBy, minBy, orderBy, sum } from 'es-toolkit';
import { LAPSED } from '../audiences/presets';
import { countOf } from './figures';
import { RECENCY_BANDS, type Report } from './model';
import { lengthOf, periodsOf, weekdayOf } from './range';

// With less than this, a weekday's lead over another is mostly chance.
const FEWEST_FOR_A_PATTERN = { days: 14, visits: 50 };

/** A weekday is called quiet when it has at most this share of the busiest one's visits. */
const QUIET_SHARE = 0.8;

export const lapsedMembers = ({ mix }: Pick<Report, 'mix'>) =>
  sum(mix.recency.slice(RECENCY_BANDS.indexOf(LAPSED.inactiveDays)));

export function busiestHour({ busyHours }: Pick<Report, 'busyHours'>) {
  const hours = busyHours.flatMap((day, weekday) =>
    day.map((visits, hour) => ({ weekday, hour, visits })).filter(({ visits }) => visits > 0),
  );
  return maxBy(hours, ({ visits }) => visits);
}

function bestCoupon({ coupons: [coupon] }: Report) {
  const wasUsed = coupon && countOf(coupon.counts, 'redemptions') > 0;
  return wasUsed && { kind: 'bestCoupon' as const, ...coupon };
}

function bestPip({ pips }: Report) {
  const [pip] = orderBy(
    pips.filter(({ counts }) => countOf(counts, 'views') > 0),
    [({ counts }) => countOf(counts, 'collects'), ({ counts }) => countOf(counts, 'views')],
    ['desc'],
  );
  return pip && { kind: 'bestPip' as const, ...pip };
}

function quietDay({ range, counts, busyHours }: Report) {
  const { days, visits } = FEWEST_FOR_A_PATTERN;
  if (lengthOf(range) < days || countOf(counts, 'visits') < visits) return undefined;

  // Most ranges hold some weekdays once more than others. A weekday with no visits is a closing day.
  const weekdays = periodsOf(range, 'day').map(({ from }) => weekdayOf(from));
  const open = busyHours
    .map((hours, weekday) => ({
      weekday,
      visitsPerDay: sum(hours) / weekdays.filter((other) => other === weekday).length,
    }))
    .filter(({ visitsPerDay }) => visitsPerDay > 0);
  const quiet = minBy(open, ({ visitsPerDay }) => visitsPerDay);
  const busy = maxBy(open, ({ visitsPerDay }) => visitsPerDay);
  const standsOut = quiet && busy && quiet.visitsPerDay <= busy.visitsPerDay * QUIET_SHARE;
  return standsOut && { kind: 'quietDay' as const, quiet, busy };
}

function lapsed(report: Report) {
  const members = lapsedMembers(report);
  return members > 0 && { kind: 'lapsed' as const, members };
}

/** What stands out in a report and can be acted on. It says nothing where the figures are too thin. */
export const findingsOf = (report: Report) =>
  compact([bestCoupon(report), bestPip(report), quietDay(report), lapsed(report)]);

export type Finding = ReturnType<typeof findingsOf>[number];
