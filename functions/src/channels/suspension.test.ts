import { seatId } from '@pipfold/domain/ids';
import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { beforeEach, describe, expect, it } from 'vitest';
import { publishPip } from '../../test/campaigns';
import { CHANNEL_FORM, createTestServer, expectRefusal } from '../../test/testServer';
import { setSuspended } from './setSuspended';

const SCRIPT = path.join(import.meta.dirname, '../../scripts/channel.ts');

let server, shop, channelId;
beforeEach(async () => {
  server = createTestServer();
  shop = await server.addChannel();
  channelId = shop.channelId;
});

const stored = () => server.read(server.db.channels.doc(channelId));
const join = async () => server.call(await server.addUser(), 'members.join', { channelId });
async function suspend(suspended) {
  await setSuspended(await server.context(), channelId, suspended);
  await server.runJobs();
}

describe('a suspended channel', () => {
  it('leaves the map, refuses joins and sends, and says so on its cards, until restored', async () => {
    const member = await server.addMember(shop.channel);
    const card = () => server.read(server.db.memberships.doc(seatId(channelId, member.id)));
    await publishPip(server, shop, { isPublic: true });

    await suspend(true);
    expect((await stored()).listings).toEqual([]);
    expect((await card()).channel.status).toBe('suspended');
    await expectRefusal(join(), 'channelSuspended');
    await expectRefusal(publishPip(server, shop), 'channelSuspended');

    await suspend(false);
    expect((await stored()).listings).toContain('offers:all');
    expect((await card()).channel.status).toBe('active');
    await expect(join()).resolves.toHaveProperty('memberNo');
  });

  it('stays suspended whatever its owner saves', async () => {
    await suspend(true);
    const form = { ...CHANNEL_FORM, channelId, logoUrl: null, status: 'active' };
    await server.call(shop.owner, 'channels.update', form);
    expect(await stored()).toMatchObject({ status: 'suspended', listings: [] });
  });
});

it('cannot restore a channel that is being deleted', async () => {
  await server.db.channels.doc(channelId).update({ status: 'closing' });
  await expectRefusal(suspend(false), 'notFound');
});

describe('the operator’s script', () => {
  // It inherits this process's environment, which points it at the emulator.
  const run = (...args) =>
    promisify(execFile)(process.execPath, ['--import', 'tsx', SCRIPT, ...args]);

  it('suspends and restores a channel', async () => {
    const { stdout } = await run('suspend', server.projectId, channelId);
    expect(stdout).toContain('Corner Café is suspended');
    expect((await stored()).status).toBe('suspended');

    await run('restore', server.projectId, channelId);
    expect((await stored()).status).toBe('active');
  });

  it('says what is wrong with its arguments, and changes nothing', async () => {
    await expect(run('suspend', channelId)).rejects.toThrow('Usage:');
    await expect(run('suspend', server.projectId, 'typo')).rejects.toThrow('has no channel typo');
    expect((await stored()).status).toBe('active');
  });
});
