import type { Finding } from '@pipfold/domain/reports/findings';
import type { Rate } from '@pipfold/domain/reports/rates';
import type { Href } from 'expo-router';

/*
 * A report in words and tables. The screen, the CSV and the PDF each draw this one description,
 * and every chart is drawn from its block's table, so none of them can disagree.
 */

/** Text stands where a figure is withheld. */
export type Cell = number | Rate | string;

export interface Link {
  label: string;
  href: Href;
}

export interface Headline {
  label: string;
  value: number | Rate;
  before?: number | Rate;
  /** When `before` was, if it is not the period before: "last Friday". */
  when?: string;
  /** The count is still rising, so being behind `before` means nothing yet. */
  unfinished?: boolean;
  href?: Href;
}

export interface RowHead {
  label: string;
  /** Short enough for an axis. */
  tick?: string;
  /** For a spreadsheet, where a day is best written `YYYY-MM-DD`. */
  plain?: string;
  note?: string;
  badge?: string;
  href?: Href;
}

export type Row = RowHead & { cells: Cell[] };

export interface Table {
  /** What each row is: a day, a coupon, a cashier. */
  subject: string;
  /** A chart leaves out the columns that are `tableOnly`. */
  columns: { label: string; tableOnly?: boolean }[];
  rows: Row[];
}

/** Charts with the rows along one axis and a scale up the other. A `level` need not start at zero. */
type PlotKind = 'level' | 'lines' | 'columns' | 'stacked';

export interface Block extends Table {
  title: string;
  summary?: string;
  chart: PlotKind | 'bars' | 'donut' | 'heat' | 'funnels' | 'table';
  /** Its rows are the range's days, weeks or months. */
  overTime?: boolean;
  fullWidth?: boolean;
  /** Set where there is nothing to draw, and says so. */
  empty?: string;
  action?: Link;
}

export interface Chapter {
  title: string;
  blocks: Block[];
}

export interface Insight {
  kind: Finding['kind'];
  title: string;
  text: string;
  action: Link;
}
