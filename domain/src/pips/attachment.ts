import type { Campaign } from '../campaigns/model';
import type { PipDraft } from './draft';

/** Why someone who may read this pip could not collect `coupon`, as far as the two settings tell. */
export function obstacleToAttaching(
  coupon: Pick<Campaign, 'visibility'>,
  pip: Pick<PipDraft, 'isPublic' | 'audience' | 'onlyCouponAudience'>,
) {
  if (pip.isPublic && coupon.visibility !== 'public') return 'couponNotPublic';
  const openToLaterJoiners = pip.audience === 'all' && !pip.onlyCouponAudience;
  return coupon.visibility === 'granted' && openToLaterJoiners ? 'couponNotForAll' : null;
}
