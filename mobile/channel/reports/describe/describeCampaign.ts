import type { Metric } from '@pipfold/domain/activity/model';
import type { CampaignKind } from '@pipfold/domain/campaigns/model';
import { countOf } from '@pipfold/domain/reports/figures';
import { FUNNEL, type CampaignReport } from '@pipfold/domain/reports/model';
import { completionRate, redemptionRate, viewRate } from '@pipfold/domain/reports/rates';
import { t } from 'i18next';
import { couponsOverTime } from './coupons';
import type { Block, Headline } from './description';
import { stampsOverTime, unfinishedBlocks } from './stamps';
import { metric, overTime, tableOf } from './tables';

const pipBlocks = (report: CampaignReport): Block[] => [
  {
    title: t('reports.campaign.funnel'),
    chart: 'bars',
    ...tableOf(t('reports.campaign.step'), FUNNEL.map(metric), ({ label }) => ({ label }), [
      { label: t('reports.campaign.count'), of: (step) => step.of(report) },
    ]),
  },
  {
    title: t('reports.pips.overTime'),
    chart: 'columns',
    ...overTime(report, [metric('views'), metric('collects')]),
  },
];

export function describeCampaign(
  kind: CampaignKind,
  report: CampaignReport,
): { headlines: Headline[]; blocks: Block[] } {
  const { counts } = report;
  const count = (name: Metric) => ({ label: metric(name).label, value: countOf(counts, name) });

  switch (kind) {
    case 'pip': {
      const rate = { label: t('reports.rate.view'), value: viewRate(counts) };
      const headlines = [count('views'), rate, count('collects'), count('collectsUsed')];
      return { headlines, blocks: pipBlocks(report) };
    }
    case 'coupon': {
      const rate = { label: t('reports.rate.redemption'), value: redemptionRate(counts) };
      const headlines = [count('collects'), count('redemptions'), rate];
      return { headlines, blocks: [couponsOverTime(report)] };
    }
    case 'stampCard': {
      const rate = { label: t('reports.rate.completion'), value: completionRate(counts) };
      const unfinished = unfinishedBlocks(t('reports.stamps.unfinished'), report.unfinished);
      const headlines = [count('cardsStarted'), rate, count('stamps'), count('rewards')];
      return { headlines, blocks: [stampsOverTime(report), ...unfinished] };
    }
  }
}
