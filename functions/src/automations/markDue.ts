import { heldId } from '@pipfold/domain/ids';
import type { Context } from '../core/context';
import { eachPage, type Job } from '../core/jobs';
import { transactWithoutLocks } from '../core/transact';
import type { Work } from '../core/work';
import { memberRowsOf } from '../members/queries';

export const dueRef = ({ db }: Context, channelId: string, userId: string) =>
  db.automationDues.doc(heldId(userId, channelId));

/** Has the next sweep look at a member. It reads nothing, so joins and tills do not wait for it. */
export function markDue(work: Work, channelId: string, userId: string) {
  work.merge(dueRef(work, channelId, userId), { channelId, userId, dueAt: work.now });
}

/** Marks a user who has a new birth month at each of their channels. */
export const birthMonthJob: Job<{ userId: string }> = {
  kind: 'birthMonth',
  steps: [
    eachPage(memberRowsOf, (context, page, { userId }) =>
      transactWithoutLocks(context, (work) => {
        for (const member of page) markDue(work, member.data().channelId, userId);
      }),
    ),
  ],
};
