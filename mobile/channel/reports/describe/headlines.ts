import type { Counts, Metric } from '@pipfold/domain/activity/model';
import { countOf } from '@pipfold/domain/reports/figures';
import type { LogTopic, Report } from '@pipfold/domain/reports/model';
import { completionRate, redemptionRate, type Rate } from '@pipfold/domain/reports/rates';
import { t } from 'i18next';
import { logHref } from '@/channel/activity/logFilter';
import type { Headline } from './description';

export function describeHeadlines({ range, counts, members, before }: Report): Headline[] {
  const count = (name: Metric, topic?: LogTopic): Headline => ({
    label: t(`reports.metric.${name}`),
    value: countOf(counts, name),
    before: countOf(before.counts, name),
    href: topic && logHref({ range, topic }),
  });
  const rate = (label: string, rateOf: (counts: Counts) => Rate): Headline => ({
    label,
    value: rateOf(counts),
    before: rateOf(before.counts),
  });

  return [
    {
      label: t('reports.headline.members'),
      value: members,
      before: before.members,
      href: '/office/members',
    },
    count('joins', 'members'),
    count('visits', 'visits'),
    { ...count('views'), label: t('reports.headline.views') },
    count('redemptions', 'redemptions'),
    rate(t('reports.rate.redemption'), redemptionRate),
    count('stamps', 'stamps'),
    rate(t('reports.rate.completion'), completionRate),
  ];
}
