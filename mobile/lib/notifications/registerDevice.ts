import type { User } from '@pipfold/domain/account/model';
import { callOperation } from '../api/callOperation';
import { deviceTimeZone } from '../format/locale';
import { services } from '../services';

export async function readPushToken() {
  const { push } = services();
  return push.available ? push.register() : null;
}

/** Tells the server where to push and in which zone the user's day runs, if either is news. */
export async function registerDevice(user: Pick<User, 'pushToken' | 'timeZone'>) {
  const pushToken = await readPushToken();
  const timeZone = deviceTimeZone();

  const hasNewToken = pushToken !== null && pushToken !== user.pushToken;
  if (hasNewToken || timeZone !== user.timeZone) {
    await callOperation('account.registerDevice', { pushToken, timeZone });
  }
}
