import { CATEGORIES } from '@pipfold/domain/channels/model';
import { obstacleToAttaching } from '@pipfold/domain/pips/attachment';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AudiencePicker } from '@/channel/audiences/AudiencePicker';
import { categoryIcons } from '@/components/categoryIcons';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Field } from '@/components/ui/Field';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { kindIcons } from '../kindIcons';
import type { StepProps } from '../kindUi';
import { couponFixFor } from './couponFixFor';
import { MeasureRow } from './MeasureRow';
import { useAttachableCoupons } from './queries';
import { WindowFields } from './WindowFields';

/** Who is told of a pip, who else may see it, and when. */
export function DeliveryStep({ form }: StepProps<'pip'>) {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const [audience, isPublic, category, couponId, onlyCouponAudience] = useWatch({
    control,
    name: ['audience', 'isPublic', 'category', 'couponId', 'onlyCouponAudience'],
  });
  const coupon = useAttachableCoupons().data?.find(({ id }) => id === couponId);
  const obstacle =
    coupon && obstacleToAttaching(coupon, { audience, isPublic, onlyCouponAudience });

  function setPublic(value: boolean) {
    setValue('isPublic', value);
    if (value) setValue('measured', false);
  }

  return (
    <>
      <FormField control={control} name="audience">
        {({ value, onChange, error }) => <AudiencePicker {...{ value, onChange, error }} />}
      </FormField>
      <RowGroup>
        {coupon?.visibility === 'granted' && (
          <SwitchRow
            icon={kindIcons.coupon}
            title={t('pips.coupon.onlyAble')}
            subtitle={t('pips.coupon.onlyAbleHint')}
            value={onlyCouponAudience}
            onChange={(value) => setValue('onlyCouponAudience', value)}
          />
        )}
        <SwitchRow
          icon={MapPin}
          title={t('pips.editor.public')}
          subtitle={t('pips.editor.publicHint')}
          value={isPublic}
          onChange={setPublic}
        />
        <MeasureRow form={form} />
      </RowGroup>
      {obstacle && (
        <Notice
          tone="warning"
          message={t(`refusals.${obstacle}`)}
          action={couponFixFor(obstacle, form)}
        />
      )}
      <WindowFields form={form} />
      <Field label={t('pips.editor.category')}>
        <ChipRow wrap>
          {CATEGORIES.map((each) => (
            <Chip
              key={each}
              icon={categoryIcons[each]}
              label={t(`common.category.${each}`)}
              selected={each === category}
              onPress={() => setValue('category', each)}
            />
          ))}
        </ChipRow>
      </Field>
    </>
  );
}
