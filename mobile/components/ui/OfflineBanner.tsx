import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOnline } from '@/lib/data/useOnline';
import { Icon } from './Icon';
import { Text } from './Text';

/** A strip that shows while there is no connection. */
export function OfflineBanner() {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      className="flex-row items-center justify-center gap-2 bg-warning-tint px-4 py-1.5"
    >
      <Icon icon={WifiOff} size={16} tone="warning" strokeWidth={2} />
      <Text variant="label" tone="warning">
        {t('common.offline.banner')}
      </Text>
    </View>
  );
}
