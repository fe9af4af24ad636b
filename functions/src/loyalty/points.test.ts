import { DAY } from '@pipfold/domain/time';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { expectRefusal } from '../../test/testServer';
import { openTill, outcomesOf } from '../../test/till';

let till, server;
beforeEach(async () => {
  till = await openTill();
  server = till.server;
});

const save = (changes, by = till.owner) =>
  till.act('counter.saveLoyalty', { loyalty: { ...till.channel.loyalty, ...changes } }, { by });

const adjust = (direction, points, { reason = 'Goodwill', ...options } = {}) =>
  till.act(
    'counter.adjustPoints',
    { userId: till.member.id, direction, points, reason },
    { by: till.owner, ...options },
  );

describe('visits', () => {
  it('earn points once a day, whatever is done', async () => {
    await till.checkIn();
    const [, full] = await till.stampTimes(await till.addCard({ stampsRequired: 2 }), 2);
    await till.giveReward(full);
    expect(await till.redeem(await till.showCoupon())).toMatchObject({ pointsEarned: 0 });

    expect(await till.walletCard()).toMatchObject({ points: 10, lastVisitAt: server.clock.time });
    expect(await till.log('visited')).toMatchObject([{ first: true, points: 10 }]);
  });

  it('include fetching a reward on another day', async () => {
    const [, full] = await till.stampTimes(await till.addCard({ stampsRequired: 2 }), 2);
    server.advance(DAY);
    expect(await till.giveReward(full)).toMatchObject({ pointsEarned: 10, points: 20 });
  });

  it('start a new day at the shop’s midnight', async () => {
    await till.checkIn();
    server.setTime('2027-03-11T04:59:59Z');
    await expectRefusal(till.checkIn(), 'alreadyCheckedIn');
    server.setTime('2027-03-11T05:00:00Z');
    await till.checkIn();
    expect(await till.log('visited')).toMatchObject([{ first: true }, { first: false, hour: 0 }]);
  });

  it('earn once when ten tills check one member in together', async () => {
    expect(await outcomesOf(range(10).map(till.checkIn))).toEqual({ done: 1, alreadyCheckedIn: 9 });
    expect(await till.walletCard()).toMatchObject({ points: 10 });
  });

  it('are still counted when they earn nothing', async () => {
    await save({ pointsPerVisit: 0 });
    expect(await till.checkIn()).toMatchObject({ points: 0 });
    expect(await till.totals()).toMatchObject({ channel: { visits: 1, checkIns: 1 } });
  });
});

describe('tier thresholds', () => {
  it('promote at the till, and never demote', async () => {
    await save({ pointsPerVisit: 25, silverAt: 25, goldAt: 100 });
    expect(await till.checkIn()).toMatchObject({ tier: 'silver', promoted: true });
    await adjust('deduct', 25);
    expect(await till.walletCard()).toMatchObject({ tier: 'silver', points: 0 });
  });

  it('promote nobody by being saved', async () => {
    await till.checkIn();
    await save({ goldAt: 5 });
    await server.sweep();
    expect(await till.walletCard()).toMatchObject({ tier: 'basic' });
  });

  it('must rise, and are the owner’s to set', async () => {
    await expectRefusal(save({ silverAt: 100, goldAt: 100 }), 'tierOrder');
    await expectRefusal(save({ pointsPerVisit: -1 }), 'invalidInput');
    await expectRefusal(save({ pointsPerVisit: 500 }, till.cashier), 'notAllowed');
  });
});

describe('adjusting points', () => {
  it('puts the reason in the ledger, once for a retried request', async () => {
    await adjust('add', 30, { reason: '  Late   order ', requestId: 'tap' });
    await adjust('add', 30, { reason: '  Late   order ', requestId: 'tap' });
    expect(await till.log('pointsAdjusted')).toMatchObject([{ points: 30, reason: 'Late order' }]);
    expect(await till.walletCard()).toMatchObject({ points: 30 });
  });

  it('never goes below zero, even in a race', async () => {
    await adjust('add', 25);
    expect(await outcomesOf(range(5).map(() => adjust('deduct', 10)))).toEqual({
      done: 2,
      notEnoughPoints: 3,
    });
    expect(await till.walletCard()).toMatchObject({ points: 5 });
  });

  it('needs the owner, a reason and a member who has not left', async () => {
    await expectRefusal(adjust('add', 5, { by: till.cashier }), 'notAllowed');
    await expectRefusal(adjust('add', 5, { reason: ' ' }), 'invalidInput');
    await till.leave();
    await expectRefusal(adjust('add', 5), 'memberLeft');
  });
});
