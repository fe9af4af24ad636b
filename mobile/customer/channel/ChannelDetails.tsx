import type { Channel } from '@pipfold/domain/channels/model';
import type { Membership } from '@pipfold/domain/members/model';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { CardFace } from '@/components/CardFace';
import { ShopLocation } from '@/components/map/ShopLocation';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { NotificationPrompt } from '@/customer/inbox/NotificationPrompt';
import { formatDistance } from '@/lib/format/numbers';
import { openDirections } from '@/lib/location/openDirections';
import { ChannelOffers } from './ChannelOffers';
import { useDistanceTo } from './useDistanceTo';
import { WhyJoin } from './WhyJoin';

type Props = {
  channel: Channel;
  membership: Membership | undefined;
  /** The kind of link that led here, if one did. */
  via: string | undefined;
};

/** The body of a shop's page. */
export function ChannelDetails({ channel, membership, via }: Props) {
  const { t } = useTranslation();
  const km = useDistanceTo(channel);
  const isOpen = channel.status === 'active';
  const category = t(`common.category.${channel.category}`);
  const caption =
    km === undefined
      ? category
      : t('channel.page.away', { category, distance: formatDistance(km) });

  return (
    <>
      {!isOpen && <Notice tone="warning" message={t('channel.page.suspended')} />}
      {via === 'privatePip' && <Notice message={t('channel.page.privatePip')} />}
      {via === 'invite' && isOpen && !membership && (
        <Notice tone="accent" message={t('channel.page.invited', { name: channel.name })} />
      )}
      <CardFace channel={channel} caption={caption} member={membership}>
        {isOpen && !membership && <WhyJoin channel={channel} />}
      </CardFace>
      {membership && <NotificationPrompt channelName={channel.name} />}
      <ShopLocation
        channel={channel}
        action={
          <Button
            label={t('channel.page.directions')}
            icon={Navigation}
            variant="secondary"
            size="sm"
            onPress={() => void openDirections(channel)}
          />
        }
      />
      {isOpen && (
        <ChannelOffers channelId={channel.id} channel={channel} timeZone={channel.timeZone} />
      )}
    </>
  );
}
