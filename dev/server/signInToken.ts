import { createUser } from '@pipfold/functions/account/createUser';
import { openContext } from '@pipfold/functions/core/context';
import { readAll } from '@pipfold/functions/core/database';
import type { Services } from '@pipfold/functions/core/services';
import { transact } from '@pipfold/functions/core/transact';
import { getAuth } from 'firebase-admin/auth';
import type { Login } from '../desk/types';

/** What `verifyCode` would answer for this address, without the mail. Makes the account if new. */
export async function signInToken(services: Services, login: Login) {
  const context = await openContext(services);
  const [known] = await readAll(context.db.users.where('email', '==', login.email));
  const pushToken = `fake-device-${login.email}`;
  const user =
    known ?? (await transact(context, (work) => createUser(work, { ...login, pushToken })));
  return { user, token: await getAuth(services.app).createCustomToken(user.id) };
}
