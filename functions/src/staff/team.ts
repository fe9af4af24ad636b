import { refuse } from '@pipfold/domain/refusals';
import type { Handler } from '../core/handler';
import { transact } from '../core/transact';
import type { Work } from '../core/work';
import { closeOffer } from './ownership';
import { roleRef } from './queries';

async function retire(work: Work, channelId: string, userId: string) {
  const ref = roleRef(work, channelId, userId);
  const seat = (await work.get(ref)) ?? refuse('notOnTeam');
  if (seat.role === 'owner') refuse('ownsChannels');
  if (seat.ownershipOffered) closeOffer(work, seat);
  work.update(ref, { role: 'former' });
}

export const removeStaff: Handler<'staff.remove'> = (call, { channelId, userId }) =>
  transact(call, (work) => retire(work, channelId, userId));

export const leaveTeam: Handler<'staff.leave'> = (call, { channelId }) =>
  transact(call, (work) => retire(work, channelId, call.userId));
