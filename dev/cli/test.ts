import { execa } from 'execa';
import { forgetIndexUsage } from '../checks/indexUsage';
import { setup as startServerTestEmulators } from '../checks/serverTestEmulators';
import { chromiumOptions } from '../stack/programs';
import { SetupError } from '../stack/SetupError';
import { runCommand } from './runCommand';

/** Rounds run in order, the lanes of a round side by side. Each stage is an npm script. */
const ROUNDS = [
  [
    ['format:check', 'typecheck', 'test:unit', 'test:server', 'test:native'],
    ['lint', 'knip', 'test:bundles'],
  ],
  [['test:e2e', 'test:indexes']],
];

// These emulators end before Java's optimising compiler has earned back its time.
process.env.JAVA_TOOL_OPTIONS ??= '-XX:TieredStopAtLevel=1';

await runCommand(async ({ onStop }) => {
  // Asked for now, so that a missing browser is not found minutes from now.
  chromiumOptions();
  await forgetIndexUsage();
  onStop(await startServerTestEmulators());

  const failures: string[] = [];
  async function runLane(stages: string[]) {
    for (const stage of stages) {
      const { failed, all, durationMs } = await execa('npm', ['run', '--silent', stage], {
        all: true,
        reject: false,
      });
      console.log(`${failed ? 'FAIL' : 'ok  '} ${stage} (${Math.round(durationMs / 1000)} s)`);
      if (failed) failures.push(stage);
      const counts = all.split('\n').filter((line) => /\d+ passed/.test(line));
      for (const line of failed ? [all] : counts) console.log(`       ${line.trim()}`);
    }
  }

  for (const lanes of ROUNDS) await Promise.all(lanes.map(runLane));
  if (failures.length > 0)
    throw new SetupError(`Failed: ${failures.join(', ')}. \`npm run <stage>\` repeats one.`);
});
