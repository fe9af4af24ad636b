import { range as upTo } from 'es-toolkit';
import type { Counts, Metric, Totals } from '../activity/model';
import { sumTotals } from '../activity/totals';
import type { StaffRole } from '../staff/model';
import type { StampCard } from '../stamps/model';
import type { CashierFigures, Timeline } from './model';
import { daysIn, type Ledger } from './months';
import { grainOf, periodsOf, weekdayOf, type DayRange } from './range';

/** Picks the channel's counts, or one campaign's, out of a day's totals. */
export type Subject = (totals: Totals) => Counts | undefined;

const wholeChannel: Subject = (totals) => totals.channel;

/** An undo leaves a zero behind, so having a key is not enough. */
export const hasCounts = (counts: Counts = {}) => Object.values(counts).some(Boolean);

export const countOf = (counts: Counts | undefined, metric: Metric) => counts?.[metric] ?? 0;

export function countsIn(ledger: Ledger, range: DayRange, subject = wholeChannel): Counts {
  const days = daysIn(ledger, range).map(([, totals]) => ({ channel: subject(totals) ?? {} }));
  return sumTotals(days).channel ?? {};
}

export const timelineOf = (ledger: Ledger, range: DayRange, subject?: Subject): Timeline => ({
  range,
  grain: grainOf(range),
  counts: countsIn(ledger, range, subject),
  periods: periodsOf(range).map((part) => ({ ...part, counts: countsIn(ledger, part, subject) })),
});

export const visitsByHour = ({ visitHours }: Totals = {}) =>
  upTo(24).map((hour) => visitHours?.[hour] ?? 0);

export function busyHours(ledger: Ledger, range: DayRange) {
  const days = daysIn(ledger, range).map(([day, { visitHours = {} }]) => ({
    weekday: weekdayOf(day),
    totals: { visitHours },
  }));
  return upTo(7).map((weekday) =>
    visitsByHour(sumTotals(days.filter((day) => day.weekday === weekday).map((day) => day.totals))),
  );
}

/** Those who reached a stamp and not the next one still stand at it. */
export function unfinishedCards(totals: Totals, card: Pick<StampCard, 'id' | 'stampsRequired'>) {
  const reached = (stamp: number) => totals.stampsReached?.[card.id]?.[stamp] ?? 0;
  return upTo(1, card.stampsRequired).map((stamp) => reached(stamp) - reached(stamp + 1));
}

/** Everyone on the team now, and anyone else who served in the range. */
export function cashierFigures({ cashiers = {} }: Totals, team: StaffRole[]): CashierFigures[] {
  const serving = team.filter(({ role }) => role !== 'former').map(({ cashierId }) => cashierId);
  const served = Object.keys(cashiers).filter((cashierId) => hasCounts(cashiers[cashierId]));
  const work = ({ counts }: CashierFigures) =>
    countOf(counts, 'stamps') + countOf(counts, 'redemptions');

  return [...new Set([...serving, ...served])]
    .map((cashierId) => ({
      cashierId,
      name: team.find((role) => role.cashierId === cashierId)?.displayName ?? null,
      counts: cashiers[cashierId] ?? {},
    }))
    .sort((a, b) => work(b) - work(a));
}
