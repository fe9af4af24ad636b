import { isRefusal } from '@pipfold/domain/refusals';
import { queryOptions, skipToken, type QueryFunctionContext } from '@tanstack/react-query';
import { loadBackend } from '../firebase/load';
import { isListening, listen } from './listeners';
import { queryKeys } from './queryKeys';
import type { Read } from './specs';

export interface ReadOptions {
  /** Keeps a listener open, for what changes while a person watches. */
  live?: boolean;
  /** Keeps the answer on disk, so that it shows at start-up and with no network. */
  offline?: boolean;
}

const isDocumentId = (id: string) => /^[A-Za-z0-9][\w-]*$/.test(id);

async function fetchRead({ client, queryKey }: QueryFunctionContext, read: Read, live: boolean) {
  const isDoc = 'id' in read;
  // Ids come from links too, and Firestore throws on a malformed one.
  if (isDoc && !isDocumentId(read.id)) return null;
  try {
    return await (live ? listen(client, queryKey, read) : (await loadBackend()).read(read));
  } catch (error) {
    // Rules give the same answer for a document that is missing and one that is not ours.
    if (isDoc && isRefusal(error, 'notAllowed')) return null;
    throw error;
  }
}

export const readQuery = <Data>(
  read: Read | null,
  { live = false, offline = false }: ReadOptions,
) =>
  queryOptions<Data>({
    queryKey: live ? queryKeys.live(read) : queryKeys.once(read),
    queryFn: read ? (context) => fetchRead(context, read, live) as Promise<Data> : skipToken,
    ...(live && { staleTime: (query) => (isListening(query) ? Infinity : 0) }),
    ...(offline && { gcTime: Infinity, meta: { offline } }),
  });
