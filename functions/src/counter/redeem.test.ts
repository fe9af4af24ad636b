import { DAY, SECOND } from '@pipfold/domain/time';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { expectRefusal, START } from '../../test/testServer';
import { openTill, outcomesOf } from '../../test/till';

let till, server, code;
beforeEach(async () => {
  till = await openTill();
  server = till.server;
  code = await till.showCoupon({ endDay: '2027-03-31' });
});

describe('redeeming a coupon', () => {
  it('shows its summary and its holder without using it', async () => {
    expect(await till.scanCoupon(code)).toMatchObject({
      kind: 'coupon',
      coupon: { title: 'Weekday treat', ...code },
      guest: { displayName: 'Robin Customer' },
    });
    expect(await till.copyOf(code)).toMatchObject({ state: 'active' });
  });

  it('uses it, names the cashier, and counts the visit', async () => {
    expect(await till.redeem(code)).toMatchObject({ pointsEarned: 10, points: 10 });

    const { cashierId } = await till.roleOf(till.cashier);
    expect(await till.copyOf(code)).toMatchObject({
      state: 'used',
      usedAt: START,
      redeemedBy: cashierId,
    });
    expect(await till.totals()).toMatchObject({
      channel: { redemptions: 1, collectsUsed: 1, visits: 1 },
      cashiers: { [cashierId]: { redemptions: 1 } },
    });
  });

  it('says "Already used" to a second scan, however old the code', async () => {
    await till.redeem(code);
    await expectRefusal(till.redeem(code), 'alreadyUsed');
    server.advance(60 * DAY);
    await expect(till.scanCoupon(code)).rejects.toMatchObject({
      code: 'alreadyUsed',
      values: { usedAt: START },
    });
  });

  it('gives one of 50 tills the coupon and the others "Already used"', async () => {
    const cashiers = await Promise.all(range(50).map(() => server.addStaff(till.channel)));
    const taps = cashiers.map((by) => till.redeem(code, { by, requestId: 'tap' }));

    expect(await outcomesOf(taps)).toEqual({ done: 1, alreadyUsed: 49 });
    expect(await till.totals()).toMatchObject({ channel: { redemptions: 1, visits: 1 } });
    expect(await till.walletCard()).toMatchObject({ points: 10 });
  });

  it('repeats its first answer to retries, even those that overlap it', async () => {
    const tap = () => till.redeem(code, { requestId: 'tap' });
    const [first, ...overlapping] = await Promise.all(range(5).map(tap));
    server.advance(120 * SECOND);

    expect([...overlapping, await tap()]).toEqual(Array(5).fill(first));
    expect(await till.log('redeemed')).toHaveLength(1);
  });

  it('counts on the shop’s day, and towards the day of the collect', async () => {
    const chicago = await openTill({ timeZone: 'America/Chicago' });
    const held = await chicago.showCoupon({ endDay: '2027-09-30' });
    chicago.server.setTime('2027-09-08T02:23:00Z');
    await chicago.redeem(await chicago.freshCode(held));

    expect(await chicago.totals('2027-09-07')).toMatchObject({ channel: { redemptions: 1 } });
    expect(await chicago.totals('2027-03-10')).toMatchObject({ channel: { collectsUsed: 1 } });
  });
});

describe('a redeem code', () => {
  it('scans for 60 seconds and no longer', async () => {
    server.advance(60 * SECOND);
    await till.scanCoupon(code);
    server.advance(1);
    await expectRefusal(till.scanCoupon(code), 'codeExpired');
  });

  it('gives the cashier who scanned it 30 more seconds, through a rotation', async () => {
    server.advance(59 * SECOND);
    await till.scanCoupon(code);
    await till.freshCode(code);
    server.advance(30 * SECOND);

    await expectRefusal(till.redeem(code, { by: till.owner }), 'codeExpired');
    await expect(till.redeem(code)).resolves.toHaveProperty('entryId');
  });

  it('gives that cashier no more than 30', async () => {
    server.advance(59 * SECOND);
    await till.scanCoupon(code);
    server.advance(30 * SECOND + 1);
    await expectRefusal(till.redeem(code), 'codeExpired');
  });

  it('is expired when its nonce is unknown or another coupon’s', async () => {
    const { nonce } = await till.showCoupon();
    await expectRefusal(till.redeem({ ...code, nonce }), 'codeExpired');
    await expectRefusal(till.redeem({ ...code, nonce: till.member.memberCode }), 'codeExpired');
  });

  it('reveals nothing at another shop, used or not', async () => {
    const rival = await openTill({ server });
    const nothing = { code: 'codeUnknown', values: {} };
    await expect(rival.scanCoupon({ ...code, instanceId: 'none' })).rejects.toMatchObject(nothing);
    await expect(rival.redeem(code)).rejects.toMatchObject(nothing);
    await till.redeem(code);
    await expect(rival.scanCoupon(code)).rejects.toMatchObject(nothing);
    await expectRefusal(till.redeem(code, { by: rival.cashier }), 'notAllowed');
  });

  it('does not confirm a private copy that its holder is not showing', async () => {
    await server.db.couponInstances.doc(code.instanceId).update({ sealed: true });
    await expectRefusal(till.scanCoupon({ ...code, nonce: 'guess' }), 'codeUnknown');
  });
});

describe('a coupon at the till', () => {
  it('works to the last second of its last day in the shop’s zone, with no sweep', async () => {
    server.setTime('2027-04-01T03:59:59Z');
    const late = await till.freshCode(code);
    server.advance(SECOND);
    await expectRefusal(till.redeem(late), 'couponExpired');
    await expectRefusal(till.redeem(code), 'codeExpired');

    server.advance(-SECOND);
    await expect(till.redeem(late)).resolves.toHaveProperty('entryId');
  });

  it('still works after it was ended early', async () => {
    await till.asOwner('campaigns.end', { campaignId: (await till.copyOf(code)).couponId });
    await expect(till.redeem(code)).resolves.toHaveProperty('entryId');
  });

  it('stops the moment it is withdrawn, before the job reaches its copies', async () => {
    await till.asOwner('coupons.withdraw', { couponId: (await till.copyOf(code)).couponId });
    await expectRefusal(till.redeem(code), 'couponWithdrawn');
  });

  it('is frozen while its holder has left', async () => {
    await till.leave();
    await expectRefusal(till.redeem(code), 'memberLeft');
    await till.rejoin();
    await expect(till.redeem(code)).resolves.toHaveProperty('entryId');
  });

  it('cannot be redeemed by the cashier who holds it', async () => {
    const own = await till.showCoupon({ isPublic: true }, till.cashier);
    await expectRefusal(till.redeem(own), 'cannotServeSelf');
    await expect(till.redeem(own, { by: till.owner })).resolves.toHaveProperty('entryId');
  });
});
