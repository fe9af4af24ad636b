import { brandOf, type Brand, type Channel } from '../channels/model';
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
  tags: string[];
  note: string;
  /** The last visit, or the join for someone who never came. */
  lastActiveAt: Instant;
}

/** The tags that a channel has in use. Its id is the channel's. */
export interface ChannelTags {
  id: string;
  channelId: string;
  tags: string[];
}

export const cardOf = (channel: Channel): Membership['channel'] => ({
  ...brandOf(channel),
  status: channel.status,
});
