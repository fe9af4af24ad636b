import { Refusal } from '../refusals';
import { addDays, daysBetween, type Day } from '../time';

/** Channel days, both ends included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export const RANGE_PRESETS = [
  'today',
  'last7',
  'last30',
  'last90',
  'thisMonth',
  'lastMonth',
  'last12Months',
] as const;
type RangePreset = (typeof RANGE_PRESETS)[number];

/** A preset travels by name, so that the server's clock decides which day today is. */
export type RangeChoice = RangePreset | DayRange;

/** Three years, one of them a leap year. */
export const LONGEST_RANGE_DAYS = 1096;

const EARLIEST_DAY = '2000-01-01';

export type Grain = 'day' | 'week' | 'month';

/** `YYYY-MM`. */
export const monthOf = (day: Day) => day.slice(0, 7);

function firstOfMonth(day: Day, monthsLater = 0): Day {
  const first = new Date(`${monthOf(day)}-01`);
  first.setUTCMonth(first.getUTCMonth() + monthsLater);
  return first.toISOString().slice(0, 10);
}

export const wholeMonth = (day: Day, monthsLater = 0): DayRange => ({
  from: firstOfMonth(day, monthsLater),
  to: addDays(firstOfMonth(day, monthsLater + 1), -1),
});

export const daysUpTo = (to: Day, days: number): DayRange => ({ from: addDays(to, 1 - days), to });

export const lengthOf = ({ from, to }: DayRange) => daysBetween(from, to) + 1;

/** Sunday is 0. */
export const weekdayOf = (day: Day) => new Date(day).getUTCDay();

const PRESETS: Record<RangePreset, (today: Day) => DayRange> = {
  today: (today) => daysUpTo(today, 1),
  last7: (today) => daysUpTo(today, 7),
  last30: (today) => daysUpTo(today, 30),
  last90: (today) => daysUpTo(today, 90),
  thisMonth: (today) => ({ from: firstOfMonth(today), to: today }),
  lastMonth: (today) => wholeMonth(today, -1),
  last12Months: (today) => ({ from: firstOfMonth(today, -11), to: today }),
};

/** Why a range cannot be reported on, if it cannot. */
export function faultOf(range: DayRange, today: Day) {
  if (range.from > range.to) return new Refusal('rangeReversed');
  if (range.from > today) return new Refusal('rangeInFuture');
  const limit = LONGEST_RANGE_DAYS;
  if (lengthOf(range) > limit) return new Refusal('rangeTooLong', { limit });
  return range.from < EARLIEST_DAY ? new Refusal('rangeTooEarly') : undefined;
}

/** The days that a choice covers. Days still to come are left off, as they would dilute a comparison. */
export function resolveRange(choice: RangeChoice, today: Day): DayRange {
  if (typeof choice === 'string') return PRESETS[choice](today);
  const fault = faultOf(choice, today);
  if (fault) throw fault;
  return { from: choice.from, to: choice.to < today ? choice.to : today };
}

/** As many days again, ending the day before `range` starts. */
export const rangeBefore = (range: DayRange) => daysUpTo(addDays(range.from, -1), lengthOf(range));

/** The finest grain whose bars still fit side by side on a phone. */
export function grainOf(range: DayRange): Grain {
  const days = lengthOf(range);
  if (days <= 35) return 'day';
  return days <= 27 * 7 ? 'week' : 'month';
}

const PERIOD_STARTS: Record<Grain, (lastDay: Day) => Day> = {
  day: (lastDay) => lastDay,
  week: (lastDay) => addDays(lastDay, -6),
  month: firstOfMonth,
};

/** Cuts a range up for a chart. Weeks count back from its end, so the latest is never a stub. */
export function periodsOf(range: DayRange, grain = grainOf(range)): DayRange[] {
  const from = PERIOD_STARTS[grain](range.to);
  if (from <= range.from) return [range];
  return [...periodsOf({ from: range.from, to: addDays(from, -1) }, grain), { from, to: range.to }];
}
