import { SECOND } from '@pipfold/domain/time';
import { withTimeout } from 'es-toolkit';
import { callOperation } from '../api/callOperation';
import { loadBackend } from '../firebase/load';
import { readPushToken } from '../notifications/registerDevice';

// With no signal, an iPhone that is asked for its push token never answers.
const PATIENCE = 5 * SECOND;

export async function signIn(token: string) {
  await (await loadBackend()).signIn(token);
}

async function forgetDevice() {
  const pushToken = await readPushToken();
  if (pushToken) await callOperation('account.forgetDevice', { pushToken });
}

/** Leaves the account on this device, without telling the server. */
export const endSession = async () => (await loadBackend()).signOut();

export async function signOut() {
  // Signing out has to work offline. The next account on this phone then takes the token over.
  await withTimeout(forgetDevice, PATIENCE).catch(() => null);
  await endSession();
}
