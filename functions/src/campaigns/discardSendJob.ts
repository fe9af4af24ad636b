import type { Query } from 'firebase-admin/firestore';
import type { Context } from '../core/context';
import type { Job } from '../core/jobs';
import { transact } from '../core/transact';
import { PAGES_PER_COMMIT, pagesOf } from './recipients';

const GRANTS_PER_COMMIT = 500;

async function deleteAll({ firestore }: Context, query: Query<unknown>, perCommit: number) {
  for (let more = true; more;) {
    const { docs } = await query.select().limit(perCommit).get();
    const batch = firestore.batch();
    // A document that a later send has written since the read is no longer ours to delete.
    for (const { ref, updateTime } of docs) batch.delete(ref, { lastUpdateTime: updateTime });
    await batch.commit();
    more = docs.length === perCommit;
  }
}

/** Removes what a send left behind. Its pages go first, so that it can give no further grants. */
export const discardSendJob: Job<{ campaignId: string; sendId: string }> = {
  kind: 'discardSend',
  steps: [
    (context, { sendId }) => deleteAll(context, pagesOf(context, sendId), PAGES_PER_COMMIT),
    (context, { sendId }) =>
      deleteAll(context, context.db.grants.where('sendId', '==', sendId), GRANTS_PER_COMMIT),
    (context, { campaignId, sendId }) =>
      transact(context, async (work) => {
        const ref = work.db.campaigns.doc(campaignId);
        if ((await work.get(ref))?.send?.id === sendId) work.update(ref, { send: null });
      }),
  ],
};
