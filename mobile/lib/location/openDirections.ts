import type { Position } from '@pipfold/domain/places/geo';
import { Linking, Platform } from 'react-native';

/** Hands a destination to the phone's maps app, or in a browser to a new tab. */
export const openDirections = ({ lat, lng }: Position) =>
  Linking.openURL(
    Platform.select({
      ios: `https://maps.apple.com/?daddr=${lat},${lng}`,
      default: `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`,
    }),
  );
