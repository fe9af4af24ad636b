import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { bundleServer, PRODUCTION_ENTRY } from '@pipfold/functions/build/bundle';
import { SECRET_NAMES } from '@pipfold/functions/settings';
import { CHANNEL_FORM } from '@pipfold/functions/test/testServer';
import sharp from 'sharp';
import { beforeAll, expect, it } from 'vitest';
import { LOOPBACK, portsAt, urlsAt } from '../addresses';
import { startSmtpCatcher } from '../desk/smtpCatcher';
import { exchangeToken, operationCaller } from '../stack/callables';
import { printServerLog, startEmulators } from '../stack/emulators';
import { stackFolder } from '../stack/paths';
import { freeOffset } from '../stack/ports';

const offset = await freeOffset();
const urls = urlsAt(offset);
const mails = [];

beforeAll(async () => {
  const serverFolder = path.join(stackFolder(offset), 'server');
  const writeSettings = (file, settings) =>
    writeFile(
      path.join(serverFolder, file),
      Object.entries(settings).map(([name, value]) => `${name}="${value}"\n`),
    );

  await bundleServer({ entry: PRODUCTION_ENTRY, folder: serverFolder });
  await writeSettings('.env', {
    REGION: 'us-central1',
    MAIL_FROM: 'Pipfold <hello@example.test>',
    LINK_ORIGIN: `${urls.functions}/site`,
    MEDIA_ORIGIN: `${urls.functions}/media`,
    SERVICE_ACCOUNT_ID: 'signer@example.test',
  });
  const secrets = {
    SMTP_URL: `smtp://${LOOPBACK}:${portsAt(offset).smtp}`,
    CODE_HASH_KEY: 'k'.repeat(32),
  };
  // The emulator would ask Secret Manager for any secret that is not in this file.
  expect(Object.keys(secrets)).toEqual(SECRET_NAMES);
  await writeSettings('.secret.local', secrets);

  const stopSmtp = await startSmtpCatcher(portsAt(offset).smtp, (mail) => mails.push(mail));
  const stopEmulators = await startEmulators({ offset, serverFolder, onLine: printServerLog });
  return async () => {
    await Promise.all([stopSmtp(), stopEmulators()]);
    await rm(stackFolder(offset), { recursive: true });
  };
}, 240_000);

async function signInByMail(email) {
  const stranger = operationCaller(urls);
  await stranger('requestCode', { email });
  const [code] = mails.find((mail) => mail.to === email).text.match(/\d{6}/);
  const { token } = await stranger('verifyCode', { email, code });
  return operationCaller(urls, (await exchangeToken(urls, token)).idToken);
}

it('signs an owner in by mail, takes an image and serves it', async () => {
  const owner = await signInByMail('first.owner@example.test');
  await owner('account.saveProfile', { displayName: 'Olive Owner' });
  const { channelId } = await owner('channels.create', CHANNEL_FORM);
  const photo = sharp({ create: { width: 2560, height: 1440, channels: 3, background: 'teal' } });
  const base64 = (await photo.jpeg().toBuffer()).toString('base64');
  const { url } = await owner('media.upload', { channelId, base64 });

  const response = await fetch(url);
  expect(response.headers.get('cache-control')).toContain('immutable');
  expect(response.headers.get('content-type')).toBe('image/webp');
  expect(await sharp(await response.arrayBuffer()).metadata()).toMatchObject({
    width: 1280,
    height: 720,
  });

  const withLogo = (logoUrl) => owner('channels.update', { ...CHANNEL_FORM, channelId, logoUrl });
  await withLogo(url);
  await expect(withLogo('file:///logo.webp')).rejects.toThrow('imageUnreadable');
});

it('finds places in the data beside the bundle', async () => {
  const person = await signInByMail('finder@example.test');
  const { places } = await person('geocodePlace', { query: 'Lisbon' });
  expect(places[0].label).toContain('Portugal');
});

it.each([
  ['an unknown image', `media/${'0'.repeat(64)}`],
  ['a path that is no image id', 'media/a/b'],
  ['a function of the dev entry', 'runSweep'],
])('answers 404 for %s', async (_, address) => {
  expect((await fetch(`${urls.functions}/${address}`)).status).toBe(404);
});
