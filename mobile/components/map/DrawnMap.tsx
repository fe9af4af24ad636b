import type { Point } from '@pipfold/domain/places/geo';
import { clsx } from 'clsx';
import type { ComponentType } from 'react';
import { Pressable, View } from 'react-native';
import { isInView, toScreen } from './camera';
import { DistanceRings, ringsOf } from './DistanceRings';
import { MARKER_SIZE, type GroundProps, type MapMarker, type SurfaceProps } from './surface';
import { useDragAndPinch } from './useDragAndPinch';
import { useEasedCamera } from './useEasedCamera';
import { useWheelAndKeys } from './useWheelAndKeys';

type Props = SurfaceProps & { ground: ComponentType<GroundProps> };

/** A map whose gestures, rings and markers are our own, over any ground. */
export function DrawnMap({
  label,
  camera,
  onMove,
  markers,
  reach,
  covered,
  ground: Ground,
}: Props) {
  const { shown, jump } = useEasedCamera(camera);
  const { isHeld, handlers } = useDragAndPinch(jump, onMove);
  const ref = useWheelAndKeys(onMove && ((change) => onMove(jump(change))));

  const placed = markers
    .map((marker) => ({ marker, at: toScreen(shown, marker.position) }))
    .filter(({ at }) => isInView(shown, at, isHeld ? Infinity : MARKER_SIZE / 4));
  const spots = placed.map(({ at }) => at);
  const rings = reach ? ringsOf(shown, reach, spots) : [];
  const taken = [...covered, ...spots, ...rings.map(({ labelAt }) => labelAt)];

  return (
    <View
      ref={ref}
      role="group"
      aria-label={label}
      tabIndex={onMove ? 0 : undefined}
      className={clsx(
        'absolute inset-0 rounded-card web:select-none web:overflow-clip',
        onMove && ['web:touch-none', isHeld ? 'web:cursor-grabbing' : 'web:cursor-grab'],
      )}
      {...handlers}
    >
      <Ground camera={shown} target={isHeld ? shown : camera} taken={taken}>
        <DistanceRings camera={shown} rings={rings} />
      </Ground>
      {placed.map(({ marker, at }) => (
        <PlacedMarker key={marker.id} marker={marker} at={at} />
      ))}
      {/* A drag that began on a marker would otherwise end as a click on it. */}
      {isHeld && <View className="absolute inset-0" />}
    </View>
  );
}

function PlacedMarker({ marker, at: [x, y] }: { marker: MapMarker; at: Point }) {
  const { label, content, onPress } = marker;
  const size = MARKER_SIZE;
  const box = {
    'aria-label': label,
    style: { left: x - size / 2, top: y - size / 2, width: size, height: size },
    children: content,
  };
  const centred = 'absolute items-center justify-center rounded-card';

  return onPress ? (
    <Pressable
      {...box}
      role="button"
      onPress={onPress}
      className={clsx(centred, 'active:opacity-70')}
    />
  ) : (
    <View {...box} accessible role="img" className={clsx(centred, 'pointer-events-none')} />
  );
}
