import type { CollectionName, Collections } from '@pipfold/domain/collections';

type Operator = '==' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains' | 'array-contains-any';

type KeysOfUnion<Doc> = Doc extends unknown ? keyof Doc & string : never;
type FieldOf<Name extends CollectionName> = KeysOfUnion<Collections[Name]>;

export type Filter<Name extends CollectionName> = readonly [FieldOf<Name>, Operator, unknown];

/** A Firestore query as plain data: it is its own cache key, and needs no Firebase to write. */
export interface ListSpec<Name extends CollectionName> {
  where?: readonly Filter<Name>[];
  orderBy?: readonly [FieldOf<Name>, 'asc' | 'desc'];
  limit: number;
}

interface DocRead {
  collection: CollectionName;
  id: string;
}

export interface ListRead {
  collection: CollectionName;
  where?: readonly (readonly [string, Operator, unknown])[];
  orderBy?: readonly [string, 'asc' | 'desc'];
  /** The document to start after: its ordered field's value, if there is one, and its id. */
  after?: readonly unknown[] | null;
  limit: number;
}

export type Read = DocRead | ListRead;
