import type { Offer } from '@pipfold/domain/coupons/model';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { formatOfferValue } from '@/lib/format/offers';
import { useCardColors, useColors } from '@/lib/theme/useColors';
import type { ChannelLook } from './ChannelLogo';
import { TicketSeam } from './TicketSeam';
import { Text } from './ui/Text';

type Props = {
  /** The offer is null while an editor has none that is valid. */
  coupon: { title: string; offer: Offer | null };
  channel: ChannelLook;
  /** A quiet line under the title, such as the last day. */
  note?: string;
  /** Greys a coupon that can no longer be had or used. */
  spent?: boolean;
  /** For a ticket with no button among its children. */
  onPress?: () => void;
  children?: ReactNode;
};

// The stub keeps its width, so a long amount is set smaller.
const figureSize = (figure: string) => Math.max(11, Math.min(30, 128 / figure.length));

/** A coupon: its worth on a stub in the channel's colour, and its wording beside it. */
export function CouponTicket({ coupon, channel, note, spent, onPress, children }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const card = useCardColors(channel.theme);
  const { face, ink } = spent ? { face: colors.line, ink: colors.muted } : card;

  const value = coupon.offer ? formatOfferValue(coupon.offer) : '–';
  const isFree = coupon.offer?.kind === 'freeItem';
  const figure = isFree ? t('coupons.ticket.free') : value;
  const fontSize = figureSize(figure);

  const ticket = (
    <View className="min-h-[104px] flex-row">
      <View
        className="w-[94px] items-center justify-center rounded-l-card py-3 pl-[10px]"
        style={{ backgroundColor: face }}
      >
        <Text
          variant="display"
          allowFontScaling={false}
          className="text-center"
          style={{ color: ink, fontSize, lineHeight: fontSize * 1.2 }}
        >
          {figure}
        </Text>
        <Text
          variant={isFree ? 'caption' : 'overline'}
          weight="medium"
          className="max-w-full text-center"
          style={{ color: ink }}
        >
          {coupon.offer && (isFree ? value : t('coupons.ticket.off'))}
        </Text>
      </View>
      <TicketSeam stubColor={face} />
      <View className="flex-1 justify-center gap-2.5 rounded-r-card border-y border-r border-line bg-surface py-3.5 pl-1.5 pr-4">
        <View className="gap-0.5">
          <Text variant="overline" tone="muted" numberOfLines={1}>
            {channel.name}
          </Text>
          <Text variant="heading" tone={spent ? 'muted' : 'ink'}>
            {coupon.title}
          </Text>
          {note ? (
            <Text variant="small" tone="muted">
              {note}
            </Text>
          ) : null}
        </View>
        {children}
      </View>
    </View>
  );

  if (!onPress) return ticket;
  return (
    <Pressable role="button" onPress={() => onPress()} className="rounded-card active:opacity-70">
      {ticket}
    </Pressable>
  );
}
