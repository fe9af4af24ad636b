import { requireOpen } from '@pipfold/domain/channels/requireOpen';
import { seatId } from '@pipfold/domain/ids';
import type { Member } from '@pipfold/domain/members/model';
import { refuse } from '@pipfold/domain/refusals';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { ChannelCall } from '../core/handler';
import { once } from '../core/once';
import { transactWithoutLocks } from '../core/transact';
import type { Work } from '../core/work';

/**
 * Runs one action of a till: once for each request, and without locks, so that tills racing for
 * one coupon each get an answer. `first` is read with the receipt, in one trip and one snapshot.
 */
export function atTill<Answer>(
  call: ChannelCall,
  first: DocumentReference<unknown>[],
  body: (work: Work) => Promise<Answer>,
) {
  requireOpen(call.channel);
  const receipt = call.receiptId ? [call.db.receipts.doc(call.receiptId)] : [];
  return transactWithoutLocks(call, async (work) => {
    await work.getAll([...receipt, ...first]);
    return once(call, body)(work);
  });
}

export const memberRef = ({ db, channel }: ChannelCall, userId: string) =>
  db.members.doc(seatId(channel.id, userId));

/** The member, if this cashier may serve them. */
export function requireServable(call: ChannelCall, member: Member | undefined): Member {
  if (!member) refuse('notMember');
  if (member.userId === call.userId) refuse('cannotServeSelf');
  return member.status === 'active' ? member : refuse('memberLeft');
}

/** Who served whom, for the activity log. */
export const servedBy = ({ role }: ChannelCall, { userId }: { userId: string }) => ({
  userId,
  cashierId: role.cashierId,
});
