import { BLANK_STAMP_CARD } from '@pipfold/domain/stamps/draft';
import { DAY, HOUR } from '@pipfold/domain/time';
import { difference } from 'es-toolkit';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  addCrowd,
  campaignOf,
  idsOf,
  onCampaign,
  publish,
  publishPip,
  recipientsOf,
} from '../../test/campaigns';
import { createTestServer, expectRefusal } from '../../test/testServer';
import { readAll } from '../core/database';

let server, shop, crowd;
beforeAll(async () => {
  server = createTestServer();
  shop = await server.addChannel();
  crowd = await addCrowd(server, shop.channel, 200);
});
beforeEach(() => server.advance(10 * DAY));

const visit = (userId) => shop.asOwner('counter.checkIn', { userId });
const trialOf = (id) => onCampaign(server, shop, 'pips.trial', id);

async function publishMeasured() {
  const id = await publishPip(server, shop, { measured: true });
  const sent = await recipientsOf(server, id);
  return { id, sent, heldBack: difference(idsOf(crowd), sent) };
}

describe('measuring the effect', () => {
  it('holds back a fresh random fifth, who cannot read the pip and are a term of its reach', async () => {
    const { id, heldBack } = await publishMeasured();

    expect(await campaignOf(server, id)).toMatchObject({
      recipientCount: 200,
      visibility: 'granted',
    });
    expect((await campaignOf(server, id)).send.reach).toEqual({ pushed: 160, heldBack: 40 });
    await expectRefusal(server.call({ id: heldBack[0] }, 'pips.view', { pipId: id }), 'notFound');
    expect((await publishMeasured()).heldBack).not.toEqual(heldBack);
  });

  it('counts each person who visited in the next seven days, once', async () => {
    await visit(crowd[0].id);
    server.advance(HOUR);
    const { id, ...groups } = await publishMeasured();
    const [sent, heldBack] = [groups.sent, groups.heldBack].map((ids) =>
      difference(ids, [crowd[0].id]),
    );

    await visit(sent[0]);
    server.advance(7 * DAY - 1);
    await Promise.all([sent[0], sent[1], heldBack[0]].map(visit));
    const counted = { sent: { size: 160, visited: 2 }, heldBack: { size: 40, visited: 1 } };
    expect(await trialOf(id)).toEqual(counted);
    expect((await campaignOf(server, id)).trial).toBeNull();

    server.advance(1);
    await visit(sent[2]);
    expect(await trialOf(id)).toEqual(counted);
    expect((await campaignOf(server, id)).trial).toEqual(counted);
  });

  it('does not count a visit that was undone', async () => {
    const { id, sent } = await publishMeasured();
    const stampCardId = await publish(server, shop, 'stampCard', {
      ...BLANK_STAMP_CARD,
      title: 'Coffee',
      reward: 'A free one',
    });
    await shop.asOwner('addStamp', { userId: sent[0], stampCardId });
    expect((await trialOf(id)).sent.visited).toBe(1);

    const [stamp] = await readAll(server.db.activity.where('kind', '==', 'stamped'));
    await shop.asOwner('counter.undo', { entryId: stamp.id });
    expect((await trialOf(id)).sent.visited).toBe(0);
  });

  it('has no result for a pip that is not measured or has not gone out', async () => {
    const later = { startDay: '2028-01-01', endDay: '2028-01-02', measured: true };
    expect(await trialOf(await publishPip(server, shop))).toBeNull();
    expect(await trialOf(await publishPip(server, shop, later))).toBeNull();
  });

  it('is refused for a public pip, and for 199 members', async () => {
    await expectRefusal(
      publishPip(server, shop, { measured: true, isPublic: true }),
      'publicCannotBeMeasured',
    );

    await server.call(crowd[0], 'members.leave', { channelId: shop.channelId });
    await expectRefusal(publishPip(server, shop, { measured: true }), 'audienceTooSmallToMeasure');
  });
});
