import { CAMPAIGN_LIMITS } from '@pipfold/domain/campaigns/model';
import { DAY } from '@pipfold/domain/time';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { campaignOf, draftPip, onCampaign, publishPip } from '../../test/campaigns';
import { createTestServer, expectRefusal } from '../../test/testServer';
import { readAll } from '../core/database';

let server, shop, id;
beforeEach(async () => {
  server = createTestServer();
  shop = await server.addChannel();
  id = randomUUID();
});

const pip = (fields) => ({ kind: 'pip', draft: draftPip(server, fields) });
const call = (verb, more, campaignId = id, as = shop) =>
  onCampaign(server, as, `campaigns.${verb}`, campaignId, more);

describe('a draft', () => {
  it('is kept as it was typed, however unfinished, and writes nothing that customers read', async () => {
    const typed = { title: ' Half  a th', body: '', endDay: '0002-01-01' };
    await call('saveDraft', pip(typed));

    expect(await campaignOf(server, id)).toMatchObject({
      status: 'draft',
      title: 'Half a th',
      draft: typed,
    });
    expect(await readAll(server.db.pips)).toEqual([]);
  });

  it.each([
    ['draft.title', { title: 'x'.repeat(81) }],
    ['draft.body', { body: 'x'.repeat(1001) }],
    ['draft.endTime', { endTime: '25:00' }],
  ])('has a bound on %s', async (field, fields) => {
    await expect(call('saveDraft', pip(fields))).rejects.toMatchObject({ values: { field } });
  });

  it('takes no picture from another host', async () => {
    const foreign = pip({ imageUrl: 'https://tracker.example.test/pixel.png' });
    await expectRefusal(call('saveDraft', foreign), 'imageUnreadable');
    await expectRefusal(call('publish', foreign), 'imageUnreadable');
  });

  it('can be deleted, twice if the first answer was lost', async () => {
    await call('saveDraft', pip());
    await call('deleteDraft');
    await call('deleteDraft');
    expect(await campaignOf(server, id)).toBeUndefined();
  });

  it('is refused past the limit, while those that exist still save', async () => {
    await call('saveDraft', pip());
    const stored = await campaignOf(server, id);
    await server.commit((work) => {
      for (let count = 1; count < CAMPAIGN_LIMITS.drafts; count++) {
        work.create(work.db.campaigns.doc(randomUUID()), stored);
      }
    });

    await call('saveDraft', pip({ title: 'Still mine' }));
    await expectRefusal(call('saveDraft', pip(), randomUUID()), 'tooManyDrafts');
  });
});

describe('a published campaign', () => {
  it.each(['saveDraft', 'publish', 'deleteDraft'])('refuses %s', async (verb) => {
    await call('publish', pip());
    await expectRefusal(call(verb, pip({ title: 'Changed' })), 'notDraft');
    expect((await server.read(server.db.pips.doc(id))).title).toBe('Fresh cardamom buns');
  });

  it('is duplicated once, as a draft that runs as long from today', async () => {
    await server.addMember(shop.channel, { member: { tags: ['vip'] } });
    const audience = { tags: ['vip'] };
    const original = await publishPip(server, shop, { audience, endDay: '2027-03-12' });
    server.advance(30 * DAY);

    await call('duplicate', { copyId: id }, original);
    await call('duplicate', { copyId: id }, original);

    expect(await readAll(server.db.campaigns)).toHaveLength(2);
    expect(await campaignOf(server, id)).toMatchObject({
      status: 'draft',
      recipientCount: null,
      send: null,
      draft: { audience, startDay: '', endDay: '2027-04-11' },
    });
  });
});

describe('who may manage a campaign', () => {
  const NAMES = [
    ...['saveDraft', 'deleteDraft', 'duplicate', 'publish', 'unschedule', 'extend', 'end'].map(
      (verb) => `campaigns.${verb}`,
    ),
    'pips.sendTest',
    'pips.recipients',
    'pips.trial',
  ];

  it('is its own channel’s owner alone', async () => {
    await call('saveDraft', pip());
    const before = await campaignOf(server, id);
    const staff = { ...shop, owner: await server.addStaff(shop.channel) };
    const rival = await server.addChannel();
    const more = { ...pip({ title: 'Not theirs' }), copyId: randomUUID(), endDay: '2027-05-01' };

    for (const name of NAMES) {
      await expectRefusal(onCampaign(server, staff, name, id, more), 'notAllowed');
      await expectRefusal(onCampaign(server, rival, name, id, more), 'notFound');
    }
    expect(await readAll(server.db.campaigns)).toEqual([before]);
  });
});
