import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { expectRefusal } from '../../test/testServer';
import { openTill, outcomesOf } from '../../test/till';

let till, server;
beforeEach(async () => {
  till = await openTill();
  server = till.server;
});

const type = (memberNo) => till.act('counter.findMember', { memberNo });
const add = ({ memberCode }) => till.act('counter.addMember', { memberCode });

describe('scanning a member', () => {
  it('shows the live cards that they may start, and their stamps so far', async () => {
    await server.addMember(till.channel, { member: { tags: ['vip'] } });
    await till.addCard({ audience: { tags: ['vip'] } });
    const ended = await till.addCard({ title: 'Winter card' });
    await till.stamp(ended);
    await till.asOwner('campaigns.end', { campaignId: ended });
    const live = await till.addCard();

    expect(await till.scanMember()).toMatchObject({
      kind: 'member',
      guest: {
        visitedToday: true,
        offered: [{ id: live }],
        runs: [{ stampCardId: ended, stamps: 1 }],
      },
    });
  });

  it('shows no contact details, code, tags, note or coupons', async () => {
    const vip = await server.addMember(till.channel, {
      phone: '+15550100',
      member: { tags: ['big spender'], note: 'Owes us a mug' },
    });
    await till.showCoupon({}, vip);

    const shown = JSON.stringify(await till.scanMember(vip));
    const secrets = [
      vip.email,
      vip.phone,
      vip.memberCode,
      'big spender',
      'Owes us',
      'Weekday treat',
    ];
    expect(secrets.filter((secret) => shown.includes(secret))).toEqual([]);
  });

  it('refuses a foreign code, and one that has been reset', async () => {
    await expectRefusal(till.act('counter.scan', { code: 'WIFI:S:Corner;;' }), 'codeUnknown');
    await server.call(till.member, 'account.resetCode');
    await expectRefusal(till.scanMember(), 'codeUnknown');
  });

  it('refuses the cashier’s own code', () =>
    expectRefusal(till.scanMember(till.cashier), 'cannotServeSelf'));
});

describe('a typed member number', () => {
  it('finds the member however it is spaced', async () => {
    const typed = till.member.memberNo.replace(/^.../, ' No. $& ');
    expect(await type(typed)).toMatchObject({ userId: till.member.id });
  });

  it('finds nobody from another shop, and nobody for no digits', async () => {
    const rival = await openTill({ server });
    await expectRefusal(type(rival.member.memberNo), 'memberNumberUnknown');
    await expectRefusal(type('a/b'), 'memberNumberUnknown');
  });
});

describe('someone who is not a member', () => {
  it('is shown without a name, and is not joined by the scan', async () => {
    const stranger = await server.addUser();
    expect(await till.scanMember(stranger)).toEqual({
      kind: 'stranger',
      memberCode: stranger.memberCode,
    });
    expect(await till.walletCard(stranger)).toBeUndefined();
  });

  it('is added once and told once, however often the button is pressed', async () => {
    const stranger = await server.addUser();
    expect(await outcomesOf(range(3).map(() => add(stranger)))).toEqual({ done: 3 });

    const { cashierId } = await till.roleOf(till.cashier);
    expect(await till.walletCard(stranger)).toMatchObject({ status: 'active', points: 0 });
    expect(await till.inbox(stranger)).toMatchObject([{ kind: 'added', refId: till.channelId }]);
    expect(server.pushes).toHaveLength(1);
    expect(await till.totals()).toMatchObject({ cashiers: { [cashierId]: { joins: 1 } } });
  });

  it('can only rejoin by their own hand after leaving', async () => {
    const card = await till.addCard();
    await till.leave();
    const tries = [
      till.scanMember(),
      add(till.member),
      type(till.member.memberNo),
      till.stamp(card),
      till.checkIn(),
    ];
    expect(await outcomesOf(tries)).toEqual({ memberLeft: 5 });
  });
});

describe('a suspended channel', () => {
  it('refuses everything at the till', async () => {
    const card = await till.addCard({ stampsRequired: 2 });
    const [, full] = await till.stampTimes(card, 2);
    const code = await till.showCoupon();
    const stranger = await server.addUser();
    await server.db.channels.doc(till.channelId).update({ status: 'suspended' });

    const tries = [
      till.scanMember(),
      type(till.member.memberNo),
      add(stranger),
      till.redeem(code),
      till.stamp(card),
      till.giveReward(full),
      till.checkIn(),
    ];
    expect(await outcomesOf(tries)).toEqual({ channelSuspended: tries.length });
  });
});
