/** Milliseconds since the Unix epoch. */
export type Instant = number;

/** A calendar day, `YYYY-MM-DD`. Days compare correctly as strings. */
export type Day = string;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

interface WallClock {
  day: Day;
  hour: number;
  minute: number;
}

// Building a formatter costs far more than using one, and a send reads thousands of clocks.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string) {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

/** What a calendar and a clock on the wall show in `timeZone` at `instant`. */
export function wallClock(instant: Instant, timeZone: string): WallClock {
  const [month, day, year, hour, minute] = formatterFor(timeZone).format(instant).split(/\D+/);
  return { day: `${year}-${month}-${day}`, hour: Number(hour), minute: Number(minute) };
}

export const dayOf = (instant: Instant, timeZone: string): Day => wallClock(instant, timeZone).day;

export const addDays = (day: Day, days: number): Day =>
  new Date(Date.parse(day) + days * DAY).toISOString().slice(0, 10);

export const daysBetween = (from: Day, to: Day) => (Date.parse(to) - Date.parse(from)) / DAY;

export function isTimeZone(name: string) {
  try {
    formatterFor(name);
    return true;
  } catch {
    return false;
  }
}
