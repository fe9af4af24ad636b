import { TILE, type Point } from '@pipfold/domain/places/geo';
import type { MapSheet } from '@pipfold/domain/places/model';
import { useId, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, Path, Pattern, Rect } from 'react-native-svg';
import { useOperationQuery } from '@/lib/api/useOperationQuery';
import { mapColors } from '@/lib/theme/mapColors';
import { useColors, useScheme } from '@/lib/theme/useColors';
import { frameFor, worldToScreen } from './camera';
import { MapLegend } from './MapLegend';
import { MapText } from './MapText';
import { placeLabels } from './placeLabels';
import { sheetPaths } from './sheetPaths';
import type { GroundProps } from './surface';

const DOT_SPACING = 16;

/** Our own map, for where there is no key for Google's: water, towns and their names. */
export function VectorGround({ camera, target, taken, children }: GroundProps) {
  const { country, towns } = mapColors[useScheme()];
  const { data: sheet } = useOperationQuery('places.mapSheet', frameFor(target), {
    keepPrevious: true,
    staleTime: Infinity,
  });

  return (
    <View className="absolute inset-0" style={{ backgroundColor: sheet ? country : towns[0] }}>
      <View aria-hidden className="pointer-events-none">
        {sheet && <SheetDrawing sheet={sheet} camera={camera} taken={taken} />}
      </View>
      {children}
      <MapLegend camera={camera} />
    </View>
  );
}

function SheetDrawing({
  sheet,
  camera,
  taken,
}: Pick<GroundProps, 'camera' | 'taken'> & { sheet: MapSheet }) {
  const { ink } = useColors();
  const colors = mapColors[useScheme()];
  const dots = useId();
  const paths = useMemo(() => sheetPaths(sheet, colors.towns.length), [sheet, colors]);

  const scale = 2 ** (camera.zoom - sheet.frame.zoom);
  const tile = TILE * scale;
  const [left, top] = worldToScreen(camera, [sheet.frame.left * tile, sheet.frame.top * tile]);
  const onScreen = ([x, y]: Point): Point => [left + x * scale, top + y * scale];
  const towns = sheet.towns.map((town) => ({ ...town, at: onScreen(town.at) }));
  const gapWidth = Math.min(Math.max(camera.zoom - 9.5, 0.5), 3);

  return (
    <Svg width={camera.width} height={camera.height}>
      <G transform={`translate(${left} ${top}) scale(${scale})`}>
        <Path d={paths.builtUp} fill={colors.towns[0]} />
        {colors.towns.map((fill, index) => (
          <Path
            key={fill}
            d={paths.districts[index]}
            fill={fill}
            stroke={colors.gaps}
            strokeWidth={gapWidth / scale}
          />
        ))}
        <Path d={paths.water} fill={colors.water} />
      </G>
      {/* The dots move with the map, so a drag shows even where there is nothing else. */}
      <Defs>
        <Pattern
          id={dots}
          patternUnits="userSpaceOnUse"
          x={left % DOT_SPACING}
          y={top % DOT_SPACING}
          width={DOT_SPACING}
          height={DOT_SPACING}
        >
          <Circle cx={2} cy={2} r={0.9} fill={colors.dots} />
        </Pattern>
      </Defs>
      <Rect width={camera.width} height={camera.height} fill={`url(#${dots})`} />
      {placeLabels(towns, camera, taken).map(({ name, at, isCity, fontSize }, index) => (
        <MapText
          key={index}
          at={at}
          size={fontSize}
          color={isCity ? ink : colors.label}
          strong={isCity}
        >
          {name}
        </MapText>
      ))}
    </Svg>
  );
}
