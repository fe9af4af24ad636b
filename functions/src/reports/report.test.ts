import { LAPSED } from '@pipfold/domain/audiences/presets';
import { lapsedMembers } from '@pipfold/domain/reports/findings';
import { completionRate, ratioOf, redemptionRate, viewRate } from '@pipfold/domain/reports/rates';
import { DAY } from '@pipfold/domain/time';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { publishPip } from '../../test/campaigns';
import { collect, publishCoupon, redeemCopy } from '../../test/coupons';
import { expectRefusal } from '../../test/testServer';
import { openTill } from '../../test/till';

let till, server;
beforeEach(async () => {
  till = await openTill();
  server = till.server;
});

const reportOn = (days = 'last30') => till.asOwner('report', { range: days });
const oneDay = (day) => reportOn({ from: day, to: day });
const addMembers = (count) => Promise.all(range(count).map(() => server.addMember(till.channel)));

describe('rates', () => {
  it('gives 50% for 4 collects and 2 uses', async () => {
    const couponId = await publishCoupon(server, till);
    for (const [index, member] of (await addMembers(4)).entries()) {
      const instanceId = await collect(server, member, couponId);
      if (index < 2) await redeemCopy(server, till, member, instanceId);
    }
    const { counts, coupons } = await reportOn();
    expect(redemptionRate(counts)).toEqual({ part: 2, whole: 4 });
    expect(coupons).toMatchObject([{ title: 'Weekday treat', counts: { redemptions: 2 } }]);
  });

  it('credits a use to the day of its collect, and the redemption to its own day', async () => {
    const code = await till.showCoupon();
    server.advance(DAY);
    await till.redeem(await till.freshCode(code));

    const [collectDay, useDay] = [await oneDay('2027-03-10'), await oneDay('2027-03-11')];
    expect(redemptionRate(collectDay.counts)).toEqual({ part: 1, whole: 1 });
    expect(collectDay.counts.redemptions).toBeUndefined();
    expect(ratioOf(redemptionRate(useDay.counts))).toBeNull();
    expect(useDay.counts.redemptions).toBe(1);
    expect(useDay.before.counts).toEqual(collectDay.counts);
  });

  it('counts a card as completed whether or not its reward was given', async () => {
    const stamps = await till.stampTimes(await till.addCard(), 8);
    await till.giveReward(stamps[2]);
    const { counts, stampCards } = await reportOn();
    expect(completionRate(counts)).toEqual({ part: 2, whole: 3 });
    expect(stampCards).toMatchObject([{ unfinished: [0, 1] }]);
  });

  it('gives 1 view, 10%, when one of 10 recipients opens a pip 10 times', async () => {
    await addMembers(9);
    const pipId = await publishPip(server, till);
    await Promise.all(range(10).map(() => server.call(till.member, 'pips.view', { pipId })));
    const [pip] = (await reportOn()).pips;
    expect(viewRate(pip.counts)).toEqual({ part: 1, whole: 10 });
  });
});

describe('days', () => {
  it('counts a Chicago redemption at 02:23 UTC on the evening before', async () => {
    server.setTime('2027-09-08T02:23Z');
    till = await openTill({ server, timeZone: 'America/Chicago' });
    await till.redeem(await till.showCoupon());
    expect((await reportOn('today')).range).toEqual({ from: '2027-09-07', to: '2027-09-07' });

    server.advance(DAY);
    const { periods, busyHours } = await reportOn('last7');
    expect(periods.filter(({ counts }) => counts.redemptions)).toMatchObject([
      { from: '2027-09-07' },
    ]);
    expect(busyHours[2][21]).toBe(1);
  });

  it('bounds the log by a day of 23 hours when the clocks go forward', async () => {
    server.setTime('2027-03-14T18:00Z');
    expect(await till.asOwner('reports.team', { range: 'today' })).toMatchObject({
      startsAt: Date.parse('2027-03-14T05:00Z'),
      endsAt: Date.parse('2027-03-15T04:00Z'),
    });
  });

  it.each([
    ['rangeReversed', '2027-03-09', '2027-03-01'],
    ['rangeInFuture', '2027-03-11', '2027-03-12'],
    ['rangeTooLong', '0001-01-01', '9999-12-31'],
    ['rangeTooEarly', '0027-03-01', '0027-03-10'],
    ['invalidInput', '2027-02-30', '2027-03-10'],
  ])('refuses with %s a range from %s to %s', (code, from, to) =>
    expectRefusal(reportOn({ from, to }), code),
  );

  it('answers for a range before the channel opened with nobody and nothing', async () => {
    expect(await reportOn('lastMonth')).toMatchObject({
      members: 0,
      coupons: [],
      pips: [],
    });
  });
});

