import type { Tier } from '../members/model';
import type { Day, Instant } from '../time';

export const AUDIENCE_LIMITS = {
  /** Each pair of tag and tier is an alternative in one Firestore query, which holds few. */
  tags: 10,
  days: 730,
  recipients: 100_000,
  saved: 30,
  nameLength: 40,
} as const;

/** Any of the tags, any of the tiers, and all kinds of filter together. */
export interface MemberFilter {
  tags?: string[];
  tiers?: Tier[];
  /** Joined on this channel day or later. */
  joinedAfter?: Day;
  /** Someone who never visited is inactive since joining. */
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

/** Who an audience would reach at this moment. */
export interface AudienceSize {
  count: number;
  /** All active members. */
  total: number;
  /** A few of those counted. */
  names: string[];
}
