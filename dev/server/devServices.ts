import type { Services } from '@pipfold/functions/core/services';
import { smtpMailer } from '@pipfold/functions/core/smtpMailer';
import { initializeApp } from 'firebase-admin/app';
import { LOOPBACK, PROJECT_ID, portsAt, urlsAt } from '../addresses';
import { deskClient } from '../desk/client';
import { fakeSend } from '../fakePush';
import { emulatorEnv } from '../stack/emulatorEnv';

/** The server's stand-ins for the stack at `offset`, which devices reach at `publicHost`. */
export function devServices(offset: number, publicHost = LOOPBACK): Services {
  // The admin SDK learns of emulators only through the environment.
  Object.assign(process.env, emulatorEnv(offset));
  const desk = deskClient(urlsAt(offset).desk);
  const urls = urlsAt(offset, publicHost);

  return {
    // Without a service account id, the SDK would ask the cloud's metadata server for one.
    app: initializeApp({ projectId: PROJECT_ID, serviceAccountId: 'dev@example.test' }),
    clock: { now: desk.now },
    mailer: smtpMailer(() => ({
      url: `smtp://${LOOPBACK}:${portsAt(offset).smtp}`,
      from: 'Pipfold <hello@example.test>',
    })),
    push: { available: true, send: fakeSend(desk.recordPushes) },
    config: () => ({
      codeHashKey: 'a key for development only',
      linkOrigin: `${urls.functions}/site`,
      mediaOrigin: `${urls.functions}/media`,
      imagePrefixes: [`${urls.functions}/media/`, `${urls.desk}/media/`, 'file://'],
      webAppOrigin: urls.app,
      ios: null,
      android: null,
    }),
  };
}
