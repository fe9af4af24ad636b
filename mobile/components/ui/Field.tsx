import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/lib/platform/useAnnouncement';
import { Text } from './Text';

/** What every input takes, so that one form binding fits them all. */
export type InputProps<T> = {
  label: string;
  value: T;
  onChange: (value: T) => void;
  hint?: string;
  error?: string;
  className?: string;
};

type Props = Omit<InputProps<unknown>, 'value' | 'onChange'> & {
  /** A short note at the far end of the label, such as a count. */
  aside?: string;
  children: ReactNode;
};

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, error, aside, children, className }: Props) {
  useAnnouncement(error);
  return (
    <View className={clsx('gap-1.5', className)}>
      <View className="flex-row items-end justify-between gap-3">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        {aside ? (
          <Text variant="small" tone="muted">
            {aside}
          </Text>
        ) : null}
      </View>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="small" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
