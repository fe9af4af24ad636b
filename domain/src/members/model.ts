import { brandOf, type Brand, type Channel } from '../channels/model';
import type { PageCursor } from '../paging';
import type { Instant } from '../time';

/** Lowest first. */
export const TIERS = ['basic', 'silver', 'gold'] as const;
export type Tier = (typeof TIERS)[number];

/** What both halves of a membership hold. Rules cannot hide fields, so each side has a document. */
export interface MembershipCore {
  id: string;
  channelId: string;
  userId: string;
  memberNo: string;
  tier: Tier;
  points: number;
  joinedAt: Instant;
  lastVisitAt: Instant | null;
  status: 'active' | 'left';
}

/** The customer's half: one Wallet card. */
export interface Membership extends MembershipCore {
  channel: Brand & Pick<Channel, 'status'>;
}

/** The channel's half: one row of the member list. */
export interface Member extends MembershipCore {
  displayName: string;
  searchKeys: string[];
  audienceKeys: string[];
  tags: string[];
  note: string;
  /** The last visit, or the join for someone who never came. */
  lastActiveAt: Instant;
  /** True from a win-back pip until the next visit, so that such members can be counted. */
  lapseAnswered?: boolean;
}

/** A tag that is being renamed on every member, or with `to` null taken off them. */
export interface Retagging {
  from: string;
  to: string | null;
}

/** The tags that a channel has made. Its id is the channel's. */
export interface ChannelTags {
  id: string;
  channelId: string;
  tags: string[];
  retagging?: Retagging;
}

export const MEMBER_LIMITS = {
  page: 60,
  /** How many members one search reads before it asks whether to go on. */
  scanned: 480,
  selected: 500,
  searchLength: 60,
  noteLength: 500,
} as const;

/** What the member list shows of a member. */
export type ListedMember = Omit<Member, 'searchKeys' | 'audienceKeys' | 'note'>;

export interface MemberPage {
  members: ListedMember[];
  next: PageCursor | null;
  /** How many match in all. Only the first page of a list without a search has it. */
  count: number | null;
}

export const cardOf = (channel: Channel): Membership['channel'] => ({
  ...brandOf(channel),
  status: channel.status,
});
