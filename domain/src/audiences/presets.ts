import { addDays, type Day } from '../time';
import type { MemberFilter } from './model';

export const REGULARS = { visitedWithinDays: 14 } satisfies MemberFilter;

export const LAPSED = { inactiveDays: 30 } satisfies MemberFilter;

export const newMembersOn = (today: Day) => ({ joinedAfter: addDays(today, -30) });

interface Preset {
  name: 'new' | 'regulars' | 'lapsed' | 'gold';
  filter: MemberFilter;
}

/** The audiences that most shops want, on the channel day `today`. */
export const presetsOn = (today: Day): Preset[] => [
  { name: 'new', filter: newMembersOn(today) },
  { name: 'regulars', filter: REGULARS },
  { name: 'lapsed', filter: LAPSED },
  { name: 'gold', filter: { tiers: ['gold'] } },
];
