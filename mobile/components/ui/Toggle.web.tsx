import { clsx } from 'clsx';
import { View } from 'react-native';
import { Choice } from './Choice';
import type { ToggleProps } from './Toggle';

/** A switch large enough for a thumb, which React Native for Web's own is not. */
export function Toggle({ label, value, onChange, disabled }: ToggleProps) {
  return (
    <Choice
      role="switch"
      aria-label={label}
      checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={clsx(
        '-my-2 h-[44px] justify-center rounded-input',
        disabled ? 'opacity-40' : 'active:opacity-70',
      )}
    >
      <View
        className={clsx(
          'w-[48px] rounded-full p-[3px] motion-safe:transition-colors',
          value ? 'bg-accent' : 'bg-outline',
        )}
      >
        <View
          className={clsx(
            'size-[22px] rounded-full bg-surface motion-safe:transition-transform',
            value && 'translate-x-[20px]',
          )}
        />
      </View>
    </Choice>
  );
}
