import { View } from 'react-native';
import { useOperationQuery } from '@/lib/api/useOperationQuery';
import { mapColors } from '@/lib/theme/mapColors';
import { useColors, useScheme } from '@/lib/theme/useColors';
import { frameFor, sheetToScreen } from './camera';
import { MapLayer } from './MapLayer';
import { MapLegend } from './MapLegend';
import { MapText } from './MapText';
import { placeLabels } from './placeLabels';
import type { GroundProps } from './surface';
import { Terrain } from './Terrain';

/** Our own map, for where there is no key for Google's: water, towns and their names. */
export function VectorGround({ camera, target, taken, children }: GroundProps) {
  const { ink } = useColors();
  const { label } = mapColors[useScheme()];
  const { data: sheet } = useOperationQuery('places.mapSheet', frameFor(target), {
    keepPrevious: true,
    staleTime: Infinity,
  });
  const onScreen = sheet && sheetToScreen(camera, sheet.frame);
  const towns = onScreen ? sheet.towns.map((town) => ({ ...town, at: onScreen(town.at) })) : [];

  return (
    <View className="absolute inset-0">
      {sheet && <Terrain sheet={sheet} camera={camera} />}
      {children}
      <MapLayer camera={camera}>
        {placeLabels(towns, camera, taken).map(({ name, at, isCity, fontSize }, index) => (
          <MapText key={index} at={at} size={fontSize} color={isCity ? ink : label} strong={isCity}>
            {name}
          </MapText>
        ))}
      </MapLayer>
      <MapLegend camera={camera} />
    </View>
  );
}
