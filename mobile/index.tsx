import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { AppRoot } from './AppRoot';
import { parseConfig } from './lib/config';
import { serverMedia } from './lib/media/serverMedia';
import { devicePush } from './lib/notifications/devicePush';
import type { AppServices } from './lib/services';

// Expo fills in only the variables that are written out like this.
const config = parseConfig({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  EXPO_PUBLIC_FUNCTIONS_REGION: process.env.EXPO_PUBLIC_FUNCTIONS_REGION,
  EXPO_PUBLIC_LINK_ORIGIN: process.env.EXPO_PUBLIC_LINK_ORIGIN,
  EXPO_PUBLIC_GOOGLE_MAPS_KEY: process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY,
});

const services: AppServices = { config, push: devicePush, media: serverMedia };

registerRootComponent(() => <AppRoot services={services} />);
