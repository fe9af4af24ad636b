import type { profileForm } from '@pipfold/domain/account/operations';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { z } from 'zod';
import { FormField } from '@/components/ui/FormField';
import { FormTextField } from '@/components/ui/FormTextField';
import { BirthMonthField } from './BirthMonthField';

type Props = {
  control: Control<z.input<typeof profileForm>, unknown, z.output<typeof profileForm>>;
};

/** Name, phone and birth month, each saying who gets to see it. */
export function ProfileFields({ control }: Props) {
  const { t } = useTranslation();
  return (
    <View className="gap-5">
      <FormTextField
        control={control}
        name="displayName"
        label={t('account.fields.name')}
        hint={t('account.fields.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('account.fields.phone')}
        hint={t('account.fields.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
      />
      <FormField control={control} name="birthMonth">
        {({ value, onChange }) => <BirthMonthField value={value ?? null} onChange={onChange} />}
      </FormField>
    </View>
  );
}
