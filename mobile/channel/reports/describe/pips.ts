import type { Counts } from '@pipfold/domain/activity/model';
import type { AutomationKind } from '@pipfold/domain/automations/model';
import { hasCounts } from '@pipfold/domain/reports/figures';
import { FEWEST_SHOWN, FUNNEL, type Report, type SealedMonth } from '@pipfold/domain/reports/model';
import { viewRate } from '@pipfold/domain/reports/rates';
import { t } from 'i18next';
import { campaignPageHref, newCampaignHref } from '@/channel/campaigns/hrefs';
import { formatDate, formatMonthOf } from '@/lib/format/dates';
import type { Block, Chapter, RowHead } from './description';
import { emptyWhen, hasNone, metric, overTime, tableOf } from './tables';

export const automationHead = (kind: AutomationKind): RowHead => ({
  label: t(`automations.kinds.${kind}.name`),
  badge: t('reports.pips.automatic'),
  href: `/office/automation/${kind}`,
});

const funnelTable = (pips: { head: RowHead; counts: Counts }[]) =>
  tableOf(t('reports.pips.pip'), pips, ({ head }) => head, [
    ...FUNNEL.map(metric),
    { label: t('reports.rate.view'), of: ({ counts }) => viewRate(counts), tableOnly: true },
  ]);

const viewsAgainstCollects = (report: Report): Block => ({
  title: t('reports.pips.overTime'),
  summary: t('reports.pips.overTimeSummary'),
  chart: 'lines',
  fullWidth: true,
  ...overTime(report, [
    { ...metric('views'), label: t('reports.headline.views') },
    { label: t('reports.pips.collects'), of: ({ pipCollects }) => pipCollects },
  ]),
  ...emptyWhen(
    hasNone(report.counts, 'reached', 'views') && report.pips.length === 0,
    t('reports.pips.none'),
    { label: t('reports.pips.create'), href: newCampaignHref('pip') },
  ),
});

const sentByHand = ({ pips }: Report, timeZone: string): Block => ({
  title: t('reports.pips.funnels'),
  summary: t('reports.pips.funnelsSummary'),
  chart: 'funnels',
  fullWidth: true,
  ...funnelTable(
    pips.map(({ id, title, counts, publishAt }) => {
      const note = t('reports.pips.sent', { date: formatDate(publishAt, timeZone) });
      return { head: { label: title, note, href: campaignPageHref(id) }, counts };
    }),
  ),
});

const automatic = ({ automations }: Report): Block => ({
  title: t('reports.pips.automations'),
  summary: t('reports.pips.automationsSummary'),
  chart: 'funnels',
  ...funnelTable(
    automations
      .filter(({ pip }) => hasCounts(pip))
      .map(({ kind, pip }) => ({
        head: { ...automationHead(kind), badge: undefined },
        counts: pip,
      })),
  ),
});

const birthdays = (months: SealedMonth[]): Block => ({
  ...emptyWhen(months.length === 0, t('reports.pips.noBirthdays')),
  title: t('automations.kinds.birthday.name'),
  summary: t('reports.pips.birthdaysSummary'),
  chart: 'funnels',
  ...tableOf(
    t('reports.grain.month'),
    [...months].reverse(),
    ({ month }) => ({ label: formatMonthOf(month), plain: month }),
    FUNNEL.map((step) => ({
      label: t(`reports.metric.${step}`),
      of: ({ funnel }) => funnel[step] ?? t('reports.pips.fewerThan', { count: FEWEST_SHOWN }),
    })),
  ),
});

export const describePips = (report: Report, timeZone: string): Chapter => ({
  title: t('reports.pips.title'),
  blocks: [
    viewsAgainstCollects(report),
    ...[sentByHand(report, timeZone), automatic(report)].filter(({ rows }) => rows.length > 0),
    ...(report.birthdays ? [birthdays(report.birthdays)] : []),
  ],
});
