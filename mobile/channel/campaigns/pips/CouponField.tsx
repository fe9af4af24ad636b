import { router } from 'expo-router';
import TicketPlus from 'lucide-react-native/icons/ticket-plus';
import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { editorHref } from '../hrefs';
import type { StepProps } from '../kindUi';
import { AttachedTicket } from './AttachedTicket';
import { CouponSheet } from './CouponSheet';
import { useAttachableCoupons } from './queries';

/** Attaches one of the channel's coupons to a pip, or a new one made on the spot. */
export function CouponField({ form: { control, getValues, setValue } }: StepProps<'pip'>) {
  const { t } = useTranslation();
  const couponId = useWatch({ control, name: 'couponId' });
  const coupons = useAttachableCoupons();
  const [choosing, setChoosing] = useState(false);
  const beingMade = useRef<string>(null);

  useEffect(() => {
    if (!coupons.data?.some(({ id }) => id === beingMade.current)) return;
    setValue('couponId', beingMade.current);
    beingMade.current = null;
  }, [coupons.data, setValue]);

  function attach(id: string | null) {
    setChoosing(false);
    setValue('couponId', id);
    setValue('onlyCouponAudience', false);
  }

  function makeCoupon() {
    const id = uuid.v4();
    const audience = JSON.stringify(getValues('audience'));
    beingMade.current = id;
    setChoosing(false);
    router.push(editorHref('coupon', { id, audience, then: 'back' }));
  }

  return (
    <Field label={t('pips.coupon.label')}>
      {couponId ? (
        <>
          <AttachedTicket couponId={couponId} />
          <Button
            label={t('pips.coupon.detach')}
            variant="ghost"
            size="sm"
            className="self-end"
            onPress={() => attach(null)}
          />
        </>
      ) : (
        <RowGroup>
          <ListRow
            leading={<IconDisc icon={TicketPlus} size={44} />}
            title={t('pips.coupon.attach')}
            subtitle={t('pips.coupon.attachHint')}
            tone="accent"
            onPress={() => setChoosing(true)}
          />
        </RowGroup>
      )}
      <CouponSheet
        open={choosing}
        onClose={() => setChoosing(false)}
        coupons={coupons}
        onChoose={attach}
        onCreate={makeCoupon}
      />
    </Field>
  );
}
