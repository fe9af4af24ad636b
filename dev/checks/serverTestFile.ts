import { deleteApp, getApps } from 'firebase-admin/app';
import { afterAll, vi } from 'vitest';
import { urlsAt } from '../addresses';
import { emulatorEnv } from '../stack/emulatorEnv';
import { serverTestOffset } from '../stack/ports';
import { saveIndexUsage } from './indexUsage';

// Vitest runs this before each server test file.
Object.assign(process.env, emulatorEnv(serverTestOffset()));

afterAll(async () => {
  vi.restoreAllMocks();
  for (const app of getApps()) {
    const { projectId } = app.options;
    if (projectId) await saveIndexUsage(urlsAt(serverTestOffset()).firestore, projectId);
    await deleteApp(app);
  }
});
