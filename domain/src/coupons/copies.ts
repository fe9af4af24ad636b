import { refuse } from '../refusals';
import type { Instant } from '../time';
import { REMINDER_LEAD, type Coupon, type CouponInstance } from './model';

/** A copy's state by the clock, which the stored one can trail by a sweep. */
export const copyStateAt = (copy: CouponInstance, now: Instant): CouponInstance['state'] =>
  copy.state === 'active' && now >= copy.validTo ? 'expired' : copy.state;

/** Refuses a copy that cannot be redeemed at `now`. */
export function requireRedeemable(copy: CouponInstance, now: Instant) {
  const state = copyStateAt(copy, now);
  if (state === 'used') refuse('alreadyUsed');
  if (state === 'withdrawn') refuse('couponWithdrawn');
  if (state === 'expired') refuse('couponExpired');
  if (now < copy.validFrom) refuse('couponNotStarted');
}

/** What brings an unused copy in line with a coupon that was extended or withdrawn, if anything. */
export function catchUp(copy: CouponInstance, coupon: Coupon): Partial<CouponInstance> | null {
  if (copy.state === 'used' || copy.state === 'withdrawn') return null;
  if (coupon.withdrawn) return copy.state === 'active' ? { state: 'withdrawn' } : null;
  if (coupon.automation || coupon.validTo <= copy.validTo) return null;
  const { validTo, timeZone } = coupon;
  return { state: 'active', validTo, timeZone, remindAt: validTo - REMINDER_LEAD };
}

/** What takes back a use. The coupon may have been extended or withdrawn since. */
export function unuse(copy: CouponInstance, coupon: Coupon): Partial<CouponInstance> {
  const unused = { state: 'active', usedAt: null, redeemedBy: null } as const;
  return { ...unused, ...catchUp({ ...copy, ...unused }, coupon) };
}

/** How the log and the totals name a copy. An automatic pip counts under its kind, edits and all. */
export const couponFacts = ({ automation, couponId, pipId, title, sealed }: CouponInstance) => ({
  couponId: automation ?? couponId,
  pipId: automation ?? pipId,
  title,
  sealed,
});
