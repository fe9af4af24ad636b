import { sumTotals } from '@pipfold/domain/activity/totals';
import { HOUR } from '@pipfold/domain/time';
import { beforeEach, describe, expect, it } from 'vitest';
import { publishPip } from '../../test/campaigns';
import { createTestServer, expectRefusal } from '../../test/testServer';
import { readAll } from '../core/database';
import { createLink } from './createLink';

const server = createTestServer();
let shop;
let stranger;

beforeEach(async () => {
  [shop, stranger] = await Promise.all([server.addChannel(), server.addUser()]);
});

const ask = (name, extra) => shop.asOwner(name, {}, extra);
const resolve = ({ url }) => server.call(stranger, 'links.resolve', { token: url.split('/l/')[1] });
const ofShop = (collection) =>
  readAll(server.db[collection].where('channelId', '==', shop.channelId));

describe('the invite link', () => {
  it('stays the same, leads to the channel and joins nobody', async () => {
    const invite = await ask('links.invite');

    expect(await resolve(invite)).toMatchObject({
      link: { kind: 'invite', channelId: shop.channelId },
    });
    expect(await ask('links.invite')).toEqual(invite);
    expect(await ofShop('members')).toEqual([]);
  });

  it('stops working when it is reset, and a retry of the reset keeps the new one', async () => {
    const old = await ask('links.invite');
    await ask('links.resetInvite', { requestId: 'reset' });
    const fresh = await ask('links.invite');
    await ask('links.resetInvite', { requestId: 'reset' });

    await expectRefusal(resolve(old), 'linkInvalid');
    expect((await resolve(fresh)).channel.name).toBe('Corner Café');
  });
});

describe('a link', () => {
  it.each(['', 'unknown', 'a/b', '__id__', '..'])(
    'with the token "%s" leads nowhere',
    async (token) => {
      await expectRefusal(resolve({ url: `/l/${token}` }), 'linkInvalid');
    },
  );

  it('for staff outlives a reset of the invite, and expires on time', async () => {
    const target = { kind: 'staff', expiresAt: server.clock.time + 48 * HOUR };
    const link = await server.commit((work) => createLink(work, shop.channelId, target));
    await ask('links.resetInvite');

    server.advance(48 * HOUR - 1);
    expect((await resolve(link)).link.kind).toBe('staff');
    server.advance(1);
    await expectRefusal(resolve(link), 'inviteExpired');
  });
});

describe('sharing a pip', () => {
  const sharesOf = async (pipId) =>
    sumTotals((await ofShop('dayTotals')).map((shard) => shard.totals)).pips?.[pipId]?.shares ?? 0;

  it('gives everyone the same link, and counts a share once it is made', async () => {
    const pipId = await publishPip(server, shop, { isPublic: true });
    const link = await server.call(stranger, 'links.forPip', { pipId });

    expect(await server.call(shop.owner, 'links.forPip', { pipId })).toEqual(link);
    expect((await resolve(link)).link).toMatchObject({ kind: 'pip', pipId });
    expect(await sharesOf(pipId)).toBe(0);

    for (const requestId of ['first', 'first', 'second']) {
      await server.call(stranger, 'links.countShare', { pipId }, { requestId });
    }
    expect(await sharesOf(pipId)).toBe(2);
  });

  it('is for those who can read it, and its link tells others nothing of its content', async () => {
    const vip = await server.addMember(shop.channel, { member: { tags: ['vip'] } });
    const other = await server.addMember(shop.channel);
    const pipId = await publishPip(server, shop, {
      title: 'Secret tasting',
      audience: { tags: ['vip'] },
    });

    for (const name of ['links.forPip', 'links.countShare']) {
      await expectRefusal(server.call(other, name, { pipId }), 'notFound');
    }
    const link = await server.call(vip, 'links.forPip', { pipId });
    expect(JSON.stringify(await resolve(link))).not.toContain('Secret');
  });

  it('stops counting one person’s shares after twenty in a day', async () => {
    const pipId = await publishPip(server, shop, { isPublic: true });
    const share = () => server.call(stranger, 'links.countShare', { pipId });
    for (let count = 0; count < 20; count++) await share();

    await expectRefusal(share(), 'tooManyRequests');
    expect(await sharesOf(pipId)).toBe(20);
  });
});
