import { blankCoupon } from '@pipfold/domain/coupons/draft';
import { publish } from './campaigns';
import { CHANNEL_FORM } from './testServer';

export const draftCoupon = (server, fields = {}) => ({
  ...blankCoupon(CHANNEL_FORM, server.clock.time),
  title: 'Weekday treat',
  ...fields,
});

export const publishCoupon = (server, shop, fields) =>
  publish(server, shop, 'coupon', draftCoupon(server, fields));

export const collect = async (server, user, couponId, pipId) =>
  (await server.call(user, 'collectCoupon', { couponId, pipId })).instanceId;

/** Shows a fresh code, and has the owner scan and redeem it. */
export async function redeemCopy(server, { owner, channelId }, user, instanceId) {
  const { nonce } = await server.call(user, 'issueRedeemToken', { instanceId });
  return server.call(owner, 'redeem', { channelId, instanceId, nonce });
}
