import { expect, it } from 'vitest';
import { parseConfig } from './config';

const env = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: 'auth.example.test',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  EXPO_PUBLIC_FUNCTIONS_REGION: 'us-central1',
  EXPO_PUBLIC_LINK_ORIGIN: ' https://go.example.test/ ',
};

it('tidies the link origin and does without a Maps key', () => {
  expect(parseConfig(env)).toMatchObject({ linkOrigin: 'https://go.example.test', mapsKey: null });
});

it('names every missing setting at once', () => {
  const partial = { ...env, EXPO_PUBLIC_FIREBASE_API_KEY: ' ', EXPO_PUBLIC_LINK_ORIGIN: undefined };
  expect(() => parseConfig(partial)).toThrow(
    'EXPO_PUBLIC_FIREBASE_API_KEY is missing; EXPO_PUBLIC_LINK_ORIGIN is missing',
  );
});

it.each(['http://go.example.test', 'https://go.example.test/l', 'go.example.test'])(
  'refuses %s as the link origin',
  (origin) => {
    expect(() => parseConfig({ ...env, EXPO_PUBLIC_LINK_ORIGIN: origin })).toThrow('https address');
  },
);
