import { LAPSED } from '@pipfold/domain/audiences/presets';
import { countOf } from '@pipfold/domain/reports/figures';
import { findingsOf, type Finding } from '@pipfold/domain/reports/findings';
import type { Report } from '@pipfold/domain/reports/model';
import { t } from 'i18next';
import { campaignPageHref, newCampaignHref } from '@/channel/campaigns/hrefs';
import { formatLongWeekday } from '@/lib/format/dates';
import { formatNumber } from '@/lib/format/numbers';
import { rateText } from './cells';
import type { Insight } from './description';

function word(finding: Finding, report: Report) {
  switch (finding.kind) {
    case 'bestCoupon': {
      const count = countOf(finding.counts, 'redemptions');
      const share = rateText({ part: count, whole: countOf(report.counts, 'redemptions') });
      const text = t('reports.findings.bestCoupon.text', { title: finding.title, count, share });
      return { text, href: campaignPageHref(finding.id) };
    }
    case 'bestPip': {
      const { views = 0, collects = 0 } = finding.counts;
      const read = t('reports.findings.bestPip.read', { title: finding.title, count: views });
      const collected = t('reports.findings.bestPip.collected', { count: collects });
      return { text: collects ? `${read} ${collected}` : read, href: campaignPageHref(finding.id) };
    }
    case 'quietDay': {
      const text = t('reports.findings.quietDay.text', {
        quietDay: formatLongWeekday(finding.quiet.weekday),
        quiet: formatNumber(finding.quiet.visitsPerDay),
        busyDay: formatLongWeekday(finding.busy.weekday),
        busy: formatNumber(finding.busy.visitsPerDay),
      });
      return { text, href: newCampaignHref('coupon') };
    }
    case 'lapsed': {
      const values = { count: finding.members, days: LAPSED.inactiveDays };
      return {
        text: t('reports.findings.lapsed.text', values),
        href: newCampaignHref('pip', LAPSED),
      };
    }
  }
}

export const describeInsights = (report: Report): Insight[] =>
  findingsOf(report).map((finding) => {
    const { kind } = finding;
    const { text, href } = word(finding, report);
    const action = { label: t(`reports.findings.${kind}.action`), href };
    return { kind, title: t(`reports.findings.${kind}.title`), text, action };
  });
