import { FormProvider } from 'react-hook-form';
import type { StepProps } from '../kindUi';
import { WordingFields } from './WordingFields';

/** The coupon editor's first step: what it gives. */
export function OfferStep({ form }: StepProps<'coupon'>) {
  return (
    <FormProvider {...form}>
      <WordingFields at="" />
    </FormProvider>
  );
}
