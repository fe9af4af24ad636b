import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';
import type { Context } from './context';

/** Runs every minute. Runs may be skipped or overlap, so each change checks that it is still due. */
export type Sweep = (context: Context) => Promise<void>;

const PAGE_SIZE = 200;
const AT_ONCE = 8;

const logFailure = (error: unknown) => logger.error('Part of a sweep failed', error);

/** Visits all that `due` matches, a page at a time. A page that fails waits for the next sweep. */
export async function eachDuePage<Doc>(
  due: Query<Doc>,
  visit: (page: QueryDocumentSnapshot<Doc>[]) => Promise<unknown>,
) {
  let last: QueryDocumentSnapshot<Doc> | undefined;
  do {
    const { docs } = await (last ? due.startAfter(last) : due).limit(PAGE_SIZE).get();
    if (docs.length > 0) await visit(docs).catch(logFailure);
    last = docs[PAGE_SIZE - 1];
  } while (last);
}

/** Visits each document that `due` matches. One that fails does not hold up the others. */
export const eachDue = <Doc>(due: Query<Doc>, visit: (doc: Doc) => Promise<unknown>) =>
  eachDuePage(due, (page) =>
    pMap(page, (snapshot) => visit(snapshot.data()).catch(logFailure), { concurrency: AT_ONCE }),
  );

export async function runSweeps(context: Context, sweeps: Sweep[]) {
  for (const sweep of sweeps) await sweep(context).catch(logFailure);
}
