import type { Instant } from '@pipfold/domain/time';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { openDatabase, type Database } from './database';
import type { Services } from './services';

/** Work that goes on beside a request, such as a push hand-off, and must not hold it up. */
class Background {
  private readonly tasks: Promise<unknown>[] = [];

  run(task: () => Promise<unknown>) {
    this.tasks.push(task().catch((error) => logger.error('Background work failed', error)));
  }

  async settled() {
    while (this.tasks.length > 0) await Promise.all(this.tasks.splice(0));
  }
}

/** What one request, job step or sweep works with. */
export interface Context {
  services: Services;
  firestore: Firestore;
  db: Database;
  /** Read once, so that every decision of a request sees the same time. */
  now: Instant;
  background: Background;
}

export async function openContext(services: Services): Promise<Context> {
  const firestore = getFirestore(services.app);
  return {
    services,
    firestore,
    db: openDatabase(firestore),
    now: await services.clock.now(),
    background: new Background(),
  };
}
