import { BLANK_STAMP_CARD } from '@pipfold/domain/stamps/draft';
import { DAY, MINUTE } from '@pipfold/domain/time';
import { beforeEach, describe, expect, it } from 'vitest';
import { automate, GIFT } from '../../test/automations';
import { publish } from '../../test/campaigns';
import { collect, redeemCopy } from '../../test/coupons';
import { createTestServer, expectRefusal } from '../../test/testServer';
import { readAll } from '../core/database';

let server, shop;
beforeEach(async () => {
  server = createTestServer();
  shop = await server.addChannel();
});

const save = (kind, fields) => automate(server, shop, kind, fields);
const addMember = (fields) => server.addMember(shop.channel, fields);
const countFor = async (user) => (await server.inboxOf(user)).length;

async function sweepAfter(time) {
  server.advance(time);
  await server.sweep();
}

describe('an automatic pip', () => {
  it('obeys mutes and the cap, and still reaches the Inbox', async () => {
    await save('welcome');
    const members = [
      await addMember(),
      await addMember({ mutedChannelIds: [shop.channelId] }),
      await addMember({ pushes: { day: '2027-03-10', count: 3 } }),
    ];
    await server.sweep();
    expect(await Promise.all(members.map(countFor))).toEqual([1, 1, 1]);
    expect(server.pushes).toMatchObject([{ userId: members[0].id }]);
  });

  it('counts against the cap beside another that falls due in the same sweep', async () => {
    await save('welcome');
    await save('birthday');
    const member = await addMember({ birthMonth: 3, pushes: { day: '2027-03-10', count: 2 } });
    await server.sweep();
    expect([await countFor(member), server.pushes.length]).toEqual([2, 1]);
  });

  it('welcomes nobody who joined while it was off', async () => {
    const before = await addMember();
    server.advance(MINUTE);
    await save('welcome');
    await server.sweep();
    await save('welcome', { enabled: false });
    const after = await addMember();
    await server.sweep();
    expect([await countFor(before), await countFor(after)]).toEqual([0, 0]);
  });

  it('waits out a suspension', async () => {
    await save('welcome');
    const member = await addMember();
    const setStatus = (status) => server.db.channels.doc(shop.channelId).update({ status });
    await setStatus('suspended');
    await server.sweep();
    expect(await countFor(member)).toBe(0);
    await setStatus('active');
    await sweepAfter(DAY);
    expect(await countFor(member)).toBe(1);
  });

  it('leaves nobody on the due list for the next sweep to read', async () => {
    await Promise.all([addMember(), addMember({ birthMonth: 3 }), addMember({ birthMonth: 4 })]);
    await save('birthday');
    const dates = (await readAll(server.db.automationDues.orderBy('dueAt'))).map(
      ({ dueAt }) => dueAt && new Date(dueAt).toISOString(),
    );
    expect(dates).toEqual([null, '2027-04-01T13:00:00.000Z', '2028-03-01T14:00:00.000Z']);
  });

  it('is saved by the owner alone, and not with a bad offer', async () => {
    const staff = await server.addStaff(shop.channel);
    await expectRefusal(automate(server, { ...shop, owner: staff }, 'welcome'), 'notAllowed');
    await expectRefusal(save('welcome', { coupon: { ...GIFT, percent: '0' } }), 'percentInvalid');
    expect(await readAll(server.db.pips)).toEqual([]);
  });
});

