import { OPEN_STATES } from '@pipfold/domain/stamps/model';
import { progressStateAt } from '@pipfold/domain/stamps/progress';
import { compact } from 'es-toolkit';
import { eachDuePage, type Sweep } from '../core/sweep';
import { transactWithoutLocks } from '../core/transact';

export const expireProgresses: Sweep = (context) => {
  const { db, now } = context;
  const due = db.stampProgress.where('state', 'in', OPEN_STATES).where('expiresAt', '<=', now);

  return eachDuePage(due, (page) =>
    transactWithoutLocks(context, async (work) => {
      // Read again: a reward may have been given in a card's last moment.
      for (const progress of compact(await work.getAll(page.map(({ ref }) => ref)))) {
        work.update(db.stampProgress.doc(progress.id), { state: progressStateAt(progress, now) });
      }
    }),
  );
};
