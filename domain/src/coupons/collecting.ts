import type { Grant } from '../campaigns/model';
import { Refusal } from '../refusals';
import type { Instant } from '../time';
import type { Coupon } from './model';

export interface Collector {
  isMember: boolean;
  grant: Grant | null | undefined;
  /** Every copy they ever collected, used and expired ones included. */
  collected: number;
}

/** Why a person cannot collect a coupon now, or null if they can. */
export function collectRefusal(
  coupon: Coupon,
  { isMember, grant, collected }: Collector,
  now: Instant,
): Refusal | null {
  if (coupon.visibility !== 'public' && !isMember) return new Refusal('notMember');
  if (coupon.visibility === 'granted' && !grant) return new Refusal('notOffered');
  if (coupon.withdrawn) return new Refusal('couponWithdrawn');
  if (coupon.status === 'scheduled' && now < coupon.validFrom)
    return new Refusal('couponNotStarted');

  const count = grant?.copies ?? coupon.perMemberLimit;
  if (collected >= count) return new Refusal('memberLimitReached', { count });
  if (coupon.soldOut) return new Refusal('fullyClaimed');
  if (coupon.status === 'ended' || now >= coupon.validTo) return new Refusal('campaignEnded');
  return null;
}
