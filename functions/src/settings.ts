import { z } from 'zod';
import type { ServerConfig } from './core/services';

type Env = Record<string, string | undefined>;

const missingOr = (problem: string) => ({
  error: ({ input }: { input?: unknown }) => (input === undefined ? 'is missing' : problem),
});

const text = z.string('is missing');
const address = z
  .url({ protocol: /^https?$/, ...missingOr('must be a web address') })
  .overwrite((url) => url.replace(/\/$/, ''));

const general = z.object({
  MAIL_FROM: text.includes('@', 'must hold an e-mail address'),
  LINK_ORIGIN: address,
  MEDIA_ORIGIN: address,
  WEB_APP_ORIGIN: address.optional(),
});

const ios = z.object({ IOS_APP_ID: text, IOS_STORE_URL: address });

const android = z.object({
  ANDROID_PACKAGE: text,
  ANDROID_CERT_FINGERPRINTS: text.transform((list) => list.split(/\s*,\s*/)),
  ANDROID_STORE_URL: address,
});

const secrets = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/, ...missingOr('must start with smtp:// or smtps://') }),
  CODE_HASH_KEY: text.min(32, 'must have at least 32 characters'),
});

export const SECRET_NAMES = secrets.keyof().options;

function parse<Schema extends z.ZodObject>(schema: Schema, env: Env) {
  const given = Object.keys(schema.shape).map((name) => [name, env[name]?.trim() || undefined]);
  const parsed = schema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;

  const problems = parsed.error.issues.map(({ path, message }) => `${path.join()} ${message}`);
  throw new Error(`Pipfold is not configured: ${problems.join('; ')}. See functions/.env.example.`);
}

/** For a group of settings that may be left out, but only as a whole. */
const parseIfStarted = <Schema extends z.ZodObject>(schema: Schema, env: Env) =>
  Object.keys(schema.shape).some((name) => env[name]) ? parse(schema, env) : null;

/** Checks the server's settings, and names all that are missing or malformed. */
export function readSettings(env: Env) {
  const given = parse(general.extend(secrets.shape), env);
  const apple = parseIfStarted(ios, env);
  const google = parseIfStarted(android, env);

  const config: ServerConfig = {
    codeHashKey: given.CODE_HASH_KEY,
    linkOrigin: given.LINK_ORIGIN,
    mediaOrigin: given.MEDIA_ORIGIN,
    imagePrefixes: [`${given.MEDIA_ORIGIN}/`],
    webAppOrigin: given.WEB_APP_ORIGIN ?? null,
    ios: apple && { appId: apple.IOS_APP_ID, storeUrl: apple.IOS_STORE_URL },
    android: google && {
      packageName: google.ANDROID_PACKAGE,
      certFingerprints: google.ANDROID_CERT_FINGERPRINTS,
      storeUrl: google.ANDROID_STORE_URL,
    },
  };
  return { config, smtp: { url: given.SMTP_URL, from: given.MAIL_FROM } };
}
