import { distanceBetween } from 'geofire-common';

export interface Position {
  lat: number;
  lng: number;
}

export interface Circle {
  center: Position;
  radiusKm: number;
}

/** Pixels east and south of the flat world's top left corner. */
export type Point = [x: number, y: number];

/** The flat world ends here. The last town is at 79°. */
export const MAX_LATITUDE = 85;

/** The world is one tile wide at zoom 0, and twice as wide with each step. */
export const TILE = 256;

const EQUATOR_KM = 2 * Math.PI * 6371;
const RADIANS = Math.PI / 180;

const onTheMap = (lat: number) => Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));

export const positionOf = ({ lat, lng }: Position): Position => ({ lat, lng });

export const distanceKm = (from: Position, to: Position) =>
  distanceBetween([from.lat, from.lng], [to.lat, to.lng]);

export const worldWidth = (zoom: number) => TILE * 2 ** zoom;

export const kmPerPixel = (lat: number, zoom: number) =>
  (EQUATOR_KM * Math.cos(lat * RADIANS)) / worldWidth(zoom);

/** The shorter way round a circle of length `period`: 350 of 360 is -10. */
export const wrap = (value: number, period: number) => value - period * Math.round(value / period);

/** Web Mercator, which Google's and Apple's maps use too. */
export function project({ lat, lng }: Position, zoom: number): Point {
  const north = Math.atanh(Math.sin(onTheMap(lat) * RADIANS)) / (2 * Math.PI);
  return [(0.5 + lng / 360) * worldWidth(zoom), (0.5 - north) * worldWidth(zoom)];
}

export function unproject([x, y]: Point, zoom: number): Position {
  const lat = Math.asin(Math.tanh((0.5 - y / worldWidth(zoom)) * 2 * Math.PI)) / RADIANS;
  return {
    lat: onTheMap(lat),
    lng: wrap((x / worldWidth(zoom) - 0.5) * 360, 360),
  };
}
