import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useColors } from '@/lib/theme/useColors';
import { Icon } from './Icon';

const WIDTH = 168;
const HEIGHT = 120;
const SEED = 'M0-6C3-3 4 0 4 2a4 4 0 0 1-8 0c0-2 1-5 4-8Z';

type Props = { icon: LucideIcon; scale?: number };

/** A folded card that bears an icon, with a few seeds scattered round it. */
export function Illustration({ icon, scale = 1 }: Props) {
  const colors = useColors();
  const outlined = { stroke: colors.accent, strokeWidth: 1.5, strokeLinejoin: 'round' } as const;
  return (
    <View aria-hidden>
      <Svg width={WIDTH * scale} height={HEIGHT * scale} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Circle cx={84} cy={60} r={58} fill={colors['accent-tint']} />
        <Rect
          x={36}
          y={28}
          width={96}
          height={64}
          rx={12}
          fill={colors.accent}
          opacity={0.22}
          transform="rotate(-10 84 60)"
        />
        <Path
          d="M48 28h66l18 18v34a12 12 0 0 1-12 12H48a12 12 0 0 1-12-12V40a12 12 0 0 1 12-12Z"
          fill={colors.surface}
          {...outlined}
        />
        <Path d="M114 28v11a7 7 0 0 0 7 7h11Z" fill={colors['accent-tint']} {...outlined} />
        <Path d={SEED} fill={colors.accent} transform="translate(149 24) rotate(35)" />
        <Path
          d={SEED}
          fill={colors.accent}
          opacity={0.45}
          transform="translate(14 78) rotate(-40)"
        />
        <Path
          d={SEED}
          fill={colors.accent}
          opacity={0.3}
          transform="translate(152 94) rotate(120) scale(0.75)"
        />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Icon icon={icon} size={32 * scale} tone="accent" />
      </View>
    </View>
  );
}
