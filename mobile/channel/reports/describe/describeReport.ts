import type { Channel } from '@pipfold/domain/channels/model';
import { hasCounts } from '@pipfold/domain/reports/figures';
import type { Report } from '@pipfold/domain/reports/model';
import { t } from 'i18next';
import { describeCoupons } from './coupons';
import { describeHeadlines } from './headlines';
import { describeInsights } from './insights';
import { describeMembers } from './members';
import { describePips } from './pips';
import { describeStamps } from './stamps';
import { rangeText } from './tables';
import { describeTeam } from './team';
import { describeVisits } from './visits';

export const describeReport = (report: Report, channel: Channel) => ({
  channel,
  madeAt: report.madeAt,
  range: report.range,
  rangeBefore: report.before.range,
  period: t('reports.range.against', {
    range: rangeText(report.range),
    before: rangeText(report.before.range),
  }),
  isEmpty: !hasCounts(report.counts),
  headlines: describeHeadlines(report),
  insights: describeInsights(report),
  chapters: [
    describeMembers(report),
    describeVisits(report),
    describeCoupons(report),
    describeStamps(report),
    describePips(report, channel.timeZone),
    describeTeam(report),
  ],
});

export type ReportDescription = ReturnType<typeof describeReport>;
