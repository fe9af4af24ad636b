import { range, sumBy } from 'es-toolkit';
import { seriesOf } from '../describe/cells';
import type { Block } from '../describe/description';

const MOST_STEPS = 5;

/** Round, whole numbers that span `low` to `high` in a few equal steps. */
export function scaleOf(low: number, high: number) {
  const rough = Math.max(1, (high - low) / MOST_STEPS);
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = ([1, 2, 5].find((factor) => factor * power >= rough) ?? 10) * power;
  // A line needs room below its lowest point, or it would seem to start from nothing.
  const min = Math.max(0, Math.ceil(low / step) - 1) * step;
  const max = Math.max(Math.ceil(high / step) * step, min + 2 * step);
  return { min, max, step, ticks: range(min, max + 1, step) };
}

/** What the screen and the PDF both need to draw a block on axes. */
export function plotOf(block: Block) {
  const { chart, rows } = block;
  const series = seriesOf(block);
  const heights =
    chart === 'stacked'
      ? rows.map((_, row) => sumBy(series, ({ values }) => values[row] ?? 0))
      : series.flatMap(({ values }) => values);
  // One point makes no line.
  const isLine = (chart === 'level' || chart === 'lines') && rows.length > 1;
  const low = isLine && chart === 'level' ? Math.min(...heights) : 0;

  return {
    marks: isLine ? 'lines' : chart === 'stacked' ? 'stacks' : 'columns',
    series,
    slots: rows.map(({ tick, label }) => tick ?? label),
    scale: scaleOf(low, Math.max(...heights)),
  } as const;
}

export type Plot = ReturnType<typeof plotOf>;

/** A little more than the average width of a character, as a share of the font's size. */
const CHARACTER_WIDTH = 0.62;

export const widthOfLongest = (labels: string[], fontSize: number) =>
  Math.ceil(Math.max(...labels.map(({ length }) => length)) * fontSize * CHARACTER_WIDTH);

/** As many evenly spaced labels as fit under slots that share `width`, each wholly inside it. */
export function fittingLabels(labels: string[], width: number, fontSize: number) {
  const slot = width / labels.length;
  const size = widthOfLongest(labels, fontSize);
  const every = Math.ceil((size + fontSize) / slot);
  const first = Math.max(0, Math.ceil(size / 2 / slot - 0.5));
  return labels
    .map((text, index) => ({ text, index, x: (index + 0.5) * slot }))
    .filter(({ index }) => index >= first && index < labels.length - first)
    .filter(({ index }) => (index - first) % every === 0);
}

/** The width of each of `count` bars that stand side by side in one slot. */
export const barWidthIn = (slot: number, count: number) => Math.min((slot * 0.72) / count, 36);

/** How strongly a heat map's cell is coloured. Even one visit must show. */
export const heatOf = (value: number, most: number) => 0.12 + (0.88 * value) / most;
