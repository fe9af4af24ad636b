import type { Counts } from '@pipfold/domain/activity/model';
import { countOf } from '@pipfold/domain/reports/figures';
import { busiestHour } from '@pipfold/domain/reports/findings';
import type { Report, Timeline } from '@pipfold/domain/reports/model';
import { range } from 'es-toolkit';
import { t } from 'i18next';
import { formatHour, formatLongWeekday, formatWeekday } from '@/lib/format/dates';
import { rateText } from './cells';
import type { Block, Chapter } from './description';
import { emptyWhen, hasNone, metric, overTime, tableOf } from './tables';

const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

/** A chart of hours shows at least these, so that one visit is not one enormous bar. */
const USUAL_HOURS = [9, 17];

/** A table of visits by hour, from the first hour with a visit on any of `days` to the last. */
export function hoursTable(days: { label: string; visits: number[] }[]) {
  const busy = range(24).filter((hour) => days.some(({ visits }) => visits[hour]));
  return tableOf(
    t('reports.visits.hour'),
    range(Math.min(...busy, ...USUAL_HOURS), Math.max(...busy, ...USUAL_HOURS) + 1),
    (hour) => ({ label: formatHour(hour), plain: `${hour}:00` }),
    days.map(({ label, visits }) => ({ label, of: (hour) => visits[hour] ?? 0 })),
  );
}

const returning = ({ counts }: { counts: Counts }) =>
  countOf(counts, 'visits') - countOf(counts, 'firstVisits');

export const visitsByKind = (report: Timeline): Block => ({
  title: t('reports.visits.byKind'),
  summary: t('reports.visits.byKindSummary', {
    share: rateText({ part: returning(report), whole: countOf(report.counts, 'visits') }),
  }),
  chart: 'stacked',
  ...overTime(report, [
    { label: t('reports.visits.returning'), of: returning },
    metric('firstVisits'),
  ]),
  ...emptyWhen(hasNone(report.counts, 'visits'), t('reports.visits.none')),
});

function busyHours(report: Report): Block[] {
  const busiest = busiestHour(report);
  if (!busiest) return [];
  const weekdays = MONDAY_FIRST.map((weekday) => ({
    label: formatWeekday(weekday),
    visits: report.busyHours[weekday] ?? [],
  }));
  const summary = t('reports.visits.busiest', {
    weekday: formatLongWeekday(busiest.weekday),
    hour: formatHour(busiest.hour),
  });
  return [
    { title: t('reports.visits.busyHours'), summary, chart: 'heat', ...hoursTable(weekdays) },
  ];
}

export const describeVisits = (report: Report): Chapter => ({
  title: t('reports.visits.title'),
  blocks: [visitsByKind(report), ...busyHours(report)],
});
