import { existsSync } from 'node:fs';
import path from 'node:path';
import { SetupError } from './SetupError';

// The headless shell comes first because it opens a page in about half the time.
const BROWSERS = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

export function findOnPath(...names: string[]) {
  const folders = process.env.PATH?.split(path.delimiter) ?? [];
  return names.flatMap((name) => folders.map((folder) => path.join(folder, name))).find(existsSync);
}

/** Playwright's launch options for the Chromium of this computer, which then finds no outside host. */
export function chromiumOptions() {
  const executablePath = process.env.PIPFOLD_CHROMIUM ?? findOnPath(...BROWSERS);
  if (!executablePath) {
    throw new SetupError('Chromium is missing: put it on PATH, or its path in PIPFOLD_CHROMIUM.');
  }
  const args = ['--disable-quic', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'];
  return { executablePath, args };
}
