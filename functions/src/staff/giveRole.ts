import type { User } from '@pipfold/domain/account/model';
import { seatId } from '@pipfold/domain/ids';
import { refuse } from '@pipfold/domain/refusals';
import { randomId } from '../core/random';
import type { Work } from '../core/work';

/** Puts `user` on a channel's team. Someone who returns keeps their past work. */
export async function giveRole(work: Work, channelId: string, user: User, role: 'owner' | 'staff') {
  const ref = work.db.staffRoles.doc(seatId(channelId, user.id));
  const former = await work.get(ref);
  work.set(ref, {
    id: ref.id,
    channelId,
    userId: user.id,
    role,
    displayName: user.displayName || refuse('nameRequired'),
    cashierId: former?.cashierId ?? randomId(),
    ownershipOffered: false,
    invitedAt: work.now,
  });
}
