import type { CouponInstance } from '../coupons/model';
import type { Standing } from '../loyalty/tiers';
import type { CardRun, OfferedCard } from '../stamps/heldCards';
import type { Instant } from '../time';

/** The member at the till. They can see this screen, so it has no tags and no note. */
export interface Guest extends Standing {
  userId: string;
  displayName: string;
  memberNo: string;
  lastVisitAt: Instant | null;
  visitedToday: boolean;
  offered: OfferedCard[];
  runs: CardRun[];
}

export interface ScannedCoupon extends Pick<
  CouponInstance,
  'title' | 'offer' | 'terms' | 'validTo'
> {
  instanceId: string;
  nonce: string;
}

export type Scanned =
  | { kind: 'member'; guest: Guest }
  | { kind: 'coupon'; guest: Guest; coupon: ScannedCoupon }
  | { kind: 'stranger'; memberCode: string };

/** What an action at the till did. It is kept for retries, so it names nobody. */
export interface Served extends Standing {
  /** The action's entry in the activity log. */
  entryId: string;
  at: Instant;
  pointsEarned: number;
  promoted: boolean;
}

export type ServedOnCard = Served & { run: CardRun };
