import type { Counts, Metric } from '@pipfold/domain/activity/model';
import { countOf } from '@pipfold/domain/reports/figures';
import type { Period, Timeline } from '@pipfold/domain/reports/model';
import { lengthOf, wholeMonth, type DayRange, type Grain } from '@pipfold/domain/reports/range';
import { t } from 'i18next';
import { formatDay, formatMonthOf, formatShortDay, formatShortMonthOf } from '@/lib/format/dates';
import type { Block, Cell, Link, RowHead, Table } from './description';

interface Column<Item> {
  label: string;
  of: (item: Item) => Cell;
  tableOnly?: boolean;
}

export function rangeText({ from, to }: DayRange) {
  if (from === to) return formatDay(from);
  const sameYear = from.slice(0, 4) === to.slice(0, 4);
  return t('reports.range.span', {
    from: sameYear ? formatShortDay(from) : formatDay(from),
    to: formatDay(to),
  });
}

/** ISO 8601: a day, or two with a slash between. */
const plainRange = ({ from, to }: DayRange) => (from === to ? from : `${from}/${to}`);

function periodHead(period: DayRange, grain: Grain): RowHead {
  const isMonth = grain === 'month';
  const isWholeMonth = isMonth && lengthOf(period) === lengthOf(wholeMonth(period.from));
  return {
    label: isWholeMonth ? formatMonthOf(period.from) : rangeText(period),
    tick: isMonth ? formatShortMonthOf(period.from) : formatShortDay(period.from),
    plain: plainRange(period),
  };
}

export const metric = (name: Metric): Column<{ counts: Counts }> => ({
  label: t(`reports.metric.${name}`),
  of: ({ counts }) => countOf(counts, name),
});

export const tableOnly = <Item>(column: Column<Item>) => ({ ...column, tableOnly: true });

export const tableOf = <Item>(
  subject: string,
  items: readonly Item[],
  headOf: (item: Item) => RowHead,
  columns: Column<NoInfer<Item>>[],
): Table => ({
  subject,
  columns: columns.map(({ of: _, ...column }) => column),
  rows: items.map((item) => ({ ...headOf(item), cells: columns.map(({ of }) => of(item)) })),
});

/** A table with a row for each day, week or month. */
export const overTime = <Part extends Period>(
  { grain, periods }: Timeline<Part>,
  columns: Column<NoInfer<Part>>[],
) => ({
  ...tableOf(t(`reports.grain.${grain}`), periods, (part) => periodHead(part, grain), columns),
  overTime: true,
});

/** Spread into a block: says why it is empty and what to do about it, if it is. */
export const emptyWhen = (isEmpty: boolean, empty: string, action?: Link): Partial<Block> =>
  isEmpty ? { empty, action, summary: undefined } : {};

export const hasNone = (counts: Counts, ...metrics: Metric[]) =>
  metrics.every((name) => countOf(counts, name) === 0);
