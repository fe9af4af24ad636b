import { clsx } from 'clsx';
import { useState, type Ref } from 'react';
import { View, type TextInput } from 'react-native';
import { BareInput } from './BareInput';
import { Field, type InputProps } from './Field';
import { inputBox } from './inputStyles';
import { Text } from './Text';

type Props = InputProps<string> & {
  length?: number;
  onComplete?: (code: string) => void;
  autoFocus?: boolean;
  disabled?: boolean;
  ref?: Ref<TextInput>;
};

/** A box for each digit. One unseen input lies over them, so paste and autofill work. */
export function CodeInput({
  value,
  onChange,
  length = 6,
  onComplete,
  autoFocus,
  disabled,
  ref,
  label,
  hint,
  error,
  className,
}: Props) {
  const [focused, setFocused] = useState(false);
  const current = Math.min(value.length, length - 1);

  const type = (text: string) => {
    const code = text.replace(/\D/g, '').slice(0, length);
    // Ignoring keys, where `editable` would drop the focus, keeps the keyboard up for a second try.
    if (disabled || code === value) return;
    onChange(code);
    if (code.length === length) onComplete?.(code);
  };

  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <View className={clsx(disabled && 'opacity-60')}>
        <View aria-hidden className="flex-row gap-[8px]">
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              className={clsx(
                'h-16 flex-1 items-center justify-center',
                inputBox({ focused: focused && index === current, error }),
              )}
            >
              <Text variant="display" maxFontSizeMultiplier={1.4}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <BareInput
          ref={ref}
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value}
          onChangeText={type}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          autoFocus={autoFocus}
          autoComplete="one-time-code"
          inputMode="numeric"
          caretHidden
          // iOS offers no Paste on a view that is fully transparent.
          className="absolute inset-0 text-[16px] text-transparent opacity-[0.02]"
        />
      </View>
    </Field>
  );
}
