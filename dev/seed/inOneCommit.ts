import type { Context } from '@pipfold/functions/core/context';
import { transactWithoutLocks } from '@pipfold/functions/core/transact';
import type { Work } from '@pipfold/functions/core/work';
import type { DocumentReference } from 'firebase-admin/firestore';

type Kind = 'create' | 'set' | 'update';

/** Runs `body` as one commit that writes each document once, however often `body` changes it. */
export function inOneCommit<Result>(
  context: Context,
  body: (work: Work) => Result | Promise<Result>,
) {
  return transactWithoutLocks(context, async (commit) => {
    const held = new Map<string, { kind: Kind; ref: DocumentReference<object>; data: object }>();
    const hold = (kind: Kind) => (ref: DocumentReference<object>, data: object) => {
      const earlier = held.get(ref.path);
      held.set(ref.path, { kind, ref, ...earlier, data: { ...earlier?.data, ...data } });
    };

    const result = await body({
      ...commit,
      create: hold('create'),
      set: hold('set'),
      update: hold('update'),
    });
    for (const { kind, ref, data } of held.values()) commit[kind](ref, data);
    return result;
  });
}
