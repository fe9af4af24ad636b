import { SECOND } from '@pipfold/domain/time';
import type { Mailer } from './services';

// Someone is waiting on the sign-in screen, so a dead mail server has to fail soon.
const PATIENCE = 10 * SECOND;

export function smtpMailer(settings: () => { url: string; from: string }): Mailer {
  return {
    async send(mail) {
      // Only `requestCode` sends mail; the other functions start without this module.
      const { createTransport } = await import('nodemailer');
      const { url, from } = settings();
      await createTransport({
        url,
        connectionTimeout: PATIENCE,
        greetingTimeout: PATIENCE,
        socketTimeout: PATIENCE,
      }).sendMail({ ...mail, from });
    },
  };
}
