import { SIGN_IN_CODE } from '@pipfold/domain/account/model';
import { Refusal, refuse } from '@pipfold/domain/refusals';
import { getAuth } from 'firebase-admin/auth';
import type { Handler } from '../core/handler';
import { keyedHash } from '../core/keyedHash';
import { transactWithoutLocks } from '../core/transact';
import { createUser } from './createUser';

/**
 * Trades a mailed code for a custom token. The address lives in `users` and not in Auth, so an
 * Auth user that someone made with this address by another way can never become this account.
 */
export const verifyCode: Handler<'verifyCode'> = async (call, { email, code }) => {
  const ref = call.db.signInCodes.doc(keyedHash(call, email));

  const outcome = await transactWithoutLocks(call, async (work) => {
    const stored = await work.get(ref);
    if (!stored || work.now >= stored.sentAt + SIGN_IN_CODE.lifetime) refuse('signInCodeExpired');
    if (stored.wrongGuesses >= SIGN_IN_CODE.attempts) refuse('signInCodeLocked');

    if (stored.codeHash !== keyedHash(call, email, code)) {
      const wrongGuesses = stored.wrongGuesses + 1;
      const count = SIGN_IN_CODE.attempts - wrongGuesses;
      work.update(ref, { wrongGuesses });
      // Returned, not thrown, so that the guess is committed.
      return new Refusal(count > 0 ? 'signInCodeWrong' : 'signInCodeLocked', { count });
    }

    work.delete(ref);
    const [known] = await work.query(work.db.users.where('email', '==', email).limit(1));
    return { userId: (known ?? createUser(work, { email })).id, isNew: !known };
  });
  if (outcome instanceof Refusal) throw outcome;

  const auth = getAuth(call.services.app);
  if (outcome.isNew) await auth.createUser({ uid: outcome.userId });
  return { token: await auth.createCustomToken(outcome.userId) };
};
