import { HOUR } from '@pipfold/domain/time';
import { countBy, range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestServer } from '../../test/testServer';
import { randomId } from '../core/random';
import { transact } from '../core/transact';
import { deliver } from './deliver';

const BRAND = { name: 'Corner Café', logoUrl: null, theme: 'amber', category: 'food' };

let server;

beforeEach(() => {
  server = createTestServer();
});

async function send(user, { times = 1, channelId = 'cafe', refId = randomId() } = {}) {
  const context = await server.context();
  const notices = range(times).map(() => ({
    userId: user.id,
    key: randomId(),
    channel: { ...BRAND, id: channelId },
    ref: { kind: 'pip', id: refId },
    title: 'Fresh buns',
    body: 'Out of the oven',
  }));
  const outcomes = await transact(context, (work) => deliver(work, notices));
  await context.background.settled();
  return outcomes;
}

const unreadOf = async (user) =>
  (await server.inboxOf(user)).filter((item) => item.readAt === null);

describe('a push', () => {
  it('is capped at three across channels, while every item arrives', async () => {
    const user = await server.addUser();
    const outcomes = [
      ...(await send(user, { times: 2 })),
      ...(await send(user, { times: 3, channelId: 'bakery' })),
    ];

    expect(countBy(outcomes, String)).toEqual({ pushed: 3, capped: 2 });
    expect(server.pushes).toHaveLength(3);
    expect(await server.inboxOf(user)).toHaveLength(5);
  });

  it('is allowed again from the user’s own midnight', async () => {
    const user = await server.addUser({ timeZone: 'Asia/Tokyo' });
    server.setTime('2027-03-10T14:59:59.999Z');
    expect((await send(user, { times: 4 })).at(-1)).toBe('capped');

    server.advance(1);
    expect(await send(user)).toEqual(['pushed']);
  });

  it('stays capped when a send from before midnight finishes after it', async () => {
    const user = await server.addUser({ pushes: { day: '2027-03-11', count: 3 } });
    server.setTime('2027-03-10T23:59:59.999-05:00');
    await send(user);
    server.advance(1);
    expect(await send(user)).toEqual(['capped']);
  });

  it('goes without sound from 22:00 until 08:00 where the user is', async () => {
    const user = await server.addUser({ timeZone: 'Asia/Tokyo' });
    server.setTime('2027-03-10T21:59:59.999+09:00');
    for (const wait of [0, 1, 10 * HOUR - 1, 1]) {
      server.advance(wait);
      await send(user);
    }

    expect(server.pushes.map((push) => push.silent)).toEqual([false, true, true, false]);
  });

  it.each([
    ['switchedOff', { notifyEnabled: false }],
    ['muted', { mutedChannelIds: ['cafe'] }],
    ['noDevice', { pushToken: null }],
  ])('is left out as %s without charging the cap or losing the item', async (reason, fields) => {
    const user = await server.addUser(fields);

    expect(await send(user)).toEqual([reason]);
    expect(server.pushes).toEqual([]);
    expect(await server.inboxOf(user)).toHaveLength(1);
    expect((await server.read(server.db.users.doc(user.id))).pushes).toBeNull();
  });

  it('still comes from the channels that are not muted', async () => {
    const user = await server.addUser({ mutedChannelIds: ['cafe'] });

    expect(await send(user, { channelId: 'bakery' })).toEqual(['pushed']);
  });
});

describe('marking as read', () => {
  it('covers a long Inbox, and only the caller’s', async () => {
    const [reader, other] = await Promise.all([server.addUser(), server.addUser()]);
    await Promise.all([send(reader, { times: 420 }), send(other)]);
    await server.call(reader, 'inbox.markAllRead');

    expect(await unreadOf(reader)).toEqual([]);
    expect(await unreadOf(other)).toHaveLength(1);
  });

  it('can be for one subject alone', async () => {
    const user = await server.addUser();
    await send(user, { refId: 'opened' });
    await send(user, { refId: 'waiting' });
    await server.call(user, 'inbox.markReadAbout', { refId: 'opened' });

    expect(await unreadOf(user)).toMatchObject([{ refId: 'waiting' }]);
  });
});
