import { APILoadingStatus, APIProvider, Map, useApiLoadingStatus } from '@vis.gl/react-google-maps';
import { services } from '@/lib/services';
import { useScheme } from '@/lib/theme/useColors';
import { DrawnMap } from './DrawnMap';
import type { GroundProps, SurfaceProps } from './surface';
import { VectorGround } from './VectorGround';

const UNAVAILABLE: APILoadingStatus[] = [APILoadingStatus.FAILED, APILoadingStatus.AUTH_FAILURE];

function GoogleGround(ground: GroundProps) {
  const scheme = useScheme();
  if (UNAVAILABLE.includes(useApiLoadingStatus())) return <VectorGround {...ground} />;

  return (
    <>
      <Map
        controlled
        reuseMaps
        isFractionalZoomEnabled
        disableDefaultUI
        clickableIcons={false}
        colorScheme={scheme === 'dark' ? 'DARK' : 'LIGHT'}
        center={ground.camera.center}
        zoom={ground.camera.zoom}
      />
      {ground.children}
    </>
  );
}

/** Google's map where there is a key for it, and our own where there is none. */
export function MapSurface(props: SurfaceProps) {
  const { mapsKey } = services().config;
  if (!mapsKey) return <DrawnMap {...props} ground={VectorGround} />;

  return (
    <APIProvider apiKey={mapsKey}>
      <DrawnMap {...props} ground={GoogleGround} />
    </APIProvider>
  );
}
