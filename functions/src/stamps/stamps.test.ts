import { STAMP_LIMITS } from '@pipfold/domain/stamps/model';
import { DAY, MINUTE, SECOND } from '@pipfold/domain/time';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { expectRefusal, START } from '../../test/testServer';
import { openTill, outcomesOf } from '../../test/till';
import { readAll } from '../core/database';

let till, server, card;
beforeEach(async () => {
  till = await openTill();
  server = till.server;
  card = await till.addCard({ expiryDays: 30 });
});

describe('adding a stamp', () => {
  it('waits ten minutes, and exactly 600 seconds is enough', async () => {
    await till.stamp(card);
    server.advance(600 * SECOND - 1);
    await expect(till.stamp(card)).rejects.toMatchObject({
      code: 'stampAlreadyAdded',
      values: { nextAt: START + 10 * MINUTE },
    });
    server.advance(1);
    expect(await till.stamp(card)).toMatchObject({ run: { stamps: 2 } });
  });

  it('waits for each card and member apart', async () => {
    const [other, to] = await Promise.all([till.addCard(), server.addMember(till.channel)]);
    const taps = [till.stamp(card), till.stamp(other), till.stamp(card, { to })];
    expect(await outcomesOf(taps)).toEqual({ done: 3 });
    expect(await till.walletCard()).toMatchObject({ points: 10 });
  });

  it.each([0, 1, 3])('lands once when ten tills tap together after %i stamps', async (before) => {
    await till.stampTimes(card, before);
    server.advance(DAY);
    await till.checkIn();

    expect(await outcomesOf(range(10).map(() => till.stamp(card)))).toEqual({
      done: 1,
      stampAlreadyAdded: 9,
    });
    expect(await readAll(server.db.stampEvents)).toHaveLength(before + 1);
  });

  it('repeats its answer to a retry, even after the ten minutes', async () => {
    const first = await till.stamp(card, { requestId: 'tap' });
    server.advance(11 * MINUTE);
    expect(await till.stamp(card, { requestId: 'tap' })).toEqual(first);
    expect(await till.progresses()).toMatchObject([{ stamps: 1 }]);
    expect(JSON.stringify(await readAll(server.db.receipts))).not.toContain(till.member.id);
  });

  it('checks the grant that publishing gave, never the filter', async () => {
    const vip = await server.addMember(till.channel, { member: { tier: 'gold' } });
    const golden = await till.addCard({ audience: { tiers: ['gold'] } });
    const latecomer = await server.addMember(till.channel, { member: { tier: 'gold' } });

    expect(await till.stamp(golden, { to: vip })).toMatchObject({ run: { stamps: 1 } });
    await expectRefusal(till.stamp(golden, { to: latecomer }), 'notOffered');
  });

  it('is refused for oneself, for a non-member, and on another shop’s card', async () => {
    const rival = await openTill({ server });
    await server.call(till.cashier, 'members.join', { channelId: till.channelId });

    await expectRefusal(till.stamp(card, { to: till.cashier }), 'cannotServeSelf');
    await expectRefusal(till.stamp(card, { to: rival.member }), 'notMember');
    await expectRefusal(till.stamp(card, { by: till.member }), 'notAllowed');
    await expectRefusal(rival.stamp(card), 'notFound');
  });
});

describe('a full card', () => {
  let full;
  beforeEach(async () => void (full = (await till.stampTimes(card, 3)).at(-1)));

  it('is complete, and tells the member once, with its deadline', async () => {
    expect(await till.progresses()).toMatchObject([
      { state: 'complete', completedAt: server.clock.time },
    ]);
    expect(await till.inbox()).toMatchObject([
      {
        kind: 'stampReady',
        title: 'Reward ready: A free coffee',
        body: expect.stringMatching(/by Apr 9, 2027, 1:10\sPM/),
      },
    ]);
    expect(server.pushes).toHaveLength(1);
    expect(await till.totals()).toMatchObject({
      channel: { stamps: 3, cardsStarted: 1, cardsCompleted: 1 },
    });
  });

  it('gives its reward once', async () => {
    const taps = range(5).map(() => till.giveReward(full));
    expect(await outcomesOf(taps)).toEqual({ done: 1, rewardAlreadyGiven: 4 });
    expect(await till.progresses()).toMatchObject([{ state: 'rewarded' }]);
  });

  it('keeps the ten minutes running into the next card', async () => {
    await till.giveReward(full);
    await expectRefusal(till.stamp(card), 'stampAlreadyAdded');
  });

  it('waits for its reward while the next stamp starts a new card', async () => {
    const [next] = await till.stampTimes(card, 1);
    await expectRefusal(till.giveReward(next), 'rewardNotReady');
    await till.giveReward(full);
    expect(await till.progresses()).toMatchObject([
      { state: 'rewarded' },
      { state: 'collecting', stamps: 1 },
    ]);
  });

  it('gives no reward after its expiry, or at another shop', async () => {
    await expectRefusal((await openTill({ server })).giveReward(full), 'notFound');
    server.clock.time = full.run.expiresAt;
    await expectRefusal(till.giveReward(full), 'stampCardExpired');
  });
});

describe('the end of a card', () => {
  it('starts afresh after its expiry, without waiting for a sweep', async () => {
    await till.stamp(card);
    server.advance(30 * DAY);
    expect(await till.stamp(card)).toMatchObject({ run: { round: 2, stamps: 1 } });
  });

  it('is stored by the sweep, for open cards that are due only', async () => {
    await till.giveReward((await till.stampTimes(card, 3)).at(-1));
    await till.stampTimes(card, 4);
    server.advance(30 * DAY);
    await till.stamp(card);
    await server.sweep();

    const states = (await till.progresses()).map(({ state }) => state);
    expect(states).toEqual(['rewarded', 'expired', 'expired', 'collecting']);
  });

  it('never comes by itself to a card with no expiry', async () => {
    const lasting = await till.addCard();
    await till.stamp(lasting);
    server.advance(1000 * DAY);
    await server.sweep();
    expect(await till.stamp(lasting)).toMatchObject({ run: { stamps: 2 } });
  });

  it('lets started cards finish after the owner ends it, and starts no more', async () => {
    await till.stamp(card);
    await till.asOwner('campaigns.end', { campaignId: card });
    await expectRefusal(
      till.stamp(card, { to: await server.addMember(till.channel) }),
      'campaignEnded',
    );

    await till.giveReward((await till.stampTimes(card, 2)).at(-1));
    await expectRefusal(till.stampTimes(card, 1), 'campaignEnded');
  });

  it('does not come with leaving and rejoining', async () => {
    await till.stamp(card);
    await till.leave();
    await till.rejoin();
    expect(await till.stampTimes(card, 1)).toMatchObject([{ run: { stamps: 2 } }]);
  });
});

describe('publishing a stamp card', () => {
  it.each([
    { stampsRequired: 1 },
    { stampsRequired: 31 },
    { reward: '  ' },
    { title: '' },
    { expiryDays: 0 },
  ])('refuses %o', (fields) => expectRefusal(till.addCard(fields), 'invalidInput'));

  it('stops at the number of live cards that a till can show', async () => {
    for (const number of range(1, STAMP_LIMITS.liveCards))
      await till.addCard({ title: `Card ${number}` });
    await expectRefusal(till.addCard(), 'limitReached');
  });
});
