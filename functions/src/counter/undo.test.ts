import { DAY, HOUR, MINUTE } from '@pipfold/domain/time';
import { beforeEach, describe, expect, it } from 'vitest';
import { beforeNextCommit } from '../../test/races';
import { expectRefusal, START } from '../../test/testServer';
import { openTill } from '../../test/till';
import { readAll } from '../core/database';

let till, server, card;
beforeEach(async () => {
  till = await openTill();
  server = till.server;
  card = await till.addCard();
});

const undoAsOwner = (action) => till.undo(action, { by: till.owner });
const standingVisits = async () => (await till.log('visited')).filter(({ undone }) => !undone);

describe('who can undo', () => {
  it('is the cashier for five minutes', async () => {
    const [first, second] = [await till.stamp(card), await till.redeem(await till.showCoupon())];
    server.advance(5 * MINUTE);
    await till.undo(first);
    server.advance(1);
    await expectRefusal(till.undo(second), 'undoTooLate');
  });

  it('is the owner at any time, and the log says so', async () => {
    const stamp = await till.stamp(card);
    server.advance(400 * DAY);
    await undoAsOwner(stamp);

    const { cashierId } = await till.roleOf(till.owner);
    expect(await till.log('stamped')).toMatchObject([{ undone: true }]);
    expect(await till.log('undone')).toMatchObject([
      { undid: 'stamped', title: 'Coffee card', cashierId },
    ]);
  });

  it('is no other cashier and no other shop', async () => {
    const stamp = await till.stamp(card);
    const rival = await openTill({ server });
    await expectRefusal(
      till.undo(stamp, { by: await server.addStaff(till.channel) }),
      'undoTooLate',
    );
    await expectRefusal(rival.undo(stamp, { by: rival.owner }), 'notFound');
  });

  it('is nobody a second time, though a retry succeeds', async () => {
    const stamp = await till.stamp(card);
    await till.undo(stamp, { requestId: 'tap' });
    await till.undo(stamp, { requestId: 'tap' });
    await expectRefusal(undoAsOwner(stamp), 'alreadyUndone');
    expect(await till.totals()).toMatchObject({ channel: { stamps: 0, undos: 1 } });
  });
});

describe('undoing a stamp', () => {
  it('leaves nothing of a first stamp, and lets it be given again at once', async () => {
    await till.undo(await till.stamp(card));

    expect(await till.progresses()).toEqual([]);
    expect(await readAll(server.db.stampEvents)).toEqual([]);
    expect(await till.walletCard()).toMatchObject({ points: 0, lastVisitAt: null });
    expect(await till.totals()).toMatchObject({
      channel: { stamps: 0, cardsStarted: 0, visits: 0, firstVisits: 0 },
    });
    expect(await till.stamp(card)).toMatchObject({ pointsEarned: 10, run: { stamps: 1 } });
  });

  it('reopens a full card and takes back its notice', async () => {
    await till.undo((await till.stampTimes(card, 3)).at(-1));

    expect(await till.progresses()).toMatchObject([
      { state: 'collecting', stamps: 2, completedAt: null },
    ]);
    expect(await till.inbox()).toEqual([]);
    expect(await till.totals()).toMatchObject({ channel: { cardsCompleted: 0, visits: 1 } });
    expect(await till.stamp(card)).toMatchObject({ points: 10, run: { state: 'complete' } });
  });

  it('moves later stamps up, and keeps their ten minutes', async () => {
    const [first] = await till.stampTimes(card, 3);
    await undoAsOwner(first);

    expect(await till.log('stamped')).toMatchObject([
      { undone: true },
      { stamps: 1 },
      { stamps: 2 },
    ]);
    expect(await till.totals()).toMatchObject({
      channel: { stamps: 2, cardsStarted: 1, cardsCompleted: 0 },
      stampsReached: { [card]: { 1: 1, 2: 1, 3: 0 } },
    });
    await expectRefusal(till.stamp(card), 'stampAlreadyAdded');
  });

  it('makes room for a stamp that was about to start the next card', async () => {
    const [, second] = await till.stampTimes(card, 3);
    beforeNextCommit(() => undoAsOwner(second));
    await till.stampTimes(card, 1);
    expect(await till.progresses()).toMatchObject([{ state: 'complete', stamps: 3 }]);
  });

  it('of a rewarded card takes a stamp from the card that followed it', async () => {
    const [first, , third] = await till.stampTimes(card, 5);
    await till.giveReward(third);
    await undoAsOwner(first);

    expect(await till.progresses()).toMatchObject([
      { state: 'rewarded', stamps: 3 },
      { state: 'collecting', stamps: 1 },
    ]);
    expect(await till.totals()).toMatchObject({
      channel: { stamps: 4, cardsStarted: 2, cardsCompleted: 1 },
      stampsReached: { [card]: { 1: 2, 2: 1, 3: 1 } },
    });
  });

  it('of a rewarded card with none after it takes back all but the full card', async () => {
    const stamps = await till.stampTimes(card, 3);
    server.advance(DAY);
    await till.giveReward(stamps[2]);
    for (const stamp of stamps) await undoAsOwner(stamp);

    expect(await till.progresses()).toMatchObject([{ state: 'rewarded', stamps: 3 }]);
    expect(await till.walletCard()).toMatchObject({ points: 10 });
    expect(await till.totals('2027-03-10')).toMatchObject({
      channel: { stamps: 0, visits: 0, cardsStarted: 1, cardsCompleted: 1 },
    });
  });

  it('leaves no reward to claim when two cards are undone from the oldest stamp on', async () => {
    for (const stamp of await till.stampTimes(card, 6)) await undoAsOwner(stamp);

    expect([await till.progresses(), await till.inbox()]).toEqual([[], []]);
    expect(await readAll(server.db.stampEvents)).toEqual([]);
    expect(await till.totals()).toMatchObject({
      channel: { stamps: 0, cardsStarted: 0, cardsCompleted: 0 },
    });
  });

  it('of an expired card costs the next card nothing', async () => {
    const brief = await till.addCard({ expiryDays: 1 });
    const [first] = await till.stampTimes(brief, 2);
    server.advance(2 * DAY);
    await till.stamp(brief);
    await undoAsOwner(first);

    expect(await till.progresses()).toMatchObject([
      { state: 'expired', stamps: 1 },
      { state: 'collecting', stamps: 1 },
    ]);
  });

  it('does not bring an expired card back', async () => {
    const [, last] = await till.stampTimes(await till.addCard({ expiryDays: 1 }), 2);
    server.advance(2 * DAY);
    await undoAsOwner(last);
    expect(await till.progresses()).toMatchObject([{ state: 'expired', stamps: 1 }]);
  });
});

