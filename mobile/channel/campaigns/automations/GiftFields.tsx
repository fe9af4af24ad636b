import type { AutomationForm } from '@pipfold/domain/automations/form';
import { COUPON_LASTS_DAYS, type AutomationKind } from '@pipfold/domain/automations/model';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/ui/FormField';
import { RowGroup } from '@/components/ui/RowGroup';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useIsWide } from '@/components/ui/useIsWide';
import { WordingFields } from '../coupons/WordingFields';
import { GiftTicket } from './GiftTicket';
import { readyCoupon } from './presets';

type Props = { kind: AutomationKind };

/** An automatic pip's optional coupon. What was typed comes back if it is switched off and on. */
export function GiftFields({ kind }: Props) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { control, getValues, reset } = useFormContext<AutomationForm>();
  const coupon = useWatch({ control, name: 'coupon' });
  const [setAside, putAside] = useState(() => readyCoupon(kind));

  function include(wanted: boolean) {
    if (coupon) putAside(coupon);
    reset({ ...getValues(), coupon: wanted ? setAside : null }, { keepDefaultValues: true });
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={Ticket}
          title={t('automations.form.withCoupon')}
          subtitle={t('automations.form.withCouponHint')}
          value={coupon !== null}
          onChange={include}
        />
      </RowGroup>
      {!isWide && <GiftTicket />}
      {coupon && (
        <>
          <WordingFields at="coupon." />
          <FormField control={control} name="coupon.lastsDays">
            {(field) => (
              <Stepper
                {...field}
                {...COUPON_LASTS_DAYS}
                label={t('automations.form.lastsDays')}
                hint={t('automations.form.lastsDaysHint')}
              />
            )}
          </FormField>
        </>
      )}
    </>
  );
}
