import { clsx } from 'clsx';
import { useState, type Ref } from 'react';
import { View, type TextInput, type TextInputProps } from 'react-native';
import { formatNumber } from '@/lib/format/numbers';
import { useColors } from '@/lib/theme/useColors';
import { BareInput } from './BareInput';
import { Field, type InputProps } from './Field';
import { INPUT_TEXT, inputBox } from './inputStyles';
import { Text } from './Text';

export type TextFieldProps = InputProps<string> &
  Omit<TextInputProps, 'value' | 'onChange' | 'onChangeText'> & {
    /** Shows how much of `maxLength` is used. */
    counter?: boolean;
    suffix?: string;
    ref?: Ref<TextInput>;
  };

/** A labelled text input with its hint, error and count. */
export function TextField({
  label,
  value,
  onChange,
  hint,
  error,
  counter,
  suffix,
  className,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const count =
    counter && input.maxLength
      ? `${formatNumber(value.length)}/${formatNumber(input.maxLength)}`
      : undefined;

  return (
    <Field label={label} hint={hint} error={error} aside={count} className={className}>
      <View
        className={clsx(
          'flex-row items-center',
          inputBox({ focused, error }),
          input.editable === false && 'opacity-60',
        )}
      >
        <BareInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value}
          onChangeText={onChange}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={clsx(
            INPUT_TEXT,
            'flex-1 px-3.5 py-3',
            input.multiline && 'min-h-28 leading-6',
          )}
          {...input}
        />
        {suffix ? (
          <Text tone="muted" className="pe-3.5">
            {suffix}
          </Text>
        ) : null}
      </View>
    </Field>
  );
}
