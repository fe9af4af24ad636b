import { readOnly } from '../core/http';

const IMAGE_PATH = /^\/([0-9a-f]{64})$/;

export const serveMedia = readOnly(async ({ db }, request, response) => {
  const id = IMAGE_PATH.exec(request.path)?.[1];
  const file = id && (await db.media.doc(id).get()).data();
  if (!file) {
    response.sendStatus(404);
    return;
  }

  response
    .set({
      'Content-Type': 'image/webp',
      'Cache-Control': 'public, max-age=31536000, immutable',
      'Access-Control-Allow-Origin': '*',
      'X-Content-Type-Options': 'nosniff',
    })
    .send(file.bytes);
});
