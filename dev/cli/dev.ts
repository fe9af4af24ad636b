import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs, styleText } from 'node:util';
import { MINUTE } from '@pipfold/domain/time';
import { watchServer } from '@pipfold/functions/build/bundle';
import { LOOPBACK, portsAt, urlsAt } from '../addresses';
import { DEMO_LOGINS } from '../demoLogins';
import { seedDemo } from '../seed/seedDemo';
import { startMetro } from '../stack/app';
import { startBackend } from '../stack/backend';
import { requireEmulatorTools } from '../stack/emulators';
import { fromRoot, stackFolder } from '../stack/paths';
import { devOffset, requireFreePorts } from '../stack/ports';
import { SetupError } from '../stack/SetupError';
import { runUntilStopped } from './runCommand';

function lanAddress() {
  const interfaces = Object.values(networkInterfaces()).flat();
  const lan = interfaces.find((each) => each?.family === 'IPv4' && !each.internal);
  if (!lan) throw new SetupError('--lan needs a network, and this computer is on none.');
  return lan.address;
}

/** Saved pictures and links hold the stack's address, so each address keeps data of its own. */
async function openSavedData(publicHost: string, offset: number) {
  const folder = fromRoot('.pipfold', `${publicHost}-${portsAt(offset).app}`);
  const seededMark = path.join(folder, 'seeded');
  const isWhole = existsSync(seededMark) && existsSync(path.join(folder, 'emulators'));
  if (!isWhole) await rm(folder, { recursive: true, force: true });
  return { folder, needsSeed: !isWhole, markSeeded: () => writeFile(seededMark, '') };
}

function printDirections(publicHost: string, offset: number, dataFolder?: string) {
  const urls = urlsAt(offset, publicHost);
  const phone = `${urls.app.replace('http', 'exp')} in Expo Go. Anyone on this network can get in.`;
  const directions = {
    App: urls.app,
    Phone: publicHost === LOOPBACK ? 'start with `npm run dev -- --lan`' : phone,
    Desk: `${urls.desk} has sign-in codes, pushes, the clock and failure switches`,
    Logins: Object.values(DEMO_LOGINS)
      .map(({ email }) => email)
      .join(', '),
    Data: dataFolder
      ? `saved to ${path.relative(fromRoot(), dataFolder)} on stopping; delete it to start over`
      : 'empty, and not saved',
  };
  console.log(`\n${styleText('bold', 'Pipfold is running.')} Ctrl-C stops it.\n`);
  for (const [name, text] of Object.entries(directions)) console.log(`  ${name.padEnd(8)}${text}`);
  console.log();
}

await runUntilStopped(async ({ onStop, onCrash }) => {
  const { values: flags } = parseArgs({
    options: { empty: { type: 'boolean' }, lan: { type: 'boolean' } },
  });
  const offset = devOffset();
  const publicHost = flags.lan ? lanAddress() : LOOPBACK;
  await requireEmulatorTools();
  await requireFreePorts(offset);
  const data = flags.empty ? undefined : await openSavedData(publicHost, offset);

  console.log('Starting Expo and the emulators…');
  const stack = { offset, publicHost, onCrash };
  await rm(stackFolder(offset), { recursive: true, force: true });
  onStop(await startMetro(stack));
  const backend = await startBackend({ ...stack, dataFolder: data?.folder });
  onStop(backend.stop);

  if (data?.needsSeed) {
    console.log('Making the demo data…');
    await seedDemo(backend);
    await data.markSeeded();
  }

  onStop(await watchServer(backend.bundle));
  const sweeps = setInterval(() => void backend.sweep().catch(console.error), MINUTE);
  onStop(() => clearInterval(sweeps));
  onStop(() => console.log(data ? 'Saving the data and stopping…' : 'Stopping…'));
  backend.markReady();
  printDirections(publicHost, offset, data?.folder);
});
