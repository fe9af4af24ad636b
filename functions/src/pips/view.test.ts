import { sumTotals } from '@pipfold/domain/activity/totals';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { publishPip, recipientsOf } from '../../test/campaigns';
import { createTestServer, expectRefusal } from '../../test/testServer';
import { readAll } from '../core/database';

const VIP = { tags: ['vip'] };

let server, shop, vip;
beforeEach(async () => {
  server = createTestServer();
  shop = await server.addChannel();
  vip = await server.addMember(shop.channel, { member: VIP });
});

const view = (user, pipId) => server.call(user, 'pips.view', { pipId });

async function viewsOf(pipId) {
  const shards = await readAll(server.db.dayTotals);
  return sumTotals(shards.map(({ totals }) => totals)).pips?.[pipId].views ?? 0;
}

describe('a view', () => {
  it('counts once for someone who opens a pip ten times', async () => {
    const id = await publishPip(server, shop);
    await Promise.all(range(10).map(() => view(vip, id)));
    expect(await viewsOf(id)).toBe(1);
  });

  it('leaves out the channel’s own people', async () => {
    const id = await publishPip(server, shop, { isPublic: true });
    await view(shop.owner, id);
    await view(await server.addStaff(shop.channel), id);
    expect(await viewsOf(id)).toBe(0);
  });

  it('of a public pip counts for a stranger, though only its audience was told', async () => {
    await server.addMember(shop.channel);
    const id = await publishPip(server, shop, { isPublic: true, audience: VIP });
    await view(await server.addUser(), id);

    expect(await viewsOf(id)).toBe(1);
    expect(await recipientsOf(server, id)).toEqual([vip.id]);
  });

  it.each([
    ['a member outside the audience', { audience: VIP }, () => server.addMember(shop.channel)],
    [
      'a member tagged after Publish',
      { audience: VIP },
      () => server.addMember(shop.channel, { member: VIP }),
    ],
    ['a stranger, of a pip for members', {}, () => server.addUser()],
    ['a recipient, of a scheduled pip', { isPublic: true, startDay: '2027-03-11' }, () => vip],
  ])('is refused to %s, like that of a pip that does not exist', async (_, fields, reader) => {
    const id = await publishPip(server, shop, fields);
    await expectRefusal(view(await reader(), id), 'notFound');
    expect(await viewsOf(id)).toBe(0);
  });
});
