import type { PageCursor } from '@pipfold/domain/paging';
import { refuse } from '@pipfold/domain/refusals';
import { FieldPath, type Query } from 'firebase-admin/firestore';
import { readAll } from './database';

/** A query in descending order of the instants in `sortedBy`. */
export interface SortedQuery<Doc> {
  query: Query<Doc>;
  sortedBy: (keyof NoInfer<Doc>)[];
}

/** One page for the app, and the cursor with which it asks for the next. */
export async function readPage<Doc extends { id: string }>(
  { query, sortedBy }: SortedQuery<Doc>,
  after: PageCursor | null,
  size: number,
) {
  if (after && after.values.length !== sortedBy.length) refuse('invalidInput', { field: 'after' });

  const ordered = query.orderBy(FieldPath.documentId(), 'desc').limit(size);
  const rows = await readAll(after ? ordered.startAfter(...after.values, after.id) : ordered);
  const last = rows[size - 1];
  const next = last ? { values: sortedBy.map((field) => Number(last[field])), id: last.id } : null;
  return { rows, next };
}
