import { buildPlaces } from '@pipfold/functions/build/places';
import { noop } from 'es-toolkit';
import { portsAt } from '../addresses';
import { startEmulators } from '../stack/emulators';
import { isPortFree, serverTestOffset } from '../stack/ports';

/** Vitest's global set-up: starts Auth and Firestore, unless `npm run emulators` already has. */
export async function setup() {
  await buildPlaces();
  const offset = serverTestOffset();
  if (!(await isPortFree(portsAt(offset).firestore))) return noop;
  return startEmulators({ offset });
}
