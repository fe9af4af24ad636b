import type { Instant } from '../time';

export interface StaffRole {
  id: string;
  channelId: string;
  userId: string;
  /** A `former` member of staff can do nothing. The role stays to give their past work a name. */
  role: 'owner' | 'staff' | 'former';
  displayName: string;
  /** Stands for this person in activity and totals, which outlive their account. */
  cashierId: string;
  ownershipOffered: boolean;
  invitedAt: Instant;
}
