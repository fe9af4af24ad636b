import { openSettings } from 'expo-linking';
import { t } from 'i18next';
import { Platform } from 'react-native';
import type { Located } from './locate';

/** After a refusal a phone may never ask again. A page cannot open its browser's settings. */
export const wayToAllow = (problem: Located['problem']) =>
  problem === 'denied' && Platform.OS !== 'web'
    ? { label: t('explore.location.settings'), onPress: () => void openSettings() }
    : undefined;
