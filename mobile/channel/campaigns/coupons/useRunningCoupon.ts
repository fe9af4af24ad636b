import { useDoc } from '@/lib/data/useDoc';
import { useNow } from '@/lib/data/useNow';

/** A published coupon for as long as its dates run, whether or not it can still be collected. */
export function useRunningCoupon(couponId: string) {
  const now = useNow();
  const coupon = useDoc('coupons', couponId, { live: true }).data;
  return coupon && coupon.status !== 'scheduled' && now < coupon.validTo ? coupon : null;
}
