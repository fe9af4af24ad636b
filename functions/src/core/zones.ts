import { addDays, type Day, type Instant } from '@pipfold/domain/time';
import { DateTime } from 'luxon';

/**
 * When the wall clock in `timeZone` shows `time` (`HH:mm`) on `day`. A time that a clock change
 * skips moves forward with it, and one that happens twice means the first.
 */
export function instantAt(day: Day, time: string, timeZone: string): Instant {
  const readings = DateTime.fromISO(`${day}T${time}`, { zone: timeZone }).getPossibleOffsets();
  return Math.min(...readings.map((reading) => reading.toMillis()));
}

export const startOfDay = (day: Day, timeZone: string) => instantAt(day, '00:00', timeZone);

/** The first instant that is no longer `day`. */
export const endOfDay = (day: Day, timeZone: string) => startOfDay(addDays(day, 1), timeZone);
