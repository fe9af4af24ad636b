import { kmPerPixel } from '@pipfold/domain/places/geo';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDistance } from '@/lib/format/numbers';
import { Text } from '../ui/Text';
import type { Camera } from './camera';
import { ROUND_DISTANCES_KM } from './roundDistances';

// In pixels. On a narrow map the bar gives way to the words.
const ROOM = { bar: 72, words: 246 };

type Props = { camera: Camera };

/** The scale of our own map, and the credit for its data. */
export function MapLegend({ camera }: Props) {
  const { t } = useTranslation();
  const pixelsOf = (km: number) => km / kmPerPixel(camera.center.lat, camera.zoom);
  const longest = Math.min(ROOM.bar, camera.width - ROOM.words);
  const km = ROUND_DISTANCES_KM.findLast((distance) => pixelsOf(distance) <= longest);

  return (
    <View className="pointer-events-none absolute inset-x-0 bottom-0 flex-row-reverse items-end justify-between gap-1">
      <View className="shrink rounded-tl-lg bg-surface pe-3 ps-2">
        <Text variant="tab" weight="regular" tone="muted" allowFontScaling={false}>
          {t('explore.map.credit')}
        </Text>
      </View>
      {km !== undefined && (
        <View className="flex-row items-center gap-1.5 rounded-tr-lg bg-surface pe-2 ps-3.5">
          <View
            className="h-[5px] border border-t-0 border-muted"
            style={{ width: pixelsOf(km) }}
          />
          <Text variant="tab" tone="muted" allowFontScaling={false}>
            {formatDistance(km)}
          </Text>
        </View>
      )}
    </View>
  );
}
