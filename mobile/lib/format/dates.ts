import { DAY, HOUR, MINUTE } from '@pipfold/domain/time';
import { t } from 'i18next';
import { deviceLocale } from './locale';

/** Building a formatter is slow on Hermes, so each style keeps one for each zone. */
function style(options: Intl.DateTimeFormatOptions, locale = deviceLocale) {
  const byZone = new Map<string | undefined, Intl.DateTimeFormat>();
  return (instant: number, timeZone?: string) => {
    const formatter =
      byZone.get(timeZone) ?? new Intl.DateTimeFormat(locale, { ...options, timeZone });
    byZone.set(timeZone, formatter);
    return formatter.format(instant);
  };
}

const SHORT_DATE = { month: 'short', day: 'numeric' } as const;
const DATE = { ...SHORT_DATE, year: 'numeric' } as const;
const TIME = { hour: 'numeric', minute: '2-digit' } as const;

export const formatDate = style(DATE);
export const formatShortDate = style(SHORT_DATE);
export const formatTime = style(TIME);
export const formatDateTime = style({ ...DATE, ...TIME });

const monthName = style({ month: 'long' });
const weekdayName = style({ weekday: 'short' });

// Days and clock times belong to no zone, so they are read and written as UTC.
export const formatDay = (day: string) => formatDate(Date.parse(day), 'UTC');
export const formatShortDay = (day: string) => formatShortDate(Date.parse(day), 'UTC');
export const formatClock = (clock: string) => formatTime(Date.parse(`1970-01-01T${clock}Z`), 'UTC');

/** January is 1. */
export const formatMonth = (month: number) => monthName(Date.UTC(2000, month - 1), 'UTC');

/** Sunday is 0, as was 1 January 2023. */
export const formatWeekday = (weekday: number) =>
  weekdayName(Date.UTC(2023, 0, 1 + weekday), 'UTC');

/** The 'HH:mm' of an instant. */
export const clockOf = style({ hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }, 'en-GB');

const SPANS = [
  { unit: 'year', length: 365 * DAY, from: 365 * DAY },
  { unit: 'month', length: 30 * DAY, from: 60 * DAY },
  { unit: 'day', length: DAY, from: DAY },
  { unit: 'hour', length: HOUR, from: HOUR },
  { unit: 'minute', length: MINUTE, from: MINUTE },
] as const;

/** "5 min ago" or "in 3 days". Hermes has no `Intl.RelativeTimeFormat`. */
export function formatRelative(instant: number, now: number) {
  const distance = Math.abs(instant - now);
  const fitting = SPANS.find(({ from }) => distance >= from);
  if (!fitting) return t('common.time.now');

  const span = t(`common.time.${fitting.unit}`, { count: Math.floor(distance / fitting.length) });
  return t(instant < now ? 'common.time.past' : 'common.time.future', { span });
}
