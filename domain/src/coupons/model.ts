import type { AutomationKind } from '../automations/model';
import type { CampaignContent } from '../campaigns/model';
import { HOUR, SECOND, type Day, type Instant } from '../time';

export const REDEEM_CODE_LIFETIME = 60 * SECOND;

/** How long before a held coupon expires its holder is reminded. */
export const REMINDER_LEAD = 24 * HOUR;

export const COUPON_LIMITS = {
  title: 60,
  item: 40,
  number: 20,
  terms: 300,
  totalQty: 1_000_000,
  perMember: 20,
  /** Live or scheduled, at one channel. */
  atOnce: 30,
} as const;

/** An amount is in whole minor units of its currency. */
export type Offer =
  | { kind: 'percent'; value: number }
  | { kind: 'amount'; value: number; currency: string }
  | { kind: 'freeItem'; item: string };

export interface CouponWording {
  title: string;
  offer: Offer;
  terms: string;
}

export interface Validity {
  validFrom: Instant;
  /** The first instant at which the coupon no longer works. */
  validTo: Instant;
  /** The channel's zone, in which both are shown wherever the phone is. */
  timeZone: string;
}

export interface Coupon extends CampaignContent, CouponWording, Validity {
  totalQty: number | null;
  perMemberLimit: number;
  status: 'scheduled' | 'live' | 'ended';
  soldOut: boolean;
  withdrawn: boolean;
  /** Set on an automatic pip's coupon. Its dates bound collecting only: a copy lasts `lastsDays`. */
  automation: { kind: AutomationKind; lastsDays: number } | null;
}

/** One collected copy. It repeats the coupon's wording, so My coupons needs no other read. */
export interface CouponInstance extends CouponWording, Validity {
  id: string;
  couponId: string;
  channelId: string;
  userId: string;
  state: 'active' | 'used' | 'expired' | 'withdrawn';
  collectedAt: Instant;
  /** The channel day of the collect, whose cohort a use counts towards. */
  collectedDay: Day;
  /** The pip that it was collected from. */
  pipId: string | null;
  /** The automatic pip that gave it. */
  automation: AutomationKind | null;
  /** Whether the channel must not learn that this copy is held, until it is used. */
  sealed: boolean;
  /** When its reminder is due, or null once there is none to send. */
  remindAt: Instant | null;
  usedAt: Instant | null;
  /** A `cashierId`. */
  redeemedBy: string | null;
}
