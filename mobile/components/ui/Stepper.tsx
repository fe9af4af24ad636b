import { clsx } from 'clsx';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BareInput } from './BareInput';
import { Field, type InputProps } from './Field';
import { IconButton } from './IconButton';
import { INPUT_TEXT, inputBox } from './inputStyles';
import { useTextScale } from './useTextScale';

const NUMBER_WIDTH = 80;

type Props = InputProps<number> & { min: number; max: number; step?: number };

/** A whole number within limits, typed or stepped. */
export function Stepper({
  value,
  onChange,
  min,
  max,
  step = 1,
  label,
  hint,
  error,
  className,
}: Props) {
  const { t } = useTranslation();
  const textScale = useTextScale();
  // On the way to "12" the text is "1", which may be out of range, so it is kept apart.
  const [typed, setTyped] = useState<string | null>(null);
  const change = (next: number) => onChange(Math.min(max, Math.max(min, next)));
  const isOutOfRange = Boolean(typed) && Number(typed) !== value;

  const stepBy = (amount: number) => {
    setTyped(null);
    change(value + amount);
  };
  const type = (text: string) => {
    setTyped(text);
    if (/^\d+$/.test(text.trim())) change(Number(text));
  };

  return (
    <Field
      label={label}
      hint={isOutOfRange ? t('common.invalid.range', { min, max }) : hint}
      error={error}
      className={className}
    >
      <View
        className={clsx(
          'flex-row items-center self-start px-0.5',
          inputBox({ focused: typed !== null, error }),
        )}
      >
        <IconButton
          icon={Minus}
          variant="plain"
          label={t('common.decrease')}
          disabled={value <= min}
          onPress={() => stepBy(-step)}
        />
        <BareInput
          aria-label={label}
          inputMode="numeric"
          selectTextOnFocus
          value={typed ?? String(value)}
          onChangeText={type}
          onFocus={() => setTyped(String(value))}
          onBlur={() => setTyped(null)}
          className={clsx(INPUT_TEXT, 'py-3')}
          style={{ width: NUMBER_WIDTH * textScale, textAlign: 'center' }}
        />
        <IconButton
          icon={Plus}
          variant="plain"
          label={t('common.increase')}
          disabled={value >= max}
          onPress={() => stepBy(step)}
        />
      </View>
    </Field>
  );
}
