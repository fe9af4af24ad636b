import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import express, { Router } from 'express';
import type { Switches } from './types';

const TYPES = ['jpeg', 'png', 'webp'];

/** The folder behind `fakeMedia` in a browser, which cannot show a `file://` address. */
export function mediaRoutes(folder: string, switches: Switches): Router {
  return Router()
    .use(express.static(folder, { immutable: true, maxAge: '1y' }))
    .post('/', express.raw({ type: TYPES, limit: '5mb' }), async (request, response) => {
      if (switches.media === 'failing')
        return response.status(503).send('Uploads are set to fail.');
      if (!Buffer.isBuffer(request.body)) return response.status(415).send('Send an image.');
      const name = `${randomUUID()}.${request.is(TYPES)}`;
      await mkdir(folder, { recursive: true });
      await writeFile(path.join(folder, name), request.body);
      return response.json({ name });
    })
    .delete('/:name', async (request, response) => {
      await rm(path.join(folder, path.basename(request.params.name)), { force: true });
      response.sendStatus(204);
    });
}
