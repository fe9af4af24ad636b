import { ratioOf, type Rate } from '@pipfold/domain/reports/rates';
import { t } from 'i18next';
import { formatNumber, formatPercent, formatSigned } from '@/lib/format/numbers';
import type { Cell, Headline, Table } from './description';

export const rateText = (rate: Rate) => formatPercent(ratioOf(rate));

export function cellText(cell: Cell = '') {
  if (typeof cell === 'string') return cell;
  return typeof cell === 'number' ? formatNumber(cell) : rateText(cell);
}

/** "2 of 4" for a rate, and nothing for a count. */
export const cellDetail = (cell?: Cell) =>
  typeof cell === 'object' ? t('common.progress', { done: cell.part, total: cell.whole }) : '';

/** How long a cell's bar is, in the unit of its column. */
export function cellSize(cell: Cell = 0) {
  if (typeof cell === 'string') return 0;
  return typeof cell === 'number' ? cell : (ratioOf(cell) ?? 0);
}

/** Each cell's bar as a share of the longest. Rates are drawn against 100%. */
export function sharesOfLongest(cells: (Cell | undefined)[]) {
  const longest = Math.max(1, ...cells.map(cellSize));
  return cells.map((cell) => cellSize(cell) / longest);
}

/** The columns that a chart draws, each with its value in every row. */
export const seriesOf = ({ columns, rows }: Table) =>
  columns.flatMap(({ label, tableOnly }, column) =>
    tableOnly ? [] : { label, values: rows.map(({ cells }) => cellSize(cells[column])) },
  );

/** A count's gain or loss. Rates have none: the older cohort has had longer, so they would mislead. */
export const changeOf = ({ value, before }: Headline) =>
  typeof value === 'number' && typeof before === 'number' ? value - before : null;

/** From a small count, a percentage makes too much of one or two more. */
const PERCENT_FROM = 20;

/** "+12%", or "+3" where a percentage would mislead or round to nothing. */
export function changeText(headline: Headline) {
  const change = changeOf(headline);
  if (!change) return '';
  const before = cellSize(headline.before);
  const ratio = change / before;
  if (before < PERCENT_FROM || Math.abs(ratio) < 0.01) return formatSigned(change);
  return `${change > 0 ? '+' : ''}${formatPercent(ratio)}`;
}

export const beforeText = ({ before, when = t('reports.headline.when') }: Headline) =>
  t('reports.headline.before', { value: cellText(before), when });
