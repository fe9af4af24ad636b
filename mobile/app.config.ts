// Lets this file import TypeScript, as Expo's guide to dynamic configuration describes.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { parseConfig } from './lib/config';
import { palettes } from './lib/theme/tokens';
import { permissions } from './locales/en/common.json';
import { version } from './package.json';

const APP_ID = 'app.pipfold';
const { linkOrigin, mapsKey } = parseConfig(process.env);
const linkHost = new URL(linkOrigin).host;

export default {
  name: 'Pipfold',
  slug: 'pipfold',
  scheme: 'pipfold',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    associatedDomains: [`applinks:${linkHost}`],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // The offline Wallet holds the member code, which must not travel in a backup.
    allowBackup: false,
    // Expo's template and expo-brightness ask for these, and the app uses neither.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_SETTINGS',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: palettes.light.accent,
    },
    intentFilters: [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host: linkHost, pathPrefix: '/l/' }],
      },
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: palettes.light.page,
        dark: { image: './assets/splash-dark.png', backgroundColor: palettes.dark.page },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: permissions.camera,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-image-picker', { photosPermission: permissions.photos, microphonePermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissions.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: palettes.light.accent },
    ],
    [
      'react-native-maps',
      mapsKey ? { androidGoogleMapsApiKey: mapsKey, iosGoogleMapsApiKey: mapsKey } : {},
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-font',
    '@react-native-community/datetimepicker',
  ],
} satisfies ExpoConfig;
