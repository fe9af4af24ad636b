import { refuse, type RefusalCode } from '@pipfold/domain/refusals';
import type { Query } from 'firebase-admin/firestore';
import { countOf } from './database';

/** Refuses once `existing` has `limit` matches. It takes no lock, so a race can pass it by a few. */
export async function requireRoom(
  existing: Query<unknown>,
  limit: number,
  code: RefusalCode = 'limitReached',
) {
  if ((await countOf(existing)) >= limit) refuse(code, { limit });
}
