import { clsx } from 'clsx';
import { INPUT_TEXT, inputBox } from './inputStyles';
import type { MomentPickerProps } from './MomentPicker';

// Without a maximum, browsers accept years of six digits.
const LATEST = { date: '9999-12-31', time: undefined };

/** The browser's own input for a day or a time, which speaks the same strings as the app. */
export function MomentPicker({ mode, label, value, onChange, error, min, max }: MomentPickerProps) {
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={Boolean(error)}
      value={value}
      min={min}
      max={max ?? LATEST[mode]}
      onChange={(event) => onChange(event.target.value)}
      className={clsx('w-full px-3.5', INPUT_TEXT, inputBox({ error }))}
    />
  );
}
