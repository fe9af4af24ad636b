import { collectRefusal } from '@pipfold/domain/coupons/collecting';
import { copyStateAt } from '@pipfold/domain/coupons/copies';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { useNow } from '@/lib/data/useNow';
import { HeldTicket } from './HeldTicket';
import { OfferedTicket } from './OfferedTicket';
import { useCouponOffer } from './queries';
import { TicketSkeleton } from './TicketSkeleton';

type Props = { couponId: string; pipId: string };

/** The coupon attached to a pip: the copies in hand, and Collect while there is more to have. */
export function CollectableCoupon({ couponId, pipId }: Props) {
  const { t } = useTranslation();
  const now = useNow();

  return (
    <QueryView
      query={useCouponOffer(couponId)}
      skeleton={<TicketSkeleton />}
      empty={<Notice tone="neutral" message={t('coupons.collect.unavailable')} />}
    >
      {({ copies, ...offer }) => {
        const held = copies.filter((copy) => copyStateAt(copy, now) === 'active');
        const showsOffer = held.length === 0 || !collectRefusal(offer.coupon, offer.collector, now);
        return (
          <View className="gap-3">
            {held.map((copy) => (
              <HeldTicket key={copy.id} copy={copy} />
            ))}
            {showsOffer && <OfferedTicket {...offer} pipId={pipId} />}
          </View>
        );
      }}
    </QueryView>
  );
}
