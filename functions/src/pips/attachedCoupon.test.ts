import { beforeEach, describe, expect, it } from 'vitest';
import { automate, GIFT } from '../../test/automations';
import { campaignOf, onCampaign, publishPip, recipientsOf } from '../../test/campaigns';
import { collect, publishCoupon } from '../../test/coupons';
import { createTestServer, expectRefusal } from '../../test/testServer';

const VIP = { tags: ['vip'] };

let server, shop, vip;
beforeEach(async () => {
  server = createTestServer();
  shop = await server.addChannel();
  vip = await server.addMember(shop.channel, { member: VIP });
  await server.addMember(shop.channel);
});

const attach = (couponId, fields) => publishPip(server, shop, { couponId, ...fields });
const coupon = (fields) => publishCoupon(server, shop, fields);

describe('a pip with a coupon', () => {
  it('lets its recipient collect it, and the copy remembers the pip', async () => {
    const couponId = await coupon({ audience: VIP });
    const pipId = await attach(couponId, { audience: VIP });
    const copyId = await collect(server, vip, couponId, pipId);

    expect(await server.read(server.db.couponInstances.doc(copyId))).toMatchObject({ pipId });
  });

  it('cannot be public unless the coupon is', async () => {
    await expectRefusal(attach(await coupon(), { isPublic: true }), 'couponNotPublic');
    await attach(await coupon({ isPublic: true }), { isPublic: true });
  });

  it('cannot stay open to later joiners where the coupon is for a chosen few', async () => {
    await expectRefusal(attach(await coupon({ audience: VIP })), 'couponNotForAll');
  });

  it('is judged by who was granted the coupon, not by its filter', async () => {
    const couponId = await coupon({ audience: VIP });
    await server.addMember(shop.channel, { member: VIP });

    await expect(attach(couponId, { audience: VIP })).rejects.toMatchObject({
      code: 'couponOutOfReach',
      values: { count: 1 },
    });
  });

  it('can leave out those who could not collect it, who then cannot read the pip', async () => {
    const id = await attach(await coupon({ audience: VIP }), { onlyCouponAudience: true });

    expect(await recipientsOf(server, id)).toEqual([vip.id]);
    expect(await campaignOf(server, id)).toMatchObject({
      recipientCount: 1,
      visibility: 'granted',
    });
  });

  it('is refused where leaving them out leaves nobody', async () => {
    const couponId = await coupon({ audience: VIP });
    await server.call(vip, 'members.leave', { channelId: shop.channelId });

    await expectRefusal(attach(couponId, { onlyCouponAudience: true }), 'audienceEmpty');
  });

  it.each([
    ['starts after the pip', () => coupon({ startDay: '2027-03-13' })],
    ['ends before the pip starts', () => coupon({ endDay: '2027-03-11' })],
    [
      'is another channel’s',
      async () => publishCoupon(server, await server.addChannel(), { isPublic: true }),
    ],
    ['is a pip', () => publishPip(server, shop)],
    [
      'belongs to the birthday pip',
      async () => (await automate(server, shop, 'birthday', { coupon: GIFT })).couponId,
    ],
  ])('is refused where the coupon %s', async (_, make) => {
    await expectRefusal(attach(await make(), { startDay: '2027-03-12' }), 'couponUnavailable');
  });

  it('keeps a scheduled coupon from going back to draft', async () => {
    const couponId = await coupon({ startDay: '2027-03-11' });
    const pipId = await attach(couponId, { startDay: '2027-03-11' });
    const unschedule = (id) => onCampaign(server, shop, 'campaigns.unschedule', id);

    await expectRefusal(unschedule(couponId), 'couponAttached');
    await unschedule(pipId);
    await unschedule(couponId);
  });
});
