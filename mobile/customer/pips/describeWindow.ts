import type { Pip } from '@pipfold/domain/pips/model';
import { dayOf } from '@pipfold/domain/time';
import { t } from 'i18next';
import { formatDate, formatDateTime, formatShortDate } from '@/lib/format/dates';

/** A pip's dates on the shop's clock, with the time only where it ends during a day. */
export function describeWindow({ publishAt, expireAt }: Pip, timeZone: string) {
  if (expireAt === null) return undefined;
  const lastDay = dayOf(expireAt - 1, timeZone);
  const until =
    lastDay === dayOf(expireAt, timeZone)
      ? formatDateTime(expireAt, timeZone)
      : formatDate(expireAt - 1, timeZone);

  return lastDay === dayOf(publishAt, timeZone)
    ? t('pips.until', { date: until })
    : t('pips.window', { from: formatShortDate(publishAt, timeZone), until });
}
