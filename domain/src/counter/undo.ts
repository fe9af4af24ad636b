import type { ActivityEntry, MemberEvent } from '../activity/model';
import type { RefusalCode } from '../refusals';
import type { StaffRole } from '../staff/model';
import { MINUTE, type Instant } from '../time';

export const UNDO_WINDOW = 5 * MINUTE;

export type UndoableEntry = ActivityEntry<Extract<MemberEvent, { kind: 'stamped' | 'redeemed' }>>;

export const isUndoable = (entry: ActivityEntry): entry is UndoableEntry =>
  entry.kind === 'stamped' || entry.kind === 'redeemed';

/** Why this person cannot undo the entry now, or null if they can. */
export function undoObstacle(
  entry: Pick<ActivityEntry, 'undone' | 'cashierId' | 'at'>,
  { role, cashierId }: Pick<StaffRole, 'role' | 'cashierId'>,
  now: Instant,
): RefusalCode | null {
  if (entry.undone) return 'alreadyUndone';
  const isOwnAndRecent = entry.cashierId === cashierId && now - entry.at <= UNDO_WINDOW;
  return role === 'owner' || isOwnAndRecent ? null : 'undoTooLate';
}
