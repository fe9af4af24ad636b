import type { Handler } from '../core/handler';
import { transact } from '../core/transact';

export const registerDevice: Handler<'account.registerDevice'> = (call, { pushToken, timeZone }) =>
  transact(call, async (work) => {
    const { users } = work.db;
    // Someone who signed out of this phone while offline could not take their token with them.
    const holders = pushToken ? await work.query(users.where('pushToken', '==', pushToken)) : [];
    for (const { id } of holders) {
      if (id !== call.userId) work.update(users.doc(id), { pushToken: null });
    }
    work.update(users.doc(call.userId), { timeZone, ...(pushToken && { pushToken }) });
  });

export const forgetDevice: Handler<'account.forgetDevice'> = async (
  { db, user },
  { pushToken },
) => {
  if (user.pushToken === pushToken) await db.users.doc(user.id).update({ pushToken: null });
};
