import { DAY } from '@pipfold/domain/time';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  campaignOf,
  draftPip,
  idsOf,
  onCampaign,
  publishOnly,
  publishPip,
  recipientsOf,
} from '../../test/campaigns';
import { publishCoupon } from '../../test/coupons';
import { runLateJobs } from '../../test/races';
import { createTestServer, expectRefusal } from '../../test/testServer';
import { readAll } from '../core/database';

const VIP = { tags: ['vip'] };

let server, shop;
beforeEach(async () => {
  server = createTestServer();
  shop = await server.addChannel();
});

const addMember = (member) => server.addMember(shop.channel, { member });
const leave = (user) => server.call(user, 'members.leave', { channelId: shop.channelId });

describe('Publish', () => {
  it('sends to the two of five members who are tagged, and stores the count that was shown', async () => {
    const vips = await Promise.all([addMember(VIP), addMember(VIP)]);
    await Promise.all([addMember(), addMember(), addMember({ tags: ['student'] })]);
    const audience = { tags: [' VIP '] };
    const shown = await server.call(shop.owner, 'resolveAudience', {
      channelId: shop.channelId,
      audience,
    });

    const id = await publishPip(server, shop, { audience });

    expect(await recipientsOf(server, id)).toEqual(idsOf(vips));
    expect(server.pushes.map(({ userId }) => userId).sort()).toEqual(idsOf(vips));
    expect([shown.count, (await campaignOf(server, id)).recipientCount]).toEqual([2, 2]);
  });

  it('answers before anything is sent', async () => {
    await addMember();
    const id = await publishOnly(server, shop, 'pip', draftPip(server));

    expect(await campaignOf(server, id)).toMatchObject({
      status: 'live',
      send: { state: 'sending' },
    });
    expect(await recipientsOf(server, id)).toEqual([]);
  });

  it('tidies the text, and keeps the audience and the counts out of what customers read', async () => {
    await addMember(VIP);
    const id = await publishPip(server, shop, {
      title: ' Buns\t now ',
      body: 'One\n\n\n\nTwo ',
      audience: VIP,
    });

    const pip = await server.read(server.db.pips.doc(id));
    expect(pip).toMatchObject({ title: 'Buns now', body: 'One\n\nTwo', visibility: 'granted' });
    expect(JSON.stringify(pip)).not.toMatch(/"vip"|audience|recipient|reach/);
  });

  it('sends once when it is tapped twice at once and then retried', async () => {
    await addMember();
    const id = randomUUID();
    const tap = () =>
      onCampaign(server, shop, 'campaigns.publish', id, { kind: 'pip', draft: draftPip(server) });

    await Promise.all([tap(), tap()]);
    await tap();
    await runLateJobs(server);

    expect(server.pushes).toHaveLength(1);
    expect(await readAll(server.db.recipientPages)).toHaveLength(1);
  });

  it.each([
    ['a filter that matches nobody', { audience: VIP }, 'audienceEmpty'],
    ['an empty filter', { audience: {} }, 'invalidInput'],
    ['a filter with no tags', { audience: { tags: [] } }, 'invalidInput'],
    ['a misspelt filter', { audience: { tag: ['vip'] } }, 'invalidInput'],
    ['no audience', { audience: undefined }, 'invalidInput'],
    ['a blank title', { title: '  ' }, 'invalidInput'],
    ['an end that has passed', { endDay: '2027-03-10', endTime: '11:59' }, 'endsInPast'],
    ['an end before the start', { startDay: '2027-03-20' }, 'endsBeforeStart'],
  ])('refuses %s, as its review does, and leaves nothing behind', async (_, fields, code) => {
    await addMember();
    const pip = { kind: 'pip', draft: draftPip(server, fields) };
    for (const name of ['campaigns.review', 'campaigns.publish']) {
      await expectRefusal(onCampaign(server, shop, name, randomUUID(), pip), code);
    }
    for (const name of ['campaigns', 'pips', 'recipientPages', 'jobs']) {
      expect(await readAll(server.db[name]), name).toEqual([]);
    }
  });

  it('takes a pip for all members from a shop that has none yet', async () => {
    const id = await publishPip(server, shop);
    expect(await campaignOf(server, id)).toMatchObject({
      recipientCount: 0,
      send: { state: 'done' },
    });
  });

  it('is refused to a suspended channel', async () => {
    await server.db.channels.doc(shop.channelId).update({ status: 'suspended' });
    await expectRefusal(publishPip(server, shop), 'channelSuspended');
  });
});

describe('the recipients', () => {
  it('are frozen at Publish: a later match is not added, and someone who leaves is skipped', async () => {
    const [stays, leaves] = await Promise.all([addMember(VIP), addMember(VIP)]);
    const id = await publishPip(server, shop, { audience: VIP, startDay: '2027-03-11' });

    await addMember(VIP);
    await leave(leaves);
    await server.call(shop.owner, 'members.update', {
      channelId: shop.channelId,
      userIds: [stays.id],
      removeTags: VIP.tags,
    });
    server.advance(DAY);
    await server.sweep();

    expect(await recipientsOf(server, id)).toEqual([stays.id]);
    expect((await campaignOf(server, id)).send.reach).toEqual({ pushed: 1, left: 1 });
  });

  it('of a pip for all members leave out later joiners, who can still open it', async () => {
    const id = await publishPip(server, shop, { startDay: '2027-03-11' });
    const joiner = await addMember();
    server.advance(DAY);
    await server.sweep();

    expect(await recipientsOf(server, id)).toEqual([]);
    await expect(server.call(joiner, 'pips.view', { pipId: id })).resolves.toBeUndefined();
  });

  it('of a filtered coupon each get a grant before it starts, and no notice', async () => {
    const [vip] = await Promise.all([addMember(VIP), addMember()]);
    const id = await publishCoupon(server, shop, { audience: VIP, startDay: '2027-03-11' });

    expect(await readAll(server.db.grants)).toMatchObject([
      { userId: vip.id, campaignId: id, kind: 'coupon' },
    ]);
    expect(await readAll(server.db.notifications)).toEqual([]);
  });

  it('of a coupon for all members are only counted', async () => {
    await addMember();
    const id = await publishCoupon(server, shop);

    expect(await campaignOf(server, id)).toMatchObject({ recipientCount: 1, send: null });
    expect(await readAll(server.db.recipientPages)).toEqual([]);
  });
});
