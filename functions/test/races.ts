import { WriteBatch } from 'firebase-admin/firestore';
import { vi } from 'vitest';
import { LONGEST_REQUEST } from '../src/core/jobs';

/** Runs `overtake` to its end between the reads of the next lock-free commit and its writes. */
export function beforeNextCommit(overtake) {
  const spy = vi.spyOn(WriteBatch.prototype, 'commit').mockImplementation(async function () {
    spy.mockRestore();
    await overtake();
    return this.commit();
  });
}

/** Runs the jobs that wait until every request has ended. */
export function runLateJobs(server) {
  server.advance(LONGEST_REQUEST);
  return server.runJobs();
}
