import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Choice } from './Choice';
import { Icon } from './Icon';
import { Text } from './Text';

type Props<T> = {
  label: string;
  options: readonly { value: T; label: string; icon?: LucideIcon }[];
  value: T;
  onChange: (value: NoInfer<T>) => void;
  iconOnly?: boolean;
  className?: string;
};

/** A choice of one among a few, side by side. */
export function Segmented<T>({ label, options, value, onChange, iconOnly, className }: Props<T>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx('flex-row flex-wrap rounded-sheet bg-sunken', className)}
    >
      {options.map((option) => {
        const checked = option.value === value;
        const tone = checked ? 'accent' : 'muted';
        return (
          <Choice
            key={option.label}
            role="radio"
            aria-label={option.label}
            checked={checked}
            onPress={() => onChange(option.value)}
            className="grow rounded-full p-1 active:opacity-60"
          >
            <View
              className={clsx(
                'min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-2.5',
                checked ? 'border-line bg-surface' : 'border-transparent bg-sunken',
              )}
            >
              {option.icon && <Icon icon={option.icon} size={18} tone={tone} />}
              {!iconOnly && (
                <Text variant="label" tone={tone}>
                  {option.label}
                </Text>
              )}
            </View>
          </Choice>
        );
      })}
    </View>
  );
}
