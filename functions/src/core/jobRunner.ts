import { HOUR, MINUTE } from '@pipfold/domain/time';
import * as logger from 'firebase-functions/logger';
import type { Context } from './context';
import type { Job } from './jobs';
import { unlessConflict } from './transact';

const LEASE = 2 * MINUTE;

const retryDelay = (failures: number) => Math.min(failures ** 2 * MINUTE, HOUR);

/** Takes the job's lease and runs it to its end, unless another worker holds or takes the lease. */
export async function runJob(context: Context, jobs: Job<never>[], jobId: string) {
  const { clock } = context.services;
  const ref = context.db.jobs.doc(jobId);
  const snapshot = await ref.get();
  const record = snapshot.data();
  if (!record || record.dueAt > (await clock.now())) return;

  let { step, cursor } = record;
  let lastUpdateTime = snapshot.updateTime;
  try {
    const job = jobs.find(({ kind }) => kind === record.kind);
    if (!job) throw new Error(`No job is named ${record.kind}.`);

    for (let next = job.steps[step]; next; next = job.steps[step]) {
      // One write saves the place and renews the lease. It fails if the lease has changed hands.
      const now = await clock.now();
      const lease = { step, cursor, dueAt: now + LEASE };
      const renewed = await unlessConflict(ref.update(lease, { lastUpdateTime }));
      if (!renewed) return;
      lastUpdateTime = renewed.writeTime;

      cursor = (await next({ ...context, now }, record.params as never, cursor)) ?? null;
      if (cursor === null) step += 1;
    }
    await ref.delete();
  } catch (error) {
    logger.error(`The job ${record.kind} stopped and will be resumed`, { jobId }, error);
    const retry = {
      failures: record.failures + 1,
      dueAt: (await clock.now()) + retryDelay(record.failures),
    };
    await unlessConflict(ref.update(retry, { lastUpdateTime }));
  }
}
