import type { onRequest } from 'firebase-functions/https';
import type { Context } from './context';

type Exchange = Parameters<ReturnType<typeof onRequest>>;

/** Answers a plain HTTPS request, which needs no sign-in. */
export type HttpHandler = (context: Context, ...exchange: Exchange) => Promise<void>;
