import type { MapSheet } from '@pipfold/domain/places/model';
import { clamp } from 'es-toolkit';
import { useId, useMemo } from 'react';
import { Circle, Defs, G, Path, Pattern, Rect } from 'react-native-svg';
import { mapColors } from '@/lib/theme/mapColors';
import { useScheme } from '@/lib/theme/useColors';
import { sheetToScreen, type Camera } from './camera';
import { MapLayer } from './MapLayer';
import { sheetPaths } from './sheetPaths';

const DOT_SPACING = 16;

type Props = { sheet: MapSheet; camera: Camera };

/** A sheet's country, towns and water. The paths are made once and then only moved. */
export function Terrain({ sheet, camera }: Props) {
  const colors = mapColors[useScheme()];
  const dots = useId();
  const paths = useMemo(() => sheetPaths(sheet, mapColors.light.districts.length), [sheet]);

  const [left, top] = sheetToScreen(camera, sheet.frame)([0, 0]);
  const scale = 2 ** (camera.zoom - sheet.frame.zoom);
  const gapWidth = clamp(camera.zoom - 8.5, 0.5, 3);

  return (
    <MapLayer camera={camera}>
      <Rect width="100%" height="100%" fill={colors.country} />
      <G transform={`translate(${left} ${top}) scale(${scale})`}>
        <Path d={paths.builtUp} fill={colors.builtUp} />
        {colors.districts.map((fill, index) => (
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
      <Rect width="100%" height="100%" fill={`url(#${dots})`} />
    </MapLayer>
  );
}
