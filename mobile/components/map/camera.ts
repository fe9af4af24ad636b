import {
  kmPerPixel,
  project,
  TILE,
  unproject,
  worldWidth,
  wrap,
  type Circle,
  type Point,
  type Position,
} from '@pipfold/domain/places/geo';
import { SHEET_LIMITS, type SheetFrame } from '@pipfold/domain/places/model';
import { clamp } from 'es-toolkit';

/** What a map of a given size shows. */
export type Camera = { center: Position; zoom: number; width: number; height: number };

const ZOOM = { min: SHEET_LIMITS.minZoom, max: 18 };

const reachOf = ({ width, height }: Pick<Camera, 'width' | 'height'>) =>
  Math.min(width, height) / 2;

/** The closest view that shows all of `area`. */
export function cameraFor({ center, radiusKm }: Circle, width: number, height: number): Camera {
  const zoom = Math.log2((kmPerPixel(center.lat, 0) * reachOf({ width, height })) / radiusKm);
  return { center, zoom: clamp(zoom, ZOOM.min, ZOOM.max), width, height };
}

export const areaOf = (camera: Camera): Circle => ({
  center: camera.center,
  radiusKm: kmPerPixel(camera.center.lat, camera.zoom) * reachOf(camera),
});

/** Where a pixel of the world falls on the screen, by the shorter way round. */
function worldToScreen({ center, zoom, width, height }: Camera, [x, y]: Point): Point {
  const [centerX, centerY] = project(center, zoom);
  return [width / 2 + wrap(x - centerX, worldWidth(zoom)), height / 2 + y - centerY];
}

export const toScreen = (camera: Camera, position: Position) =>
  worldToScreen(camera, project(position, camera.zoom));

/** Gives a function from the pixels of a sheet to those of the screen. */
export function sheetToScreen(camera: Camera, frame: SheetFrame) {
  const scale = 2 ** (camera.zoom - frame.zoom);
  const [left, top] = worldToScreen(camera, [frame.left * TILE * scale, frame.top * TILE * scale]);
  return ([x, y]: Point): Point => [left + x * scale, top + y * scale];
}

export const isInView = ({ width, height }: Camera, [x, y]: Point, margin = 0) =>
  x > -margin && x < width + margin && y > -margin && y < height + margin;

/** How many pixels `position` lies from the middle of the view. */
export function pixelsFromCenter(camera: Camera, position: Position) {
  const [x, y] = toScreen(camera, position);
  return Math.hypot(x - camera.width / 2, y - camera.height / 2);
}

/** The view after the map is dragged by so many pixels. */
export function dragged(camera: Camera, [right, down]: Point): Camera {
  const [x, y] = project(camera.center, camera.zoom);
  return { ...camera, center: unproject([x - right, y - down], camera.zoom) };
}

/** The view after zooming. What lies under `about` stays there. */
export function zoomed(camera: Camera, steps: number, about?: Point): Camera {
  const zoom = clamp(camera.zoom + steps, ZOOM.min, ZOOM.max);
  if (!about) return { ...camera, zoom };

  const shift = 1 - 2 ** (zoom - camera.zoom);
  const [right, down] = [about[0] - camera.width / 2, about[1] - camera.height / 2];
  return dragged({ ...camera, zoom }, [right * shift, down * shift]);
}

/** The view `progress` of the way from one camera to another. */
export function between(from: Camera, to: Camera, progress: number): Camera {
  const { lat, lng } = from.center;
  return {
    ...to,
    zoom: from.zoom + (to.zoom - from.zoom) * progress,
    center: {
      lat: lat + (to.center.lat - lat) * progress,
      lng: wrap(lng + wrap(to.center.lng - lng, 360) * progress, 360),
    },
  };
}

/** The sheet that covers a view, with a margin for dragging. Small moves ask for the same one. */
export function frameFor(camera: Camera): SheetFrame {
  const zoom = Math.min(Math.floor(camera.zoom), SHEET_LIMITS.maxZoom);
  const tileOnScreen = TILE * 2 ** (camera.zoom - zoom);
  const [x, y] = project(camera.center, zoom);

  function tilesAround(middle: number, pixels: number) {
    const most = Math.floor((SHEET_LIMITS.tilesAcross - 1) / 2);
    const eachSide = Math.min(Math.ceil((pixels / 2 + TILE) / tileOnScreen), most);
    return [Math.floor(middle / TILE) - eachSide, eachSide * 2 + 1] as const;
  }

  const [left, columns] = tilesAround(x, camera.width);
  const [top, rows] = tilesAround(y, camera.height);
  return { zoom, left, top, columns, rows };
}
