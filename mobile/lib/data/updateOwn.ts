import type { Preferences } from '@pipfold/domain/account/model';
import type { Instant } from '@pipfold/domain/time';
import { loadBackend } from '../firebase/load';
import { requireOnline } from './useOnline';

/** All that the rules let the app write. Every other change is a server operation. */
interface Writable {
  users: Partial<Preferences>;
  notifications: { readAt: Instant };
}

export async function updateOwn<Name extends keyof Writable>(
  collection: Name,
  id: string,
  changes: Writable[Name],
) {
  requireOnline();
  await (await loadBackend()).update(collection, id, changes);
}
