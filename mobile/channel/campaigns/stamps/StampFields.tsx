import { STAMP_LIMITS } from '@pipfold/domain/stamps/model';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/ui/FormField';
import { OptionalNumber } from '@/components/ui/OptionalNumber';
import { Stepper } from '@/components/ui/Stepper';
import type { StepProps } from '../kindUi';
import { StampIconPicker } from './StampIconPicker';

const SUGGESTED_EXPIRY_DAYS = 90;

/** How many stamps a card takes, how they look and how long they last. */
export function StampFields({ form: { control } }: StepProps<'stampCard'>) {
  const { t } = useTranslation();
  return (
    <>
      <FormField control={control} name="stampsRequired">
        {(field) => (
          <Stepper
            {...field}
            label={t('stamps.required')}
            hint={t('stamps.requiredHint')}
            min={STAMP_LIMITS.fewestStamps}
            max={STAMP_LIMITS.mostStamps}
          />
        )}
      </FormField>
      <FormField control={control} name="icon">
        {(field) => <StampIconPicker {...field} />}
      </FormField>
      <FormField control={control} name="expiryDays">
        {(field) => (
          <OptionalNumber
            {...field}
            toggle={{
              icon: Hourglass,
              title: t('stamps.expires'),
              subtitle: t('stamps.expiresHint'),
            }}
            label={t('stamps.expiryDays')}
            suggested={SUGGESTED_EXPIRY_DAYS}
            min={1}
            max={STAMP_LIMITS.expiryDays}
          />
        )}
      </FormField>
    </>
  );
}
