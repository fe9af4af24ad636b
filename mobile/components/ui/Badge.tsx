import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

type Props = { label: string; tone?: Tone; icon?: LucideIcon };

/** A small tinted pill that states a status. It hugs its label in rows and columns alike. */
export function Badge({ label, tone = 'neutral', icon }: Props) {
  const { ink, tint } = TONES[tone];
  return (
    <View className="max-w-full flex-row">
      <View className={clsx('shrink flex-row items-center gap-1 rounded-full px-2.5 py-1', tint)}>
        {icon && <Icon icon={icon} size={13} tone={ink} strokeWidth={2} />}
        <Text variant="caption" weight="medium" tone={ink} numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
