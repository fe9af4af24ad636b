import type { Category } from '@pipfold/domain/channels/model';
import { SEARCH_RADIUS_KM } from '@pipfold/domain/channels/nearby';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { PlaceResults } from '@/components/places/PlaceResults';
import { usePlaceSearch } from '@/components/places/usePlaceSearch';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Segmented } from '@/components/ui/Segmented';
import { useIsWide } from '@/components/ui/useIsWide';
import { Filters } from './Filters';
import { NearbyResults } from './NearbyResults';
import { useOrigin } from './useOrigin';
import { WhereToLook } from './WhereToLook';

/** Finds the offers and shops round the device or any place. */
export function ExploreScreen() {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [view, setView] = useState<'map' | 'list'>('map');
  const [category, setCategory] = useState<Category | null>(null);
  const [radiusKm, setRadiusKm] = useState<number>(SEARCH_RADIUS_KM.usual);
  const filters = { category, setCategory, radiusKm, setRadiusKm };
  const looking = useOrigin();
  const { origin } = looking;
  const search = usePlaceSearch(origin?.center, looking.lookAt);

  return (
    <Screen root title={t('explore.title')} scroll={false} width="wide">
      <View className="flex-row items-center gap-2 px-4 pb-1">
        <SearchField
          {...search.field}
          label={t('explore.search')}
          placeholder={
            origin?.name ? t('explore.where.near', { name: origin.name }) : t('explore.search')
          }
          className="flex-1"
        />
        {origin && !isWide && (
          <Segmented<typeof view>
            iconOnly
            label={t('explore.view.label')}
            value={view}
            onChange={setView}
            options={[
              { value: 'map', label: t('explore.view.map'), icon: MapIcon },
              { value: 'list', label: t('explore.view.list'), icon: List },
            ]}
          />
        )}
      </View>
      {origin && (
        // Hidden and not removed, because a native map is slow to start again.
        <View className="flex-1 gap-1" style={search.isOpen && { display: 'none' }}>
          <Filters {...filters} />
          <NearbyResults
            origin={origin}
            looking={looking}
            filters={filters}
            view={isWide ? 'both' : view}
          />
        </View>
      )}
      {(search.isOpen || !origin) && (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="px-4 pb-6 pt-2">
          {search.isOpen ? <PlaceResults search={search} /> : <WhereToLook looking={looking} />}
        </ScrollView>
      )}
    </Screen>
  );
}
