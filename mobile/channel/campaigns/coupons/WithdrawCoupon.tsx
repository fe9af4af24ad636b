import type { Campaign } from '@pipfold/domain/campaigns/model';
import Ban from 'lucide-react-native/icons/ban';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { errorText } from '@/lib/api/errorText';
import { useOperation } from '@/lib/api/useOperation';
import { useRunningCoupon } from './useRunningCoupon';

type Props = { campaign: Campaign<'coupon'> };

/** Voids a coupon's unused copies, after asking. Ending it early would leave them working. */
export function WithdrawCoupon({ campaign: { channelId, id: couponId } }: Props) {
  const { t } = useTranslation();
  const coupon = useRunningCoupon(couponId);
  const [asking, setAsking] = useState(false);
  const withdraw = useOperation('coupons.withdraw', { onSuccess: () => setAsking(false) });
  if (!coupon || coupon.withdrawn) return null;

  return (
    <>
      <RowGroup>
        <ListRow
          icon={Ban}
          tone="danger"
          title={t('coupons.withdraw.action')}
          subtitle={t('coupons.withdraw.hint')}
          onPress={() => setAsking(true)}
        />
      </RowGroup>
      <ConfirmSheet
        destructive
        icon={Ban}
        open={asking}
        onClose={() => setAsking(false)}
        title={t('coupons.withdraw.title')}
        message={t('coupons.withdraw.message')}
        confirmLabel={t('coupons.withdraw.action')}
        onConfirm={() => withdraw.mutate({ channelId, couponId })}
        loading={withdraw.isPending}
        error={withdraw.error ? errorText(withdraw.error) : undefined}
      />
    </>
  );
}
