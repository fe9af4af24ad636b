import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { Pressable, View } from 'react-native';
import { toggleState } from '@/lib/platform/controlProps';
import { Icon } from './Icon';
import { Text } from './Text';

type Props = {
  label: string;
  selected?: boolean;
  icon?: LucideIcon;
  onPress?: () => void;
};

/** A filter or a tag. The pill is 36 high inside a target of 44. */
export function Chip({ label, selected, icon, onPress }: Props) {
  const tone = selected ? 'accent' : 'ink';
  const pill = (
    <View
      className={clsx(
        'my-1 min-h-9 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-3.5',
        selected ? 'border-accent bg-accent-tint' : 'border-line bg-surface',
      )}
    >
      {icon && <Icon icon={icon} size={16} tone={tone} />}
      <Text variant="label" tone={tone} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );

  if (!onPress) return pill;
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...toggleState(selected)}
      onPress={() => onPress()}
      className="max-w-full rounded-full hover:opacity-80 active:opacity-60"
    >
      {pill}
    </Pressable>
  );
}
