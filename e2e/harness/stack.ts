import { PROJECT_ID, urlsAt } from '@pipfold/dev/addresses';
import { saveIndexUsage } from '@pipfold/dev/checks/indexUsage';
import { deskClient } from '@pipfold/dev/desk/client';
import { devServices } from '@pipfold/dev/server/devServices';
import { relayMetro, serveDevWeb } from '@pipfold/dev/stack/app';
import { startThrowawayBackend } from '@pipfold/dev/stack/backend';
import { devOffset } from '@pipfold/dev/stack/ports';

/**
 * What to take as it is, to save time while writing a test:
 * `export`, the last build of the app; `app`, the app of a running `npm run dev`;
 * `stack`, all of that `npm run dev`, with its data and its clock.
 */
const reuse = process.env.PIPFOLD_E2E_REUSE;

async function startOwnStack() {
  const backend = await startThrowawayBackend();
  const stopApp = await (reuse === 'app'
    ? relayMetro(backend.offset, devOffset())
    : serveDevWeb(backend.offset));
  const { urls, services } = backend;
  return {
    urls,
    services,
    // Loaded on demand, because it brings the whole server and an image library with it.
    seedDemo: async () => (await import('@pipfold/dev/seed/seedDemo')).seedDemo(backend),
    async clearUp() {
      await saveIndexUsage(urls.firestore, PROJECT_ID);
      await backend.reset();
    },
    stop: () => stopApp().then(backend.stop),
  };
}

function joinDevStack() {
  const leaveAlone = () => Promise.resolve();
  const offset = devOffset();
  return {
    urls: urlsAt(offset),
    services: devServices(offset),
    seedDemo: leaveAlone,
    clearUp: leaveAlone,
    stop: leaveAlone,
  };
}

export async function openStack() {
  const stack = reuse === 'stack' ? joinDevStack() : await startOwnStack();
  return { ...stack, desk: deskClient(stack.urls.desk) };
}

export type Stack = Awaited<ReturnType<typeof openStack>>;
