import type { CouponInstance } from '@pipfold/domain/coupons/model';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { ChannelLogo, type ChannelLook } from '@/components/ChannelLogo';
import { Text } from '@/components/ui/Text';
import { formatOffer } from '@/lib/format/offers';
import { formatLastDay } from '@/lib/format/validityText';
import { useCardColors, useColors } from '@/lib/theme/useColors';

type Props = { copy: CouponInstance; channel: ChannelLook; children: ReactNode };

const NOTCH = 'absolute top-[-12px] size-[24px] rounded-full border border-line bg-page';

/** A held coupon at full size: the offer above the perforation, `children` below it. */
export function CouponPass({ copy, channel, children }: Props) {
  const { t } = useTranslation();
  const { surface } = useColors();
  const { face, ink: color } = useCardColors(channel.theme);

  return (
    <View className="overflow-hidden">
      <View className="gap-4 rounded-t-sheet p-5 pb-6" style={{ backgroundColor: face }}>
        <View className="flex-row items-center gap-3">
          <ChannelLogo channel={channel} onCard />
          <View className="flex-1">
            <Text variant="heading" numberOfLines={2} style={{ color }}>
              {channel.name}
            </Text>
            <Text variant="caption" style={{ color }}>
              {t('coupons.ticket.until', { date: formatLastDay(copy) })}
            </Text>
          </View>
        </View>
        <View>
          <Text
            variant={copy.offer.kind === 'freeItem' ? 'display' : 'hero'}
            role="heading"
            aria-level={2}
            style={{ color }}
          >
            {formatOffer(copy.offer)}
          </Text>
          <Text style={{ color }}>{copy.title}</Text>
        </View>
      </View>
      <View>
        <View className="min-h-[384px] justify-center rounded-b-sheet border-x border-b border-line bg-surface p-5">
          {children}
        </View>
        <View aria-hidden className="absolute inset-x-0 top-[-3px]">
          <Svg width="100%" height={6}>
            <Line
              x1={0}
              x2="100%"
              y1={3}
              y2={3}
              stroke={surface}
              strokeWidth={5}
              strokeLinecap="round"
              strokeDasharray="0.1 11"
            />
          </Svg>
        </View>
        <View className={NOTCH} style={{ left: -12 }} />
        <View className={NOTCH} style={{ right: -12 }} />
      </View>
    </View>
  );
}
