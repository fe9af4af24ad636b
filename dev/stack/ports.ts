import { randomInt } from 'node:crypto';
import { createServer } from 'node:net';
import { LOOPBACK, portsAt } from '../addresses';
import { SetupError } from './SetupError';

const MAX_OFFSET = 40_000;
const OFFSET_STEP = 10;

/** The offset of `npm run dev`. */
export function devOffset(): number {
  const offset = Number(process.env.PIPFOLD_PORT_OFFSET ?? 0);
  if (!Number.isInteger(offset) || offset < 0 || offset > MAX_OFFSET) {
    throw new SetupError(`PIPFOLD_PORT_OFFSET must be a whole number from 0 to ${MAX_OFFSET}.`);
  }
  return offset;
}

/** Fixed, so that server tests can find emulators that `npm run emulators` keeps warm. */
export const serverTestOffset = () => devOffset() + 10_000;

export function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const probe = createServer();
    probe.once('error', () => resolve(false));
    probe.listen(port, LOOPBACK, () => probe.close(() => resolve(true)));
  });
}

async function firstTakenPort(offset: number) {
  for (const [name, port] of Object.entries(portsAt(offset))) {
    if (!(await isPortFree(port))) return { name, port };
  }
  return null;
}

export async function requireFreePorts(offset: number): Promise<void> {
  const taken = await firstTakenPort(offset);
  if (taken) {
    throw new SetupError(
      `Port ${taken.port} (${taken.name}) is taken: stop what uses it, or shift every port with PIPFOLD_PORT_OFFSET=${devOffset() + 100}.`,
    );
  }
}

/** An offset for a throwaway stack. Random, so that two started at once do not pick the same. */
export async function freeOffset(): Promise<number> {
  const offset = randomInt(1200, 2200) * OFFSET_STEP;
  return (await firstTakenPort(offset)) ? freeOffset() : offset;
}
