import { SetupError } from '../stack/SetupError';

/** Runs a command to its end. A problem of set-up is one line, anything else a full trace. */
export async function runCommand(command: () => Promise<void>): Promise<never> {
  try {
    await command();
  } catch (error) {
    console.error(isForTheUser(error) ? error.message : error);
    process.exitCode = 1;
  }
  process.exit();
}

function isForTheUser(error: unknown): error is Error {
  const isBadFlag =
    error instanceof Error && 'code' in error && String(error.code).startsWith('ERR_PARSE_ARGS');
  return isBadFlag || error instanceof SetupError;
}

/** Resolves on Ctrl-C, SIGTERM or a closed terminal, and keeps them from ending the process. */
export function stopRequested(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve());
  });
}
