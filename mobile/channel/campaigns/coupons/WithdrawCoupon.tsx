import type { Campaign } from '@pipfold/domain/campaigns/model';
import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useConfirmedOperation } from '@/lib/api/useConfirmedOperation';
import { useRunningCoupon } from './useRunningCoupon';

type Props = { campaign: Campaign<'coupon'> };

/** Voids a coupon's unused copies, after asking. Ending it early would leave them working. */
export function WithdrawCoupon({ campaign: { channelId, id: couponId } }: Props) {
  const { t } = useTranslation();
  const coupon = useRunningCoupon(couponId);
  const withdraw = useConfirmedOperation('coupons.withdraw', { channelId, couponId });
  if (!coupon || coupon.withdrawn) return null;

  return (
    <>
      <RowGroup>
        <ListRow
          icon={Ban}
          tone="danger"
          title={t('coupons.withdraw.action')}
          subtitle={t('coupons.withdraw.hint')}
          onPress={withdraw.ask}
        />
      </RowGroup>
      <ConfirmSheet
        {...withdraw.sheet}
        destructive
        icon={Ban}
        title={t('coupons.withdraw.title')}
        message={t('coupons.withdraw.message')}
        confirmLabel={t('coupons.withdraw.action')}
      />
    </>
  );
}
