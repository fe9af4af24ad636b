import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import type { Camera } from './camera';

type Props = { camera: Camera; children: ReactNode };

/** A drawing that covers the map, and that neither fingers nor screen readers meet. */
export function MapLayer({ camera, children }: Props) {
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width={camera.width} height={camera.height}>
        {children}
      </Svg>
    </View>
  );
}
