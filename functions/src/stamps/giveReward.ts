import { withRewardGiven } from '@pipfold/domain/stamps/progress';
import type { Handler } from '../core/handler';
import { requireOwn } from '../core/requireOwn';
import { atTill, memberRef, requireServable } from '../counter/atTill';
import { recordVisit } from '../loyalty/recordVisit';

export const giveReward: Handler<'counter.giveReward'> = (call, { progressId }) => {
  const ref = call.db.stampProgress.doc(progressId);
  return atTill(call, [ref], async (work) => {
    const progress = requireOwn(call, await work.get(ref));

    const { userId, ...run } = withRewardGiven(progress, work.now);
    const member = requireServable(call, await work.get(memberRef(call, userId)));
    const { stampCardId, title, reward, state } = run;
    work.update(ref, { state });

    const action = { kind: 'rewarded', stampCardId, progressId, title, reward } as const;
    return { ...recordVisit(work, call, member, action), run };
  });
};
