import type { Point } from '@pipfold/domain/places/geo';
import { Text } from 'react-native-svg';
import { mapColors } from '@/lib/theme/mapColors';
import { fonts } from '@/lib/theme/tokens';
import { useScheme } from '@/lib/theme/useColors';

type Props = { at: Point; size: number; color: string; strong?: boolean; children: string };

/** A word on the map, centred on `at`, with a halo that keeps it legible on any ground. */
export function MapText({ at: [x, y], size, color, strong, children }: Props) {
  const { halo } = mapColors[useScheme()];
  const text = {
    x,
    y: y + size / 3,
    fontSize: size,
    fontFamily: strong ? fonts.semibold : fonts.medium,
    textAnchor: 'middle',
    children,
  } as const;

  return (
    <>
      <Text {...text} stroke={halo} strokeWidth={3} strokeLinejoin="round" opacity={0.85} />
      <Text {...text} fill={color} />
    </>
  );
}
