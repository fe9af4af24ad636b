import { Field, type InputProps } from './Field';
import { MomentPicker } from './MomentPicker';

type Props = InputProps<string> & { min?: string; max?: string };

/** A calendar day as 'YYYY-MM-DD', or '' for none. */
export function DateField({ label, value, onChange, hint, error, min, max, className }: Props) {
  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <MomentPicker mode="date" {...{ label, value, onChange, error, min, max }} />
    </Field>
  );
}
