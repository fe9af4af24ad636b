import type { Context } from '../core/context';

/** The channels' halves of one user's active memberships. */
export const memberRowsOf = ({ db }: Context, { userId }: { userId: string }) =>
  db.members.where('userId', '==', userId).where('status', '==', 'active');
