import type { NearbyChannel } from '@pipfold/domain/channels/nearby';
import { distanceKm, positionOf, type Circle } from '@pipfold/domain/places/geo';
import { clamp } from 'es-toolkit';
import { router } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Camera } from '@/components/map/camera';
import { MapView } from '@/components/map/MapView';
import type { MapMarker } from '@/components/map/surface';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { groupShops, type ShopGroup } from './groupShops';
import type { NearbyShops } from './queries';
import { SameSpotSheet } from './SameSpotSheet';
import { ShopMarker } from './ShopMarker';
import type { Looking } from './useOrigin';

const FIRST_VIEW = { shops: 12, smallestKm: 3, margin: 1.12 };
// Shops this close, as in a mall, would not come apart at any useful zoom.
const SAME_SPOT_KM = 0.03;
// The share of the view by which the map must move before a new search is offered.
const MOVED_AWAY = 0.2;

const YOU_ARE_HERE = (
  <View className="size-[36px] items-center justify-center">
    <View className="absolute inset-0 rounded-full bg-info opacity-20" />
    <View className="size-[18px] rounded-full border-[3px] border-white bg-info" />
  </View>
);

/** Close enough to tell the first shops apart, or the whole circle when it is empty. */
function firstView({ center, radiusKm }: Circle, shops: NearbyChannel[] | undefined): Circle {
  const distances = shops?.slice(0, FIRST_VIEW.shops).map((shop) => shop.distanceKm) ?? [0];
  const furthest = distances.length > 0 ? Math.max(...distances) : radiusKm;
  return { center, radiusKm: clamp(furthest, FIRST_VIEW.smallestKm, radiusKm) * FIRST_VIEW.margin };
}

type Props = { shops: NearbyShops['data']; reach: Circle; looking: Looking; className: string };

/** The shops that a search found, on a map that can be moved to search elsewhere. */
export function ShopMap({ shops, reach, looking, className }: Props) {
  const { t } = useTranslation();
  const all = shops && [...shops.offers, ...shops.quiet];
  const [sameSpot, setSameSpot] = useState<NearbyChannel[]>([]);
  // A view that the person chose holds until the search changes.
  const [moved, setMoved] = useState<{ to: Circle; during: Circle }>();
  const holds = moved?.during.center === reach.center && moved.during.radiusKm === reach.radiusKm;
  const area = holds ? moved.to : firstView(reach, all);
  const moveTo = (to: Circle) => setMoved({ to, during: reach });

  function searchHere() {
    setMoved({ to: area, during: { ...reach, center: area.center } });
    looking.lookAtSpot(area.center);
  }

  function open(group: ShopGroup<NearbyChannel>) {
    const [first] = group;
    const spreadKm = Math.max(...group.map((shop) => distanceKm(first, shop)));
    if (group.length === 1) router.push(`/channel/${first.id}`);
    else if (spreadKm < SAME_SPOT_KM) setSameSpot(group);
    else moveTo({ center: positionOf(first), radiusKm: spreadKm * 2 });
  }

  function markersFor(camera: Camera) {
    const markers = groupShops(all ?? [], camera).map((group): MapMarker => {
      const [{ id, name, offers }, ...others] = group;
      const label =
        others.length > 0
          ? t('explore.map.group', { name, count: others.length })
          : t('explore.map.shop', { name, count: offers.length });
      const content = <ShopMarker group={group} />;
      return { id, position: group[0], label, content, onPress: () => open(group) };
    });
    if (looking.device) {
      const label = t('explore.map.you');
      markers.push({ id: 'device', position: looking.device, label, content: YOU_ARE_HERE });
    }
    return markers.reverse();
  }

  return (
    <>
      <MapView
        label={t('explore.map.label')}
        area={area}
        onMove={moveTo}
        reach={reach}
        markersFor={markersFor}
        className={className}
        control={
          <IconButton
            icon={LocateFixed}
            label={t('explore.location.use')}
            onPress={() => void looking.lookAtDevice()}
          />
        }
      >
        {distanceKm(area.center, reach.center) > area.radiusKm * MOVED_AWAY && (
          <Button
            label={t('explore.map.searchHere')}
            icon={Search}
            size="sm"
            onPress={searchHere}
            className="mt-3 max-w-full self-center"
          />
        )}
      </MapView>
      <SameSpotSheet shops={sameSpot} onClose={() => setSameSpot([])} />
    </>
  );
}
