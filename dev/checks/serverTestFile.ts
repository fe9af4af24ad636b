import { getApps } from 'firebase-admin/app';
import { afterAll } from 'vitest';
import { urlsAt } from '../addresses';
import { emulatorEnv } from '../stack/emulatorEnv';
import { serverTestOffset } from '../stack/ports';
import { saveIndexUsage } from './indexUsage';

// Vitest runs this before each server test file.
Object.assign(process.env, emulatorEnv(serverTestOffset()));

afterAll(async () => {
  for (const { options } of getApps()) {
    if (options.projectId)
      await saveIndexUsage(urlsAt(serverTestOffset()).firestore, options.projectId);
  }
});
