import type { Tier } from '../members/model';
import type { Day, Instant } from '../time';

/** Any of the tags, any of the tiers, and all kinds of filter together. */
export interface MemberFilter {
  tags?: string[];
  tiers?: Tier[];
  /** Joined on this channel day or later. */
  joinedAfter?: Day;
  inactiveDays?: number;
  visitedWithinDays?: number;
}

/** "Everyone" has to be said outright: a filter with nothing in it is refused. */
export type Audience = 'all' | MemberFilter;

export interface SavedAudience {
  id: string;
  channelId: string;
  name: string;
  filter: MemberFilter;
  createdAt: Instant;
}
