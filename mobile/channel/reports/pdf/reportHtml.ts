import { logoHtml, MARK } from '@pipfold/domain/look/brandHtml';
import { html } from '@pipfold/domain/look/html';
import { t } from 'i18next';
import { formatDateTime } from '@/lib/format/dates';
import { beforeText, cellDetail, cellText, changeOf, changeText } from '../describe/cells';
import type { ReportDescription } from '../describe/describeReport';
import type { Block, Chapter, Headline, Table } from '../describe/description';
import { blockHtml, tableHtml } from './blockHtml';
import { reportStyles } from './reportStyles';

/** A table with more columns than this needs the page's whole width. */
const MOST_COLUMNS_IN_HALF = 2;

/** A longer list may run over the end of a page, rather than leave half of one empty. */
const MOST_ROWS_KEPT_TOGETHER = 12;

const headlineHtml = (headline: Headline) =>
  html`<div>
    <p>${headline.label}</p>
    <strong>${cellText(headline.value)} <small>${cellDetail(headline.value)}</small></strong>
    <p>
      <b class="${(changeOf(headline) ?? 0) > 0 && 'up'}">${changeText(headline)}</b>
      ${beforeText(headline)}
    </p>
  </div>`;

const fitsInHalf = (block: Block) =>
  !block.fullWidth && (block.chart === 'heat' || block.columns.length <= MOST_COLUMNS_IN_HALF);

/** Blocks two abreast. One without a neighbour is drawn across the page. */
function inRows([first, ...rest]: Block[]): Block[][] {
  if (!first) return [];
  const [second, ...later] = rest;
  if (second && fitsInHalf(first) && fitsInHalf(second)) return [[first, second], ...inRows(later)];
  return [[{ ...first, fullWidth: true }], ...inRows(rest)];
}

const isLongList = ({ chart, rows }: Block) =>
  ['bars', 'funnels', 'table'].includes(chart) && rows.length > MOST_ROWS_KEPT_TOGETHER;

const chapterHtml = ({ title, blocks }: Chapter) =>
  inRows(blocks).map(
    (row, index) =>
      html`<div class="${!row.some(isLongList) && 'kept'}">
        ${index === 0 && html`<h2>${title}</h2>`}
        <div class="row">${row.map(blockHtml)}</div>
      </div>`,
  );

/** Every chart over time as one table, since paper gives no values on touch. */
function appendixHtml(chapters: Chapter[]) {
  const charts = chapters.flatMap(({ blocks }) =>
    blocks.filter(({ overTime, empty }) => overTime && !empty),
  );
  if (!charts[0]) return null;
  const table: Table = {
    subject: charts[0].subject,
    columns: charts.flatMap(({ columns }) => columns),
    rows: charts[0].rows.map(({ label }, row) => ({
      label,
      cells: charts.flatMap(({ rows }) => rows[row]?.cells ?? []),
    })),
  };
  return html`<h2>${t('reports.export.appendix')}</h2>
    ${tableHtml(table)}`;
}

/** The report as a page to print. A browser suggests `title` as the PDF's file name. */
export function reportHtml(description: ReportDescription, title: string) {
  const { channel, period, madeAt, headlines, insights, chapters } = description;
  const { timeZone } = channel;

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${reportStyles(channel.theme)}
      </head>
      <body>
        <header>
          ${logoHtml(channel)}
          <div>
            <p>${t('reports.export.heading')}</p>
            <h1>${channel.name}</h1>
            <p>${period}</p>
          </div>
        </header>
        <div class="tiles">${headlines.map(headlineHtml)}</div>
        ${insights.length > 0 && html`<h2>${t('reports.findings.title')}</h2>`}
        <div class="tiles insights">
          ${insights.map(
            (insight) =>
              html`<div>
                <h3>${insight.title}</h3>
                ${insight.text}
              </div>`,
          )}
        </div>
        ${chapters.map(chapterHtml)} ${appendixHtml(chapters)}
        <footer>
          ${MARK}
          <p>
            ${t('reports.export.made', { date: formatDateTime(madeAt, timeZone) })}
            ${t('reports.range.zone', { timeZone })}
          </p>
        </footer>
      </body>
    </html>`.text;
}
