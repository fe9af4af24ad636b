import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pick } from 'es-toolkit';
import { build, context, type BuildOptions } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };
import { writePlaces } from './places';

// Installed at deploy: the runtime shares the first two with us, and sharp has native code.
const EXTERNAL = pick(manifest.dependencies, ['firebase-admin', 'firebase-functions', 'sharp']);

interface Bundle {
  /** A module that exports `functions`, the Cloud Functions by name. */
  entry: string;
  folder: string;
}

export const PRODUCTION_ENTRY = path.resolve(import.meta.dirname, '../src/index.ts');

const optionsFor = ({ entry, folder }: Bundle) =>
  ({
    stdin: {
      contents: `module.exports = require('./${path.basename(entry)}').functions;`,
      resolveDir: path.dirname(entry),
    },
    outfile: path.join(folder, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    external: Object.keys(EXTERNAL),
    define: { 'import.meta.dirname': '__dirname' },
    sourcemap: true,
    sourcesContent: false,
  }) satisfies BuildOptions;

/** Makes a folder that deploys on its own, with no need of the workspaces. */
export async function bundleServer(bundle: Bundle) {
  await mkdir(bundle.folder, { recursive: true });
  const deployed = {
    name: 'pipfold-server',
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies: EXTERNAL,
  };
  await writeFile(path.join(bundle.folder, 'package.json'), JSON.stringify(deployed, null, 2));
  await writePlaces(bundle.folder);
  await build(optionsFor(bundle));
}

/** Rebuilds after each change. A build that fails leaves the last good one in place. */
export async function watchServer(bundle: Bundle) {
  const watcher = await context(optionsFor(bundle));
  await watcher.watch({ delay: 1000 });
  return () => watcher.dispose();
}
