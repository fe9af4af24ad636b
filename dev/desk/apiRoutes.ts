import express, { Router, type ErrorRequestHandler } from 'express';
import { z } from 'zod';
import type { PushRecorder } from '../fakePush';
import type { MovableClock } from './movableClock';
import { SWITCH_POSITIONS, type CaughtMail, type SignIn, type Switches } from './types';

const SHOWN_ON_PAGE = 30;
const TEN_YEARS_MS = 10 * 366 * 86_400_000;

const login = z.object({ email: z.email(), displayName: z.string() });
const clockMove = z.object({ advanceMs: z.number().min(0).max(TEN_YEARS_MS) });
const switchChanges = z
  .strictObject({
    mail: z.enum(SWITCH_POSITIONS.mail),
    push: z.enum(SWITCH_POSITIONS.push),
    media: z.enum(SWITCH_POSITIONS.media),
  })
  .partial();

type Desk = {
  mail: CaughtMail[];
  pushes: PushRecorder;
  clock: MovableClock;
  switches: Switches;
  isReady: () => boolean;
  signIn: SignIn;
  sweep: () => Promise<unknown>;
};

const explain: ErrorRequestHandler = (error, _request, response, _next) => {
  if (error instanceof z.ZodError) response.status(400).json({ error: z.prettifyError(error) });
  else response.status(error.status ?? 500).json({ error: error.message });
};

export function apiRoutes({ mail, pushes, clock, switches, isReady, signIn, sweep }: Desk): Router {
  return Router()
    .use(express.json({ limit: '50mb' }))
    .get('/ready', (_, response) => {
      response.status(isReady() ? 200 : 503).json({ ready: isReady() });
    })
    .get('/mail', ({ query }, response) => {
      response.json(mail.filter(({ to }) => !query.to || to === query.to));
    })
    .get('/pushes', ({ query }, response) => {
      response.json(pushes.sent.filter(({ userId }) => !query.userId || userId === query.userId));
    })
    .post('/pushes', async ({ body }, response) => {
      await pushes.record(body);
      response.json({});
    })
    .post('/sign-in', async ({ body }, response) => response.json(await signIn(login.parse(body))))
    .get('/clock', (_, response) => response.json(clock.read()))
    .post('/clock', async ({ body }, response) => {
      clock.advance(Math.round(clockMove.parse(body).advanceMs));
      await sweep();
      response.json(clock.read());
    })
    .get('/switches', (_, response) => response.json(switches))
    .post('/switches', ({ body }, response) => {
      response.json(Object.assign(switches, switchChanges.parse(body)));
    })
    .get('/overview', (_, response) => {
      const newest = <Item>(items: Item[]) => items.slice(-SHOWN_ON_PAGE).reverse();
      response.json({
        clock: clock.read(),
        switches,
        mail: { count: mail.length, newest: newest(mail) },
        pushes: { count: pushes.sent.length, newest: newest(pushes.sent) },
      });
    })
    .use(explain);
}
