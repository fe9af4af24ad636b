import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Choice } from './Choice';
import { Icon } from './Icon';
import { Text } from './Text';

type Props = {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  /** For a row of a table, which already shows what the box selects. */
  hideLabel?: boolean;
};

/** A box to tick. */
export function Checkbox({ label, value, onChange, hideLabel }: Props) {
  return (
    <Choice
      role="checkbox"
      aria-label={label}
      checked={value}
      onPress={() => onChange(!value)}
      className="min-h-11 min-w-11 flex-row items-center justify-center gap-3 active:opacity-60"
    >
      <View
        className={clsx(
          'size-[22px] items-center justify-center rounded-md border',
          value ? 'border-accent bg-accent' : 'border-outline bg-surface',
        )}
      >
        {value && <Icon icon={Check} size={16} tone="on-accent" strokeWidth={2.5} />}
      </View>
      {!hideLabel && <Text className="flex-1">{label}</Text>}
    </Choice>
  );
}
