import { seatId } from '@pipfold/domain/ids';
import { describe, expect, it } from 'vitest';
import { beforeNextCommit, runLateJobs } from '../../test/races';
import { createTestServer, expectRefusal } from '../../test/testServer';

const server = createTestServer();
const stored = (user) => server.read(server.db.users.doc(user.id));

describe('a profile', () => {
  const rename = (user) => server.call(user, 'account.saveProfile', { displayName: 'Zoë' });
  const nameIn = async (collection, channelId, user) =>
    (await server.read(server.db[collection].doc(seatId(channelId, user.id)))).displayName;

  it('is tidied as it is saved', async () => {
    const user = await server.addUser();
    await server.call(user, 'account.saveProfile', {
      displayName: '  Ada \n Lovelace ',
      phone: '+44 (20) 7946-0000',
    });
    expect(await stored(user)).toMatchObject({
      displayName: 'Ada Lovelace',
      phone: '+442079460000',
    });
  });

  it('refuses a phone number that is not one', async () => {
    const saving = server.call(await server.addUser(), 'account.saveProfile', {
      displayName: 'Ada',
      phone: 'ask me',
    });
    await expectRefusal(saving, 'phoneInvalid');
  });

  it("brings a new name, and nothing else, to the channel's side", async () => {
    const { owner, channelId } = await server.addChannel();
    await server.call(owner, 'members.join', { channelId });
    await server.call(owner, 'account.saveProfile', {
      displayName: 'Zoë',
      phone: '5550100200',
      birthMonth: 4,
    });
    await server.runJobs();

    const seat = seatId(channelId, owner.id);
    const seen = [
      await server.read(server.db.members.doc(seat)),
      await server.read(server.db.staffRoles.doc(seat)),
    ];
    expect(seen).toMatchObject([
      { displayName: 'Zoë', searchKeys: expect.arrayContaining(['zoe']) },
      { displayName: 'Zoë' },
    ]);
    expect(JSON.stringify(seen)).not.toMatch(/5550100200|@|birthMonth/);
  });

  it('brings it to a channel that was being joined at that moment', async () => {
    const [{ channelId }, user] = [await server.addChannel(), await server.addUser()];
    beforeNextCommit(() => rename(user).then(server.runJobs));
    await server.call(user, 'members.join', { channelId });
    await runLateJobs(server);
    expect(await nameIn('members', channelId, user)).toBe('Zoë');
  });

  it('keeps it from a channel that the person has left, as a member and as staff', async () => {
    const { channel, channelId } = await server.addChannel();
    const user = await server.addStaff(channel);
    for (const name of ['members.join', 'members.leave', 'staff.leave']) {
      await server.call(user, name, { channelId });
    }
    await rename(user).then(server.runJobs);
    expect(await nameIn('members', channelId, user)).toBe('Sam Staff');
    expect(await nameIn('staffRoles', channelId, user)).toBe('Sam Staff');
  });
});

describe('a device', () => {
  const register = (user, pushToken) =>
    server.call(user, 'account.registerDevice', { pushToken, timeZone: 'Asia/Tokyo' });

  it('gets the pushes of one account only', async () => {
    const [earlier, later] = [await server.addUser(), await server.addUser()];
    await register(later, earlier.pushToken);
    expect(await stored(earlier)).toMatchObject({ pushToken: null });
    expect(await stored(later)).toMatchObject({
      pushToken: earlier.pushToken,
      timeZone: 'Asia/Tokyo',
    });
  });

  it("removes only its own token, never another phone's", async () => {
    const user = await server.addUser();
    await register(user, null);
    await server.call(user, 'account.forgetDevice', { pushToken: 'another phone' });
    expect((await stored(user)).pushToken).toBe(user.pushToken);

    await server.call(user, 'account.forgetDevice', { pushToken: user.pushToken });
    expect((await stored(user)).pushToken).toBeNull();
  });
});

it('retires the old member code on a reset', async () => {
  const user = await server.addUser();
  await server.call(user, 'account.resetCode');
  const ownerOf = (code) => server.read(server.db.memberCodes.doc(code));
  expect(await ownerOf(user.memberCode)).toBeUndefined();
  expect(await ownerOf((await stored(user)).memberCode)).toEqual({ userId: user.id });
});
