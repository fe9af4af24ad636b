import { MOST_CHANNELS_OWNED } from '@pipfold/domain/channels/model';
import { seatId } from '@pipfold/domain/ids';
import { uniq } from 'es-toolkit';
import { geohashForLocation } from 'geofire-common';
import { beforeEach, describe, expect, it } from 'vitest';
import { addCrowd, publishPip } from '../../test/campaigns';
import { beforeNextCommit, runLateJobs } from '../../test/races';
import { CHANNEL_FORM, createTestServer, expectRefusal } from '../../test/testServer';
import { readAll } from '../core/database';
import { createChannel } from './createChannel';
import { refreshCards } from './refreshCards';

let server, shop;
beforeEach(async () => {
  server = createTestServer();
  shop = await server.addChannel();
});

const create = (changes, extra) =>
  server.call(shop.owner, 'channels.create', { ...CHANNEL_FORM, ...changes }, extra);
const save = (changes, user = shop.owner) =>
  server.call(user, 'channels.update', {
    ...CHANNEL_FORM,
    channelId: shop.channelId,
    logoUrl: null,
    ...changes,
  });
const stored = (channelId = shop.channelId) => server.read(server.db.channels.doc(channelId));
const cardNames = async () =>
  uniq((await readAll(server.db.memberships)).map(({ channel }) => channel.name));

/** The names that the map's query finds within a few kilometres of a spot. */
async function listed(listing, { lat, lng } = CHANNEL_FORM) {
  const cell = geohashForLocation([lat, lng], 5);
  const query = server.db.channels
    .where('listings', 'array-contains', listing)
    .where('geohash', '>=', cell)
    .where('geohash', '<', `${cell}~`)
    .orderBy('geohash');
  return (await readAll(query)).map(({ name }) => name);
}

describe('creating a channel', () => {
  it('makes its creator the owner, and puts it on the map among the quiet shops', async () => {
    const role = await server.read(server.db.staffRoles.doc(seatId(shop.channelId, shop.owner.id)));
    expect(role.role).toBe('owner');
    expect(await listed('quiet:all')).toEqual(['Corner Café']);
    expect(await listed('offers:all')).toEqual([]);
  });

  it('tidies what was typed, and takes no field that is the server’s to set', async () => {
    const { channelId } = await create({
      name: '  Two   Beans ',
      ownerId: 'x',
      status: 'suspended',
    });
    expect(await stored(channelId)).toMatchObject({
      name: 'Two Beans',
      ownerId: shop.owner.id,
      status: 'active',
    });
  });

  it.each([
    [{ name: ' x ' }, 'invalidInput'],
    [{ name: 'x'.repeat(61) }, 'invalidInput'],
    [{ area: ' ' }, 'placeRequired'],
    [{ lat: 89 }, 'invalidInput'],
    [{ timeZone: 'Mars/Olympus' }, 'invalidInput'],
    [{ currency: 'dollars' }, 'invalidInput'],
  ])('refuses %o', async (changes, code) => {
    await expectRefusal(create(changes), code);
  });

  it('is refused to an account that was deleted after the request began', async () => {
    const user = await server.addUser();
    const call = { ...(await server.context()), user, userId: user.id };
    await server.call(user, 'account.delete');
    await expectRefusal(createChannel(call, CHANNEL_FORM), 'signInRequired');
  });

  it('happens once when the request is repeated', async () => {
    const first = await create({}, { requestId: 'again' });
    expect(await create({}, { requestId: 'again' })).toEqual(first);
    expect(await readAll(server.db.channels)).toHaveLength(2);
  });

  it('stops at the limit, even when two requests race for the last place', async () => {
    for (let owned = 1; owned < MOST_CHANNELS_OWNED - 1; owned++) await create();
    const results = await Promise.allSettled([create(), create()]);

    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['tooManyChannels']);
    expect(await readAll(server.db.channels)).toHaveLength(MOST_CHANNELS_OWNED);
  });
});

describe('changing a channel', () => {
  it('is for its owner alone', async () => {
    for (const user of [await server.addStaff(shop.channel), (await server.addChannel()).owner]) {
      await expectRefusal(save({ name: 'Mine' }, user), 'notAllowed');
    }
  });

  it('moves it on the map, with its offers and under its new category', async () => {
    const lisbon = { lat: 38.72, lng: -9.14 };
    await publishPip(server, shop, { isPublic: true, category: 'retail' });
    await save({ ...lisbon, category: 'beauty' });

    expect(await listed('offers:all')).toEqual([]);
    expect(await listed('offers:food', lisbon)).toEqual([]);
    expect(await listed('offers:beauty', lisbon)).toEqual(['Corner Café']);
    expect(await listed('offers:retail', lisbon)).toEqual(['Corner Café']);
  });

  it('refuses a logo that is kept elsewhere', async () => {
    await expectRefusal(save({ logoUrl: 'https://example.test/logo.png' }), 'imageUnreadable');
  });

  it('leaves the cards alone when nothing on them changes', async () => {
    await save({ address: '2 Main Street', currency: 'CAD' });
    expect(await stored()).toMatchObject({ address: '2 Main Street', currency: 'CAD' });
    expect(await readAll(server.db.jobs)).toEqual([]);
  });

  it('reaches every card, though the job stops halfway and the name changes again', async () => {
    await addCrowd(server, shop.channel, 230);
    await save({ name: 'First Try' });
    await refreshCards.steps[0](await server.context(), { channelId: shop.channelId }, null);
    expect((await cardNames()).sort()).toEqual(['Corner Café', 'First Try']);

    await save({ name: 'Final Name' });
    await server.runJobs();
    expect(await cardNames()).toEqual(['Final Name']);
  });

  it('reaches the card of someone who was joining at that moment', async () => {
    const joiner = await server.addUser();
    beforeNextCommit(() => save({ name: 'New Name' }).then(server.runJobs));
    await server.call(joiner, 'members.join', { channelId: shop.channelId });
    await runLateJobs(server);
    expect(await cardNames()).toEqual(['New Name']);
  });

  it('reaches the card of someone who left, in case they come back', async () => {
    const member = await server.addMember(shop.channel);
    await server.call(member, 'members.leave', { channelId: shop.channelId });
    await save({ name: 'New Name' });
    await server.runJobs();
    expect(await cardNames()).toEqual(['New Name']);
  });
});
