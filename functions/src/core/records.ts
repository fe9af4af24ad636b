import type { Instant } from '@pipfold/domain/time';
import { Timestamp } from 'firebase-admin/firestore';

/** Removed by Firestore's TTL policy. That can be a day late, so code checks expiry itself. */
export interface Disposable {
  deleteAt: Timestamp;
}

export const disposedAt = (instant: Instant): Disposable => ({
  deleteAt: Timestamp.fromMillis(instant),
});

export interface JobRecord {
  id: string;
  kind: string;
  params: unknown;
  step: number;
  cursor: string | null;
  /** When a worker may next take the job. A worker leases it by moving this ahead. */
  dueAt: Instant;
  failures: number;
}

/** The answer that a request got, kept for its retries. */
export interface Receipt extends Disposable {
  userId: string;
  answer: unknown;
}

export interface RateLimitWindow extends Disposable {
  count: number;
  resetsAt: Instant;
}
