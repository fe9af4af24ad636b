import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Mark } from '@/components/Brand';
import { Text } from '@/components/ui/Text';
import { shadows } from '@/lib/theme/tokens';

type Props = { title: string; body: string };

/** A push, roughly as a lock screen draws it. */
export function PushPreview({ title, body }: Props) {
  const { t } = useTranslation();
  return (
    <View
      className="flex-row items-center gap-3 rounded-card bg-surface p-3"
      style={shadows.raised}
    >
      <Mark size={38} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text variant="label" weight="semibold" numberOfLines={1} className="flex-1">
            {title}
          </Text>
          <Text variant="caption" tone="muted">
            {t('common.time.now')}
          </Text>
        </View>
        <Text variant="small" numberOfLines={2}>
          {body}
        </Text>
      </View>
    </View>
  );
}
