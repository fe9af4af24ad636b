import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Icon } from './Icon';
import { TONES, type Tone } from './tones';

type Props = { icon: LucideIcon; tone?: Tone; size?: number };

/** An icon on a tinted circle. */
export function IconDisc({ icon, tone = 'accent', size = 40 }: Props) {
  return (
    <View
      className={clsx('items-center justify-center rounded-full', TONES[tone].tint)}
      style={{ width: size, height: size }}
    >
      <Icon icon={icon} size={size / 2} tone={TONES[tone].ink} />
    </View>
  );
}
