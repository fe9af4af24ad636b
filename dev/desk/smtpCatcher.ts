import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from 'smtp-server';
import { LOOPBACK } from '../addresses';
import type { Stop } from '../stack/service';
import type { CaughtMail } from './types';

/** A real SMTP server that delivers nothing. A mail is refused when `receive` throws. */
export async function startSmtpCatcher(
  port: number,
  receive: (mail: CaughtMail) => void,
): Promise<Stop> {
  async function accept(stream: SMTPServerDataStream, { envelope }: SMTPServerSession) {
    const { subject = '', text = '', html = '' } = await PostalMime.parse(await buffer(stream));
    for (const { address } of envelope.rcptTo) receive({ to: address, subject, text, html });
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, done) => void accept(stream, session).then(() => done(), done),
  });
  await once(smtp.listen(port, LOOPBACK), 'listening');
  return () => new Promise((resolve) => smtp.close(resolve));
}
