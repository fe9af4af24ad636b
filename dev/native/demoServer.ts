import { isRefusal } from '@pipfold/domain/refusals';
import { readAll } from '@pipfold/functions/core/database';
import { createServer } from '@pipfold/functions/createServer';
import express from 'express';
import { getFirestore, type Query } from 'firebase-admin/firestore';
import type { Read } from '@/lib/data/specs';
import { LOOPBACK, portsAt } from '../addresses';
import { demoRouteParams } from '../seed/demoRouteParams';
import { seedDemo } from '../seed/seedDemo';
import { signInToken } from '../server/signInToken';
import { startThrowawayBackend } from '../stack/backend';
import { listen } from '../stack/listen';

async function answer(read: Read) {
  const collection = getFirestore().collection(read.collection);
  if ('id' in read) return (await collection.doc(read.id).get()).data() ?? null;

  let query: Query = read.orderBy ? collection.orderBy(...read.orderBy) : collection;
  for (const filter of read.where ?? []) query = query.where(...filter);
  return readAll(query.limit(read.limit));
}

/** The real server on the demo data, over plain HTTP: Firebase's own client cannot run in Jest. */
export async function startDemoServer() {
  const backend = await startThrowawayBackend();
  await seedDemo(backend);
  const params = await demoRouteParams(backend.services);
  const server = createServer(backend.services);

  const api = express()
    .use(express.json())
    .post('/sign-in', async ({ body }, response) => {
      response.json({ params, userId: (await signInToken(backend.services, body)).user.id });
    })
    .post('/read', async ({ body }, response) => response.json(await answer(body)))
    .post('/call', async ({ body: { userId, operation, input } }, response) => {
      try {
        response.json({ result: await server.serve({ userId }, operation, input) });
      } catch (error) {
        if (!isRefusal(error)) throw error;
        response.json({ refusal: error });
      }
    });
  const stopApi = await listen(api, portsAt(backend.offset).app, LOOPBACK);
  return { url: backend.urls.app, stop: () => stopApi().then(backend.stop) };
}
