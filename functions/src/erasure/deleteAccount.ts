import { refuse } from '@pipfold/domain/refusals';
import { getAuth } from 'firebase-admin/auth';
import { record } from '../activity/recorder';
import { forgetRecipient } from '../campaigns/forgetRecipient';
import type { Handler } from '../core/handler';
import { eachPage, startJob, type Job, type JobStep } from '../core/jobs';
import { transact } from '../core/transact';
import { deletionSteps } from './retention';

type Step = JobStep<{ userId: string }>;

// Unlike `deleteUser`, this succeeds on a repeat.
const deleteAuthUser: Step = async ({ services }, { userId }) => {
  const { errors } = await getAuth(services.app).deleteUsers([userId]);
  if (errors[0]) throw errors[0].error;
};

/** Counts as leaving today, so that each channel's member total stays right and its past stays put. */
const endMemberships: Step = eachPage(
  ({ db }, { userId }) => db.members.where('userId', '==', userId),
  (context, page, { userId }) =>
    transact(context, async (work) => {
      for (const member of await work.getAll(page.map(({ ref }) => ref))) {
        if (!member) continue;
        work.delete(work.db.members.doc(member.id));
        work.delete(work.db.memberships.doc(member.id));

        const channel = await work.get(work.db.channels.doc(member.channelId));
        if (member.status === 'active' && channel && channel.status !== 'closing') {
          record(work, channel, { userId }, { kind: 'left' });
        }
      }
    }),
);

// Held items have the user's id in theirs, and a reason is the owner's note on the person.
const IDENTIFYING_FIELDS = ['instanceId', 'progressId', 'reason'];

const anonymiseActivity: Step = eachPage(
  ({ db }, { userId }) => db.activity.where('userId', '==', userId),
  (context, page) =>
    transact(context, (work) => {
      for (const entry of page) {
        const present = IDENTIFYING_FIELDS.filter((field) => field in entry.data());
        const blanks = Object.fromEntries(present.map((field) => [field, '']));
        work.update(entry.ref, { ...blanks, userId: null });
      }
    }),
);

const retireMemberNumbers: Step = eachPage(
  ({ db }, { userId }) => db.memberNumbers.where('userId', '==', userId),
  (context, page) =>
    transact(context, (work) => page.forEach(({ ref }) => work.update(ref, { userId: null }))),
);

export const eraseAccountJob: Job<{ userId: string }> = {
  kind: 'eraseAccount',
  secondPass: true,
  steps: [
    deleteAuthUser,
    endMemberships,
    anonymiseActivity,
    retireMemberNumbers,
    forgetRecipient,
    ...deletionSteps('user'),
  ],
};

/** Ends the account at once. A job then removes what is left of it. */
export const deleteAccount: Handler<'account.delete'> = (call) =>
  transact(call, async (work) => {
    const { db, userId } = call;
    const user = (await work.get(db.users.doc(userId))) ?? refuse('signInRequired');
    const roles = await work.query(db.staffRoles.where('userId', '==', userId));
    if (roles.some(({ role }) => role === 'owner')) refuse('ownsChannels');

    for (const { id } of roles) work.delete(db.staffRoles.doc(id));
    work.delete(db.memberCodes.doc(user.memberCode));
    work.delete(db.users.doc(userId));
    startJob(work, eraseAccountJob, { userId });
  });
