import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Choice } from './Choice';
import { Icon } from './Icon';
import { Text } from './Text';

type Props = {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  selected: boolean;
  onPress: () => void;
  disabled?: boolean;
};

/** One large choice in an `OptionGroup`. */
export function OptionRow({ title, subtitle, icon, leading, selected, onPress, disabled }: Props) {
  return (
    <Choice
      role="radio"
      checked={selected}
      disabled={disabled}
      onPress={onPress}
      className={clsx(
        'min-h-14 flex-row items-center gap-3 rounded-panel border px-4 py-3',
        selected ? 'border-accent bg-accent-tint' : 'border-line bg-surface',
        disabled ? 'opacity-50' : 'active:opacity-70',
      )}
    >
      {icon ? (
        <View
          className={clsx(
            'size-[40px] items-center justify-center rounded-full',
            selected ? 'bg-accent' : 'bg-sunken',
          )}
        >
          <Icon icon={icon} tone={selected ? 'on-accent' : 'muted'} />
        </View>
      ) : (
        leading
      )}
      <View className="flex-1 gap-0.5">
        <Text weight="medium">{title}</Text>
        {subtitle ? (
          <Text variant="small" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View
        className={clsx(
          'size-[20px] rounded-full bg-surface',
          selected ? 'border-[6px] border-accent' : 'border border-outline',
        )}
      />
    </Choice>
  );
}
