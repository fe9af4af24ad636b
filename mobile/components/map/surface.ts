import type { Circle, Point, Position } from '@pipfold/domain/places/geo';
import type { ReactNode } from 'react';
import type { Camera } from './camera';

/** A marker is centred on its position, in a square target of this size. */
export const MARKER_SIZE = 48;

export type MapMarker = {
  id: string;
  position: Position;
  label: string;
  content: ReactNode;
  onPress?: () => void;
};

/** What every kind of map draws. */
export type SurfaceProps = {
  label: string;
  camera: Camera;
  /** Called when the person has moved the map. Without it the map stands still. */
  onMove?: (camera: Camera) => void;
  /** Later ones lie on top. */
  markers: MapMarker[];
  /** The circle that was searched. */
  reach?: Circle;
  /** The middles of what is laid over the map, such as its buttons. */
  covered: Point[];
};

/** What lies under a `DrawnMap`. */
export type GroundProps = {
  camera: Camera;
  /** Where the camera will come to rest. */
  target: Camera;
  /** The spots that names should keep clear of. */
  taken: Point[];
  /** Drawn over the ground, and under its legend. */
  children: ReactNode;
};
