import { execa } from 'execa';
import { describe, expect, it } from 'vitest';
import { LOOPBACK, portsAt } from '../addresses';
import { listen } from '../stack/listen';
import { fromRoot } from '../stack/paths';
import { freeOffset } from '../stack/ports';

async function complaintOf(env, ...flags) {
  const args = ['--import', 'tsx', 'dev/cli/dev.ts', '--empty', ...flags];
  const { exitCode, stderr } = await execa(process.execPath, args, {
    cwd: fromRoot(),
    env,
    reject: false,
    lines: true,
  });
  expect(exitCode).toBe(1);
  expect(stderr).toHaveLength(1);
  return stderr[0];
}

describe('npm run dev stops with one clear line', { timeout: 120_000 }, () => {
  it('for a port that is taken', async () => {
    const offset = await freeOffset();
    const { app } = portsAt(offset);
    const release = await listen(() => {}, app, LOOPBACK);
    expect(await complaintOf({ PIPFOLD_PORT_OFFSET: `${offset}` })).toContain(
      `Port ${app} (app) is taken`,
    );
    await release();
  });

  it('for a missing Firebase CLI', async () => {
    const env = { PATH: '', PIPFOLD_PORT_OFFSET: `${await freeOffset()}` };
    expect(await complaintOf(env)).toContain('The Firebase CLI is missing');
  });

  it('for an offset that is no number', async () => {
    expect(await complaintOf({ PIPFOLD_PORT_OFFSET: 'ten' })).toContain('must be a whole number');
  });

  it('for a flag that it does not know', async () => {
    expect(await complaintOf({}, '--emtpy')).toContain('--emtpy');
  });
});
