import { statusAt } from '@pipfold/domain/campaigns/status';
import { obstacleToAttaching } from '@pipfold/domain/pips/attachment';
import type { PipDraft } from '@pipfold/domain/pips/draft';
import { refuse } from '@pipfold/domain/refusals';
import type { Instant } from '@pipfold/domain/time';
import type { Plan } from '../campaigns/kindRules';
import { pagesOf } from '../campaigns/recipients';
import { readAll } from '../core/database';
import type { ChannelCall } from '../core/handler';

/** Sees to it that a pip goes to nobody who could not collect its coupon. */
export async function checkAttachedCoupon(
  call: ChannelCall,
  pip: PipDraft,
  startsAt: Instant,
): Promise<Pick<Plan, 'narrow'>> {
  if (!pip.couponId) return {};
  // An automatic pip's coupon has no campaign, so who holds it cannot be probed from here.
  const coupon = (await call.db.campaigns.doc(pip.couponId).get()).data();
  const isOurs = coupon?.channelId === call.channel.id && coupon.kind === 'coupon';
  if (!isOurs || statusAt(coupon, startsAt) !== 'live') refuse('couponUnavailable');

  const obstacle = obstacleToAttaching(coupon, pip);
  if (obstacle) refuse(obstacle);

  const { send } = coupon;
  if (!send) return {};
  return {
    async narrow(userIds) {
      const pages = await readAll(pagesOf(call, send.id));
      const granted = new Set(pages.flatMap((page) => page.userIds));
      const able = userIds.filter((userId) => granted.has(userId));
      const count = userIds.length - able.length;
      if (count > 0 && !pip.onlyCouponAudience) refuse('couponOutOfReach', { count });
      return able;
    },
  };
}
