import type { ActivityEntry, StampPlace } from '@pipfold/domain/activity/model';
import { heldId } from '@pipfold/domain/ids';
import { refuse } from '@pipfold/domain/refusals';
import type { StampProgress } from '@pipfold/domain/stamps/model';
import { runToTakeStampFrom, withOnlyStamps } from '@pipfold/domain/stamps/progress';
import { pick } from 'es-toolkit';
import { amend } from '../activity/recorder';
import type { Work } from '../core/work';
import { latestProgress } from './queries';
import { rewardNoticeKey } from './rewardNotice';

type Stamp = Extract<ActivityEntry, { kind: 'stamped' }>;

/** Takes the nth stamp off a run and returns it. Later ones move up, and an empty run is removed. */
async function liftStamp(work: Work, run: StampProgress, nth: number) {
  const { db, now } = work;
  const entries = await work.query(
    db.activity.where('progressId', '==', run.id).where('undone', '==', false),
  );
  const onCard = entries.filter((entry) => entry.kind === 'stamped');
  for (const later of onCard.filter(({ stamps }) => stamps > nth)) {
    amend(work, later, { stamps: later.stamps - 1 });
  }

  const keptTimes = onCard.filter(({ stamps }) => stamps !== nth).map(({ at }) => at);
  const rest = withOnlyStamps(run, keptTimes, now);
  if (rest) work.set(db.stampProgress.doc(run.id), rest);
  else work.delete(db.stampProgress.doc(run.id));

  if (run.completedAt !== null) {
    work.delete(db.notifications.doc(heldId(run.userId, rewardNoticeKey(run.id))));
  }
  return onCard.find(({ stamps }) => stamps === nth);
}

/** Takes one stamp from the member, or says where it stays if no card of theirs can give one up. */
export async function takeBackStamp(work: Work, stamp: Stamp): Promise<StampPlace | undefined> {
  const { db, now } = work;
  const own = (await work.get(db.stampProgress.doc(stamp.progressId))) ?? refuse('notFound');
  const latest = (await latestProgress(work, own.stampCardId, own.userId)) ?? own;
  work.delete(db.stampEvents.doc(stamp.id));

  const run = runToTakeStampFrom(own, latest, now);
  if (!run) return pick(stamp, ['stampCardId', 'stamps', 'stampsRequired', 'cohortDay']);

  const lifted = await liftStamp(work, run, run.id === own.id ? stamp.stamps : run.stamps);
  if (lifted && lifted.id !== stamp.id) {
    // It came off a later card, and fills the gap on this one.
    amend(work, lifted, pick(stamp, ['progressId', 'stamps', 'cohortDay']));
    work.update(db.stampEvents.doc(lifted.id), { progressId: own.id });
  }
}
