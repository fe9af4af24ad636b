import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Wordmark } from '@/components/Brand';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

const PROMISES = [
  { key: 'seen', icon: Eye },
  { key: 'unseen', icon: EyeOff },
  { key: 'location', icon: MapPinOff },
] as const;

const CREDITS = [
  { key: 'places', url: 'https://www.geonames.org' },
  { key: 'coastlines', url: 'https://www.openstreetmap.org/copyright' },
  { key: 'typeface', url: 'https://www.ibm.com/plex' },
  { key: 'icons', url: 'https://lucide.dev' },
] as const;

/** The version, what shops can see, and whose data and designs the app uses. */
export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.about.title')}>
      <View className="items-center gap-2 py-4">
        <Wordmark size={44} />
        <Text variant="small" tone="muted">
          {t('account.about.version', { version: Constants.expoConfig?.version })}
        </Text>
      </View>
      <Section title={t('account.about.privacy')}>
        <RowGroup>
          {PROMISES.map(({ key, icon }) => (
            <ListRow
              key={key}
              icon={icon}
              title={t(`account.about.${key}.title`)}
              subtitle={t(`account.about.${key}.text`)}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('account.about.credits')}>
        <RowGroup>
          {CREDITS.map(({ key, url }) => (
            <ListRow
              key={key}
              title={t(`account.about.${key}.title`)}
              subtitle={t(`account.about.${key}.text`)}
              trailing={<Icon icon={ExternalLink} size={18} tone="muted" />}
              onPress={() => void openURL(url)}
            />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}
