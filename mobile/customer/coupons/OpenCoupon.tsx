import { copyStateAt } from '@pipfold/domain/coupons/copies';
import type { CouponInstance } from '@pipfold/domain/coupons/model';
import type { Membership } from '@pipfold/domain/members/model';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { Pop } from '@/components/ui/Pop';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/lib/data/useNow';
import { formatDateTime } from '@/lib/format/dates';
import { formatLastDay } from '@/lib/format/validityText';
import { haptic } from '@/lib/platform/haptics';
import { CouponPass } from './CouponPass';
import { PassMessage } from './PassMessage';
import { RedeemCode } from './RedeemCode';

type Props = { copy: CouponInstance; seat: Membership };

const OUTCOMES = {
  used: { icon: Check, tone: 'success' },
  expired: { icon: Hourglass },
  withdrawn: { icon: Ban },
} as const;

/** A held coupon with its code, which gives way to a success message the moment it is redeemed. */
export function OpenCoupon({ copy, seat }: Props) {
  const { t } = useTranslation();
  const state = copyStateAt(copy, useNow());
  const isUsed = state === 'used';

  const wasUsed = useRef(isUsed);
  useEffect(() => {
    if (isUsed && !wasUsed.current) haptic('success');
    wasUsed.current = isUsed;
  }, [isUsed]);

  return (
    <View className="w-full max-w-[420px] gap-6 self-center">
      <CouponPass copy={copy} channel={seat.channel}>
        <Pop value={Number(isUsed)}>
          {state !== 'active' && (
            <PassMessage
              {...OUTCOMES[state]}
              title={t(`coupons.redeem.${state}`)}
              message={t(`coupons.redeem.${state}Hint`, {
                date: copy.usedAt
                  ? formatDateTime(copy.usedAt, copy.timeZone)
                  : formatLastDay(copy),
              })}
              action={{ label: t('common.done'), onPress: () => router.dismissTo('/coupons') }}
            />
          )}
          {state === 'active' && seat.status === 'active' && <RedeemCode instanceId={copy.id} />}
          {state === 'active' && seat.status === 'left' && (
            <PassMessage
              icon={Snowflake}
              tone="info"
              title={t('coupons.ticket.frozen')}
              message={t('coupons.redeem.frozenHint')}
              action={{
                label: t('coupons.redeem.openShop'),
                onPress: () => router.push(`/channel/${copy.channelId}`),
              }}
            />
          )}
        </Pop>
      </CouponPass>
      {copy.sealed && state === 'active' && <Notice message={t('coupons.redeem.birthday')} />}
      {copy.terms ? (
        <Section title={t('coupons.redeem.terms')}>
          <Text variant="small" tone="muted">
            {copy.terms}
          </Text>
        </Section>
      ) : null}
    </View>
  );
}
