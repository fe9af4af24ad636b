import NativeSlider from '@react-native-community/slider';
import { useColors } from '@/lib/theme/useColors';
import { Field, type InputProps } from './Field';

export type SliderProps = InputProps<number> & {
  min: number;
  max: number;
  step?: number;
  valueText: string;
};

/** A number picked by dragging. */
export function Slider({
  label,
  value,
  onChange,
  hint,
  min,
  max,
  step = 1,
  valueText,
}: SliderProps) {
  const colors = useColors();
  return (
    <Field label={label} hint={hint} aside={valueText}>
      <NativeSlider
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        value={value}
        onValueChange={onChange}
        minimumValue={min}
        maximumValue={max}
        step={step}
        thumbTintColor={colors.accent}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.outline}
        style={{ height: 44 }}
      />
    </Field>
  );
}
