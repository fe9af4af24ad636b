import { t } from 'i18next';
import { cellDetail, cellText, changeOf } from '../describe/cells';
import type { ReportDescription } from '../describe/describeReport';
import type { Block, Cell, Headline } from '../describe/description';
import { toCsv, type CsvRow } from './csv';

const csvCell = (cell?: Cell) => (typeof cell === 'number' ? cell : cellText(cell));

const headlineRow = (headline: Headline): CsvRow => [
  headline.label,
  csvCell(headline.value),
  csvCell(headline.before),
  changeOf(headline) ?? '',
  cellDetail(headline.value),
];

const blockRows = ({ title, subject, columns, rows }: Block): CsvRow[] => [
  [],
  [title],
  [subject, ...columns.map(({ label }) => label)],
  ...rows.map(({ label, plain, cells }) => [plain ?? label, ...cells.map(csvCell)]),
];

/** The whole report as one sheet: a table for each block, with an empty row between. */
export const reportCsv = ({
  channel,
  range,
  rangeBefore,
  headlines,
  chapters,
}: ReportDescription) =>
  toCsv([
    [t('reports.export.column.channel'), channel.name],
    [t('reports.export.column.timeZone'), channel.timeZone],
    [t('reports.headline.now'), range.from, range.to],
    [t('reports.headline.earlier'), rangeBefore.from, rangeBefore.to],
    [],
    [
      ...(['figure', 'now', 'earlier', 'change'] as const).map((name) =>
        t(`reports.headline.${name}`),
      ),
      t('reports.export.column.details'),
    ],
    ...headlines.map(headlineRow),
    ...chapters.flatMap(({ blocks }) => blocks.flatMap(blockRows)),
  ]);
