import { createHmac } from 'node:crypto';
import type { Context } from './context';

/** A hash that someone who has the database, but not the key, cannot reverse by guessing. */
export const keyedHash = ({ services }: Context, ...parts: string[]) =>
  createHmac('sha256', services.config().codeHashKey).update(JSON.stringify(parts)).digest('hex');
