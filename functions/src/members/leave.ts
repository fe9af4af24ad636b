import { seatId } from '@pipfold/domain/ids';
import { record } from '../activity/recorder';
import type { Handler } from '../core/handler';
import { transact } from '../core/transact';
import { updateMember } from './membership';

/** Keeps the number, the points and all that the member holds, for the day they rejoin. */
export const leave: Handler<'members.leave'> = (call, { channelId }) =>
  transact(call, async (work) => {
    const { db, userId } = call;
    const member = await work.get(db.members.doc(seatId(channelId, userId)));
    if (member?.status !== 'active') return;

    // A channel that is being deleted removes its members itself, and must get no new documents.
    const channel = await work.get(db.channels.doc(channelId));
    if (!channel || channel.status === 'closing') return;

    updateMember(work, member, { status: 'left' });
    record(work, channel, { userId }, { kind: 'left' });
  });
