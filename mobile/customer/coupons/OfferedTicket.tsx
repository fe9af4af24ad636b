import { collectRefusal, type Collector } from '@pipfold/domain/coupons/collecting';
import type { Coupon } from '@pipfold/domain/coupons/model';
import { isRefusal } from '@pipfold/domain/refusals';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import type { ChannelLook } from '@/components/ChannelLogo';
import { CouponTicket } from '@/components/CouponTicket';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { errorText } from '@/lib/api/errorText';
import { useOperation } from '@/lib/api/useOperation';
import { useNow } from '@/lib/data/useNow';
import { validityText } from '@/lib/format/validityText';
import { haptic } from '@/lib/platform/haptics';

type Props = { coupon: Coupon; channel: ChannelLook; collector: Collector; pipId?: string };

/** A coupon on offer, with Collect or the reason why it cannot be collected. */
export function OfferedTicket({ coupon, channel, collector, pipId }: Props) {
  const { t } = useTranslation();
  const refusal = collectRefusal(coupon, collector, useNow());
  const collect = useOperation('collectCoupon', {
    onSuccess() {
      haptic('success');
      toast(t('coupons.collect.done'), { tone: 'success' });
    },
  });
  const barrier = refusal ?? (isRefusal(collect.error, 'fullyClaimed') ? collect.error : null);

  return (
    <CouponTicket
      coupon={coupon}
      channel={channel}
      note={barrier ? undefined : validityText(coupon)}
      spent={Boolean(barrier)}
    >
      {barrier ? (
        <Text variant="label" role={collect.error ? 'alert' : undefined}>
          {errorText(barrier)}
        </Text>
      ) : (
        <>
          {coupon.terms ? (
            <Text variant="caption" tone="muted">
              {coupon.terms}
            </Text>
          ) : null}
          {collect.error && (
            <Text variant="small" tone="danger" role="alert">
              {errorText(collect.error)}
            </Text>
          )}
          <Button
            size="sm"
            icon={Plus}
            label={t('coupons.collect.action')}
            aria-label={t('coupons.collect.named', { title: coupon.title })}
            loading={collect.isPending}
            onPress={() => collect.mutate({ couponId: coupon.id, pipId })}
          />
          {!collector.isMember && (
            <Text variant="caption" tone="muted">
              {t('coupons.collect.joins', { channel: channel.name })}
            </Text>
          )}
        </>
      )}
    </CouponTicket>
  );
}