describe('win-back', () => {
  const countLapsed = async () =>
    (await shop.asOwner('automations.countLapsed', { inactiveDays: 30 })).count;

  it('counts someone again who came back and lapsed anew, unless that visit is undone', async () => {
    const member = await addMember();
    const stampCardId = await publish(server, shop, 'stampCard', {
      ...BLANK_STAMP_CARD,
      title: 'Coffee',
      reward: 'One free',
    });
    server.advance(35 * DAY);
    await save('winBack');
    server.advance(DAY);
    const { entryId } = await shop.asOwner('addStamp', { userId: member.id, stampCardId });
    server.advance(35 * DAY);
    expect(await countLapsed()).toBe(1);

    await shop.asOwner('counter.undo', { entryId });
    await server.sweep();
    expect(await countLapsed()).toBe(0);
  });

  it('goes at once to as many as it said, and not again when switched off and on', async () => {
    const [away, regular] = [await addMember(), await addMember()];
    server.advance(35 * DAY);
    await shop.asOwner('counter.checkIn', { userId: regular.id });
    await addMember();
    expect(await countLapsed()).toBe(1);

    await save('winBack');
    await save('winBack', { enabled: false });
    expect(await countLapsed()).toBe(0);
    await save('winBack', { inactiveDays: 20, title: 'Reworded' });
    expect(server.pushes).toMatchObject([{ userId: away.id }]);
  });
});

describe('one stamp to go', () => {
  const publishCard = (title) =>
    publish(server, shop, 'stampCard', {
      ...BLANK_STAMP_CARD,
      title,
      reward: 'One free',
      stampsRequired: 2,
    });

  it('names each card, and is not repeated after an undo', async () => {
    await save('oneStampToGo');
    const member = await addMember();
    const stamp = (stampCardId) => shop.asOwner('addStamp', { userId: member.id, stampCardId });
    const [coffee, cake] = [await publishCard('Coffee'), await publishCard('Cake')];
    const { entryId } = await stamp(coffee);
    await stamp(cake);
    await server.sweep();
    await shop.asOwner('counter.undo', { entryId });
    await stamp(coffee);
    await server.sweep();

    const bodies = (await server.inboxOf(member)).map((item) => item.body);
    expect(bodies.toSorted()).toEqual(['Cake: See you soon.', 'Coffee: See you soon.']);
  });
});

describe('an automatic pip’s coupon', () => {
  it('gives one copy for each delivery, lasting its days from the collect', async () => {
    const { couponId } = await save('winBack', { coupon: GIFT });
    const member = await addMember();
    const tryCollect = () => collect(server, member, couponId);
    await expectRefusal(tryCollect(), 'notOffered');

    await sweepAfter(30 * DAY);
    server.setTime('2027-04-20T15:00Z');
    const instanceId = await tryCollect();
    const { validTo } = await server.read(server.db.couponInstances.doc(instanceId));
    expect(validTo).toBe(Date.parse('2027-04-28T04:00Z'));
    await expectRefusal(tryCollect(), 'memberLimitReached');

    await redeemCopy(server, shop, member, instanceId);
    await sweepAfter(30 * DAY);
    expect(await tryCollect()).not.toBe(instanceId);
  });

  it('can be collected for its days after the pip is switched off, and again once it is on', async () => {
    const { couponId } = await save('welcome', { coupon: GIFT });
    const [prompt, slow] = [await addMember(), await addMember()];
    await server.sweep();
    await save('welcome', { coupon: GIFT, enabled: false });
    server.advance(GIFT.lastsDays * DAY - MINUTE);
    const instanceId = await collect(server, prompt, couponId);
    server.advance(MINUTE);
    await expectRefusal(collect(server, slow, couponId), 'campaignEnded');
    await redeemCopy(server, shop, prompt, instanceId);

    await save('welcome', { coupon: GIFT });
    await collect(server, slow, couponId);
  });

  it('stays as it was sent after an edit, and every wording counts in one funnel', async () => {
    const member = await addMember();
    for (const percent of ['20', '20', '5']) {
      const { pipId, couponId } = await save('winBack', { coupon: { ...GIFT, percent } });
      await sweepAfter(30 * DAY);
      if (percent === '5') await save('winBack', { coupon: null });
      await server.call(member, 'pips.view', { pipId });
      await redeemCopy(server, shop, member, await collect(server, member, couponId, pipId));
    }
    const report = await shop.asOwner('report', {
      range: { from: '2027-03-01', to: '2027-06-08' },
    });
    expect(report.automations).toMatchObject([
      { kind: 'winBack', pip: { reached: 3, views: 3, collects: 3, collectsUsed: 3 } },
    ]);
  });
});
