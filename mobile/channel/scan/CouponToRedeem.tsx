import type { ScannedCoupon } from '@pipfold/domain/counter/model';
import Check from 'lucide-react-native/icons/check';
import TicketCheck from 'lucide-react-native/icons/ticket-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CouponTicket } from '@/components/CouponTicket';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/lib/format/dates';
import { useOffice } from '@/lib/session/useOffice';
import type { TillEvent } from './till';
import { useTillOperation } from './useTillOperation';

type Props = { coupon: ScannedCoupon; redeemed: boolean; report: (event: TillEvent) => void };

/** A scanned coupon's summary, over its Redeem button. */
export function CouponToRedeem({ coupon, redeemed, report }: Props) {
  const { t } = useTranslation();
  const { channel } = useOffice();
  const { instanceId, nonce, title, terms, validTo } = coupon;
  const redeem = useTillOperation('redeem', report, (served) => ({
    kind: 'redeemed',
    served,
    title,
  }));

  return (
    <View className="gap-3">
      <CouponTicket
        coupon={coupon}
        channel={channel}
        note={t('coupons.ticket.until', { date: formatDate(validTo - 1, channel.timeZone) })}
      >
        {terms ? <Text variant="small">{terms}</Text> : null}
      </CouponTicket>
      <Button
        size="lg"
        variant={redeemed ? 'secondary' : 'primary'}
        icon={redeemed ? Check : TicketCheck}
        label={t(redeemed ? 'scan.coupon.used' : 'scan.coupon.redeem')}
        disabled={redeemed}
        loading={redeem.isPending}
        onPress={() => redeem.mutate({ channelId: channel.id, instanceId, nonce })}
      />
    </View>
  );
}