describe('undoing a redemption', () => {
  it('gives the coupon back, and takes the use out of both days’ totals', async () => {
    const held = await till.showCoupon();
    server.advance(DAY);
    await till.undo(await till.redeem(await till.freshCode(held)));

    expect(await till.copyOf(held)).toMatchObject({
      state: 'active',
      usedAt: null,
      redeemedBy: null,
    });
    expect(await till.totals('2027-03-10')).toMatchObject({
      channel: { collects: 1, collectsUsed: 0 },
    });
    expect(await till.totals('2027-03-11')).toMatchObject({
      channel: { redemptions: 0, visits: 0 },
    });
    expect(await till.redeem(await till.freshCode(held))).toMatchObject({ points: 10 });
  });
});

describe('the visit of an undone action', () => {
  it('stands, at a later hour, if something else happened that day', async () => {
    const stamp = await till.stamp(card);
    server.advance(3 * HOUR);
    await till.redeem(await till.showCoupon());
    await undoAsOwner(stamp);

    expect(await till.walletCard()).toMatchObject({ points: 10, lastVisitAt: START + 3 * HOUR });
    expect(await till.totals()).toMatchObject({
      channel: { visits: 1 },
      visitHours: { 12: 0, 15: 1 },
    });
  });

  it('takes back the points that it earned then, and restores the last visit', async () => {
    await till.checkIn();
    server.advance(DAY);
    const stamp = await till.stamp(card);
    await till.asOwner('counter.saveLoyalty', {
      loyalty: { pointsPerVisit: 3, silverAt: null, goldAt: null },
    });
    await till.undo(stamp);

    expect(await readAll(server.db.members)).toMatchObject([
      { points: 10, lastVisitAt: START, lastActiveAt: START },
    ]);
  });

  it('hands "first visit" on to the next one', async () => {
    const stamp = await till.stamp(card);
    server.advance(DAY);
    await till.checkIn();
    await undoAsOwner(stamp);

    expect(await standingVisits()).toMatchObject([{ day: '2027-03-11', first: true }]);
    expect(await till.totals('2027-03-11')).toMatchObject({
      channel: { visits: 1, firstVisits: 1 },
    });
  });

  it('leaves no debt, and a ledger that adds up, when its points were spent', async () => {
    const stamp = await till.stamp(card);
    await till.asOwner('counter.adjustPoints', {
      userId: till.member.id,
      direction: 'deduct',
      points: 7,
      reason: 'A biscuit',
    });
    await till.undo(stamp);

    expect(await till.walletCard()).toMatchObject({ points: 0 });
    expect((await till.log('pointsAdjusted')).map(({ points }) => points).sort()).toEqual([-7, 7]);
  });
});
