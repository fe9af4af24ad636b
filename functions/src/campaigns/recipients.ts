import type { Send } from '@pipfold/domain/campaigns/model';
import { chunk, partition, sampleSize } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import pMap from 'p-map';
import type { Context } from '../core/context';
import { randomId } from '../core/random';
import type { RecipientPage } from './records';

/** One page is one commit of the send. */
export const RECIPIENTS_PER_PAGE = 250;

// Every id is also an index entry, and a commit holds 10 MiB with its index entries.
const PAGES_PER_COMMIT = 20;
const COMMITS_AT_ONCE = 4;
const DELETES_PER_COMMIT = 500;

export const pageRef = ({ db }: Context, sendId: string, index: number) =>
  db.recipientPages.doc(`${sendId}_${index}`);

export const pagesOf = ({ db }: Context, sendId: string) =>
  db.recipientPages.where('sendId', '==', sendId);

/** Stores one snapshot of the recipients. It has no effect until a campaign names its send. */
export async function freeze(
  context: Context,
  channelId: string,
  userIds: string[],
  heldBackCount: number,
): Promise<Send> {
  const sendId = randomId();
  const paged = (ids: string[], state: RecipientPage['state']) =>
    chunk(ids, RECIPIENTS_PER_PAGE).map((page) => ({ sendId, channelId, userIds: page, state }));

  const drawn = new Set(sampleSize(userIds, heldBackCount));
  const [heldBack, addressed] = partition(userIds, (userId) => drawn.has(userId));
  const toSend = paged(addressed, 'waiting');
  const pages = [...toSend, ...paged(heldBack, 'heldBack')];

  await pMap(
    chunk([...pages.entries()], PAGES_PER_COMMIT),
    (entries) => {
      const batch = context.firestore.batch();
      for (const [index, page] of entries) batch.set(pageRef(context, sendId, index), page);
      return batch.commit();
    },
    { concurrency: COMMITS_AT_ONCE },
  );

  const reach = heldBackCount > 0 ? { heldBack: heldBackCount } : {};
  return { id: sendId, pages: toSend.length, state: 'waiting', startedAt: null, reach };
}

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
export async function discard(context: Context, sendId: string) {
  await deleteAll(context, pagesOf(context, sendId), PAGES_PER_COMMIT);
  await deleteAll(context, context.db.grants.where('sendId', '==', sendId), DELETES_PER_COMMIT);
}
