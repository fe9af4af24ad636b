import type { NearbyChannel } from '@pipfold/domain/channels/nearby';
import { clsx } from 'clsx';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { ChannelLogo } from '@/components/ChannelLogo';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatDistance } from '@/lib/format/numbers';

const MOST_OFFERS = 3;

type Props = {
  shop: NearbyChannel;
  /** Keeps to one line for each thing and one offer, to fit under the map. */
  compact?: boolean;
};

/** A shop that a search found, with its distance and live offers. It opens the shop's page. */
export function ShopCard({ shop, compact }: Props) {
  const { t } = useTranslation();
  const shown = shop.offers.slice(0, compact ? 1 : MOST_OFFERS);
  const others = shop.offers.length - shown.length;
  const lines = compact ? 1 : 2;

  return (
    <Pressable
      role="link"
      onPress={() => router.push(`/channel/${shop.id}`)}
      className={clsx(
        'justify-center gap-2 rounded-panel border border-line bg-surface p-[12px] hover:border-outline active:opacity-70',
        compact && 'w-[280px]',
      )}
    >
      <View className="flex-row items-center gap-[12px]">
        <ChannelLogo channel={shop} size={44} />
        <View className="flex-1">
          <Text variant="heading" numberOfLines={lines}>
            {shop.name}
          </Text>
          <Text variant="small" tone="muted" numberOfLines={1}>
            <Text variant="label">{formatDistance(shop.distanceKm)}</Text>
            {['', t(`common.category.${shop.category}`), shop.address || shop.area].join(' · ')}
          </Text>
        </View>
      </View>
      {shown.map((offer, index) => (
        <View
          key={offer.pipId}
          className="flex-row items-center gap-2 rounded-input bg-accent-tint px-2.5 py-1.5"
        >
          <Icon icon={Megaphone} size={16} tone="accent" strokeWidth={1.75} />
          <Text variant="label" tone="accent" numberOfLines={lines} className="flex-1">
            {offer.title}
          </Text>
          {others > 0 && index === shown.length - 1 && (
            <Text variant="caption" weight="medium" tone="accent">
              {t('explore.moreOffers', { count: others })}
            </Text>
          )}
        </View>
      ))}
    </Pressable>
  );
}
