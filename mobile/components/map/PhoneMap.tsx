import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMap, { Circle, Marker, PROVIDER_GOOGLE, type Region } from 'react-native-maps';
import { useColors, useScheme } from '@/lib/theme/useColors';
import { useReducedMotion } from '../ui/useReducedMotion';
import { cameraAt, coordinateOf, isSameView, regionOf } from './regions';
import { MARKER_SIZE, type MapMarker, type SurfaceProps } from './surface';

const GLIDE_MS = 300;
const LOGO_LOAD_MS = 4000;

type Props = SurfaceProps & { google: boolean };

/** The phone's own map: Google's or Apple's. */
export function PhoneMap({ label, camera, onMove, markers, reach, google }: Props) {
  const { accent } = useColors();
  const scheme = useScheme();
  const reducedMotion = useReducedMotion();
  const map = useRef<NativeMap>(null);
  const shown = useRef(camera);
  const [ready, setReady] = useState(false);

  useEffect(() => {
    if (!ready || isSameView(shown.current, camera)) return;
    map.current?.animateToRegion(regionOf(camera), reducedMotion ? 0 : GLIDE_MS);
  }, [camera, ready, reducedMotion]);

  // Only Google's map says whether a gesture moved it, so we compare with the view we asked for.
  function onSettled(region: Region) {
    if (!ready) return;
    const before = shown.current;
    shown.current = cameraAt(region, camera);
    if ([before, camera].every((view) => !isSameView(shown.current, view))) onMove?.(shown.current);
  }

  return (
    // On Android only a plain view heeds `pointerEvents`, and a still map must let its page scroll.
    <View style={[StyleSheet.absoluteFill, { pointerEvents: onMove ? 'auto' : 'none' }]}>
      <NativeMap
        ref={map}
        accessibilityLabel={label}
        style={StyleSheet.absoluteFill}
        provider={google ? PROVIDER_GOOGLE : undefined}
        userInterfaceStyle={scheme}
        initialRegion={regionOf(camera)}
        onMapReady={() => setReady(true)}
        onRegionChangeComplete={onSettled}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsPointsOfInterests={false}
      >
        {reach && (
          <Circle
            center={coordinateOf(reach.center)}
            radius={reach.radiusKm * 1000}
            strokeColor={accent}
            strokeWidth={1.5}
          />
        )}
        {markers.map((marker, index) => (
          <PhoneMarker key={`${marker.id} ${marker.label} ${scheme}`} {...marker} layer={index} />
        ))}
      </NativeMap>
    </View>
  );
}

function PhoneMarker({ position, label, content, onPress, layer }: MapMarker & { layer: number }) {
  // Google's map redraws a tracked marker on every frame, so it is tracked only while a logo loads.
  const [loading, setLoading] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setLoading(false), LOGO_LOAD_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={coordinateOf(position)}
      accessibilityLabel={label}
      anchor={{ x: 0.5, y: 0.5 }}
      zIndex={layer}
      tracksViewChanges={loading}
      onPress={onPress}
    >
      <View
        collapsable={false}
        className="items-center justify-center"
        style={{ width: MARKER_SIZE, height: MARKER_SIZE }}
      >
        {content}
      </View>
    </Marker>
  );
}
