import type { User } from '@pipfold/domain/account/model';

export type Login = Pick<User, 'email' | 'displayName'>;
export type SignIn = (login: Login) => Promise<{ user: User; token: string }>;

export type CaughtMail = { to: string; subject: string; text: string; html: string };

/** The positions of each failure switch. */
export const SWITCH_POSITIONS = {
  mail: ['working', 'failing'],
  push: ['working', 'slow', 'refusing'],
  media: ['working', 'failing'],
} as const;

export type Switches = {
  -readonly [Name in keyof typeof SWITCH_POSITIONS]: (typeof SWITCH_POSITIONS)[Name][number];
};

export const ALL_WORKING: Switches = { mail: 'working', push: 'working', media: 'working' };
