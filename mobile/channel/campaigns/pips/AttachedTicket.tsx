import { useTranslation } from 'react-i18next';
import { CouponTicket } from '@/components/CouponTicket';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Skeleton } from '@/components/ui/Skeleton';
import { validityText } from '@/lib/format/validityText';
import { useOffice } from '@/lib/session/useOffice';
import { useCoupon } from './queries';

type Props = { couponId: string };

/** A pip's coupon, as its readers will see it. */
export function AttachedTicket({ couponId }: Props) {
  const { t } = useTranslation();
  const { channel } = useOffice();
  return (
    <QueryView
      query={useCoupon(couponId)}
      skeleton={<Skeleton className="h-[104px]" />}
      empty={<Notice tone="neutral" message={t('refusals.couponUnavailable')} />}
    >
      {(coupon) => <CouponTicket coupon={coupon} channel={channel} note={validityText(coupon)} />}
    </QueryView>
  );
}
