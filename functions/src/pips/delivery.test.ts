import { sumTotals } from '@pipfold/domain/activity/totals';
import { DAY, MINUTE } from '@pipfold/domain/time';
import { countBy, range, sumBy } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import {
  addCrowd,
  campaignOf,
  draftPip,
  idsOf,
  onCampaign,
  publishOnly,
  publishPip,
  recipientsOf,
} from '../../test/campaigns';
import { createTestServer, expectRefusal } from '../../test/testServer';
import { forgetRecipient } from '../campaigns/forgetRecipient';
import { readAll } from '../core/database';

let server, shop;
beforeEach(async () => {
  server = createTestServer();
  shop = await server.addChannel();
});

const addMember = (fields) => server.addMember(shop.channel, fields);
const reachOf = async (id) => (await campaignOf(server, id)).send.reach;

describe('the reach of a pip', () => {
  it('is 5 in the Inbox and 3 pushed, where one has pushes off and one is at the cap', async () => {
    const atCap = { pushes: { day: '2027-03-10', count: 3 } };
    await Promise.all([{}, {}, {}, { notifyEnabled: false }, atCap].map(addMember));
    const id = await publishPip(server, shop);

    expect(await recipientsOf(server, id)).toHaveLength(5);
    expect(server.pushes).toHaveLength(3);
    expect(await reachOf(id)).toEqual({ pushed: 3, switchedOff: 1, capped: 1 });
  });

  it('tells those who muted the shop from those who have no device', async () => {
    await Promise.all([{ mutedChannelIds: [shop.channelId] }, { pushToken: null }].map(addMember));
    expect(await reachOf(await publishPip(server, shop))).toEqual({ muted: 1, noDevice: 1 });
  });

  it('claims no push and charges no cap while there is no push service', async () => {
    const member = await addMember();
    server.services.push.available = false;

    expect(await reachOf(await publishPip(server, shop))).toEqual({ unavailable: 1 });
    expect((await server.read(server.db.users.doc(member.id))).pushes).toBeNull();
  });

  it('moves a push that the service refuses to Inbox only', async () => {
    await Promise.all([addMember(), addMember()]);
    vi.spyOn(server.services.push, 'send').mockRejectedValueOnce(new Error('Refused'));
    const id = await publishPip(server, shop);

    expect(await recipientsOf(server, id)).toHaveLength(2);
    expect(await reachOf(id)).toEqual({ pushed: 1, pushRefused: 1 });
  });

  it('still adds up when an account was deleted before the pip went out', async () => {
    const [gone] = await Promise.all([addMember(), addMember()]);
    const id = await publishPip(server, shop, { startDay: '2027-03-11' });
    await forgetRecipient(await server.context(), { userId: gone.id }, null);
    server.advance(DAY);
    await server.sweep();

    expect(JSON.stringify(await readAll(server.db.recipientPages))).not.toContain(gone.id);
    expect(await reachOf(id)).toEqual({ pushed: 1, left: 1 });
  });

  it('is nobody when the channel was suspended before the pip went out', async () => {
    await addMember();
    const id = await publishOnly(server, shop, 'pip', draftPip(server));
    await server.db.channels.doc(shop.channelId).update({ status: 'suspended' });
    await server.runJobs();

    expect(await reachOf(id)).toEqual({ stopped: 1 });
  });
});

describe('pushes', () => {
  it('never hold up the Inbox', async () => {
    const member = await addMember();
    vi.spyOn(server.services.push, 'send').mockReturnValue(new Promise(() => {}));
    const id = await publishOnly(server, shop, 'pip', draftPip(server));
    void server.runJobs();

    await expect
      .poll(async () => (await campaignOf(server, id)).send.state, { timeout: 60_000 })
      .toBe('done');
    expect(await recipientsOf(server, id)).toEqual([member.id]);
  });

  it('stop at three a person when five channels send at once', async () => {
    const members = await Promise.all(range(4).map(() => addMember()));
    const shops = [shop, ...(await Promise.all(range(4).map(() => server.addChannel())))];
    for (const { channelId } of shops) {
      await Promise.all(members.map((user) => server.call(user, 'members.join', { channelId })));
    }
    const ids = await Promise.all(
      shops.map((each) => publishOnly(server, each, 'pip', draftPip(server))),
    );
    while ((await readAll(server.db.jobs)).length > 0) {
      await server.runJobs();
      server.advance(MINUTE);
    }

    expect(Object.values(countBy(server.pushes, ({ userId }) => userId))).toEqual([3, 3, 3, 3]);
    expect(await readAll(server.db.notifications)).toHaveLength(20);
    expect(sumBy(await Promise.all(ids.map(reachOf)), ({ capped = 0 }) => capped)).toBe(8);
  });
});

describe('a test to myself', () => {
  it('reaches the owner alone, leaves a draft and counts nothing', async () => {
    await addMember();
    const id = randomUUID();
    const answer = await onCampaign(server, shop, 'pips.sendTest', id, { draft: draftPip(server) });

    expect(answer).toEqual({ pushed: true });
    expect(await readAll(server.db.notifications)).toMatchObject([
      { userId: shop.owner.id, kind: 'test', refId: id },
    ]);
    expect((await campaignOf(server, id)).status).toBe('draft');
    const shards = await readAll(server.db.dayTotals);
    expect(sumTotals(shards.map(({ totals }) => totals)).pips).toBeUndefined();
  });

  it('needs something to say', async () => {
    const draft = draftPip(server, { body: ' ' });
    await expectRefusal(
      onCampaign(server, shop, 'pips.sendTest', randomUUID(), { draft }),
      'invalidInput',
    );
  });
});

describe('who got a pip', () => {
  it('can be searched, and a namesake who did not get it is not found', async () => {
    const vip = { member: { tags: ['vip'] } };
    const people = [{ displayName: 'Zoë Park', ...vip }, { displayName: 'Zoe Hill' }, vip];
    await Promise.all(people.map(addMember));
    const id = await publishPip(server, shop, { audience: vip.member });

    const { recipients } = await onCampaign(server, shop, 'pips.recipients', id, { search: 'zoe' });
    expect(recipients).toMatchObject([{ displayName: 'Zoë Park' }]);
  });

  it('is listed a page at a time, by name and number and nothing more private', async () => {
    const crowd = await addCrowd(server, shop.channel, 52);
    const id = await publishPip(server, shop);
    await addMember();

    const first = await onCampaign(server, shop, 'pips.recipients', id);
    const second = await onCampaign(server, shop, 'pips.recipients', id, { after: first.next });

    const listed = [...first.recipients, ...second.recipients];
    expect(listed.map(({ userId }) => userId).sort()).toEqual(idsOf(crowd));
    expect(second.next).toBeNull();
    expect(Object.keys(listed[0])).toEqual(['userId', 'displayName', 'memberNo', 'status']);
  });
});
