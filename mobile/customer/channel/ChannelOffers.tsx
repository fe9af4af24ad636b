import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChannelLook } from '@/components/ChannelLogo';
import { PipCard } from '@/components/PipCard';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { failuresOf } from '@/lib/data/failuresOf';
import { useOnline } from '@/lib/data/useOnline';
import { HeldTicket } from '../coupons/HeldTicket';
import { OfferedTicket } from '../coupons/OfferedTicket';
import { useCouponsOnOffer } from '../coupons/queries';
import { TicketSkeleton } from '../coupons/TicketSkeleton';
import { useHeldCoupons } from '../coupons/useHeldCoupons';
import { useChannelPips } from '../pips/queries';

type Props = { channelId: string; channel: ChannelLook; timeZone: string | undefined };

/** The coupons that the user holds at a shop, and then its coupons and pips, which arrive together. */
export function ChannelOffers({ channelId, channel, timeZone }: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  const held = useHeldCoupons().data?.filter((copy) => copy.channelId === channelId);
  const coupons = useCouponsOnOffer(channelId);
  const pips = useChannelPips(channelId);
  const { error, refetch } = failuresOf([coupons, pips]);
  const isWhole = coupons.data && pips.data;
  const retry = { label: t('common.retry'), onPress: () => void refetch() };

  const section = (title: string, items: ReactNode[] = []) =>
    items.length > 0 && <Section title={title}>{items}</Section>;

  return (
    <>
      {section(
        t('coupons.channel.held'),
        held?.map((copy) => <HeldTicket key={copy.id} copy={copy} />),
      )}
      {online && !isWhole && !error ? (
        <TicketSkeleton />
      ) : (
        <>
          {section(
            t('coupons.channel.offered'),
            coupons.data?.map((offer) => (
              <OfferedTicket key={offer.coupon.id} {...offer} channel={channel} />
            )),
          )}
          {section(
            t('pips.section'),
            pips.data?.map((pip) => <PipCard key={pip.id} pip={pip} timeZone={timeZone} />),
          )}
        </>
      )}
      {!isWhole && !online && <Notice tone="neutral" message={t('channel.page.offersOffline')} />}
      {error && online && (
        <Notice tone="warning" message={t('channel.page.offersFailed')} action={retry} />
      )}
    </>
  );
}
