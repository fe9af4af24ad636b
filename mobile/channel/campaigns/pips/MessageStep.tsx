import { PIP_LIMITS } from '@pipfold/domain/pips/model';
import { useTranslation } from 'react-i18next';
import { ImageField } from '@/components/ImageField';
import { FormField } from '@/components/ui/FormField';
import { FormTextField } from '@/components/ui/FormTextField';
import { useOffice } from '@/lib/session/useOffice';
import type { StepProps } from '../kindUi';
import { CouponField } from './CouponField';

/** What a pip says, shows and gives. */
export function MessageStep({ form }: StepProps<'pip'>) {
  const { t } = useTranslation();
  const { channel } = useOffice();
  return (
    <>
      <FormTextField
        control={form.control}
        name="title"
        label={t('pips.editor.title')}
        placeholder={t('pips.editor.titleExample')}
        maxLength={PIP_LIMITS.title}
        counter
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('body')}
      />
      <FormTextField
        control={form.control}
        name="body"
        label={t('pips.editor.body')}
        placeholder={t('pips.editor.bodyExample')}
        maxLength={PIP_LIMITS.body}
        counter
        multiline
      />
      <FormField control={form.control} name="imageUrl">
        {({ value, onChange }) => (
          <ImageField
            label={t('pips.editor.image')}
            channelId={channel.id}
            shape="wide"
            value={value}
            onChange={onChange}
          />
        )}
      </FormField>
      <CouponField form={form} />
    </>
  );
}
