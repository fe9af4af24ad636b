import { seatId } from '@pipfold/domain/ids';
import { DAY } from '@pipfold/domain/time';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { publishPip } from '../../test/campaigns';
import { createTestServer, expectRefusal } from '../../test/testServer';
import { readAll } from '../core/database';
import { beginWork } from '../core/work';
import { enrol } from './membership';

const server = createTestServer();
const { db } = server;
let shop;

beforeEach(async () => {
  shop = await server.addChannel();
});

const join = (user) => server.call(user, 'members.join', { channelId: shop.channelId });
const leave = (user) => server.call(user, 'members.leave', { channelId: shop.channelId });
const half = (collection, user) => server.read(db[collection].doc(seatId(shop.channelId, user.id)));
const setStatus = (status) => db.channels.doc(shop.channelId).update({ status });
const logOf = async (user) =>
  (await readAll(db.activity.where('userId', '==', user.id))).map((entry) => entry.kind).sort();

describe('joining', () => {
  it('gives each side its own half, and the channel no contact details', async () => {
    const user = await server.addUser({ phone: '+15550100', birthMonth: 4 });
    const { memberNo } = await join(user);

    expect(memberNo).toMatch(/^[1-9]\d{5}$/);
    const card = await half('memberships', user);
    expect(card).toMatchObject({ memberNo, status: 'active', channel: { name: 'Corner Café' } });
    expect(card).not.toHaveProperty('tags');
    expect(card).not.toHaveProperty('note');

    const seenByChannel = JSON.stringify(await half('members', user));
    for (const secret of [user.email, user.phone, user.memberCode, 'birthMonth']) {
      expect(seenByChannel).not.toContain(secret);
    }
  });

  it('happens once when Join is tapped several times at once', async () => {
    const user = await server.addUser();
    const answers = await Promise.all(range(4).map(() => join(user)));

    expect(new Set(answers.map((answer) => answer.memberNo)).size).toBe(1);
    expect(await logOf(user)).toEqual(['joined']);
  });

  it('gives everyone in a rush a number of their own', async () => {
    const users = await Promise.all(range(20).map(() => server.addUser()));
    const answers = await Promise.all(users.map(join));

    expect(new Set(answers.map((answer) => answer.memberNo)).size).toBe(20);
  });

  it('gives thousands who are enrolled in one commit a number of their own', async () => {
    const emptyDatabase = { getAll: async () => [] };
    const { work } = beginWork(await server.context(), emptyDatabase);
    const members = await Promise.all(
      range(4000).map((index) =>
        enrol(work, shop.channel, { id: `user${index}`, displayName: 'Robin' }),
      ),
    );
    expect(new Set(members.map(({ memberNo }) => memberNo)).size).toBe(members.length);
  });

  it('is refused at a suspended channel, and without a name', async () => {
    const nameless = await server.addUser({ displayName: '' });
    await expectRefusal(join(nameless), 'nameRequired');

    await setStatus('suspended');
    await expectRefusal(join(await server.addUser()), 'channelSuspended');
  });
});

describe('leaving', () => {
  it('stops messages, and is counted once', async () => {
    const [leaver, stayer] = await Promise.all(range(2).map(() => server.addMember(shop.channel)));
    await leave(leaver);
    await leave(leaver);
    await publishPip(server, shop, { audience: 'all' });

    const items = await readAll(db.notifications.where('channelId', '==', shop.channelId));
    expect(items.map((item) => item.userId)).toEqual([stayer.id]);
    expect((await half('memberships', leaver)).status).toBe('left');
    expect(await logOf(leaver)).toEqual(['joined', 'left']);
  });

  it('is undone by rejoining, with the same number, tier and points', async () => {
    const user = await server.addMember(shop.channel, { member: { points: 70, tier: 'gold' } });
    const before = await half('memberships', user);
    await leave(user);
    server.advance(DAY);

    expect(await join(user)).toEqual({ memberNo: user.memberNo });
    expect(await half('memberships', user)).toEqual(before);
  });

  it('keeps a later name from the channel until the member is back', async () => {
    const user = await server.addMember(shop.channel, { displayName: 'Old Name' });
    await leave(user);
    await server.call(user, 'account.saveProfile', { displayName: 'New Name' });
    await server.runJobs();
    expect((await half('members', user)).displayName).toBe('Old Name');

    await join(user);
    const { searchKeys } = await half('members', user);
    expect(searchKeys).toEqual(expect.arrayContaining(['new', user.memberNo]));
    expect(searchKeys).not.toContain('old');
  });

  it('cannot be undone more than twenty times in a day', async () => {
    const user = await server.addMember(shop.channel);
    const goAndReturn = () => leave(user).then(() => join(user));
    for (let round = 0; round < 20; round++) await goAndReturn();

    await expectRefusal(goAndReturn(), 'tooManyRequests');
    expect((await half('members', user)).status).toBe('left');
  });

  it('works at a suspended channel', async () => {
    const user = await server.addMember(shop.channel);
    await setStatus('suspended');
    await leave(user);

    expect((await half('members', user)).status).toBe('left');
  });

  it('leaves no trace of someone who never joined', async () => {
    const stranger = await server.addUser();
    await leave(stranger);

    expect(await half('members', stranger)).toBeUndefined();
    expect(await logOf(stranger)).toEqual([]);
  });
});
