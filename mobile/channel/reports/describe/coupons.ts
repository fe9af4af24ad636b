import type { Counts } from '@pipfold/domain/activity/model';
import { isSealed } from '@pipfold/domain/automations/model';
import { countOf, hasCounts } from '@pipfold/domain/reports/figures';
import type { Report, Timeline } from '@pipfold/domain/reports/model';
import { redemptionRate } from '@pipfold/domain/reports/rates';
import { orderBy } from 'es-toolkit';
import { t } from 'i18next';
import { campaignPageHref, newCampaignHref } from '@/channel/campaigns/hrefs';
import { rateText } from './cells';
import type { Block, Cell, Chapter, RowHead } from './description';
import { automationHead } from './pips';
import { emptyWhen, metric, overTime, tableOf } from './tables';

interface CouponRow {
  head: RowHead;
  counts: Counts;
  /** Its collects are in the sealed book, so a zero here would be false. */
  sealed?: boolean;
}

function couponRows({ coupons, automations }: Report): CouponRow[] {
  const rows = [
    ...coupons.map(({ id, title, counts }) => ({
      head: { label: title, href: campaignPageHref(id) },
      counts,
    })),
    ...automations
      .filter(({ coupon }) => hasCounts(coupon))
      .map(({ kind, coupon }) => ({
        head: automationHead(kind),
        counts: coupon,
        sealed: isSealed(kind),
      })),
  ];
  return orderBy(rows, [({ counts }) => countOf(counts, 'redemptions')], ['desc']);
}

function withCohortNote({ head, counts }: CouponRow): RowHead {
  const rate = redemptionRate(counts);
  if (rate.whole === 0) return head;
  return { ...head, note: t('reports.coupons.cohort', { ...rate, share: rateText(rate) }) };
}

const ofCohort = ({ label, of }: { label: string; of: (row: CouponRow) => Cell }) => ({
  label,
  of: (row: CouponRow) => (row.sealed ? t('reports.coupons.private') : of(row)),
  tableOnly: true,
});

export const couponsOverTime = (timeline: Timeline): Block => ({
  title: t('reports.coupons.overTime'),
  chart: 'columns',
  ...overTime(timeline, [metric('collects'), metric('redemptions')]),
});

export function describeCoupons(report: Report): Chapter {
  const rows = couponRows(report);
  const create = { label: t('reports.coupons.create'), href: newCampaignHref('coupon') };
  const byCampaign: Block = {
    title: t('reports.coupons.byCampaign'),
    summary: t('reports.coupons.byCampaignSummary', {
      count: countOf(report.counts, 'redemptions'),
    }),
    chart: 'bars',
    ...tableOf(t('reports.coupons.coupon'), rows, withCohortNote, [
      metric('redemptions'),
      ofCohort(metric('collects')),
      ofCohort({ ...metric('collectsUsed'), label: t('reports.coupons.usedSoFar') }),
      ofCohort({ label: t('reports.rate.short'), of: ({ counts }) => redemptionRate(counts) }),
    ]),
    ...emptyWhen(rows.length === 0, t('reports.coupons.none'), create),
  };
  const daily = { ...couponsOverTime(report), summary: t('reports.coupons.overTimeSummary') };

  return {
    title: t('reports.coupons.title'),
    blocks: byCampaign.empty ? [byCampaign] : [byCampaign, daily],
  };
}
