import { COUPON_LIMITS } from '@pipfold/domain/coupons/model';
import { OFFER_KINDS, type TypedWording } from '@pipfold/domain/coupons/wording';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/ui/Field';
import { FormField } from '@/components/ui/FormField';
import { FormTextField } from '@/components/ui/FormTextField';
import { Segmented } from '@/components/ui/Segmented';
import { useOffice } from '@/lib/session/useOffice';

/** Where in the surrounding form the wording is: at its top, or under `coupon`. */
type Props = { at: '' | 'coupon.' };

/** What a coupon gives and says. It takes its form from a `FormProvider`. */
export function WordingFields({ at }: Props) {
  const { t } = useTranslation();
  const { currency } = useOffice().channel;
  const { control } = useFormContext<TypedWording & { coupon: TypedWording }>();
  const kind = useWatch({ control, name: `${at}offerKind` });
  const inputs = {
    percent: { inputMode: 'numeric', suffix: '%', maxLength: COUPON_LIMITS.number },
    amount: { inputMode: 'decimal', suffix: currency, maxLength: COUPON_LIMITS.number },
    freeItem: { placeholder: t('coupons.editor.itemExample'), maxLength: COUPON_LIMITS.item },
  } as const;

  return (
    <>
      <Field label={t('coupons.editor.kind')}>
        <FormField control={control} name={`${at}offerKind`}>
          {({ value, onChange }) => (
            <Segmented
              label={t('coupons.editor.kind')}
              options={OFFER_KINDS.map((option) => ({
                value: option,
                label: t(`coupons.editor.kinds.${option}`),
              }))}
              value={value}
              onChange={onChange}
            />
          )}
        </FormField>
      </Field>
      <FormTextField
        key={kind}
        control={control}
        name={`${at}${kind}`}
        label={t(`coupons.editor.values.${kind}`)}
        autoCapitalize="none"
        {...inputs[kind]}
      />
      <FormTextField
        control={control}
        name={`${at}title`}
        label={t('coupons.editor.name')}
        placeholder={t('coupons.editor.nameExample')}
        maxLength={COUPON_LIMITS.title}
        counter
      />
      <FormTextField
        control={control}
        name={`${at}terms`}
        label={t('coupons.editor.terms')}
        placeholder={t('coupons.editor.termsExample')}
        maxLength={COUPON_LIMITS.terms}
        counter
        multiline
      />
    </>
  );
}
