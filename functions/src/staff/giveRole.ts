import type { User } from '@pipfold/domain/account/model';
import { refuse } from '@pipfold/domain/refusals';
import { STAFF_LIMITS } from '@pipfold/domain/staff/model';
import { randomId } from '../core/random';
import { requireRoom } from '../core/requireRoom';
import type { Work } from '../core/work';
import { currentRolesOf, roleRef } from './queries';

/** Puts `user` on a channel's team. Someone who returns keeps their past work. */
export async function giveRole(work: Work, channelId: string, user: User, role: 'owner' | 'staff') {
  await requireRoom(currentRolesOf(work, user.id), STAFF_LIMITS.teams, 'tooManyTeams');
  const ref = roleRef(work, channelId, user.id);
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
