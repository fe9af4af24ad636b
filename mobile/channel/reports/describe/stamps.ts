import { countOf } from '@pipfold/domain/reports/figures';
import type { Report, Timeline } from '@pipfold/domain/reports/model';
import { completionRate } from '@pipfold/domain/reports/rates';
import { t } from 'i18next';
import { campaignPageHref, newCampaignHref } from '@/channel/campaigns/hrefs';
import type { Block, Chapter } from './description';
import { emptyWhen, metric, overTime, tableOf, tableOnly } from './tables';

export const stampsOverTime = (timeline: Timeline): Block => ({
  title: t('reports.stamps.overTime'),
  summary: t('reports.stamps.overTimeSummary', { count: countOf(timeline.counts, 'stamps') }),
  chart: 'columns',
  ...overTime(timeline, [metric('stamps'), metric('rewards')]),
});

/** No block where every card that was started is full. */
export function unfinishedBlocks(title: string, unfinished: number[]): Block[] {
  if (!unfinished.some(Boolean)) return [];
  const table = tableOf(
    t('reports.metric.stamps'),
    unfinished.map((cards, index) => ({ cards, count: index + 1 })),
    ({ count }) => ({ label: t('reports.stamps.count', { count }), tick: String(count) }),
    [{ label: t('reports.stamps.cards'), of: ({ cards }) => cards }],
  );
  const summary = t('reports.stamps.unfinishedSummary', { count: unfinished.at(-1) ?? 0 });
  return [{ title, summary, chart: 'columns', ...table }];
}

const byCard = ({ stampCards }: Report): Block => ({
  title: t('reports.stamps.byCard'),
  summary: t('reports.stamps.byCardSummary'),
  chart: 'bars',
  ...tableOf(
    t('reports.stamps.card'),
    stampCards,
    ({ id, title, counts }) => ({
      label: title,
      note: t('reports.stamps.cohort', { ...completionRate(counts) }),
      href: campaignPageHref(id),
    }),
    [
      { label: t('reports.rate.short'), of: ({ counts }) => completionRate(counts) },
      ...(['cardsStarted', 'cardsCompleted', 'stamps', 'rewards'] as const)
        .map(metric)
        .map(tableOnly),
    ],
  ),
  ...emptyWhen(stampCards.length === 0, t('reports.stamps.none'), {
    label: t('reports.stamps.create'),
    href: newCampaignHref('stampCard'),
  }),
});

export const describeStamps = (report: Report): Chapter => ({
  title: t('reports.stamps.title'),
  blocks: [
    byCard(report),
    ...(report.stampCards.length > 0 ? [stampsOverTime(report)] : []),
    ...report.stampCards.flatMap(({ title, unfinished }) =>
      unfinishedBlocks(t('reports.stamps.unfinishedOf', { title }), unfinished),
    ),
  ],
});
