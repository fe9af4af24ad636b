import {
  collection,
  doc,
  documentId,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  where,
  type DocumentSnapshot,
  type Firestore,
  type QuerySnapshot,
} from 'firebase/firestore';
import type { ListRead, Read } from '../data/specs';
import { rethrowAsAppError, toAppError } from './errors';

type Snapshot = DocumentSnapshot | QuerySnapshot;

const toQuery = (firestore: Firestore, read: ListRead) =>
  query(
    collection(firestore, read.collection),
    ...(read.where ?? []).map((filter) => where(...filter)),
    ...(read.orderBy ? [orderBy(...read.orderBy)] : []),
    // The id breaks ties, so that a page can end between two equal values.
    ...(read.after ? [orderBy(documentId(), read.orderBy?.[1])] : []),
    ...(read.after ? [startAfter(...read.after)] : []),
    limit(read.limit),
  );

const dataOf = (snapshot: Snapshot): unknown =>
  'docs' in snapshot ? snapshot.docs.map((each) => each.data()) : (snapshot.data() ?? null);

export function readOnce(firestore: Firestore, read: Read) {
  const snapshot: Promise<Snapshot> =
    'id' in read
      ? getDocFromServer(doc(firestore, read.collection, read.id))
      : getDocsFromServer(toQuery(firestore, read));
  return snapshot.then(dataOf, rethrowAsAppError);
}

export interface Watcher {
  next(data: unknown): void;
  error(error: unknown): void;
}

export function watch(firestore: Firestore, read: Read, watcher: Watcher) {
  const options = { includeMetadataChanges: true };
  const observer = {
    // Offline, Firestore answers from its empty memory cache, which would wipe our disk cache.
    next: (snapshot: Snapshot) => snapshot.metadata.fromCache || watcher.next(dataOf(snapshot)),
    error: (error: unknown) => watcher.error(toAppError(error)),
  };
  return 'id' in read
    ? onSnapshot(doc(firestore, read.collection, read.id), options, observer)
    : onSnapshot(toQuery(firestore, read), options, observer);
}
