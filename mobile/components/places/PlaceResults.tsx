import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { QueryView } from '../ui/QueryView';
import { RowGroup } from '../ui/RowGroup';
import { SkeletonRows } from '../ui/Skeleton';
import type { PlaceSearch } from './usePlaceSearch';

type Props = { search: PlaceSearch };

/** The places that match what was typed, or what to try when none does. */
export function PlaceResults({ search: { results, query, pick } }: Props) {
  const { t } = useTranslation();
  return (
    <QueryView
      query={results}
      skeleton={<SkeletonRows count={2} />}
      empty={
        <Notice
          tone="neutral"
          icon={SearchX}
          title={t('explore.places.none', { query })}
          message={t('explore.places.whatToTry')}
        />
      }
    >
      {(places) => (
        <View className="gap-2">
          {places[0]?.approximate && <Notice message={t('explore.places.approximate')} />}
          <RowGroup>
            {places.map((place) => (
              <ListRow
                key={place.label}
                icon={MapPin}
                title={place.name}
                subtitle={place.label.slice(`${place.name}, `.length)}
                onPress={() => pick(place)}
              />
            ))}
          </RowGroup>
        </View>
      )}
    </QueryView>
  );
}
