import type { Instant } from '../time';

export type CampaignKind = 'pip' | 'coupon' | 'stampCard';

export type CampaignStatus = 'draft' | 'scheduled' | 'live' | 'ended';

/** Who may read a campaign's content: anyone, every active member, or those with a grant. */
export type Visibility = 'public' | 'members' | 'granted';

/** What pips, coupons and stamp cards have in common. It shares its id with its `Campaign`. */
export interface CampaignContent {
  id: string;
  channelId: string;
  title: string;
  visibility: Visibility;
}

/** The owner's half of a campaign. */
export interface Campaign {
  id: string;
  channelId: string;
  kind: CampaignKind;
  title: string;
  status: CampaignStatus;
  recipientCount: number | null;
  startsAt: Instant | null;
  endsAt: Instant | null;
  updatedAt: Instant;
}

/** Lets one recipient have a filtered coupon or stamp card. Its id is `heldId(user, campaign)`. */
export interface Grant {
  id: string;
  userId: string;
  channelId: string;
  campaignId: string;
  kind: Exclude<CampaignKind, 'pip'>;
}
