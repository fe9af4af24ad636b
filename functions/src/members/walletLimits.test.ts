import { COUPON_LIMITS } from '@pipfold/domain/coupons/model';
import { WALLET_LIMITS } from '@pipfold/domain/wallet/model';
import { beforeEach, expect, it } from 'vitest';
import { collect, publishCoupon, redeemCopy } from '../../test/coupons';
import { expectRefusal } from '../../test/testServer';
import { openTill } from '../../test/till';

let till, server, member;
beforeEach(async () => {
  till = await openTill();
  ({ server, member } = till);
});

it('gives a full Wallet no further card by any way in, until one is left', async () => {
  await server.addCopies('members', WALLET_LIMITS.cards - 1, {
    userId: member.id,
    status: 'active',
  });
  const other = await openTill({ server });
  const join = () => server.call(member, 'members.join', { channelId: other.channelId });
  const couponId = await publishCoupon(server, other, { isPublic: true });

  await expectRefusal(join(), 'walletFull');
  await expectRefusal(collect(server, member, couponId), 'walletFull');
  await expectRefusal(other.act('counter.addMember', member), 'walletFull');
  await collect(server, member, await publishCoupon(server, till));

  await till.leave();
  await expect(join()).resolves.toHaveProperty('memberNo');
});

it('gives no more coupons than My coupons lists, until one is used', async () => {
  await server.addCopies('couponInstances', WALLET_LIMITS.coupons - 1, {
    userId: member.id,
    state: 'active',
  });
  const couponId = await publishCoupon(server, till, { perMemberLimit: 2 });
  const instanceId = await collect(server, member, couponId);
  await expectRefusal(collect(server, member, couponId), 'tooManyHeldCoupons');

  await redeemCopy(server, till, member, instanceId);
  await collect(server, member, couponId);
});

it('lets a shop run no more coupons than its page lists, until one is ended', async () => {
  const running = { channelId: till.channelId, kind: 'coupon', status: 'live' };
  await server.addCopies('campaigns', COUPON_LIMITS.atOnce - 1, running);
  const campaignId = await publishCoupon(server, till);
  await expectRefusal(publishCoupon(server, till), 'tooManyCoupons');

  await till.asOwner('campaigns.end', { campaignId });
  await publishCoupon(server, till);
});
