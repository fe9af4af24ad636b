import { seatId } from '@pipfold/domain/ids';
import { compact, pick } from 'es-toolkit';
import { FieldPath } from 'firebase-admin/firestore';
import { readOwn } from '../campaigns/ownCampaign';
import type { Handler } from '../core/handler';
import { transactWithoutLocks } from '../core/transact';

const PAGE_SIZE = 50;

/**
 * Who has the pip in their Inbox. Why one of them got no push is their own business, and an
 * automatic pip, which has no campaign, is refused.
 */
export const listRecipients: Handler<'pips.recipients'> = async (call, { campaignId, after }) => {
  const { channelId } = await readOwn(call, campaignId);
  const delivered = call.db.notifications
    .where('kind', '==', 'pip')
    .where('refId', '==', campaignId)
    .orderBy(FieldPath.documentId())
    .limit(PAGE_SIZE);

  return transactWithoutLocks(call, async (work) => {
    const items = await work.query(after ? delivered.startAfter(after) : delivered);
    const members = await work.getAll(
      items.map(({ userId }) => work.db.members.doc(seatId(channelId, userId))),
    );
    return {
      recipients: compact(members).map((member) =>
        pick(member, ['userId', 'displayName', 'memberNo', 'status']),
      ),
      next: items[PAGE_SIZE - 1]?.id ?? null,
    };
  });
};
