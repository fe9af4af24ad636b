import { describe, expect, it } from 'vitest';
import { readSettings } from './settings';

const REQUIRED = {
  MAIL_FROM: 'Pipfold <hello@example.test>',
  LINK_ORIGIN: 'https://go.example.test/',
  MEDIA_ORIGIN: ' https://media.example.test ',
  SMTP_URL: 'smtps://user:hunter2@mail.example.test',
  CODE_HASH_KEY: 'k'.repeat(32),
};

describe('the server’s settings', () => {
  it('are tidied, and an empty optional one counts as left out', () => {
    expect(readSettings({ ...REQUIRED, WEB_APP_ORIGIN: '', IOS_APP_ID: '' }).config).toMatchObject({
      linkOrigin: 'https://go.example.test',
      imagePrefixes: ['https://media.example.test/'],
      webAppOrigin: null,
      ios: null,
      android: null,
    });
  });

  it.each(Object.keys(REQUIRED))('name %s among all that are missing', (name) => {
    expect(() => readSettings({})).toThrow(`${name} is missing`);
  });

  it('name a malformed secret without repeating it', () => {
    expect(() => readSettings({ ...REQUIRED, SMTP_URL: 'hunter2' })).toThrow(
      new Error(
        'Pipfold is not configured: SMTP_URL must start with smtp:// or smtps://. See functions/.env.example.',
      ),
    );
  });

  it('refuse half of a store’s settings', () => {
    expect(() => readSettings({ ...REQUIRED, IOS_APP_ID: 'TEAM.app.pipfold' })).toThrow(
      'IOS_STORE_URL is missing',
    );
  });
});
