import { html } from '@pipfold/domain/look/html';
import { sumBy } from 'es-toolkit';
import { formatNumber } from '@/lib/format/numbers';
import { barWidthIn, fittingLabels, plotOf, widthOfLongest, type Plot } from '../charts/plot';
import type { Block } from '../describe/description';

const WIDTHS = { half: 320, full: 680 };
const TOP = 6;
const BASELINE = 116;
const FONT_SIZE = 9;

/** Where a plot's slots and values fall in the picture. */
interface Axes {
  slot: number;
  x: (row: number) => number;
  y: (value: number) => number;
}

const lines = ({ series, slots }: Plot, { x, y }: Axes) =>
  series.map(({ values }, index) => {
    const points = values.map((value, row) => `${x(row)},${y(value)}`).join(' ');
    const floor = `${x(slots.length - 1)},${BASELINE} ${x(0)},${BASELINE}`;
    return html`<g class="series-${index}">
      <polygon points="${points} ${floor}" />
      <polyline points="${points}" />
    </g>`;
  });

function bars({ marks, series }: Plot, { slot, x, y }: Axes) {
  const stacked = marks === 'stacks';
  const abreast = stacked ? 1 : series.length;
  const width = barWidthIn(slot, abreast);

  return series.map(({ values }, index) => {
    const rects = values.map((value, row) => {
      const base = stacked ? sumBy(series.slice(0, index), (under) => under.values[row] ?? 0) : 0;
      const left = x(row) + ((stacked ? 0 : index) - abreast / 2) * width;
      const top = y(base + value);
      return html`<rect x="${left}" y="${top}" width="${width}" height="${y(base) - top}" />`;
    });
    return html`<g class="series-${index}">${rects}</g>`;
  });
}

/** A block's bars or lines for print, on the same scale as on screen. */
export function plotSvg(block: Block) {
  const plot = plotOf(block);
  const { scale, slots } = plot;
  const right = block.fullWidth ? WIDTHS.full : WIDTHS.half;
  const left = widthOfLongest(scale.ticks.map(formatNumber), FONT_SIZE) + 6;
  const slot = (right - left) / slots.length;
  const axes: Axes = {
    slot,
    x: (row) => left + (row + 0.5) * slot,
    y: (value) => BASELINE - ((value - scale.min) / (scale.max - scale.min)) * (BASELINE - TOP),
  };

  const legend = plot.series.map(
    ({ label }, index) => html`<span><i class="series-${index}"></i>${label}</span>`,
  );
  const rules = scale.ticks.map(
    (tick) =>
      html`<line x1="${left}" x2="${right}" y1="${axes.y(tick)}" y2="${axes.y(tick)}" />
        <text x="${left - 5}" y="${axes.y(tick) + 3}" text-anchor="end"
          >${formatNumber(tick)}</text
        >`,
  );
  const labels = fittingLabels(slots, right - left, FONT_SIZE).map(
    ({ text, x }) =>
      html`<text x="${left + x}" y="${BASELINE + 13}" text-anchor="middle">${text}</text>`,
  );

  return html`<p class="legend">${legend}</p>
    <svg class="plot" viewBox="0 0 ${right} ${BASELINE + 16}" font-size="${FONT_SIZE}">
      ${rules} ${plot.marks === 'lines' ? lines(plot, axes) : bars(plot, axes)} ${labels}
    </svg>`;
}
