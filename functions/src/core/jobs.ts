import { MINUTE } from '@pipfold/domain/time';
import { FieldPath, type Query, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { Context } from './context';
import { randomId } from './random';
import type { Work } from './work';

/**
 * Does a bounded piece of a job and returns the cursor to go on from, or nothing when it is done.
 * It may run again with the same cursor, even at the same time, and must then repeat nothing.
 */
export type JobStep<Params> = (
  context: Context,
  params: Params,
  cursor: string | null,
) => Promise<string | null | void>;

/** Work too long for one request. Its steps run in order, through crashes and restarts. */
export interface Job<Params> {
  /** Stored with the job, so it must not change between releases. */
  kind: string;
  steps: JobStep<Params>[];
  /**
   * Runs the job again after `LONGEST_REQUEST`. A request that began before the job can commit
   * after the job has gone past, and the second pass finds what it wrote.
   */
  secondPass?: boolean;
}

/** Above every function's timeout: by then, whatever is running now has ended. */
export const LONGEST_REQUEST = 10 * MINUTE;

const PAGE_SIZE = 200;

/** Queues `job` in this commit, for the first sweep after `delay`. Deleting the result cancels it. */
export function scheduleJob<Params>(
  work: Work,
  { kind }: Job<Params>,
  params: NoInfer<Params>,
  delay: number,
) {
  const ref = work.db.jobs.doc(randomId());
  const dueAt = work.now + delay;
  work.create(ref, { id: ref.id, kind, params, step: 0, cursor: null, dueAt, failures: 0 });
  return ref;
}

/** Queues `job` in this commit. A trigger starts it, and the sweep resumes it if it stops. */
export function startJob<Params>(work: Work, job: Job<Params>, params: NoInfer<Params>) {
  scheduleJob(work, job, params, 0);
  if (job.secondPass) scheduleJob(work, job, params, LONGEST_REQUEST);
}

/** A step that visits every match of an equality query, a page at a time. */
export function eachPage<Params, Doc>(
  queryFor: (context: Context, params: Params) => Query<Doc>,
  visit: (context: Context, page: QueryDocumentSnapshot<Doc>[], params: Params) => Promise<unknown>,
): JobStep<Params> {
  return async (context, params, cursor) => {
    const ordered = queryFor(context, params).orderBy(FieldPath.documentId()).limit(PAGE_SIZE);
    const { docs } = await (cursor ? ordered.startAfter(cursor) : ordered).get();
    if (docs.length > 0) await visit(context, docs, params);
    return docs[PAGE_SIZE - 1]?.id;
  };
}
