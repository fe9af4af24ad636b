import { heldId, seatId } from '@pipfold/domain/ids';
import type { Pip } from '@pipfold/domain/pips/model';
import type { Context } from '../core/context';

async function isMeantFor({ db }: Context, pip: Pip, userId: string) {
  if (pip.status === 'scheduled') return false;
  if (pip.visibility === 'public') return true;
  if ((await db.notifications.doc(heldId(userId, pip.id)).get()).exists) return true;
  if (pip.visibility === 'granted') return false;

  const membership = await db.memberships.doc(seatId(pip.channelId, userId)).get();
  return membership.data()?.status === 'active';
}

/** The answer that firestore.rules gives for reading a pip. */
export async function canReadPip(context: Context, pip: Pip, userId: string) {
  if (await isMeantFor(context, pip, userId)) return true;
  const role = await context.db.staffRoles.doc(seatId(pip.channelId, userId)).get();
  return role.data()?.role === 'owner';
}
