import type { Send } from '@pipfold/domain/campaigns/model';
import { chunk, partition, sampleSize } from 'es-toolkit';
import pMap from 'p-map';
import type { Context } from '../core/context';
import type { RecipientPage } from './records';

/** One page is one commit of the send. */
export const RECIPIENTS_PER_PAGE = 250;

// Every id is also an index entry, and a commit holds 10 MiB with its index entries.
export const PAGES_PER_COMMIT = 20;
const COMMITS_AT_ONCE = 4;

export const pageRef = ({ db }: Context, sendId: string, index: number) =>
  db.recipientPages.doc(`${sendId}_${index}`);

export const pagesOf = ({ db }: Context, sendId: string) =>
  db.recipientPages.where('sendId', '==', sendId);

/** Stores the recipients in pages. Nothing is sent until a campaign is saved with the result. */
export async function freeze(
  context: Context,
  { sendId, channelId }: Pick<RecipientPage, 'sendId' | 'channelId'>,
  userIds: string[],
  heldBackCount: number,
): Promise<Send> {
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
