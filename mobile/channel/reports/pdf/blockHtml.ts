import { html, type Markup } from '@pipfold/domain/look/html';
import { heatOf } from '../charts/plot';
import { cellSize, cellText, seriesOf, sharesOfLongest } from '../describe/cells';
import type { Block, Cell, Table } from '../describe/description';
import { plotSvg } from './plotSvg';

/** Figures stay readable in ink on cells no darker than this. */
const DARKEST_HEAT = 0.55;

type CellHtml = (cell: Cell, row: number, column: number) => Markup;

const plainCell: CellHtml = (cell) => html`<td>${cellText(cell)}</td>`;

const barCell = (cell: Cell, share = 0) =>
  html`<td class="measured">
    <div>
      <span class="bar"><i style="width: ${share * 100}%"></i></span><b>${cellText(cell)}</b>
    </div>
  </td>`;

export const tableHtml = ({ subject, columns, rows }: Table, cellHtml = plainCell) =>
  html`<table>
    <thead>
      <tr>
        <th>${subject}</th>
        ${columns.map(({ label }) => html`<th>${label}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        ({ label, cells }, row) =>
          html`<tr>
            <th>${label}</th>
            ${cells.map((cell, column) => cellHtml(cell, row, column))}
          </tr>`,
      )}
    </tbody>
  </table>`;

function barTable(block: Block) {
  const shares = sharesOfLongest(block.rows.map(({ cells }) => cells[0]));
  return tableHtml(block, (cell, row, column) =>
    column === 0 ? barCell(cell, shares[row]) : plainCell(cell, row, column),
  );
}

function funnelTable(block: Block) {
  const steps = seriesOf(block).length;
  const shares = block.rows.map(({ cells }) => sharesOfLongest(cells.slice(0, steps)));
  return tableHtml(block, (cell, row, column) =>
    typeof cell === 'number' ? barCell(cell, shares[row]?.[column]) : plainCell(cell, row, column),
  );
}

function heatTable(block: Block) {
  const most = Math.max(...block.rows.flatMap(({ cells }) => cells.map(cellSize)));
  return tableHtml(block, (cell) => {
    const heat = cell ? heatOf(cellSize(cell), most) * DARKEST_HEAT : 0;
    return html`<td><i style="opacity: ${heat}"></i>${cellText(cell)}</td>`;
  });
}

const CHARTS: Record<Block['chart'], (block: Block) => Markup> = {
  level: plotSvg,
  lines: plotSvg,
  columns: plotSvg,
  stacked: plotSvg,
  bars: barTable,
  donut: barTable,
  funnels: funnelTable,
  heat: heatTable,
  table: (block) => tableHtml(block),
};

/** A block for print. Paper cannot switch views, so a list is its table with the bars drawn in. */
export const blockHtml = (block: Block) =>
  html`<figure class="${block.chart} ${block.fullWidth && 'full'}">
    <h3>${block.title}</h3>
    <p>${block.empty ?? block.summary}</p>
    ${!block.empty && CHARTS[block.chart](block)}
  </figure>`;
