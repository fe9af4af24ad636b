import type { CouponDraft } from '../coupons/draft';
import type { PipDraft } from '../pips/draft';
import type { Trial } from '../pips/lift';
import type { StampCardDraft } from '../stamps/draft';
import type { Instant } from '../time';
import type { Reach } from './reach';

/** What each kind's editor holds, finished or not. */
export interface Drafts {
  pip: PipDraft;
  coupon: CouponDraft;
  stampCard: StampCardDraft;
}

export type CampaignKind = keyof Drafts;

export type CampaignStatus = 'draft' | 'scheduled' | 'live' | 'ended';

/** Who may read a campaign's content: anyone, every active member, or those with a grant. */
export type Visibility = 'public' | 'members' | 'granted';

export const CAMPAIGN_LIMITS = { drafts: 200, publishesPerDay: 200 } as const;

/** What pips, coupons and stamp cards have in common. It shares its id with its `Campaign`. */
export interface CampaignContent {
  id: string;
  channelId: string;
  title: string;
  visibility: Visibility;
}

/** The delivery to the recipients that one Publish stored, and how far it has come. */
export interface Send {
  id: string;
  pages: number;
  state: 'waiting' | 'sending' | 'done';
  startedAt: Instant | null;
  reach: Reach;
}

/** The owner's half of a campaign. What Publish decides is null in a draft. */
export interface Campaign<Kind extends CampaignKind = CampaignKind> {
  id: string;
  channelId: string;
  kind: Kind;
  title: string;
  status: CampaignStatus;
  /** Kept after Publish, for going back to draft and for duplicating. */
  draft: Drafts[Kind];
  visibility: Visibility | null;
  /** Everyone in the audience at Publish, those held back included. */
  recipientCount: number | null;
  startsAt: Instant | null;
  /** The planned end. An early one leaves it as it is. */
  endsAt: Instant | null;
  endedAt: Instant | null;
  /** When the sweep next has to move the status. */
  changesAt: Instant | null;
  send: Send | null;
  /** A measured pip's result, once its week is over. */
  trial: Trial | null;
  updatedAt: Instant;
}

export const isOfKind = <Kind extends CampaignKind>(
  campaign: Campaign | null | undefined,
  kind: Kind,
): campaign is Campaign<Kind> => campaign?.kind === kind;

/** Lets one recipient have a filtered coupon or stamp card. Its id is `heldId(user, campaign)`. */
export interface Grant {
  id: string;
  userId: string;
  channelId: string;
  campaignId: string;
  kind: CampaignKind;
  grantedAt: Instant;
  /** The send that wrote it. An automatic pip's grant has none. */
  sendId?: string;
  /** For an automatic pip's coupon: one for each delivery. */
  copies?: number;
}

export interface PublishedCampaign<
  Kind extends CampaignKind = CampaignKind,
> extends Campaign<Kind> {
  visibility: Visibility;
  recipientCount: number;
  startsAt: Instant;
}

export const isPublished = (campaign: Campaign): campaign is PublishedCampaign =>
  campaign.status !== 'draft';
