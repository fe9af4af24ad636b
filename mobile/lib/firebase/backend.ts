import type { CallableName } from '@pipfold/domain/callables';
import type { CollectionName } from '@pipfold/domain/collections';
import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { doc, runTransaction } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import type { Read } from '../data/specs';
import { services } from '../services';
import { rethrowAsAppError } from './errors';
import { readOnce, watch, type Watcher } from './reads';
import { startFirebase } from './start';

async function connect() {
  const started = startFirebase(services().config);
  services().onFirebaseStart?.(started);
  const { auth, firestore, functions } = started;
  await auth.authStateReady();

  return {
    signIn: (token: string) => signInWithCustomToken(auth, token).catch(rethrowAsAppError),
    signOut: () => signOut(auth),
    watchUserId: (onChange: (userId: string | null) => void) =>
      onAuthStateChanged(auth, (user) => onChange(user?.uid ?? null)),

    call: (name: CallableName, data: object) =>
      httpsCallable(functions, name)(data).then((reply) => reply.data, rethrowAsAppError),

    read: (read: Read) => readOnce(firestore, read),
    watch: (read: Read, watcher: Watcher) => watch(firestore, read, watcher),

    // A plain update would wait in a queue while offline. A transaction fails, so it can be retried.
    update: (collection: CollectionName, id: string, changes: object) =>
      runTransaction(
        firestore,
        async (transaction) => void transaction.update(doc(firestore, collection, id), changes),
        { maxAttempts: 1 },
      ).catch(rethrowAsAppError),
  };
}

let backend: ReturnType<typeof connect> | undefined;

export const openBackend = () => (backend ??= connect());
