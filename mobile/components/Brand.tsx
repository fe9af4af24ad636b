import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '@/lib/theme/useColors';
import { Text } from './ui/Text';

/** The seed of the mark. It lies within 12 to 38 across and 20 to 46 down. */
export const SEED =
  'M36 21c1 9-1 16-5.5 20.5-4 4-10 4.5-13.5 1.5L27 30 14.5 40c-3-3.5-2.5-9.5 1.5-13.5C20.5 22 27 20 36 21Z';

type Props = { size?: number };

/** Pipfold's mark: a seed tucked in a folded card. assets/mark.svg is the same drawing. */
export function Mark({ size = 32 }: Props) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Path
          d="M13 9h30v13a6 6 0 0 0 6 6h13v16a11 11 0 0 1-11 11H13A11 11 0 0 1 2 44V20A11 11 0 0 1 13 9Z"
          fill={colors.accent}
        />
        <Path d="M43 9l19 19H49a6 6 0 0 1-6-6Z" fill={colors.accent} opacity={0.4} />
        <Path d={SEED} fill={colors['on-accent']} />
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
