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

/** Days, months and clock times belong to no zone, so they are read and written as UTC. */
function zoneless<T>(options: Intl.DateTimeFormatOptions, toInstant: (value: T) => number) {
  const format = style(options);
  return (value: T) => format(toInstant(value), 'UTC');
}

// Months count from 1. Weekdays count from Sunday, which 1 January 2023 was, as 0.
const onMonth = (month: number) => Date.UTC(2023, month - 1);
const onWeekday = (weekday: number) => Date.UTC(2023, 0, 1 + weekday);

export const formatDay = zoneless(DATE, Date.parse);
export const formatShortDay = zoneless(SHORT_DATE, Date.parse);
export const formatMonthOf = zoneless({ month: 'long', year: 'numeric' }, Date.parse);
export const formatShortMonthOf = zoneless({ month: 'short' }, Date.parse);
export const formatMonth = zoneless({ month: 'long' }, onMonth);
export const formatWeekday = zoneless({ weekday: 'short' }, onWeekday);
export const formatLongWeekday = zoneless({ weekday: 'long' }, onWeekday);
export const formatHour = zoneless({ hour: 'numeric' }, (hour: number) => hour * HOUR);
export const formatClock = zoneless(TIME, (clock: string) => Date.parse(`1970-01-01T${clock}Z`));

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
