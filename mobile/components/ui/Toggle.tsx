import { Switch } from 'react-native';
import { fixedColors } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/useColors';

export type ToggleProps = {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

/** The platform's switch in the app's colours. */
export function Toggle({ label, value, onChange, disabled }: ToggleProps) {
  const colors = useColors();
  return (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      hitSlop={8}
      thumbColor={fixedColors.white}
      trackColor={{ true: colors.accent, false: colors.outline }}
    />
  );
}
