import { refuse } from '@pipfold/domain/refusals';
import { DAY } from '@pipfold/domain/time';
import { birthMonthJob } from '../automations/markDue';
import type { Handler } from '../core/handler';
import { eachPage, startJob, type Job } from '../core/jobs';
import { spend, type RateLimit } from '../core/rateLimit';
import { transact } from '../core/transact';
import { updateMember } from '../members/membership';
import { memberRowsOf } from '../members/queries';
import { currentRolesOf } from '../staff/queries';

// A new name or month is carried to every channel of the user's.
const SAVES: RateLimit = { name: 'profileSaves', times: 50, per: DAY };

/** Copies a user's current name to the channels where they are a member. */
export const renameJob: Job<{ userId: string }> = {
  kind: 'rename',
  secondPass: true,
  steps: [
    eachPage(memberRowsOf, (context, page, { userId }) =>
      transact(context, async (work) => {
        const displayName = (await work.get(work.db.users.doc(userId)))?.displayName;
        if (!displayName) return;
        for (const member of page.map((snapshot) => snapshot.data())) {
          if (member.displayName !== displayName) updateMember(work, member, { displayName });
        }
      }),
    ),
  ],
};

export const saveProfile: Handler<'account.saveProfile'> = (
  call,
  { displayName, phone, birthMonth },
) =>
  transact(call, async (work) => {
    const { db, userId } = call;
    const user = (await work.get(db.users.doc(userId))) ?? refuse('signInRequired');
    await spend(work, SAVES, userId);
    work.update(db.users.doc(userId), { displayName, phone: phone || null, birthMonth });

    if (birthMonth && birthMonth !== user.birthMonth) startJob(work, birthMonthJob, { userId });
    if (!user.displayName || user.displayName === displayName) return;

    for (const { id } of await work.query(currentRolesOf(work, userId))) {
      work.update(db.staffRoles.doc(id), { displayName });
    }
    startJob(work, renameJob, { userId });
  });
