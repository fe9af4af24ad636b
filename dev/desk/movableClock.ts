import { existsSync, readFileSync, writeFileSync } from 'node:fs';

/** The system's time plus a lead, which a file keeps so that saved data never lies in the future. */
export function createMovableClock(file: string) {
  let aheadMs = existsSync(file) ? Number(readFileSync(file, 'utf8')) : 0;
  return {
    read: () => ({ now: Date.now() + aheadMs, aheadMs }),
    reset: () => void (aheadMs = 0),
    advance(ms: number) {
      aheadMs += ms;
      writeFileSync(file, String(aheadMs));
    },
  };
}

export type MovableClock = ReturnType<typeof createMovableClock>;
