import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { fixedColors, type ColorName } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/useColors';

type Props = {
  icon: LucideIcon;
  size?: number;
  tone?: ColorName | 'white';
  /** A card theme's colour, in place of a tone. */
  color?: string;
  strokeWidth?: number;
  filled?: boolean;
};

/** A decorative line icon. The control or text beside it carries the meaning. */
export function Icon({
  icon: Glyph,
  size = 20,
  tone = 'ink',
  color,
  strokeWidth = 1.5,
  filled,
}: Props) {
  const colors = useColors();
  const stroke = color ?? (tone === 'white' ? fixedColors.white : colors[tone]);
  return (
    <View aria-hidden>
      <Glyph size={size} color={stroke} strokeWidth={strokeWidth} fill={filled ? stroke : 'none'} />
    </View>
  );
}
