import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ShopFilters } from './Filters';
import { NoShops } from './NoShops';
import { useNearbyShops } from './queries';
import { ShopList } from './ShopList';
import { ShopMap } from './ShopMap';
import { ShopStrip } from './ShopStrip';
import type { Looking, Origin } from './useOrigin';

type Props = {
  origin: Origin;
  looking: Looking;
  filters: ShopFilters;
  view: 'map' | 'list' | 'both';
};

/** What a search found: on the map, as a list, or where there is room both. */
export function NearbyResults({ origin, looking, filters, view }: Props) {
  const { t } = useTranslation();
  const reach = { center: origin.center, radiusKm: filters.radiusKm };
  const shops = useNearbyShops(reach, filters.category);

  const title = t(`explore.offersNear.${origin.kind}`, { name: origin.name });
  const empty = <NoShops origin={origin} filters={filters} lookAt={looking.lookAt} />;

  return (
    <View className="flex-1 flex-row">
      {view !== 'map' && (
        <View className={view === 'both' ? 'w-[400px]' : 'flex-1'}>
          <ShopList shops={shops} title={title} empty={empty} />
        </View>
      )}
      {view !== 'list' && (
        <View className="flex-1 gap-2.5 pb-2.5">
          <ShopMap
            shops={shops.data}
            reach={reach}
            looking={looking}
            className={view === 'both' ? 'me-4 flex-1' : 'mx-4 flex-1'}
          />
          {view === 'map' && <ShopStrip shops={shops} empty={empty} />}
        </View>
      )}
    </View>
  );
}
