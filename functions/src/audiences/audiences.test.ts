import { AUDIENCE_LIMITS } from '@pipfold/domain/audiences/model';
import { DAY } from '@pipfold/domain/time';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { writeMembers } from '../../test/members';
import { createTestServer, expectRefusal, START } from '../../test/testServer';
import { readAll } from '../core/database';
import { recipientsOf } from './recipients';

const server = createTestServer();
let shop;

beforeEach(async () => {
  shop = await server.addChannel();
});

const sizeOf = (audience) => shop.asOwner('resolveAudience', { audience });
const given = (...members) => writeMembers(server, shop.channelId, members);
const daysAgo = (days) => START - days * DAY;

describe('the live count', () => {
  it('gives the matches, all active members and a few names', async () => {
    const vips = ['Ana', 'Bo', 'Cy', 'Di'].map((displayName, days) => ({
      displayName,
      tags: ['vip'],
      joinedAt: daysAgo(days),
    }));
    await given(...vips, {}, { tags: ['vip'], status: 'left' });

    expect(await sizeOf({ tags: ['VIP '] })).toEqual({
      count: 4,
      total: 5,
      names: ['Ana', 'Bo', 'Cy'],
    });
  });

  it('treats someone who never came as inactive since joining', async () => {
    await given(
      { displayName: 'Never came', joinedAt: daysAgo(40) },
      { displayName: 'Joined yesterday', joinedAt: daysAgo(1) },
      { displayName: 'Came back', joinedAt: daysAgo(60), lastVisitAt: daysAgo(5) },
    );

    expect((await sizeOf({ inactiveDays: 30 })).names).toEqual(['Never came']);
    expect((await sizeOf({ visitedWithinDays: 30 })).names).toEqual(['Came back']);
  });

  it('starts a join date at midnight in the shop', async () => {
    await given(
      { displayName: 'The night before', joinedAt: Date.parse('2027-03-01T04:59:59.999Z') },
      { displayName: 'At midnight', joinedAt: Date.parse('2027-03-01T05:00:00Z') },
    );

    expect((await sizeOf({ joinedAfter: '2027-03-01' })).names).toEqual(['At midnight']);
  });

  it('takes ten tags, counts a member who has several once, and refuses an eleventh', async () => {
    const tags = range(11).map(String);
    await given({ tags });

    expect((await sizeOf({ tags: tags.slice(1) })).count).toBe(1);
    await expectRefusal(sizeOf({ tags }), 'tooManyTags');
  });

  it('refuses an emptied filter', async () => {
    await expectRefusal(sizeOf({ tags: [] }), 'invalidInput');
  });
});

describe('the recipients', () => {
  it('may be nobody for all members, but not for a filter', async () => {
    const recipients = async (audience) =>
      recipientsOf(await server.context(), shop.channel, audience);

    expect(await recipients('all')).toEqual([]);
    await given({});
    await expectRefusal(recipients({ tags: ['unknown'] }), 'audienceEmpty');
  });
});

describe('saved audiences', () => {
  const saved = () => readAll(server.db.audiences.where('channelId', '==', shop.channelId));
  const save = (name, filter = { tiers: ['gold'] }) =>
    shop.asOwner('audiences.save', { name, filter });

  it('replace one of the same name, in any case', async () => {
    await save('Best');
    await save(' BEST ', { tags: ['Vip'] });

    expect((await saved()).map(({ name, filter }) => [name, filter])).toEqual([
      ['BEST', { tags: ['vip'] }],
    ]);
  });

  it('stop at the limit', async () => {
    for (const number of range(AUDIENCE_LIMITS.saved)) await save(`Group ${number}`);

    await expectRefusal(save('One more'), 'limitReached');
  });

  it('are deleted by their own channel only', async () => {
    await save('Best');
    const [{ id: audienceId }] = await saved();
    const other = await server.addChannel();

    await expectRefusal(
      server.call(other.owner, 'audiences.delete', { channelId: other.channelId, audienceId }),
      'notFound',
    );
    expect(await saved()).toHaveLength(1);

    await shop.asOwner('audiences.delete', { audienceId });
    expect(await saved()).toEqual([]);
  });
});
