import { MINUTE, SECOND, type Day, type Instant } from '../time';

export const SIGN_IN_CODE = {
  digits: 6,
  lifetime: 10 * MINUTE,
  attempts: 5,
  resendAfter: 30 * SECOND,
} as const;

/** The only fields of a user that the app writes itself. */
export interface Preferences {
  notifyEnabled: boolean;
  mutedChannelIds: string[];
  pinnedChannelIds: string[];
}

export const DEFAULT_PREFERENCES: Preferences = {
  notifyEnabled: true,
  mutedChannelIds: [],
  pinnedChannelIds: [],
};

/** Readable by its owner alone. */
export interface User extends Preferences {
  id: string;
  email: string;
  /** Empty until a new account has said who it is. */
  displayName: string;
  phone: string | null;
  birthMonth: number | null;
  /** What the member QR holds at every channel: random, and never shown to one. */
  memberCode: string;
  pushToken: string | null;
  timeZone: string;
  /** Pushes charged to the user's latest day that had any. */
  pushes: { day: Day; count: number } | null;
  createdAt: Instant;
}
