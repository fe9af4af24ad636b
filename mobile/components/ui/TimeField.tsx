import { Field, type InputProps } from './Field';
import { MomentPicker } from './MomentPicker';

/** A time of day as 'HH:mm'. */
export function TimeField({ label, value, onChange, hint, error, className }: InputProps<string>) {
  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <MomentPicker mode="time" {...{ label, value, onChange, error }} />
    </Field>
  );
}
