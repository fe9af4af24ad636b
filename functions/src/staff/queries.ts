import { seatId } from '@pipfold/domain/ids';
import type { Context } from '../core/context';

export const staffOf = ({ db }: Context, channelId: string) =>
  db.staffRoles.where('channelId', '==', channelId).where('role', '==', 'staff');

export const roleRef = ({ db }: Context, channelId: string, userId: string) =>
  db.staffRoles.doc(seatId(channelId, userId));

export const currentRolesOf = ({ db }: Context, userId: string) =>
  db.staffRoles.where('userId', '==', userId).where('role', 'in', ['owner', 'staff']);
