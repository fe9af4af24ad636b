import type { Audience } from '@pipfold/domain/audiences/model';
import type { Channel } from '@pipfold/domain/channels/model';
import type { ExportPage } from '@pipfold/domain/reports/model';
import type { DayRange } from '@pipfold/domain/reports/range';
import type { LogFilter } from '@/channel/activity/logFilter';
import { callOperation } from '@/lib/api/callOperation';
import { fileName, saveCsv } from './files';
import { activityCsv, membersCsv } from './listCsv';
import type { ExportJob } from './useExport';

const paged =
  <Row>(
    readPage: (after: ExportPage<Row>['next']) => Promise<ExportPage<Row>>,
    save: (rows: Row[]) => Promise<void>,
  ): ExportJob =>
  async ({ onProgress, signal }) => {
    let page = await readPage(null);
    const total = page.total ?? 0;
    const rows = [...page.rows];

    while (page.next && !signal.aborted) {
      onProgress({ done: rows.length, total });
      page = await readPage(page.next);
      rows.push(...page.rows);
    }
    if (!signal.aborted) await save(rows);
  };

export const membersExport = (channel: Channel, audience: Audience) =>
  paged(
    (after) => callOperation('reports.exportMembers', { channelId: channel.id, audience, after }),
    (rows) => saveCsv(fileName(channel, 'members'), membersCsv(rows, channel.timeZone)),
  );

/** It takes days rather than a preset, whose meaning could change at midnight between two pages. */
export const activityExport = (
  channel: Channel,
  filter: Omit<LogFilter, 'range'> & { range: DayRange },
) =>
  paged(
    (after) => callOperation('reports.exportActivity', { channelId: channel.id, ...filter, after }),
    (rows) =>
      saveCsv(fileName(channel, 'activity', filter.range), activityCsv(rows, channel.timeZone)),
  );
