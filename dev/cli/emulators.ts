import { startEmulators } from '../stack/emulators';
import { requireFreePorts, serverTestOffset } from '../stack/ports';
import { runUntilStopped } from './runCommand';

await runUntilStopped(async ({ onStop, onCrash }) => {
  const offset = serverTestOffset();
  await requireFreePorts(offset);
  onStop(await startEmulators({ offset, onCrash }));
  console.log('Server tests now use these emulators and start at once. Ctrl-C stops them.');
});
