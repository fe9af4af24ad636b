import { LOOPBACK, portsAt } from '../addresses';

/** What a process that loads firebase-admin needs to reach one stack's emulators and nothing else. */
export function emulatorEnv(offset: number) {
  const ports = portsAt(offset);
  return {
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
    // The first alone is not enough: under K_SERVICE the SDK still asks the metadata server who it is.
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: `${LOOPBACK}:${ports.closed}`,
  };
}
