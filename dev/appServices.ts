import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { AppServices } from '@/lib/services';
import { API_KEY, PROJECT_ID, REGION, portsAt, urlsAt } from './addresses';
import { DEMO_LOGINS } from './demoLogins';
import { deskClient } from './desk/client';
import { fakeMedia } from './fakeMedia';
import { fakeRegister } from './fakePush';

// The app finds its stack from where it was served, so one build works on any host and offset.
const servedFrom = new URL(
  Platform.OS === 'web' ? location.origin : `http://${Constants.expoConfig?.hostUri}`,
);
const host = servedFrom.hostname;
const offset = Number(servedFrom.port) - portsAt(0).app;
const ports = portsAt(offset);
const urls = urlsAt(offset, host);

export const appServices: AppServices = {
  config: {
    firebase: { apiKey: API_KEY, authDomain: host, projectId: PROJECT_ID, appId: PROJECT_ID },
    functionsRegion: REGION,
    linkOrigin: `${urls.functions}/site`,
    mapsKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY ?? null,
  },
  push: { available: true, register: fakeRegister },
  media: fakeMedia(urls.desk),
  onFirebaseStart({ auth, firestore, functions, sdk }) {
    sdk.auth.connectAuthEmulator(auth, urls.auth, { disableWarnings: true });
    sdk.firestore.connectFirestoreEmulator(firestore, host, ports.firestore);
    sdk.functions.connectFunctionsEmulator(functions, host, ports.functions);
  },
  signInShortcuts: Object.entries(DEMO_LOGINS).map(([role, login]) => ({
    label: `Demo ${role}`,
    getToken: async () => (await deskClient(urls.desk).signIn(login)).token,
  })),
};
