import { LAPSED } from '@pipfold/domain/audiences/presets';
import { TIERS } from '@pipfold/domain/members/model';
import { lapsedMembers } from '@pipfold/domain/reports/findings';
import { RECENCY_BANDS, type Report } from '@pipfold/domain/reports/model';
import { t } from 'i18next';
import { newCampaignHref } from '@/channel/campaigns/hrefs';
import { membersHref } from '@/channel/members/membersHref';
import type { Block, Chapter, Link } from './description';
import { emptyWhen, metric, overTime, tableOf } from './tables';

const inviteLink = (): Link => ({
  label: t('reports.members.invite'),
  href: '/office/invite',
});

function growth({ members, before }: Report) {
  const values = { members, before: before.members, count: Math.abs(members - before.members) };
  if (members === before.members) return t('reports.members.steady', values);
  return t(members > before.members ? 'reports.members.grew' : 'reports.members.shrank', values);
}

function level(report: Report): Block {
  const hadNobody = [report.before, ...report.periods].every(({ members }) => members === 0);
  return {
    title: t('reports.members.overTime'),
    summary: growth(report),
    chart: 'level',
    ...overTime(report, [{ label: t('reports.members.title'), of: ({ members }) => members }]),
    ...emptyWhen(hadNobody, t('reports.members.none'), inviteLink()),
  };
}

function moves(report: Report): Block {
  const { joins = 0, leaves = 0 } = report.counts;
  return {
    title: t('reports.members.moves'),
    summary: t('reports.members.movesSummary', { joins, leaves }),
    chart: 'columns',
    ...overTime(report, [metric('joins'), metric('leaves')]),
    ...emptyWhen(joins + leaves === 0, t('reports.members.noMoves'), inviteLink()),
  };
}

const membersAndShare = (whole: number) => [
  { label: t('reports.members.title'), of: ({ members }: { members: number }) => members },
  {
    label: t('reports.members.share'),
    of: ({ members }: { members: number }) => ({ part: members, whole }),
    tableOnly: true,
  },
];

const tiers = ({ mix }: Report): Block => ({
  title: t('reports.members.tiers'),
  summary: t('reports.members.tiersSummary'),
  chart: 'donut',
  ...tableOf(
    t('reports.members.tier'),
    TIERS.map((tier) => ({ tier, members: mix.tiers[tier] })),
    ({ tier }) => ({ label: t(`common.tier.${tier}`), href: membersHref({ tiers: [tier] }) }),
    membersAndShare(mix.total),
  ),
});

function bandText(from: number, until?: number) {
  if (until === undefined) return t('reports.members.lastBand', { from });
  return from === 0
    ? t('reports.members.firstBand', { until })
    : t('reports.members.band', { from, to: until - 1 });
}

function recency(report: Report): Block {
  const { mix } = report;
  const count = lapsedMembers(report);
  const href = newCampaignHref('pip', LAPSED);
  return {
    title: t('reports.members.recency'),
    summary: t('reports.members.recencySummary'),
    chart: 'bars',
    ...tableOf(
      t('reports.members.lastVisit'),
      RECENCY_BANDS.map((from, band) => ({ from, band, members: mix.recency[band] ?? 0 })),
      ({ from, band }) => ({
        label: bandText(from, RECENCY_BANDS[band + 1]),
        badge: from >= LAPSED.inactiveDays ? t('reports.members.lapsed') : undefined,
      }),
      membersAndShare(mix.total),
    ),
    action: count > 0 ? { label: t('reports.members.winBack', { count }), href } : undefined,
  };
}

export const describeMembers = (report: Report): Chapter => ({
  title: t('reports.members.title'),
  blocks: [
    level(report),
    moves(report),
    ...(report.mix.total > 0 ? [tiers(report), recency(report)] : []),
  ],
});
