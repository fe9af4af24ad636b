import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { issueText } from './issueText';

/** A form checked by a schema: on submit at first, then as the person corrects it. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
) {
  return useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: issueText }),
    defaultValues,
  });
}
