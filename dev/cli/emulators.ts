import { requireEmulatorTools, startEmulators } from '../stack/emulators';
import { requireFreePorts, serverTestOffset } from '../stack/ports';
import { runCommand, stopRequested } from './runCommand';

await runCommand(async () => {
  const stopped = stopRequested();
  const offset = serverTestOffset();
  await requireEmulatorTools();
  await requireFreePorts(offset);
  const stop = await startEmulators({ offset });
  console.log('Server tests now use these emulators and start at once. Ctrl-C stops them.');
  await stopped;
  await stop();
});
