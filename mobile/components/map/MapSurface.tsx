import { Platform } from 'react-native';
import { services } from '@/lib/services';
import { DrawnMap } from './DrawnMap';
import { PhoneMap } from './PhoneMap';
import type { SurfaceProps } from './surface';
import { VectorGround } from './VectorGround';

/** Google's map where there is a key for it. Without one, iOS has Apple's and Android our own. */
export function MapSurface(props: SurfaceProps) {
  const hasKey = services().config.mapsKey !== null;
  if (hasKey || Platform.OS === 'ios') return <PhoneMap {...props} google={hasKey} />;
  return <DrawnMap {...props} ground={VectorGround} />;
}
