import { addDays, type Day } from '../time';
import type { MemberFilter } from './model';

const NEW_FOR_DAYS = 30;

export const LAPSED = { inactiveDays: 30 } satisfies MemberFilter;

/** The audiences that most shops want, on the channel day `today`. */
export const presetsOn = (today: Day) =>
  [
    { name: 'new', filter: { joinedAfter: addDays(today, -NEW_FOR_DAYS) } },
    { name: 'regulars', filter: { visitedWithinDays: 14 } },
    { name: 'lapsed', filter: LAPSED },
    { name: 'gold', filter: { tiers: ['gold'] } },
  ] as const satisfies { name: string; filter: MemberFilter }[];
