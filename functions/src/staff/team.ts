import { seatId } from '@pipfold/domain/ids';
import { refuse } from '@pipfold/domain/refusals';
import type { Context } from '../core/context';
import type { Handler } from '../core/handler';
import { transact } from '../core/transact';
import type { Work } from '../core/work';

export const staffOf = ({ db }: Context, channelId: string) =>
  db.staffRoles.where('channelId', '==', channelId).where('role', '==', 'staff');

export const roleRef = ({ db }: Context, channelId: string, userId: string) =>
  db.staffRoles.doc(seatId(channelId, userId));

async function retire(work: Work, channelId: string, userId: string) {
  const ref = roleRef(work, channelId, userId);
  const { role } = (await work.get(ref)) ?? refuse('notOnTeam');
  if (role === 'owner') refuse('ownsChannels');
  work.update(ref, { role: 'former', ownershipOffered: false });
}

export const removeStaff: Handler<'staff.remove'> = (call, { channelId, userId }) =>
  transact(call, (work) => retire(work, channelId, userId));

export const leaveTeam: Handler<'staff.leave'> = (call, { channelId }) =>
  transact(call, (work) => retire(work, channelId, call.userId));
