import { callOperation } from '../api/callOperation';
import { loadBackend } from '../firebase/load';
import { services } from '../services';

export async function signIn(token: string) {
  await (await loadBackend()).signIn(token);
}

async function forgetDevice() {
  const pushToken = await services().push.register();
  if (pushToken) await callOperation('account.forgetDevice', { pushToken });
}

/** Leaves the account on this device, without telling the server. */
export const endSession = async () => (await loadBackend()).signOut();

export async function signOut() {
  // Signing out has to work offline. The next account on this phone then takes the token over.
  await forgetDevice().catch(() => null);
  await endSession();
}
