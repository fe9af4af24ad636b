/** Made-up values for the settings without which the app's release config refuses to load. */
export const RELEASE_SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: 'pipfold.invalid',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-release',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  EXPO_PUBLIC_FUNCTIONS_REGION: 'us-central1',
  EXPO_PUBLIC_LINK_ORIGIN: 'https://pipfold.invalid',
};
