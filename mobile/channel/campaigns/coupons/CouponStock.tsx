import type { Campaign } from '@pipfold/domain/campaigns/model';
import Layers from 'lucide-react-native/icons/layers';
import Wallet from 'lucide-react-native/icons/wallet';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { RESULTS_REFRESH } from '@/channel/reports/queries';
import { Grid } from '@/components/ui/Grid';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Skeleton } from '@/components/ui/Skeleton';
import { StatTile } from '@/components/ui/StatTile';
import { useOperationQuery } from '@/lib/api/useOperationQuery';
import { formatNumber } from '@/lib/format/numbers';
import { useRunningCoupon } from './useRunningCoupon';

type Props = { campaign: Campaign<'coupon'> };

/** Where a running coupon's copies are. */
export function CouponStock({ campaign }: Props) {
  const { t } = useTranslation();
  const coupon = useRunningCoupon(campaign.id);
  const stock = useOperationQuery(
    'coupons.stock',
    coupon?.withdrawn === false ? { channelId: coupon.channelId, couponId: coupon.id } : null,
    { staleTime: 0, refetchInterval: RESULTS_REFRESH },
  );

  const { refetch } = stock;
  const soldOut = coupon?.soldOut && !coupon.withdrawn;
  useEffect(() => {
    if (soldOut) void refetch();
  }, [soldOut, refetch]);

  if (!coupon) return null;
  if (coupon.withdrawn) return <Notice tone="neutral" message={t('coupons.withdraw.done')} />;

  return (
    <QueryView query={stock} skeleton={<Skeleton className="h-24" />}>
      {({ remaining, held }) => (
        <Grid minItemWidth={136} maxColumns={2}>
          <StatTile
            icon={Layers}
            label={t('coupons.stock.remaining')}
            value={
              remaining === null
                ? t('coupons.editor.unlimited')
                : t('common.progress', {
                    done: coupon.soldOut ? 0 : remaining,
                    total: coupon.totalQty,
                  })
            }
          />
          <StatTile icon={Wallet} label={t('coupons.stock.held')} value={formatNumber(held)} />
        </Grid>
      )}
    </QueryView>
  );
}
