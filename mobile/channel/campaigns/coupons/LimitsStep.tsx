import { COUPON_LIMITS } from '@pipfold/domain/coupons/model';
import { useTranslation } from 'react-i18next';
import { useChannelToday } from '@/channel/useChannelToday';
import { DateField } from '@/components/ui/DateField';
import { FormField } from '@/components/ui/FormField';
import { Grid } from '@/components/ui/Grid';
import { OptionalNumber } from '@/components/ui/OptionalNumber';
import { Stepper } from '@/components/ui/Stepper';
import type { StepProps } from '../kindUi';

const USUAL_QUANTITY = 50;

/** The coupon editor's second step: when it works and how many there are. */
export function LimitsStep({ form: { control } }: StepProps<'coupon'>) {
  const { t } = useTranslation();
  const today = useChannelToday();

  return (
    <>
      <Grid minItemWidth={160} maxColumns={2}>
        <FormField control={control} name="startDay">
          {(field) => (
            <DateField
              {...field}
              label={t('coupons.editor.firstDay')}
              hint={field.value > today ? undefined : t('coupons.editor.firstDayHint')}
              min={today}
              value={field.value || today}
              onChange={(day) => field.onChange(day === today ? '' : day)}
            />
          )}
        </FormField>
        <FormField control={control} name="endDay">
          {(field) => (
            <DateField
              {...field}
              label={t('coupons.editor.lastDay')}
              hint={t('coupons.editor.lastDayHint')}
              min={today}
            />
          )}
        </FormField>
      </Grid>
      <FormField control={control} name="totalQty">
        {(field) => (
          <OptionalNumber
            {...field}
            toggle={{
              title: t('coupons.editor.limited'),
              subtitle: t('coupons.editor.limitedHint'),
            }}
            label={t('coupons.editor.totalQty')}
            suggested={USUAL_QUANTITY}
            min={1}
            max={COUPON_LIMITS.totalQty}
          />
        )}
      </FormField>
      <FormField control={control} name="perMemberLimit">
        {(field) => (
          <Stepper
            {...field}
            label={t('coupons.editor.perMember')}
            hint={t('coupons.editor.perMemberHint')}
            min={1}
            max={COUPON_LIMITS.perMember}
          />
        )}
      </FormField>
    </>
  );
}
