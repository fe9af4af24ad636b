import { CALLABLE_NAMES, type CallableName } from '@pipfold/domain/callables';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onCall, onRequest, type CallableOptions } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { serveCallable } from './core/callable';
import { openContext } from './core/context';
import type { HttpHandler } from './core/http';
import type { Services } from './core/services';
import { createServer } from './createServer';
import { serveSite } from './links/site';
import { serveMedia } from './media/serveMedia';

const ROOMY = { memory: '512MiB' } as const;
const LONG_RUNNING = { ...ROOMY, timeoutSeconds: 540 } as const;

const CALLABLE_OPTIONS: Partial<Record<CallableName, CallableOptions>> = {
  geocodePlace: ROOMY, // holds the place index
  channels: ROOMY, // decodes images
  resolveAudience: ROOMY, // freezes audiences
  report: ROOMY,
};

/** The server as Cloud Functions. */
export function createFunctions(services: Services) {
  const server = createServer(services);

  const callable = (name: CallableName) =>
    onCall(CALLABLE_OPTIONS[name] ?? {}, serveCallable(name, server.serve));

  const page = (serve: HttpHandler) =>
    onRequest(async (request, response) => serve(await openContext(services), request, response));

  const callables = Object.fromEntries(CALLABLE_NAMES.map((name) => [name, callable(name)]));

  return {
    ...(callables as Record<CallableName, ReturnType<typeof callable>>),
    site: page(serveSite),
    media: page(serveMedia),
    runJob: onDocumentCreated(
      { ...LONG_RUNNING, concurrency: 4, document: 'jobs/{jobId}' },
      ({ params }) => server.runJob(params.jobId),
    ),
    sweep: onSchedule({ ...LONG_RUNNING, schedule: '* * * * *' }, server.sweep),
  };
}
