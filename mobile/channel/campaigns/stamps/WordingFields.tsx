import { STAMP_LIMITS } from '@pipfold/domain/stamps/model';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/ui/FormTextField';
import type { StepProps } from '../kindUi';

/** What a stamp card is called and what it earns. */
export function WordingFields({ form: { control } }: StepProps<'stampCard'>) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('stamps.title')}
        placeholder={t('stamps.titleExample')}
        maxLength={STAMP_LIMITS.titleLength}
        counter
      />
      <FormTextField
        control={control}
        name="reward"
        label={t('stamps.reward')}
        placeholder={t('stamps.rewardExample')}
        hint={t('stamps.rewardHint')}
        maxLength={STAMP_LIMITS.rewardLength}
        counter
      />
    </>
  );
}
