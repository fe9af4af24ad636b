import type { Campaign } from '@pipfold/domain/campaigns/model';
import { statusAt } from '@pipfold/domain/campaigns/status';
import { DAY, type Instant } from '@pipfold/domain/time';
import { t } from 'i18next';
import { formatDate, formatRelative, formatShortDate } from '@/lib/format/dates';

const YEAR_IS_PLAIN_WITHIN = 300 * DAY;

/** The one date that matters most for a campaign now. An end is the first instant after it. */
export function describeTiming(campaign: Campaign, now: Instant, timeZone: string) {
  const { startsAt, endsAt, endedAt, updatedAt } = campaign;
  if (startsAt === null)
    return t('campaigns.when.edited', { time: formatRelative(updatedAt, now) });

  const status = statusAt(campaign, now);
  const start = { date: formatShortDate(startsAt, timeZone) };
  const end = endedAt ?? endsAt;
  if (status === 'scheduled') return t('campaigns.when.starts', start);
  if (end === null) return t('campaigns.when.since', start);
  const format = Math.abs(end - now) < YEAR_IS_PLAIN_WITHIN ? formatShortDate : formatDate;
  return t(status === 'live' ? 'campaigns.when.until' : 'campaigns.when.ended', {
    date: format(end - 1, timeZone),
  });
}
