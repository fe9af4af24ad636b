import { birthMonthJob } from '../automations/markDue';
import type { Handler } from '../core/handler';
import { eachPage, startJob, type Job } from '../core/jobs';
import { transact } from '../core/transact';
import { updateMember } from '../members/membership';

/** Copies a user's current name to the channels that know them. */
export const renameJob: Job<{ userId: string }> = {
  kind: 'rename',
  steps: [
    eachPage(
      ({ db }, { userId }) =>
        db.members.where('userId', '==', userId).where('status', '==', 'active'),
      (context, page, { userId }) =>
        transact(context, async (work) => {
          const user = await work.get(work.db.users.doc(userId));
          if (user)
            for (const doc of page)
              updateMember(work, doc.data(), { displayName: user.displayName });
        }),
    ),
  ],
};

export const saveProfile: Handler<'account.saveProfile'> = (
  call,
  { displayName, phone, birthMonth },
) =>
  transact(call, async (work) => {
    const { db, user } = call;
    work.update(db.users.doc(user.id), { displayName, phone: phone || null, birthMonth });
    if (birthMonth && birthMonth !== user.birthMonth)
      startJob(work, birthMonthJob, { userId: user.id });
    if (!user.displayName || user.displayName === displayName) return;

    for (const role of await work.query(db.staffRoles.where('userId', '==', user.id))) {
      work.update(db.staffRoles.doc(role.id), { displayName });
    }
    startJob(work, renameJob, { userId: user.id });
  });
