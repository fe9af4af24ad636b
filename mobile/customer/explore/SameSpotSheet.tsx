import type { Channel } from '@pipfold/domain/channels/model';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ChannelLogo } from '@/components/ChannelLogo';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';

type Props = { shops: Channel[]; onClose: () => void };

/** Lists the shops that share a spot on the map. It is open while there are any. */
export function SameSpotSheet({ shops, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet open={shops.length > 0} onClose={onClose} title={t('explore.map.sameSpot')}>
      <RowGroup>
        {shops.map((shop) => (
          <ListRow
            key={shop.id}
            leading={<ChannelLogo channel={shop} />}
            title={shop.name}
            subtitle={shop.offers[0]?.title ?? t(`common.category.${shop.category}`)}
            onPress={() => {
              onClose();
              router.push(`/channel/${shop.id}`);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
