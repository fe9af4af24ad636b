import { Field } from './Field';
import type { SliderProps } from './Slider';

/** A number picked by dragging or with the arrow keys. */
export function Slider({ label, value, onChange, hint, min, max, step, valueText }: SliderProps) {
  return (
    <Field label={label} hint={hint} aside={valueText}>
      <input
        type="range"
        aria-label={label}
        aria-valuetext={valueText}
        value={value}
        min={min}
        max={max}
        step={step}
        onChange={(event) => onChange(event.target.valueAsNumber)}
        className="h-11 w-full cursor-pointer accent-accent"
      />
    </Field>
  );
}
