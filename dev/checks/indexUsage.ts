import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { uniqBy } from 'es-toolkit';
import { fromRoot } from '../stack/paths';

/*
 * The emulator answers a query whose composite index is missing, where Firestore would refuse it.
 * It does list the indexes that it would have needed, so tests save that list for a later check.
 */

const USAGE_FOLDER = fromRoot('dist/index-usage');

type IndexField = { fieldPath: string; order?: string; arrayConfig?: string };
export type Index = { collectionGroup: string; queryScope: string; fields: IndexField[] };
type Report = { index: Omit<Index, 'collectionGroup'> & { name: string } };

export function describeIndex({ collectionGroup, fields }: Index) {
  const parts = fields.map((field) => `${field.fieldPath} ${field.order ?? field.arrayConfig}`);
  return `${collectionGroup}: ${parts.join(', ')}`;
}

function indexOf({ index: { name, queryScope, fields } }: Report): Index {
  // Firestore itself ends an index with the document's name, in the order of the field before it.
  const endsAsUsual = fields.at(-1)?.order === (fields.at(-2)?.order ?? 'ASCENDING');
  return {
    collectionGroup: name.replace(/.*\/collectionGroups\/(\w+).*/, '$1'),
    queryScope,
    fields: endsAsUsual ? fields.slice(0, -1) : fields,
  };
}

export async function saveIndexUsage(firestoreUrl: string, projectId: string) {
  const project = `projects/${projectId}`;
  const response = await fetch(
    `${firestoreUrl}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  if (!response.ok) throw new Error(`The emulator lists no index usage: ${await response.text()}`);
  const { reports = [] }: { reports?: Report[] } = await response.json();
  if (reports.length === 0) return;
  await mkdir(USAGE_FOLDER, { recursive: true });
  await writeFile(path.join(USAGE_FOLDER, randomUUID()), JSON.stringify(reports.map(indexOf)));
}

export async function neededIndexes() {
  await mkdir(USAGE_FOLDER, { recursive: true });
  const needed: Index[] = [];
  for (const file of await readdir(USAGE_FOLDER)) {
    needed.push(...JSON.parse(await readFile(path.join(USAGE_FOLDER, file), 'utf8')));
  }
  return uniqBy(needed, describeIndex);
}

export const forgetIndexUsage = () => rm(USAGE_FOLDER, { recursive: true, force: true });
