import { randomUUID } from 'node:crypto';
import type { createShop } from '@pipfold/dev/stack/shops';
import { blankCoupon, type CouponDraft } from '@pipfold/domain/coupons/draft';

/** Publishes a coupon for all members without going through the editor, and returns its id. */
export async function publishCoupon(
  { owner, channel, channelId }: Awaited<ReturnType<typeof createShop>>,
  fields: Partial<CouponDraft> = {},
) {
  const campaignId = randomUUID();
  const now = await owner.call('account.serverTime', {});
  const draft = { ...blankCoupon(channel, now), title: 'Weekday treat', ...fields };
  await owner.call('campaigns.publish', { channelId, campaignId, kind: 'coupon', draft });
  return campaignId;
}
