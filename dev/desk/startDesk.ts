import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import express, { type RequestHandler } from 'express';
import { portsAt } from '../addresses';
import { createPushRecorder } from '../fakePush';
import { listen } from '../stack/listen';
import { apiRoutes } from './apiRoutes';
import { mediaRoutes } from './mediaRoutes';
import { createMovableClock } from './movableClock';
import { startSmtpCatcher } from './smtpCatcher';
import { ALL_WORKING, type CaughtMail, type SignIn } from './types';

type DeskOptions = {
  offset: number;
  host: string;
  /** Holds the uploaded pictures and the clock's lead. */
  folder: string;
  signIn: SignIn;
  sweep: () => Promise<unknown>;
};

/** Lets the app's pages call the desk, and no other site. */
function allowTheApp(appPort: number): RequestHandler {
  return (request, response, next) => {
    response.set({
      'access-control-allow-origin': `http://${request.hostname}:${appPort}`,
      'access-control-allow-headers': 'content-type',
      'access-control-allow-methods': 'GET, POST, DELETE',
    });
    next();
  };
}

/** The dev desk: what the outside world would have seen, and the levers that change that world. */
export async function startDesk({ offset, host, folder, signIn, sweep }: DeskOptions) {
  const ports = portsAt(offset);
  await mkdir(folder, { recursive: true });

  let ready = false;
  const switches = { ...ALL_WORKING };
  const mail: CaughtMail[] = [];
  const pushes = createPushRecorder(switches);
  const clock = createMovableClock(path.join(folder, 'clock-ahead-ms'));

  const desk = express()
    .use(allowTheApp(ports.app))
    .use('/api', apiRoutes({ mail, pushes, clock, switches, isReady: () => ready, signIn, sweep }))
    .use('/media', mediaRoutes(path.join(folder, 'media'), switches))
    .use(express.static(path.join(import.meta.dirname, 'page')))
    .get('/app', (request, response) => response.redirect(`//${request.hostname}:${ports.app}`));

  const stopSmtp = await startSmtpCatcher(ports.smtp, (caught) => {
    if (switches.mail === 'failing') throw new Error('Mail is set to fail.');
    mail.push(caught);
  });
  const stopHttp = await listen(desk, ports.desk, host);
  return {
    markReady: () => void (ready = true),
    reset() {
      Object.assign(switches, ALL_WORKING);
      mail.length = pushes.sent.length = 0;
      clock.reset();
    },
    stop: () => Promise.all([stopSmtp(), stopHttp()]),
  };
}
