import path from 'node:path';

const ROOT = path.resolve(import.meta.dirname, '../..');

export const fromRoot = (...segments: string[]) => path.join(ROOT, ...segments);

/** A stack's generated files. The Functions emulator would not watch them under a dot folder. */
export const stackFolder = (offset: number) => fromRoot('dist', `stack-${offset}`);
