import type { ActivityEntry } from '@pipfold/domain/activity/model';
import { heldId } from '@pipfold/domain/ids';
import { refuse } from '@pipfold/domain/refusals';
import { withOnlyStamps } from '@pipfold/domain/stamps/progress';
import { amend } from '../activity/recorder';
import type { Work } from '../core/work';
import { latestProgress } from './queries';
import { rewardNoticeKey } from './rewardNotice';

type Stamp = Extract<ActivityEntry, { kind: 'stamped' }>;

/** Lifts one stamp off its card. Those after it move up, and a card left empty is removed. */
export async function takeBackStamp(work: Work, stamp: Stamp, userId: string) {
  const { db, now } = work;
  const progress = await latestProgress(work, stamp.stampCardId, userId);
  if (progress?.id !== stamp.progressId || progress.state === 'rewarded') refuse('undoNotLatest');

  const entries = await work.query(
    db.activity.where('progressId', '==', progress.id).where('undone', '==', false),
  );
  const kept = entries
    .filter((entry) => entry.kind === 'stamped')
    .filter(({ id }) => id !== stamp.id);
  for (const later of kept.filter(({ stamps }) => stamps > stamp.stamps)) {
    amend(work, later, { stamps: later.stamps - 1 });
  }

  const ref = db.stampProgress.doc(progress.id);
  const rest = withOnlyStamps(
    progress,
    kept.map(({ at }) => at),
    now,
  );
  if (rest) work.set(ref, rest);
  else work.delete(ref);

  work.delete(db.stampEvents.doc(stamp.id));
  if (progress.completedAt !== null) {
    work.delete(db.notifications.doc(heldId(userId, rewardNoticeKey(progress.id))));
  }
}
