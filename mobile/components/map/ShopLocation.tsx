import type { Channel } from '@pipfold/domain/channels/model';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../ui/Text';
import { MapView } from './MapView';

const SURROUNDINGS_KM = 1.2;

type Props = {
  channel: Channel;
  /** A button to stand beside the address. */
  action: ReactNode;
};

/** A channel's pin on a still map, over its address. */
export function ShopLocation({ channel, action }: Props) {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      <MapView
        label={t('channel.page.map', { name: channel.name })}
        area={{ center: channel, radiusKm: SURROUNDINGS_KM }}
        className="h-[168px]"
        pin={channel}
      />
      <View className="flex-row flex-wrap items-center gap-3">
        <View className="min-w-32 flex-1">
          {channel.address !== '' && <Text weight="medium">{channel.address}</Text>}
          <Text variant="small" tone="muted">
            {channel.area}
          </Text>
        </View>
        {action}
      </View>
    </View>
  );
}
