import type { CollectionName, Collections } from '@pipfold/domain/collections';
import { loadBackend } from '../firebase/load';
import type { Filter } from './specs';
import { requireOnline } from './useOnline';

const PAGE_SIZE = 500;

/** Every matching document, read a page at a time and not cached. */
export async function readWhole<Name extends CollectionName>(
  collection: Name,
  where: Filter<Name>[],
) {
  requireOnline();
  const backend = await loadBackend();
  const all: Collections[Name][] = [];
  let last: Collections[Name] | undefined;
  do {
    const read = { collection, where, limit: PAGE_SIZE, after: last && [last.id] };
    const page = (await backend.read(read)) as Collections[Name][];
    all.push(...page);
    last = page[PAGE_SIZE - 1];
  } while (last);
  return all;
}
