import { kmPerPixel, type Circle as Area, type Point } from '@pipfold/domain/places/geo';
import { Fragment } from 'react';
import { Circle } from 'react-native-svg';
import { formatDistance } from '@/lib/format/numbers';
import { useColors } from '@/lib/theme/useColors';
import { isInView, toScreen, type Camera } from './camera';
import { MapLayer } from './MapLayer';
import { MapText } from './MapText';
import { ROUND_DISTANCES_KM } from './roundDistances';

// In pixels. Smaller rings would crowd the middle, and larger ones are slow to dash.
const INNER_RING = { smallest: 48, largest: 2000 };
const LABEL_SIZE = 11;
const LABEL_CLEARANCE = 36;

/** The edge of the searched circle, and the round distances inside it that suit the zoom. */
export function ringsOf(camera: Camera, { center, radiusKm }: Area, markers: Point[]) {
  const [cx, cy] = toScreen(camera, center);
  return [...ROUND_DISTANCES_KM.filter((km) => km <= radiusKm * 0.75), radiusKm].flatMap((km) => {
    const r = km / kmPerPixel(center.lat, camera.zoom);
    const isEdge = km === radiusKm;
    if (!isEdge && (r < INNER_RING.smallest || r > INNER_RING.largest)) return [];
    const isTopCovered = markers.some(
      ([x, y]) => Math.hypot(x - cx, y - (cy - r)) < LABEL_CLEARANCE,
    );
    const labelAt: Point = [cx, isTopCovered ? cy + r : cy - r];
    return { km, isEdge, circle: { cx, cy, r }, labelAt };
  });
}

type Props = { camera: Camera; rings: ReturnType<typeof ringsOf> };

/** Rings that show how far things are from the middle of a search. */
export function DistanceRings({ camera, rings }: Props) {
  const { accent } = useColors();
  return (
    <MapLayer camera={camera}>
      {rings.map(({ km, isEdge, circle, labelAt }) => (
        <Fragment key={km}>
          <Circle
            {...circle}
            fill="none"
            stroke={accent}
            strokeOpacity={isEdge ? 0.7 : 0.45}
            strokeWidth={1.5}
            strokeLinecap="round"
            strokeDasharray={isEdge ? undefined : '0.5 6'}
          />
          {isInView(camera, labelAt, -LABEL_SIZE) && (
            <MapText at={labelAt} size={LABEL_SIZE} color={accent} strong>
              {formatDistance(km)}
            </MapText>
          )}
        </Fragment>
      ))}
    </MapLayer>
  );
}
