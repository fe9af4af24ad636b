import { clsx } from 'clsx';
import { View } from 'react-native';
import { TONES, type Tone } from './tones';

type Props = { value: number; label: string; tone?: Tone };

/** A bar filled to `value`, from 0 to 1. */
export function ProgressBar({ value, label, tone = 'accent' }: Props) {
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-line"
    >
      <View
        className={clsx('h-full rounded-full', TONES[tone].solid)}
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}
