import type { onRequest } from 'firebase-functions/https';
import type { Context } from './context';

type Exchange = Parameters<ReturnType<typeof onRequest>>;

/** Answers a plain HTTPS request, which needs no sign-in. */
export type HttpHandler = (context: Context, ...exchange: Exchange) => Promise<void>;

/** Turns away every method but GET and HEAD. */
export const readOnly =
  (serve: HttpHandler): HttpHandler =>
  async (context, request, response) => {
    if (request.method === 'GET' || request.method === 'HEAD')
      await serve(context, request, response);
    else response.set('Allow', 'GET, HEAD').sendStatus(405);
  };
