import type { FieldPath, FieldValues } from 'react-hook-form';
import { FormField, type FormBinding } from './FormField';
import { TextField, type TextFieldProps } from './TextField';

type Props<Values extends FieldValues, Output> = FormBinding<Values, FieldPath<Values>, Output> &
  Omit<TextFieldProps, 'value' | 'onChange' | 'error'>;

/** A text input bound to a field of a form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...input
}: Props<Values, Output>) {
  return (
    <FormField control={control} name={name}>
      {(field) => (
        <TextField
          {...input}
          {...field}
          value={field.value ?? ''}
          onChange={field.onChange as TextFieldProps['onChange']}
        />
      )}
    </FormField>
  );
}
