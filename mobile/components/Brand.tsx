import { MARK_PATHS } from '@pipfold/domain/look/mark';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '@/lib/theme/useColors';
import { Text } from './ui/Text';

type Props = { size?: number };

/** Pipfold's mark, in the accent colour. */
export function Mark({ size = 32 }: Props) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Path d={MARK_PATHS.card} fill={colors.accent} />
        <Path d={MARK_PATHS.fold} fill={colors.accent} opacity={0.4} />
        <Path d={MARK_PATHS.seed} fill={colors['on-accent']} />
      </Svg>
    </View>
  );
}

/** The mark beside the name. */
export function Wordmark({ size = 32 }: Props) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center" style={{ gap: size * 0.2 }}>
      <Mark size={size} />
      <Text
        weight="semibold"
        allowFontScaling={false}
        style={{ fontSize: size * 0.75, lineHeight: size, letterSpacing: size * -0.02 }}
      >
        {t('common.appName')}
      </Text>
    </View>
  );
}
