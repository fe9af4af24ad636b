import { sumBy } from 'es-toolkit';
import type { Book, DayTotalsShard, MonthTotals, Totals } from '../activity/model';
import { sumTotals } from '../activity/totals';
import type { Day } from '../time';
import { monthOf, type DayRange } from './range';

/** One book's totals, by channel day. */
export type Ledger = Record<Day, Totals>;

type Shard = Pick<DayTotalsShard, 'day' | 'totals'>;

interface MonthKey {
  channelId: string;
  book: Book;
  month: string;
}

export const monthKeyOf = ({ channelId, book, day }: DayTotalsShard): MonthKey => ({
  channelId,
  book,
  month: monthOf(day),
});

export const monthTotalsId = ({ channelId, book, month }: MonthKey) =>
  [channelId, book, month].join('_');

/** What is folded and what is not yet, as one. */
export function ledgerOf(months: MonthTotals[], shards: Shard[]): Ledger {
  const ledger = Object.fromEntries(
    months.flatMap(({ days }) => Object.entries(JSON.parse(days) as Ledger)),
  );
  for (const { day, totals } of shards) ledger[day] = sumTotals([ledger[day] ?? {}, totals]);
  return ledger;
}

export const netJoins = (days: Totals[]) =>
  sumBy(days, ({ channel }) => (channel?.joins ?? 0) - (channel?.leaves ?? 0));

/** A month's document with `shards` added to what it held. */
export function foldIntoMonth(key: MonthKey, shards: Shard[], held?: MonthTotals): MonthTotals {
  const ledger = ledgerOf(held ? [held] : [], shards);
  return {
    ...key,
    id: monthTotalsId(key),
    days: JSON.stringify(ledger),
    netJoins: netJoins(Object.values(ledger)),
  };
}

export const daysIn = (ledger: Ledger, { from, to }: DayRange) =>
  Object.entries(ledger).filter(([day]) => day >= from && day <= to);

export const totalsIn = (ledger: Ledger, range: DayRange) =>
  sumTotals(daysIn(ledger, range).map(([, totals]) => totals));
