import type { Channel } from '@pipfold/domain/channels/model';
import type { DayRange } from '@pipfold/domain/reports/range';
import { foldText } from '@pipfold/domain/text';
import { t } from 'i18next';
import { saveFile } from '@/lib/platform/saveFile';

/** "corner-cafe-report-2027-03-01-2027-03-31". It keeps only what every file system accepts. */
export const fileName = (
  channel: Channel,
  kind: 'report' | 'activity' | 'members',
  range?: DayRange,
) =>
  foldText([channel.name, t(`reports.export.files.${kind}`), range?.from, range?.to].join(' '))
    .split(/[^a-z0-9]+/)
    .filter(Boolean)
    .join('-');

export const saveCsv = (name: string, text: string) =>
  saveFile({ name: `${name}.csv`, mimeType: 'text/csv', text });
