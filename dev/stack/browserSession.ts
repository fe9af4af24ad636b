import { DAY } from '@pipfold/domain/time';
import { API_KEY, type StackUrls } from '../addresses';
import type { Person } from './callables';

/** What a browser has stored once `person` has signed in, as Playwright's `storageState`. */
export function browserSession(urls: StackUrls, person: Person, channelId: string | null = null) {
  const stored = {
    'pipfold.session': { state: { userId: person.id, channelId }, version: 0 },
    [`firebase:authUser:${API_KEY}:[DEFAULT]`]: {
      uid: person.id,
      emailVerified: false,
      isAnonymous: false,
      stsTokenManager: {
        accessToken: person.idToken,
        refreshToken: person.refreshToken,
        expirationTime: Date.now() + DAY,
      },
    },
  };
  const localStorage = Object.entries(stored).map(([name, value]) => ({
    name,
    value: JSON.stringify(value),
  }));
  return { cookies: [], origins: [{ origin: urls.app, localStorage }] };
}
