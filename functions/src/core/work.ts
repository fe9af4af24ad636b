import type {
  DocumentData,
  DocumentReference,
  DocumentSnapshot,
  PartialWithFieldValue,
  Query,
  QuerySnapshot,
  UpdateData,
} from 'firebase-admin/firestore';
import type { Context } from './context';

export interface Reader {
  getAll(...refs: DocumentReference<unknown>[]): Promise<DocumentSnapshot<unknown>[]>;
  get(query: Query<unknown>): Promise<QuerySnapshot<unknown>>;
}

export type Write = { ref: DocumentReference<unknown> } & (
  { kind: 'create' | 'set' | 'merge' | 'update'; data: DocumentData } | { kind: 'delete' }
);

/**
 * One commit in the making. Writes are held until the end, so pieces that each read and write
 * (join, record, deliver) compose in any order. Reads do not see the held writes.
 */
export interface Work extends Context {
  get<Doc>(ref: DocumentReference<Doc>): Promise<Doc | undefined>;
  getAll<Doc>(refs: DocumentReference<Doc>[]): Promise<(Doc | undefined)[]>;
  query<Doc>(query: Query<Doc>): Promise<Doc[]>;
  create<Doc extends object>(ref: DocumentReference<Doc>, data: NoInfer<Doc>): void;
  set<Doc extends object>(ref: DocumentReference<Doc>, data: NoInfer<Doc>): void;
  /** Merges into the document, or creates it. A later merge of the same document replaces this one. */
  merge<Doc extends object>(
    ref: DocumentReference<Doc>,
    data: PartialWithFieldValue<NoInfer<Doc>>,
  ): void;
  update<Doc extends object>(
    ref: DocumentReference<Doc>,
    changes: Partial<NoInfer<Doc>> | UpdateData<NoInfer<Doc>>,
  ): void;
  delete(ref: DocumentReference<unknown>): void;
  /** Starts `effect` in the background once the commit has succeeded. */
  afterCommit(effect: () => Promise<unknown>): void;
}

/** A `Work` on `reader`, with what it has read, what it means to write and what comes after. */
export function beginWork(context: Context, reader: Reader) {
  const seen = new Map<string, DocumentSnapshot<unknown>>();
  const writes: Write[] = [];
  const effects: (() => Promise<unknown>)[] = [];

  function remember(snapshots: DocumentSnapshot<unknown>[]) {
    for (const snapshot of snapshots) {
      if (!seen.has(snapshot.ref.path)) seen.set(snapshot.ref.path, snapshot);
    }
  }

  async function getAll<Doc>(refs: DocumentReference<Doc>[]) {
    const unread = refs.filter((ref) => !seen.has(ref.path));
    if (unread.length > 0) remember(await reader.getAll(...unread));
    return refs.map((ref) => seen.get(ref.path)?.data() as Doc | undefined);
  }

  const work: Work = {
    ...context,
    getAll,
    get: async (ref) => (await getAll([ref]))[0],
    async query<Doc>(query: Query<Doc>) {
      const { docs } = await reader.get(query);
      remember(docs);
      return docs.map((snapshot) => snapshot.data() as Doc);
    },
    create: (ref, data) => void writes.push({ kind: 'create', ref, data }),
    set: (ref, data) => void writes.push({ kind: 'set', ref, data }),
    merge(ref, data) {
      const earlier = writes.findIndex(
        (held) => held.kind === 'merge' && held.ref.path === ref.path,
      );
      writes[earlier < 0 ? writes.length : earlier] = { kind: 'merge', ref, data };
    },
    update: (ref, data) => void writes.push({ kind: 'update', ref, data: data as DocumentData }),
    delete: (ref) => void writes.push({ kind: 'delete', ref }),
    afterCommit: (effect) => void effects.push(effect),
  };

  const committed = () => effects.forEach((effect) => context.background.run(effect));
  return { work, seen, writes, committed };
}

/** Gives each commit a value of its own, for a piece that has to know what it has already written. */
export function perCommit<Value>(create: () => Value) {
  const values = new WeakMap<Work, Value>();
  return (work: Work) => {
    const value = values.get(work) ?? create();
    values.set(work, value);
    return value;
  };
}
