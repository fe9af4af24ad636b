import { copyStateAt } from '@pipfold/domain/coupons/copies';
import type { CouponInstance } from '@pipfold/domain/coupons/model';
import { dayOf, daysBetween } from '@pipfold/domain/time';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { CouponTicket } from '@/components/CouponTicket';
import { Badge } from '@/components/ui/Badge';
import { useNow } from '@/lib/data/useNow';
import { formatDate } from '@/lib/format/dates';
import { formatLastDay } from '@/lib/format/validityText';
import { useSeat } from '../wallet/useSeat';
import { TicketSkeleton } from './TicketSkeleton';

type Props = { copy: CouponInstance };

/** A collected coupon in a list. It opens its redeem code, or what became of it. */
export function HeldTicket({ copy }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  const seat = useSeat(copy.channelId).data;
  if (!seat) return <TicketSkeleton />;

  const state = copyStateAt(copy, now);
  const isActive = state === 'active';
  const date = copy.usedAt ? formatDate(copy.usedAt, copy.timeZone) : formatLastDay(copy);
  const daysLeft = daysBetween(dayOf(now, copy.timeZone), dayOf(copy.validTo - 1, copy.timeZone));

  return (
    <CouponTicket
      coupon={copy}
      channel={seat.channel}
      note={t(isActive ? 'coupons.ticket.until' : `coupons.ticket.${state}`, { date })}
      spent={!isActive}
      onPress={() => router.push(`/coupon/${copy.id}`)}
    >
      {isActive && seat.status === 'left' && <Badge label={t('coupons.ticket.frozen')} />}
      {isActive && daysLeft <= 1 && (
        <Badge
          tone="warning"
          icon={Clock}
          label={t(daysLeft === 0 ? 'coupons.ticket.endsToday' : 'coupons.ticket.endsTomorrow')}
        />
      )}
    </CouponTicket>
  );
}
