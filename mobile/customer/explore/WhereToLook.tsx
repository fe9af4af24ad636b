import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChannelLogo } from '@/components/ChannelLogo';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useUsualShops } from './queries';
import type { Looking } from './useOrigin';

type Props = { looking: Looking };

/** Stands in for the map until there is a location or a place to show. */
export function WhereToLook({ looking: { problem, lookAt, lookAtDevice } }: Props) {
  const { t } = useTranslation();
  const shops = useUsualShops();

  return (
    <View className="w-full max-w-narrow gap-4 self-center">
      <EmptyState
        compact={shops.length > 0}
        icon={MapPinned}
        title={t(problem ? 'explore.where.title' : 'explore.where.locatingTitle')}
        message={t(`explore.where.${problem ?? 'locating'}`)}
        action={problem && { label: t('explore.location.use'), onPress: () => void lookAtDevice() }}
      />
      {shops.length > 0 && (
        <Section title={t('explore.where.usual')}>
          <RowGroup>
            {shops.map((shop) => (
              <ListRow
                key={shop.id}
                leading={<ChannelLogo channel={shop} />}
                title={t('explore.where.near', { name: shop.name })}
                subtitle={shop.area}
                onPress={() => lookAt(shop)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </View>
  );
}
