import assert from 'node:assert/strict';
import { mkdir, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { bundleServer, PRODUCTION_ENTRY } from '@pipfold/functions/build/bundle';
import { PROJECT_ID } from '../addresses';
import { RELEASE_SETTINGS } from '../checks/releaseSettings';
import { exportApp } from '../stack/app';
import { fromRoot } from '../stack/paths';
import { runCommand } from './runCommand';

const OUTPUT = fromRoot('dist/bundle-check');
const DEV_ONLY_TEXT = [PROJECT_ID, '@example.test'];

const isDevOnly = (source: string) =>
  /(^|\/)(dev|e2e|bench|test)\/|\.test\./.test(source.replace(fromRoot(), '')) &&
  !/node_modules\/(?!@pipfold)/.test(source);

/** Reads what went into a bundle from its source maps. */
async function inspect(name: string, folder: string, ownSource: string) {
  const scripts = (await readdir(folder)).filter((file) => file.endsWith('.js'));
  const sources: string[] = [];
  for (const script of scripts) {
    const code = await readFile(path.join(folder, script), 'utf8');
    for (const text of DEV_ONLY_TEXT) assert(!code.includes(text), `${name} holds "${text}".`);
    sources.push(...JSON.parse(await readFile(path.join(folder, `${script}.map`), 'utf8')).sources);
  }
  assert(
    sources.some((source) => source.endsWith(ownSource)),
    `${name} lacks ${ownSource}.`,
  );
  assert.deepEqual(sources.filter(isDevOnly), []);
  console.log(`${name}: ${sources.length} modules, none from dev/.`);
}

await runCommand(async () => {
  const server = path.join(OUTPUT, 'server');
  await bundleServer({ entry: PRODUCTION_ENTRY, folder: server });
  await inspect('The server', server, 'createFunctions.ts');

  // Metro caches files with the settings filled in. A real release must never find these.
  const cache = fromRoot('node_modules/.cache/bundle-check');
  await mkdir(cache, { recursive: true });
  const app = path.join(OUTPUT, 'app');
  await exportApp({
    project: 'mobile',
    folder: app,
    // Minifying is slow, and changes nothing about which modules are in a bundle.
    flags: ['--platform', 'all', '--source-maps', '--no-bytecode', '--no-minify'],
    env: { ...RELEASE_SETTINGS, TMPDIR: cache },
  });
  for (const platform of ['web', 'ios', 'android']) {
    await inspect(
      `The ${platform} app`,
      path.join(app, '_expo/static/js', platform),
      'AppRoot.tsx',
    );
  }
});
