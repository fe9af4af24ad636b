import { seatId } from '@pipfold/domain/ids';
import { TAG_LIMITS } from '@pipfold/domain/members/tags';
import { blankPip } from '@pipfold/domain/pips/draft';
import { countBy, range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { publishPip } from '../../test/campaigns';
import { writeMembers } from '../../test/members';
import { createTestServer, expectRefusal, START } from '../../test/testServer';
import { readAll } from '../core/database';
import { retagJob } from './retag';

let server;
let shop;

beforeEach(async () => {
  server = createTestServer();
  shop = await server.addChannel();
});

const update = (userIds, changes) => shop.asOwner('members.update', { userIds, ...changes });
const given = (...members) => writeMembers(server, shop.channelId, members);
const all = (collection) => readAll(server.db[collection].where('channelId', '==', shop.channelId));
const tagsOfMembers = async () => (await all('members')).map((member) => member.tags);
const listedTags = async () => (await all('channelTags'))[0].tags;

describe('changing members', () => {
  it('makes one tag of VIP, vip and " vip "', async () => {
    await given({}, {}, {});
    for (const [index, tag] of ['VIP', 'vip', ' vip '].entries()) {
      await update([`user${index}`], { addTags: [tag] });
    }

    const counts = await shop.asOwner('members.countTags', { tags: await listedTags() });
    expect(counts).toEqual([{ tag: 'vip', count: 3 }]);
  });

  it('adds and removes only the tags named, and passes over those who left', async () => {
    await given({ tags: ['local', 'old'] }, { tags: ['new'] }, { status: 'left' }, {});
    const answer = await update(['user0', 'user1', 'user1', 'user2'], {
      addTags: ['new'],
      removeTags: ['old'],
    });

    expect(answer).toEqual({ count: 2 });
    expect(await tagsOfMembers()).toEqual([['local', 'new'], ['new'], [], []]);
  });

  it('shows the customer their tier, and neither their tags nor the note', async () => {
    const user = await server.addMember(shop.channel);
    await update([user.id], { tier: 'gold', addTags: ['fussy'] });
    await shop.asOwner('members.saveNote', { userId: user.id, note: ' Oat milk \n\n\n No sugar ' });

    const [card] = await all('memberships');
    expect(card.tier).toBe('gold');
    expect(JSON.stringify(card)).not.toMatch(/fussy|Oat milk/);
    expect(await all('members')).toMatchObject([{ tier: 'gold', note: 'Oat milk\n\nNo sugar' }]);
  });

  it('changes nobody if one of them would have too many tags', async () => {
    await given({}, { tags: range(TAG_LIMITS.perMember).map(String) });

    await expectRefusal(update(['user0', 'user1'], { addTags: ['extra'] }), 'tooManyTags');
    expect((await tagsOfMembers()).flat()).not.toContain('extra');
    expect(await listedTags()).not.toContain('extra');
  });

  it('refuses a new tag, but not a known one, at a channel that has its fill', async () => {
    await given(...range(TAG_LIMITS.perChannel).map((number) => ({ tags: [String(number)] })));

    await expectRefusal(update(['user0'], { addTags: ['extra'] }), 'tooManyTags');
    expect(await update(['user0'], { addTags: ['7'] })).toEqual({ count: 1 });
  });

  it('is not for staff, and does not reach the members of another channel', async () => {
    const other = await server.addChannel();
    const { id: userId } = await server.addMember(other.channel);
    const staff = await server.addStaff(other.channel);
    const promotion = { channelId: other.channelId, userIds: [userId], tier: 'gold' };

    await expectRefusal(server.call(staff, 'members.update', promotion), 'notAllowed');
    await expectRefusal(update([userId], { tier: 'gold' }), 'notFound');
    await expectRefusal(shop.asOwner('members.saveNote', { userId, note: 'x' }), 'notFound');
    const member = await server.read(server.db.members.doc(seatId(other.channelId, userId)));
    expect(member).toMatchObject({ tier: 'basic', note: '' });
  });
});

describe('renaming a tag', () => {
  const rename = (extra) =>
    shop.asOwner('members.renameTag', { from: 'VIP', to: 'Friends' }, extra);

  it('reaches every member, those who left included, and merges into a tag that exists', async () => {
    const many = range(250).map(() => ({ tags: ['vip'] }));
    await given(
      ...many,
      { tags: ['vip'], status: 'left' },
      { tags: ['friends', 'vip'] },
      { tags: ['local'] },
    );
    await writeMembers(server, 'anotherShop', [{ tags: ['vip'] }]);
    await rename();
    await server.runJobs();

    expect(countBy(await tagsOfMembers(), String)).toEqual({ friends: 252, local: 1 });
    expect(await listedTags()).toEqual(['friends', 'local']);
    expect((await server.read(server.db.members.doc('anotherShop_user0'))).tags).toEqual(['vip']);
  });

  it('follows into saved audiences and drafts', async () => {
    await given({ tags: ['local', 'vip'] });
    const filter = { tags: ['local', 'vip'], inactiveDays: 30 };
    const draft = { ...blankPip(shop.channel, START), title: 'Hello', audience: filter };
    await shop.asOwner('audiences.save', { name: 'Missed', filter });
    await shop.asOwner('campaigns.saveDraft', { campaignId: randomUUID(), kind: 'pip', draft });
    await rename();
    await server.runJobs();

    const renamed = { tags: ['friends', 'local'], inactiveDays: 30 };
    expect(await all('audiences')).toMatchObject([{ filter: renamed }]);
    expect(await all('campaigns')).toMatchObject([
      { draft: { title: 'Hello', audience: renamed } },
    ]);
  });

  it('holds up publishing to either name, and tagging with it, until it is through', async () => {
    await given({ tags: ['local', 'vip'] }, { tags: ['friends'] });
    await rename();

    for (const tag of ['vip', 'friends']) {
      await expectRefusal(publishPip(server, shop, { audience: { tags: [tag] } }), 'tagChanging');
      await expectRefusal(update(['user0'], { addTags: [tag] }), 'tagChanging');
    }
    await expectRefusal(shop.asOwner('members.deleteTag', { tag: 'local' }), 'tagChanging');

    await update(['user1'], { addTags: ['student'] });
    await server.runJobs();
    expect(await listedTags()).toEqual(['friends', 'local', 'student']);
  });

  it('is not repeated by a retry or a late worker, once the old name is in use again', async () => {
    await given({ tags: ['vip'] });
    await rename({ requestId: 'first' });
    await server.runJobs();
    await update(['user0'], { addTags: ['vip'] });

    await rename({ requestId: 'first' });
    await server.runJobs();
    const params = { channelId: shop.channelId, from: 'vip', to: 'friends' };
    for (const step of retagJob.steps) await step(await server.context(), params, null);

    expect(await tagsOfMembers()).toEqual([['friends', 'vip']]);
  });
});

describe('deleting a tag', () => {
  it('leaves an audience that named it with nobody, not with everybody', async () => {
    await given({ tags: ['local', 'vip'], tier: 'gold' }, { tier: 'gold' });
    await shop.asOwner('audiences.save', {
      name: 'Best',
      filter: { tags: ['vip'], tiers: ['gold'] },
    });
    await shop.asOwner('members.deleteTag', { tag: 'vip' });
    await server.runJobs();

    expect(await tagsOfMembers()).toEqual([['local'], []]);
    expect(await listedTags()).toEqual(['local']);
    const [{ filter }] = await all('audiences');
    expect((await shop.asOwner('resolveAudience', { audience: filter })).count).toBe(0);
  });
});
