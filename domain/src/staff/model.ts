import { HOUR, type Instant } from '../time';

export const STAFF_LIMITS = {
  teamSize: 100,
  /** That one person can be on, as owner or staff. */
  teams: 100,
  openInvites: 20,
  inviteLifetime: 48 * HOUR,
} as const;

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

/** A link that puts the first person who accepts it on the team. */
export interface StaffInvite {
  token: string;
  url: string;
  expiresAt: Instant;
}
