import { portsAt } from '../addresses';
import { requireEmulatorTools, startEmulators } from '../stack/emulators';
import { isPortFree, serverTestOffset } from '../stack/ports';

/** Vitest's global set-up: starts Auth and Firestore, unless `npm run emulators` already has. */
export async function setup() {
  const offset = serverTestOffset();
  if (!(await isPortFree(portsAt(offset).firestore))) return undefined;
  await requireEmulatorTools();
  return startEmulators({ offset });
}
