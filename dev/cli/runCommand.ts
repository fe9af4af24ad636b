import { SetupError } from '../stack/SetupError';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

type Lifetime = {
  /** Registers what undoes a step. These run last to first, however the command ends. */
  onStop: (stop: () => unknown) => void;
  onCrash: (error: Error) => void;
};

function isForTheUser(error: unknown): error is Error {
  const isBadFlag =
    error instanceof Error && 'code' in error && String(error.code).startsWith('ERR_PARSE_ARGS');
  return isBadFlag || error instanceof SetupError;
}

async function run(command: (lifetime: Lifetime) => Promise<unknown>, codeOnSignal: number) {
  const stops: (() => unknown)[] = [];
  const exitCode = await new Promise<number>((resolve, onCrash) => {
    for (const signal of STOP_SIGNALS) process.on(signal, () => resolve(codeOnSignal));
    command({ onStop: (stop) => stops.unshift(stop), onCrash }).then(() => resolve(0), onCrash);
  }).catch((error: unknown) => {
    console.error(isForTheUser(error) ? error.message : error);
    return 1;
  });
  while (stops.length > 0) await stops.shift()?.();
  process.exit(exitCode);
}

/** Runs a command to its end. A problem of set-up is one line, anything else a full trace. */
export const runCommand = (command: (lifetime: Lifetime) => Promise<void>) => run(command, 130);

/** Starts services, and keeps them until Ctrl-C, SIGTERM or the crash of one. */
export const runUntilStopped = (start: (lifetime: Lifetime) => Promise<void>) =>
  run((lifetime) => start(lifetime).then(() => new Promise(() => {})), 0);
