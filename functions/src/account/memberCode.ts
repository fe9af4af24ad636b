import { refuse } from '@pipfold/domain/refusals';
import type { Handler } from '../core/handler';
import { once } from '../core/once';
import { randomId } from '../core/random';
import { transact } from '../core/transact';
import type { Work } from '../core/work';

export function issueMemberCode(work: Work, userId: string) {
  const code = randomId();
  work.create(work.db.memberCodes.doc(code), { userId });
  return code;
}

/** Gives the caller a new member QR. Pictures of the old one stop working at once. */
export const resetCode: Handler<'account.resetCode'> = (call) =>
  transact(
    call,
    once(call, async (work) => {
      const ref = work.db.users.doc(call.userId);
      const user = (await work.get(ref)) ?? refuse('signInRequired');
      work.delete(work.db.memberCodes.doc(user.memberCode));
      work.update(ref, { memberCode: issueMemberCode(work, user.id) });
    }),
  );
