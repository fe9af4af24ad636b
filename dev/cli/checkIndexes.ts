import { readFile, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { differenceBy, sortBy } from 'es-toolkit';
import { format, resolveConfig } from 'prettier';
import { describeIndex, neededIndexes, type Index } from '../checks/indexUsage';
import { fromRoot } from '../stack/paths';
import { SetupError } from '../stack/SetupError';
import { runCommand } from './runCommand';

const filepath = fromRoot('firestore.indexes.json');

const list = (indexes: Index[]) =>
  indexes
    .map((index) => `\n  ${describeIndex(index)}`)
    .sort()
    .join('');

await runCommand(async () => {
  const { values: flags } = parseArgs({ options: { write: { type: 'boolean' } } });
  const needed = await neededIndexes();
  if (needed.length === 0) throw new SetupError('Run the server and browser tests first.');

  const file: { indexes: Index[] } = JSON.parse(await readFile(filepath, 'utf8'));
  const missing = differenceBy(needed, file.indexes, describeIndex);
  const unused = differenceBy(file.indexes, needed, describeIndex);
  if (unused.length > 0) console.log(`No test that ran needed these indexes:${list(unused)}`);

  if (flags.write) {
    const indexes = sortBy([...file.indexes, ...missing], [describeIndex]);
    const style = { ...(await resolveConfig(filepath)), filepath };
    await writeFile(filepath, await format(JSON.stringify({ ...file, indexes }), style));
    console.log(`Added ${missing.length}.${list(missing)}`);
  } else if (missing.length > 0) {
    throw new SetupError(
      `Queries need indexes that \`npm run test:indexes -- --write\` adds:${list(missing)}`,
    );
  }
});
