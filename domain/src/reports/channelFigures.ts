import { sumBy } from 'es-toolkit';
import type { Totals } from '../activity/model';
import type { Day } from '../time';
import { busyHours, countOf, countsIn, timelineOf } from './figures';
import { daysIn, netJoins, type Ledger } from './months';
import { rangeBefore, type DayRange } from './range';

const collectsFromPips = ({ pips = {} }: Totals) =>
  sumBy(Object.values(pips), (counts) => countOf(counts, 'collects'));

/** A report's figures for the channel as a whole. `carriedOver` members predate the ledger. */
export function channelFigures(ledger: Ledger, range: DayRange, carriedOver: number) {
  const days = Object.entries(ledger);
  const membersAfter = (lastDay: Day) =>
    carriedOver + netJoins(days.filter(([day]) => day <= lastDay).map(([, totals]) => totals));

  const timeline = timelineOf(ledger, range);
  const before = rangeBefore(range);
  return {
    ...timeline,
    periods: timeline.periods.map((period) => ({
      ...period,
      members: membersAfter(period.to),
      pipCollects: sumBy(daysIn(ledger, period), ([, totals]) => collectsFromPips(totals)),
    })),
    members: membersAfter(range.to),
    before: { range: before, counts: countsIn(ledger, before), members: membersAfter(before.to) },
    busyHours: busyHours(ledger, range),
  };
}
