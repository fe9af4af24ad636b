import type { Instant } from '@pipfold/domain/time';
import type { Disposable } from '../core/records';

/** The latest code sent to an address. Its id is a keyed hash of that address. */
export interface SignInCode extends Disposable {
  codeHash: string;
  sentAt: Instant;
  wrongGuesses: number;
}

/** Finds the account behind a member QR. Its id is the code. */
export interface MemberCode {
  userId: string;
}
