import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Field } from './Field';

type Props = { label: string; hint?: string; error?: string; children: ReactNode };

/** A labelled set of `OptionRow`s, of which one is chosen. */
export function OptionGroup({ children, ...field }: Props) {
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} className="gap-2">
        {children}
      </View>
    </Field>
  );
}