describe('members', () => {
  it('calls lapsed exactly those whom a pip to the lapsed would reach', async () => {
    const regular = await server.addMember(till.channel, { member: { tier: 'gold' } });
    server.advance(35 * DAY);
    await till.act('counter.checkIn', { userId: regular.id });
    server.advance(4 * DAY);
    await addMembers(1);
    server.advance(DAY);

    const mix = await till.asOwner('reports.memberMix');
    expect(mix).toEqual({
      total: 3,
      tiers: { basic: 2, silver: 0, gold: 1 },
      recency: [2, 0, 1, 0],
    });
    expect(await till.asOwner('resolveAudience', { audience: LAPSED })).toMatchObject({
      count: lapsedMembers({ mix }),
    });
  });

  it('keeps the totals, without names, of a member and a cashier who delete their accounts', async () => {
    await till.redeem(await till.showCoupon());
    for (const person of [till.member, till.cashier]) await server.call(person, 'account.delete');
    await server.runJobs();

    const { counts, members, cashiers } = await reportOn();
    expect(counts).toMatchObject({ joins: 1, leaves: 1, redemptions: 1, visits: 1 });
    expect(members).toBe(0);
    expect(cashiers[0]).toMatchObject({ name: null, counts: { redemptions: 1 } });
  });
});

describe("a campaign's own report", () => {
  const resultsOf = (campaignId) => till.asOwner('reports.campaign', { campaignId });

  it('runs from its start to today while it is live, and counts nothing else', async () => {
    const [cardId, otherId] = [await till.addCard(), await till.addCard()];
    await till.stampTimes(cardId, 2);
    await till.stamp(otherId);
    server.advance(2 * DAY);
    expect(await resultsOf(cardId)).toMatchObject({
      range: { from: '2027-03-10', to: '2027-03-12' },
      counts: { stamps: 2, cardsStarted: 1 },
      unfinished: [0, 1],
    });
  });

  it('runs past an early end to the last holder who came in', async () => {
    const campaignId = await publishCoupon(server, till);
    const instanceId = await collect(server, till.member, campaignId);
    await till.asOwner('campaigns.end', { campaignId });
    server.advance(3 * DAY);
    await redeemCopy(server, till, till.member, instanceId);
    server.advance(400 * DAY);
    expect((await resultsOf(campaignId)).range).toEqual({ from: '2027-03-10', to: '2027-03-13' });
  });

  it("is not given for another channel's campaign", async () => {
    const other = await openTill({ server });
    await expectRefusal(resultsOf(await other.addCard()), 'notFound');
  });
});

describe('access', () => {
  it("counts nothing of another channel's", async () => {
    const other = await openTill({ server });
    await other.redeem(await other.showCoupon());
    const report = await reportOn();
    expect([report.counts, report.members]).toEqual([{ joins: 1 }, 1]);
  });

  it('is for the owner alone', async () => {
    const { owner: rival } = await server.addChannel();
    const input = { range: 'today', audience: 'all', campaignId: await till.addCard() };
    for (const name of [
      'report',
      'reports.memberMix',
      'reports.campaign',
      'reports.team',
      'reports.exportMembers',
      'reports.exportActivity',
    ]) {
      for (const by of [till.cashier, till.member, rival])
        await expectRefusal(till.act(name, input, { by }), 'notAllowed');
    }
  });
});
