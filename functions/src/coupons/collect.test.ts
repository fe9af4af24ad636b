import { seatId } from '@pipfold/domain/ids';
import { DAY } from '@pipfold/domain/time';
import { countBy, range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { publishPip } from '../../test/campaigns';
import { collect, publishCoupon, redeemCopy } from '../../test/coupons';
import { createTestServer, expectRefusal } from '../../test/testServer';
import { readAll } from '../core/database';

let server, shop, member;
beforeEach(async () => {
  server = createTestServer();
  shop = await server.addChannel();
  member = await server.addMember(shop.channel);
});

const publish = (fields) => publishCoupon(server, shop, fields);
const seatOf = (user) => server.read(server.db.memberships.doc(seatId(shop.channelId, user.id)));
const outcomeOf = (user, couponId) =>
  collect(server, user, couponId).then(
    () => 'granted',
    (error) => error.code,
  );

describe('who can collect', () => {
  it('joins a stranger who collects a public coupon', async () => {
    const stranger = await server.addUser();
    await collect(server, stranger, await publish({ isPublic: true }));
    expect(await seatOf(stranger)).toMatchObject({ status: 'active' });
  });

  it('joins nobody whose collect is refused', async () => {
    const couponId = await publish({ isPublic: true, totalQty: 1 });
    await collect(server, member, couponId);
    const stranger = await server.addUser();
    expect(await outcomeOf(stranger, couponId)).toBe('fullyClaimed');
    expect(await seatOf(stranger)).toBeUndefined();
  });

  it('keeps a members’ coupon from strangers, and open to later joiners', async () => {
    const couponId = await publish();
    expect(await outcomeOf(await server.addUser(), couponId)).toBe('notMember');
    expect(await outcomeOf(await server.addMember(shop.channel), couponId)).toBe('granted');
  });

  it('goes by the grant, not by who matches the filter now', async () => {
    const vip = { member: { tags: ['vip'] } };
    const early = await server.addMember(shop.channel, vip);
    const couponId = await publish({ audience: { tags: ['vip'] } });
    await server.call(shop.owner, 'members.update', {
      channelId: shop.channelId,
      userIds: [early.id],
      removeTags: ['vip'],
    });

    expect(await outcomeOf(early, couponId)).toBe('granted');
    expect(await outcomeOf(await server.addMember(shop.channel, vip), couponId)).toBe('notOffered');
  });

  it('refuses at a suspended channel, and for a coupon that does not exist', async () => {
    const couponId = await publish();
    await server.db.channels.doc(shop.channelId).update({ status: 'suspended' });
    expect(await outcomeOf(member, couponId)).toBe('channelSuspended');
    expect(await outcomeOf(member, 'nothing')).toBe('notFound');
  });

  it('goes by the dates when no sweep has run', async () => {
    const couponId = await publish({ startDay: '2027-03-12', endDay: '2027-03-12' });
    const other = await server.addMember(shop.channel);
    server.setTime('2027-03-12T04:59:59Z');
    expect(await outcomeOf(member, couponId)).toBe('couponNotStarted');
    server.setTime('2027-03-12T05:00:00Z');
    expect(await outcomeOf(member, couponId)).toBe('granted');
    server.advance(DAY);
    expect(await outcomeOf(other, couponId)).toBe('campaignEnded');
  });

  it('credits only a pip that carries the coupon', async () => {
    const couponId = await publish({ perMemberLimit: 2 });
    const carrier = await publishPip(server, shop, { couponId });
    await collect(server, member, couponId, carrier);
    await collect(server, member, couponId, await publishPip(server, shop));
    const copies = await readAll(server.db.couponInstances);
    expect(copies.map((copy) => copy.pipId)).toEqual([carrier, null]);
  });
});

describe('the limit for each member', () => {
  it('counts a used copy, and survives leaving', async () => {
    const couponId = await publish({ isPublic: true });
    await redeemCopy(server, shop, member, await collect(server, member, couponId));
    await server.call(member, 'members.leave', shop);
    expect(await outcomeOf(member, couponId)).toBe('memberLimitReached');
    expect(await seatOf(member)).toMatchObject({ status: 'left' });
  });

  it('holds when one member collects many times at once', async () => {
    const couponId = await publish({ perMemberLimit: 2, totalQty: 40 });
    const outcomes = await Promise.all(range(8).map(() => outcomeOf(member, couponId)));
    expect(countBy(outcomes, String)).toEqual({ granted: 2, memberLimitReached: 6 });
    expect(await shop.asOwner('coupons.stock', { couponId })).toEqual({ remaining: 38, held: 2 });
  });

  it('gives a retried request its first copy', async () => {
    const couponId = await publish({ perMemberLimit: 2 });
    const send = () => server.call(member, 'collectCoupon', { couponId }, { requestId: 'same' });
    expect(await send()).toEqual(await send());
    expect(await readAll(server.db.couponInstances)).toHaveLength(1);
  });
});

describe('limited stock', () => {
  it.each([1, 20])('gives exactly %i to 40 strangers who collect at once', async (totalQty) => {
    const couponId = await publish({ isPublic: true, totalQty });
    const crowd = await Promise.all(range(40).map(() => server.addUser()));
    const outcomes = await Promise.all(crowd.map((user) => outcomeOf(user, couponId)));

    expect(countBy(outcomes, String)).toEqual({ granted: totalQty, fullyClaimed: 40 - totalQty });
    expect(await readAll(server.db.members)).toHaveLength(totalQty + 1);
  });

  it('ends with its last copy and not before, and holders still redeem', async () => {
    const couponId = await publish({ totalQty: 2, perMemberLimit: 2 });
    const statusAfterCollect = async () => {
      const instanceId = await collect(server, member, couponId);
      await server.runJobs();
      await redeemCopy(server, shop, member, instanceId);
      return (await server.read(server.db.campaigns.doc(couponId))).status;
    };
    expect([await statusAfterCollect(), await statusAfterCollect()]).toEqual(['live', 'ended']);
  });

  it('says "Fully claimed" rather than "ended" when both are true', async () => {
    const campaignId = await publish({ totalQty: 1 });
    await collect(server, member, campaignId);
    await shop.asOwner('campaigns.end', { campaignId });
    expect(await outcomeOf(await server.addMember(shop.channel), campaignId)).toBe('fullyClaimed');
  });

  it('leaves no stock behind when a scheduled coupon goes back to draft', async () => {
    const campaignId = await publish({ totalQty: 30, startDay: '2027-03-20' });
    await shop.asOwner('campaigns.unschedule', { campaignId });
    expect(await readAll(server.db.couponStock)).toEqual([]);
    await expectRefusal(collect(server, member, campaignId), 'notFound');
  });
});

describe('publishing an amount', () => {
  it('reads it in the channel’s currency', async () => {
    shop = await server.addChannel({ currency: 'JPY' });
    const couponId = await publish({ offerKind: 'amount', amount: '275' });
    expect(await server.read(server.db.coupons.doc(couponId))).toMatchObject({
      offer: { kind: 'amount', value: 275, currency: 'JPY' },
    });
    await expectRefusal(publish({ offerKind: 'amount', amount: '275.5' }), 'amountTooPrecise');
  });
});
