import { DAY, SECOND } from '@pipfold/domain/time';
import { beforeEach, describe, expect, it } from 'vitest';
import { collect, publishCoupon, redeemCopy } from '../../test/coupons';
import { createTestServer, expectRefusal, START } from '../../test/testServer';

let server, shop, holder, couponId, instanceId;
beforeEach(async () => {
  server = createTestServer();
  shop = await server.addChannel();
  holder = await server.addMember(shop.channel, { timeZone: 'Asia/Tokyo' });
  couponId = await publishCoupon(server, shop, { endDay: '2027-03-31', perMemberLimit: 2 });
  instanceId = await collect(server, holder, couponId);
});

const asOwner = (name, input) => shop.asOwner(name, { couponId, campaignId: couponId, ...input });
const redeem = (id = instanceId) => redeemCopy(server, shop, holder, id);
const askForCode = (user = holder) => server.call(user, 'issueRedeemToken', { instanceId });
const stateOf = async (id = instanceId) =>
  (await server.read(server.db.couponInstances.doc(id))).state;
const inboxKinds = async () => (await server.inboxOf(holder)).map((item) => item.kind);

async function sweepAt(time) {
  server.setTime(time);
  await server.sweep();
}

describe('a redeem code', () => {
  it('is new each time and lasts 60 seconds', async () => {
    const [first, second] = [await askForCode(), await askForCode()];
    expect(first.nonce).not.toBe(second.nonce);
    expect(await server.read(server.db.redeemTokens.doc(first.nonce))).toMatchObject({
      expiresAt: START + 60 * SECOND,
    });
  });

  it('is given to the holder alone', async () => {
    await expectRefusal(askForCode(shop.owner), 'notFound');
  });

  it('is withheld after leaving, until the holder rejoins', async () => {
    await server.call(holder, 'members.leave', shop);
    await expectRefusal(askForCode(), 'notMember');
    await server.call(holder, 'members.join', shop);
    await redeem();
    await expectRefusal(askForCode(), 'alreadyUsed');
  });

  it('works to the end of the last day in the channel’s zone, even after an early end', async () => {
    const second = await collect(server, holder, couponId);
    await asOwner('campaigns.end');
    server.setTime('2027-04-01T03:59:59Z');
    await redeem();
    server.advance(SECOND);
    await expectRefusal(redeem(second), 'couponExpired');

    await server.sweep();
    expect([await stateOf(), await stateOf(second)]).toEqual(['used', 'expired']);
  });
});

describe('the reminder', () => {
  it('goes 24 hours before the end, once for any number of copies and sweeps', async () => {
    await collect(server, holder, couponId);
    await sweepAt('2027-03-31T03:59:59Z');
    expect(await inboxKinds()).toEqual([]);

    server.advance(SECOND);
    await Promise.all([server.sweep(), server.sweep()]);
    await server.sweep();
    expect(await server.inboxOf(holder)).toMatchObject([
      { kind: 'expiring', body: 'Use your coupon by the end of Wednesday, March 31.' },
    ]);
    expect(server.pushes).toMatchObject([{ userId: holder.id, ref: { id: instanceId } }]);
  });

  it.each([
    ['the coupon was used', () => redeem()],
    ['the holder left', () => server.call(holder, 'members.leave', shop)],
  ])('is not sent if %s', async (_, happen) => {
    await happen();
    await sweepAt('2027-03-31T12:00Z');
    expect(await inboxKinds()).toEqual([]);
  });

  it('is not sent by a sweep that comes after the end', async () => {
    await sweepAt('2027-04-01T04:00Z');
    expect(await inboxKinds()).toEqual([]);
  });

  it('is not sent to someone who collected on the last day', async () => {
    const latecomer = await server.addMember(shop.channel);
    server.setTime('2027-03-31T12:00Z');
    await collect(server, latecomer, couponId);
    await server.sweep();
    expect(await server.inboxOf(latecomer)).toEqual([]);
  });
});

describe('extending', () => {
  it('moves held copies and reminds their holders again', async () => {
    await sweepAt('2027-03-31T12:00Z');
    await asOwner('campaigns.extend', { endDay: '2027-04-10' });
    await server.runJobs();
    await sweepAt('2027-04-09T12:00Z');
    expect(await inboxKinds()).toEqual(['expiring']);
    await sweepAt('2027-04-10T12:00Z');
    expect(await inboxKinds()).toEqual(['expiring', 'expiring']);
    await redeem();
  });

  it('names the new last day in the zone that the channel has moved to', async () => {
    await server.db.channels.doc(shop.channelId).update({ timeZone: 'America/Los_Angeles' });
    await asOwner('campaigns.extend', { endDay: '2027-04-10' });
    await server.runJobs();
    await sweepAt('2027-04-10T12:00Z');
    expect((await server.inboxOf(holder))[0].body).toContain('April 10');
  });

  it('brings back a copy that expired before the extension reached it', async () => {
    server.setTime('2027-04-01T03:59:59Z');
    await asOwner('campaigns.extend', { endDay: '2027-04-10' });
    await sweepAt('2027-04-01T04:01Z');
    expect(await stateOf()).toBe('active');
  });
});

describe('withdrawing', () => {
  it('voids unused copies, tells their holders once and stops collecting', async () => {
    const used = await collect(server, holder, couponId);
    await redeem(used);
    await asOwner('coupons.withdraw');
    await asOwner('coupons.withdraw');
    await expectRefusal(askForCode(), 'couponWithdrawn');

    await server.runJobs();
    expect([await stateOf(), await stateOf(used)]).toEqual(['withdrawn', 'used']);
    await expectRefusal(
      collect(server, await server.addMember(shop.channel), couponId),
      'couponWithdrawn',
    );
    await sweepAt('2027-03-31T12:00Z');
    expect(await inboxKinds()).toEqual(['withdrawn']);
  });

  it('is not escaped by undoing a redemption', async () => {
    const { entryId } = await redeem();
    await asOwner('coupons.withdraw');
    await server.runJobs();
    await asOwner('counter.undo', { entryId });
    expect(await stateOf()).toBe('withdrawn');
  });

  it('is for the coupon’s own owner, while it runs', async () => {
    const withdraw = (user, { channelId }) =>
      server.call(user, 'coupons.withdraw', { channelId, couponId });
    const rival = await server.addChannel();
    const staff = await server.addStaff(shop.channel);
    await expectRefusal(withdraw(rival.owner, rival), 'notFound');
    await expectRefusal(withdraw(staff, shop), 'notAllowed');
    server.advance(30 * DAY);
    await expectRefusal(withdraw(shop.owner, shop), 'couponExpired');
  });
});
