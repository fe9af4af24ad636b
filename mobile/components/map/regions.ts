import { TILE, type Position } from '@pipfold/domain/places/geo';
import type { Region } from 'react-native-maps';
import { dragged, pixelsFromCenter, type Camera } from './camera';

// A native map rounds the view that it is given.
const ROUNDING = { pixels: 3, zoom: 0.05 };

export const coordinateOf = ({ lat, lng }: Position) => ({ latitude: lat, longitude: lng });

export function regionOf(camera: Camera): Region {
  const latitudeAt = (up: number) => dragged(camera, [0, up]).center.lat;
  return {
    ...coordinateOf(camera.center),
    latitudeDelta: latitudeAt(camera.height / 2) - latitudeAt(-camera.height / 2),
    longitudeDelta: (360 * camera.width) / TILE / 2 ** camera.zoom,
  };
}

export function cameraAt(region: Region, { width, height }: Camera): Camera {
  // Across the date line the span may be reported the long way round, as a negative number.
  const degrees = (region.longitudeDelta + 360) % 360;
  const center = { lat: region.latitude, lng: region.longitude };
  return { center, zoom: Math.log2((360 * width) / TILE / degrees), width, height };
}

export const isSameView = (a: Camera, b: Camera) =>
  pixelsFromCenter(a, b.center) < ROUNDING.pixels && Math.abs(a.zoom - b.zoom) < ROUNDING.zoom;
