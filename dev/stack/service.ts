import { createWriteStream, mkdirSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';
import { execa } from 'execa';
import { SetupError } from './SetupError';

const STOP_GRACE_MS = 45_000;

export type Stop = () => Promise<void>;

type ServiceOptions = {
  name: string;
  command: [file: string, ...args: string[]];
  cwd: string;
  env: Record<string, string>;
  logFile: string;
  /** The line of output after which the service takes requests. */
  readyLine: RegExp;
  onLine?: (line: string) => void;
  onCrash?: (error: SetupError) => void;
};

/** Starts a long-running program and resolves, once it is ready, with the way to stop it. */
export function startService(options: ServiceOptions): Promise<Stop> {
  const { name, command, cwd, env, logFile, readyLine, onLine, onCrash } = options;
  const [file, ...args] = command;
  mkdirSync(path.dirname(logFile), { recursive: true });
  // Detached, or Ctrl-C would reach it twice, and the Firebase CLI skips its export on the second.
  const child = execa(file, args, {
    cwd,
    env,
    detached: true,
    stdin: 'ignore',
    all: true,
    buffer: false,
    reject: false,
  });
  const interrupt = () => child.kill('SIGINT');
  process.once('exit', interrupt);

  let stopping = false;
  async function stop() {
    stopping = true;
    process.off('exit', interrupt);
    interrupt();
    const deadline = setTimeout(() => child.kill('SIGKILL'), STOP_GRACE_MS);
    await child;
    clearTimeout(deadline);
  }

  return new Promise((resolve, reject) => {
    let fail: typeof onCrash = reject;
    child.all.pipe(createWriteStream(logFile));
    createInterface(child.all).on('line', (rawLine) => {
      const line = stripVTControlCharacters(rawLine);
      onLine?.(line);
      if (readyLine.test(line)) {
        fail = onCrash;
        resolve(stop);
      }
    });
    void child.then(() => {
      if (!stopping) fail?.(new SetupError(`${name} stopped unexpectedly: see ${logFile}`));
    });
  });
}
