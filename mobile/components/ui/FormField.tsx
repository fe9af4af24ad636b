import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type RefCallBack,
} from 'react-hook-form';

export type FormBinding<Values extends FieldValues, Name extends FieldPath<Values>, Output> = {
  control: Control<Values, unknown, Output>;
  name: Name;
};

type BoundInput<T> = {
  value: T;
  onChange: (value: T) => void;
  onBlur: () => void;
  error: string | undefined;
  ref: RefCallBack;
};

type Props<Values extends FieldValues, Name extends FieldPath<Values>, Output> = FormBinding<
  Values,
  Name,
  Output
> & {
  children: (field: BoundInput<FieldPathValue<Values, Name>>) => ReactNode;
};

/** Binds any input to a field of a form. */
export function FormField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  children,
}: Props<Values, Name, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { value, onChange, onBlur, ref } = field;
  return children({ value, onChange, onBlur, ref, error: fieldState.error?.message });
}
