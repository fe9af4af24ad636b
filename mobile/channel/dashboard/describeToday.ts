import type { Metric } from '@pipfold/domain/activity/model';
import { countOf, timelineOf, visitsByHour } from '@pipfold/domain/reports/figures';
import type { LogTopic } from '@pipfold/domain/reports/model';
import type { Ledger } from '@pipfold/domain/reports/months';
import { daysUpTo, weekdayOf } from '@pipfold/domain/reports/range';
import { addDays, type Day } from '@pipfold/domain/time';
import { t } from 'i18next';
import { formatLongWeekday, formatWeekday } from '@/lib/format/dates';
import { logHref } from '../activity/logFilter';
import type { Block, Headline } from '../reports/describe/description';
import { emptyWhen, hasNone } from '../reports/describe/tables';
import { hoursTable, visitsByKind } from '../reports/describe/visits';

const DAYS_SHOWN = 14;

export const recentDays = (today: Day) => daysUpTo(today, DAYS_SHOWN);

/** Today's figures against the same weekday last week, and the visits that led up to it. */
export function describeToday(ledger: Ledger, today: Day) {
  const [now, weekAgo] = [ledger[today], ledger[addDays(today, -7)]];
  const weekday = weekdayOf(today);

  const headline = (metric: Metric, topic: LogTopic): Headline => ({
    label: t(`reports.metric.${metric}`),
    value: countOf(now?.channel, metric),
    before: countOf(weekAgo?.channel, metric),
    when: t('dashboard.lastWeekday', { weekday: formatWeekday(weekday) }),
    unfinished: true,
    href: logHref({ range: 'today', topic }),
  });

  const byHour: Block = {
    title: t('dashboard.byHour'),
    summary: t('dashboard.byHourSummary'),
    chart: 'columns',
    ...hoursTable([
      { label: t('dashboard.today'), visits: visitsByHour(now) },
      {
        label: t('dashboard.weekAgo', { weekday: formatLongWeekday(weekday) }),
        visits: visitsByHour(weekAgo),
      },
    ]),
    ...emptyWhen(
      [now, weekAgo].every((day) => hasNone(day?.channel ?? {}, 'visits')),
      t('dashboard.noVisits'),
      { label: t('dashboard.scan'), href: '/office/scan' },
    ),
  };
  const lately = {
    ...visitsByKind(timelineOf(ledger, recentDays(today))),
    title: t('dashboard.lately', { count: DAYS_SHOWN }),
  };

  return {
    headlines: [
      headline('redemptions', 'redemptions'),
      headline('joins', 'members'),
      headline('stamps', 'stamps'),
      headline('visits', 'visits'),
    ],
    blocks: lately.empty ? [byHour] : [byHour, lately],
  };
}
