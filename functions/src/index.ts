import { once } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { defineSecret, defineString } from 'firebase-functions/params';
import { onInit } from 'firebase-functions/v2/core';
import { setGlobalOptions } from 'firebase-functions/v2/options';
import { smtpMailer } from './core/smtpMailer';
import { noPushVendor, systemClock } from './core/systemServices';
import { createFunctions } from './createFunctions';
import { readSettings, SECRET_NAMES } from './settings';

// Declared as parameters, so that `firebase deploy` stops and asks when one has no value.
for (const name of ['MAIL_FROM', 'LINK_ORIGIN', 'MEDIA_ORIGIN']) defineString(name);

setGlobalOptions({
  region: defineString('REGION', { default: 'us-central1' }),
  secrets: SECRET_NAMES.map((name) => defineSecret(name)),
});

// Settings and secrets exist on a running instance, not while the CLI reads these declarations.
const settings = once(() => readSettings(process.env));
onInit(settings);

/** @public The bundle exports each of these under its own name. */
export const functions = createFunctions({
  app: initializeApp({ serviceAccountId: process.env.SERVICE_ACCOUNT_ID || undefined }),
  clock: systemClock,
  mailer: smtpMailer(() => settings().smtp),
  push: noPushVendor,
  config: () => settings().config,
});
