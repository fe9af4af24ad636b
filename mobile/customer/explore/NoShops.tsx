import { SEARCH_RADIUS_KM } from '@pipfold/domain/channels/nearby';
import { distanceKm } from '@pipfold/domain/places/geo';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconDisc } from '@/components/ui/IconDisc';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { formatDistance } from '@/lib/format/numbers';
import type { ShopFilters } from './Filters';
import { useUsualShops } from './queries';
import type { Looking, Origin } from './useOrigin';

type Props = { origin: Origin; filters: ShopFilters; lookAt: Looking['lookAt'] };

/** Says that a search found nothing, and offers the change most likely to find something. */
export function NoShops({ origin, filters, lookAt }: Props) {
  const { t } = useTranslation();
  const { max } = SEARCH_RADIUS_KM;
  const elsewhere = useUsualShops().find((shop) => distanceKm(shop, origin.center) > max);

  function nextStep() {
    if (filters.category) {
      return { label: t('explore.none.allCategories'), onPress: () => filters.setCategory(null) };
    }
    if (elsewhere) {
      const { name } = elsewhere;
      return { label: t('explore.none.lookNear', { name }), onPress: () => lookAt(elsewhere) };
    }
    if (filters.radiusKm === max) return undefined;
    const label = t('explore.none.widen', { distance: formatDistance(max) });
    return { label, onPress: () => filters.setRadiusKm(max) };
  }

  const action = nextStep();
  return (
    <Panel>
      <View className="flex-row items-center gap-3">
        <IconDisc icon={Store} tone="neutral" />
        <View className="flex-1">
          <Text variant="heading">
            {t(filters.category ? 'explore.none.ofCategory' : 'explore.none.title', {
              distance: formatDistance(filters.radiusKm),
            })}
          </Text>
          <Text variant="small" tone="muted">
            {t('explore.none.message')}
          </Text>
        </View>
      </View>
      {action && <Button {...action} variant="tinted" size="sm" />}
    </Panel>
  );
}
