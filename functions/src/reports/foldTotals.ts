import type { DayTotalsShard } from '@pipfold/domain/activity/model';
import { foldIntoMonth, monthKeyOf, monthTotalsId } from '@pipfold/domain/reports/months';
import { groupBy } from 'es-toolkit';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { Context } from '../core/context';
import { eachDuePage, type Sweep } from '../core/sweep';
import { unlessConflict } from '../core/transact';

/**
 * Moves one month's shards into its document. It takes no lock, so no till waits for it: the commit
 * fails if any of them has changed since it was read, and the next sweep tries again.
 */
async function fold({ db, firestore }: Context, due: QueryDocumentSnapshot<DayTotalsShard>[]) {
  const shards = due.map((snapshot) => snapshot.data());
  if (!shards[0]) return;
  const key = monthKeyOf(shards[0]);
  const held = await db.monthTotals.doc(monthTotalsId(key)).get();
  const month = foldIntoMonth(key, shards, held.data());

  const batch = firestore.batch();
  if (held.exists) batch.update(held.ref, { ...month }, { lastUpdateTime: held.updateTime });
  else batch.create(held.ref, month);
  for (const { ref, updateTime } of due) batch.delete(ref, { lastUpdateTime: updateTime });
  await unlessConflict(batch.commit());
}

/** Keeps reports cheap: a year is twelve documents however much happened in it. */
export const foldTotals: Sweep = (context) =>
  eachDuePage(context.db.dayTotals.where('foldAt', '<=', context.now), (page) => {
    const byMonth = groupBy(page, (snapshot) => monthTotalsId(monthKeyOf(snapshot.data())));
    return Promise.all(Object.values(byMonth).map((due) => fold(context, due)));
  });
