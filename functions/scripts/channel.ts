import { parseArgs } from 'node:util';
import { id } from '@pipfold/domain/fields';
import { isRefusal } from '@pipfold/domain/refusals';
import { initializeApp } from 'firebase-admin/app';
import { z } from 'zod';
import { setSuspended } from '../src/channels/setSuspended';
import { openContext } from '../src/core/context';
import { smtpMailer } from '../src/core/smtpMailer';
import { noPushVendor, systemClock } from '../src/core/systemServices';
import { readSettings } from '../src/settings';

const USAGE = 'Usage: npm run channel -- <suspend|restore> <Firebase project id> <channel id>';

function fail(message: string): never {
  console.error(message);
  process.exit(1);
}

const command = z.tuple([z.enum(['suspend', 'restore']), id, id]);
const { positionals } = parseArgs({ strict: false });
const [verb, projectId, channelId] = command.safeParse(positionals).data ?? fail(USAGE);

// It sends no mail, so the settings are never read: the operator's Google credentials are enough.
const context = await openContext({
  app: initializeApp({ projectId }),
  clock: systemClock,
  push: noPushVendor,
  mailer: smtpMailer(() => readSettings(process.env).smtp),
  config: () => readSettings(process.env).config,
});

try {
  const { name, status } = await setSuspended(context, channelId, verb === 'suspend');
  console.log(`${name} is ${status}. Its Wallet cards follow within a minute or so.`);
} catch (error) {
  if (isRefusal(error, 'notFound')) fail(`${projectId} has no channel ${channelId}.`);
  throw error;
}
