import type { LucideIcon } from 'lucide-react-native';
import { Pressable, View } from 'react-native';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import type { Tone } from './tones';

type Props = {
  label: string;
  value: string;
  hint?: string;
  icon?: LucideIcon;
  tone?: Tone;
  onPress?: () => void;
};

/** One headline figure, which may lead to what is behind it. */
export function StatTile({ label, value, hint, icon, tone, onPress }: Props) {
  const tile = (
    <View
      role="group"
      aria-label={label}
      className="grow gap-1 rounded-panel border border-line bg-surface p-4"
    >
      <View className="flex-row items-center gap-2">
        <Text variant="label" tone="muted" className="flex-1">
          {label}
        </Text>
        {icon && <IconDisc icon={icon} tone={tone} size={32} />}
      </View>
      <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      {hint ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );

  if (!onPress) return tile;
  return (
    <Pressable
      role="button"
      aria-label={[label, value, hint].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      className="grow hover:opacity-90 active:opacity-70"
    >
      {tile}
    </Pressable>
  );
}
