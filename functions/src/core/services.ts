import type { PushService } from '@pipfold/domain/inbox/push';
import type { Instant } from '@pipfold/domain/time';
import type { App } from 'firebase-admin/app';

export interface Clock {
  now(): Promise<Instant>;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

/** While `available` is false nothing is sent, no cap is charged and no push is claimed. */
export type PushSender = Pick<PushService, 'send'> & { available: boolean };

export interface ServerConfig {
  /** Keys the hashes of sign-in codes and rate limits. */
  codeHashKey: string;
  /** Where the `site` function answers. A link is `<linkOrigin>/l/<token>`. */
  linkOrigin: string;
  /** Where the `media` function answers. */
  mediaOrigin: string;
  /** What the address of a logo or picture may start with. Any other could track its viewers. */
  imagePrefixes: string[];
  /** Where the web export is served, if it is. */
  webAppOrigin: string | null;
  ios: { appId: string; storeUrl: string } | null;
  android: { packageName: string; certFingerprints: string[]; storeUrl: string } | null;
}

/** All that the server needs from outside. An entry point hands in real ones or stand-ins. */
export interface Services {
  app: App;
  clock: Clock;
  mailer: Mailer;
  push: PushSender;
  /** A function, because secrets can only be read while a request is being served. */
  config: () => ServerConfig;
}
