import { execa } from 'execa';
import { startDemoServer } from '../native/demoServer';
import { SetupError } from '../stack/SetupError';
import { runCommand } from './runCommand';

await runCommand(async ({ onStop }) => {
  const { url, stop } = await startDemoServer();
  onStop(stop);
  const { failed } = await execa('jest', process.argv.slice(2), {
    env: { PIPFOLD_DEMO_SERVER: url },
    preferLocal: true,
    stdio: 'inherit',
    reject: false,
  });
  if (failed) throw new SetupError('A native render failed.');
});
