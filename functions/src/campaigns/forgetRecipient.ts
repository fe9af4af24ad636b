import { FieldValue } from 'firebase-admin/firestore';
import { eachPage, type JobStep } from '../core/jobs';
import { transact } from '../core/transact';

/** Takes a deleted account off every frozen page. The counts that it was part of stay. */
export const forgetRecipient: JobStep<{ userId: string }> = eachPage(
  ({ db }, { userId }) => db.recipientPages.where('userIds', 'array-contains', userId).select(),
  (context, pages, { userId }) =>
    transact(context, (work) => {
      for (const { ref } of pages) work.update(ref, { userIds: FieldValue.arrayRemove(userId) });
    }),
);
