import { SIGN_IN_CODE } from '@pipfold/domain/account/model';
import { refuse } from '@pipfold/domain/refusals';
import { HOUR, SECOND } from '@pipfold/domain/time';
import * as logger from 'firebase-functions/logger';
import type { Handler } from '../core/handler';
import { keyedHash } from '../core/keyedHash';
import { randomDigits } from '../core/random';
import { refund, spend, type RateLimit } from '../core/rateLimit';
import { disposedAt } from '../core/records';
import { transact } from '../core/transact';
import { signInMail } from './signInMail';

// The address alone has the looser cap, so that one stranger cannot lock its owner out.
const limitsFor = (email: string, ip: string): [RateLimit, ...string[]][] => [
  [{ name: 'codesForAddressAndCaller', times: 5, per: HOUR }, email, ip],
  [{ name: 'codesForAddress', times: 20, per: HOUR }, email],
];

// Far above a full café on one Wi-Fi, and low enough that nobody can mail the world through us.
const CODES_FOR_CALLER: RateLimit = { name: 'codesForCaller', times: 300, per: HOUR };

/** Mails a code. The reply is the same whether or not the address has an account. */
export const requestCode: Handler<'requestCode'> = async (call, { email }) => {
  const code = randomDigits(SIGN_IN_CODE.digits);
  const ref = call.db.signInCodes.doc(keyedHash(call, email));
  const codeHash = keyedHash(call, email, code);
  const limits = limitsFor(email, call.ip);

  const previous = await transact(call, async (work) => {
    const stored = await work.get(ref);
    const wait = stored ? stored.sentAt + SIGN_IN_CODE.resendAfter - work.now : 0;
    if (wait > 0) refuse('resendTooSoon', { count: Math.ceil(wait / SECOND) });

    await Promise.all(limits.map((limit) => spend(work, ...limit)));
    if (call.ip) await spend(work, CODES_FOR_CALLER, call.ip);
    work.set(ref, {
      codeHash,
      sentAt: work.now,
      wrongGuesses: 0,
      ...disposedAt(work.now + SIGN_IN_CODE.lifetime),
    });
    return stored;
  });

  try {
    await call.services.mailer.send(signInMail(email, code));
  } catch (error) {
    logger.error('The sign-in mail was not sent', error);
    await transact(call, async (work) => {
      const current = await work.get(ref);
      // A resend may have replaced this code while its mail was timing out.
      if (current?.codeHash !== codeHash) return;
      // A code that has been guessed at stays charged, or a mail outage would make guesses free.
      if (current.wrongGuesses > 0) return;
      for (const limit of limits) refund(work, ...limit);
      if (previous) work.set(ref, previous);
      else work.delete(ref);
    });
    refuse('mailFailed');
  }
};
