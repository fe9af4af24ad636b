import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useDoc } from '@/lib/data/useDoc';
import { HeldTicket } from './HeldTicket';
import { OfferedTicket } from './OfferedTicket';
import { useCouponsOnOffer } from './queries';
import { useHeldCoupons } from './useHeldCoupons';

type Props = { channelId: string };

/** One channel's coupons: those the user holds, then those ready to collect. */
export function ChannelCoupons({ channelId }: Props) {
  const { t } = useTranslation();
  const channel = useDoc('channels', channelId).data;
  const held = useHeldCoupons().data?.filter((copy) => copy.channelId === channelId) ?? [];
  const { offers, error, refetch } = useCouponsOnOffer(channelId);

  return (
    <>
      {held.length > 0 && (
        <Section title={t('coupons.channel.held')}>
          {held.map((copy) => (
            <HeldTicket key={copy.id} copy={copy} />
          ))}
        </Section>
      )}
      {channel && offers.length > 0 && (
        <Section title={t('coupons.channel.offered')}>
          {offers.map((offer) => (
            <OfferedTicket key={offer.coupon.id} {...offer} channel={channel} />
          ))}
        </Section>
      )}
      {error && (
        <Notice
          tone="warning"
          message={t('coupons.channel.failed')}
          action={{ label: t('common.retry'), onPress: () => void refetch() }}
        />
      )}
    </>
  );
}
