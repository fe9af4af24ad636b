import { refuse } from '@pipfold/domain/refusals';
import { MINUTE } from '@pipfold/domain/time';
import { FieldValue } from 'firebase-admin/firestore';
import { keyedHash } from './keyedHash';
import { disposedAt } from './records';
import type { Work } from './work';

export interface RateLimit {
  name: string;
  times: number;
  per: number;
}

const windowOf = (work: Work, limit: RateLimit, subject: string[]) =>
  work.db.rateLimits.doc(keyedHash(work, limit.name, ...subject));

/** Counts one use of `limit` by `subject` in this commit, or refuses with the time to wait. */
export async function spend(work: Work, limit: RateLimit, ...subject: string[]) {
  const ref = windowOf(work, limit, subject);
  const stored = await work.get(ref);
  const { count, resetsAt } =
    stored && stored.resetsAt > work.now ? stored : { count: 0, resetsAt: work.now + limit.per };

  if (count >= limit.times) {
    refuse('tooManyRequests', { count: Math.ceil((resetsAt - work.now) / MINUTE) });
  }
  work.set(ref, { count: count + 1, resetsAt, ...disposedAt(resetsAt) });
}

/** Gives back a use that was spent on something that then failed. */
export function refund(work: Work, limit: RateLimit, ...subject: string[]) {
  work.update(windowOf(work, limit, subject), { count: FieldValue.increment(-1) });
}
