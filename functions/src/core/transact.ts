import { refuse } from '@pipfold/domain/refusals';
import { delay, mapValues } from 'es-toolkit';
import {
  FieldValue,
  GrpcStatus,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type SetOptions,
  type WriteBatch,
} from 'firebase-admin/firestore';
import type { Context } from './context';
import { beginWork, type Reader, type Work, type Write } from './work';

type Body<Result> = (work: Work) => Result | Promise<Result>;

interface Writer {
  create(ref: DocumentReference, data: DocumentData): unknown;
  set(ref: DocumentReference, data: DocumentData, options: SetOptions): unknown;
  update(ref: DocumentReference, data: DocumentData): unknown;
  delete(ref: DocumentReference): unknown;
}

const OPTIMISTIC_ATTEMPTS = 40;
const BACKOFF_MS = { first: 20, longest: 600 };

const CONFLICTS: unknown[] = [
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

/** The write's result, or undefined where someone else changed the document first. */
export async function unlessConflict<Result>(write: Promise<Result>) {
  try {
    return await write;
  } catch (error) {
    if (error instanceof Error && 'code' in error && CONFLICTS.includes(error.code)) return;
    throw error;
  }
}

function apply(writer: Writer, write: Write) {
  const ref = write.ref as DocumentReference;
  if (write.kind === 'delete') writer.delete(ref);
  else if (write.kind === 'create' || write.kind === 'update') writer[write.kind](ref, write.data);
  else writer.set(ref, write.data, { merge: write.kind === 'merge' });
}

/** Only an update takes a precondition, so a replacement is an update that removes the other fields. */
function asChanges(
  { kind, data }: { kind: Write['kind']; data: DocumentData },
  stored: DocumentData,
) {
  return kind === 'set' ? { ...mapValues(stored, () => FieldValue.delete()), ...data } : data;
}

function applyIfUnchanged(batch: WriteBatch, write: Write, read: DocumentSnapshot<unknown>) {
  const ref = write.ref as DocumentReference;
  const lastUpdateTime = read.updateTime;
  if (!lastUpdateTime) apply(batch, write.kind === 'set' ? { ...write, kind: 'create' } : write);
  else if (write.kind === 'delete') batch.delete(ref, { lastUpdateTime });
  else batch.update(ref, asChanges(write, read.data() as DocumentData), { lastUpdateTime });
}

/** Runs `body` as one commit that holds only if nothing it read has changed. `body` may run again. */
export async function transact<Result>(context: Context, body: Body<Result>): Promise<Result> {
  const { result, committed } = await context.firestore.runTransaction(async (transaction) => {
    const { work, writes, committed } = beginWork(context, transaction);
    const result = await body(work);
    for (const write of writes) apply(transaction, write);
    return { result, committed };
  });
  committed();
  return result;
}

/**
 * Like `transact`, for documents that many callers race for, where locks would make them all time
 * out. It takes none, and holds only if the documents that it read *and* replaces, updates or
 * deletes are unchanged. Those it only reads or merges into are not guarded.
 */
export async function transactWithoutLocks<Result>(
  context: Context,
  body: Body<Result>,
): Promise<Result> {
  const { firestore } = context;
  const reader: Reader = {
    getAll: (...refs) => firestore.getAll(...(refs as DocumentReference[])),
    get: (query) => query.get(),
  };

  for (let attempt = 0; attempt < OPTIMISTIC_ATTEMPTS; attempt++) {
    const { work, seen, writes, committed } = beginWork(context, reader);
    const result = await body(work);

    const batch = firestore.batch();
    for (const write of writes) {
      const needsGuard = write.kind !== 'merge' && write.kind !== 'create';
      const read = needsGuard && seen.get(write.ref.path);
      if (read) applyIfUnchanged(batch, write, read);
      else apply(batch, write);
      // A document's second write in a batch would fail the guard that its first one passed.
      seen.delete(write.ref.path);
    }

    if (writes.length === 0 || (await unlessConflict(batch.commit()))) {
      committed();
      return result;
    }
    await delay(Math.random() * Math.min(BACKOFF_MS.first * 2 ** attempt, BACKOFF_MS.longest));
  }
  return refuse('busy');
}
