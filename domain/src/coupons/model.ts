import type { CampaignContent } from '../campaigns/model';
import type { Day, Instant } from '../time';

/** An amount is in whole minor units of its currency. */
export type Offer =
  | { kind: 'percent'; value: number }
  | { kind: 'amount'; value: number; currency: string }
  | { kind: 'freeItem'; item: string };

export interface Coupon extends CampaignContent {
  offer: Offer;
  terms: string;
  validFrom: Instant;
  /** The first instant at which the coupon no longer works. */
  validTo: Instant;
  totalQty: number | null;
  perMemberLimit: number;
  status: 'scheduled' | 'live' | 'ended';
}

/** One collected copy. It repeats the coupon's wording, so My coupons needs no other read. */
export interface CouponInstance extends Pick<
  Coupon,
  'channelId' | 'title' | 'offer' | 'terms' | 'validFrom' | 'validTo'
> {
  id: string;
  couponId: string;
  userId: string;
  state: 'active' | 'used' | 'expired' | 'withdrawn';
  collectedAt: Instant;
  /** The channel day of the collect, whose cohort a use counts towards. */
  collectedDay: Day;
  /** The pip that it was collected from. */
  pipId: string | null;
  /** Whether the collect was counted in the sealed book. */
  sealed: boolean;
  usedAt: Instant | null;
  /** A `cashierId`. */
  redeemedBy: string | null;
}
