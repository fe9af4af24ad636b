import type { Brand } from '@pipfold/domain/channels/model';
import type { Circle, Point } from '@pipfold/domain/places/geo';
import { clsx } from 'clsx';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutRectangle } from 'react-native';
import { IconButton } from '../ui/IconButton';
import { areaOf, cameraFor, zoomed, type Camera } from './camera';
import { MapSurface } from './MapSurface';
import { ShopPin } from './ShopPin';
import type { MapMarker } from './surface';

type Props = {
  label: string;
  /** The map shows at least this much. */
  area: Circle;
  /** Called when the person has moved the map. Without it the map stands still. */
  onMove?: (area: Circle) => void;
  /** The circle that was searched. */
  reach?: Circle;
  markersFor?: (camera: Camera) => MapMarker[];
  /** The shop whose pin stands in the middle. */
  pin?: Brand;
  /** A button to stand under those that zoom. */
  control?: ReactNode;
  /** Laid over the map. */
  children?: ReactNode;
  /** Gives the map its height. */
  className: string;
};

function coveredSpots({ width, height }: Camera, { pin, onMove }: Props) {
  const pinSpots = [0, 36].map((up): Point => [width / 2, height / 2 - up]);
  const buttonSpots = [50, 100, 150].map((up): Point => [width - 32, height - up]);
  return [...(pin ? pinSpots : []), ...(onMove ? buttonSpots : [])];
}

/** The app's map, whichever kind the platform and its settings allow. */
export function MapView(props: Props) {
  const { label, area, onMove, reach, markersFor, pin, control, children, className } = props;
  const { t } = useTranslation();
  const [size, setSize] = useState<LayoutRectangle>();
  const {
    radiusKm,
    center: { lat, lng },
  } = area;
  const camera = useMemo(
    () => size && cameraFor({ center: { lat, lng }, radiusKm }, size.width, size.height),
    [lat, lng, radiusKm, size],
  );
  const moveTo = onMove && ((next: Camera) => onMove(areaOf(next)));

  return (
    <View className={clsx('overflow-hidden rounded-card border border-line bg-sunken', className)}>
      <View
        className="absolute inset-0"
        // A screen that is covered by another measures 0 in a browser.
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
      >
        {camera && (
          <MapSurface
            label={label}
            camera={camera}
            onMove={moveTo}
            reach={reach}
            covered={coveredSpots(camera, props)}
            markers={markersFor?.(camera) ?? []}
          />
        )}
      </View>
      {pin && <ShopPin shop={pin} />}
      {children}
      {camera && moveTo && (
        <View className="absolute bottom-7 end-2.5 gap-[6px]">
          <IconButton
            icon={Plus}
            label={t('explore.map.zoomIn')}
            onPress={() => moveTo(zoomed(camera, 1))}
          />
          <IconButton
            icon={Minus}
            label={t('explore.map.zoomOut')}
            onPress={() => moveTo(zoomed(camera, -1))}
          />
          {control}
        </View>
      )}
    </View>
  );
}
