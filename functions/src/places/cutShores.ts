import type { Point } from '@pipfold/domain/places/geo';
import { clipPolygon } from 'lineclip';

/** The area that a ring encloses. The sign tells which way round it runs. */
export function signedArea(ring: Point[]) {
  let [lastX, lastY] = ring.at(-1) ?? [0, 0];
  let sum = 0;
  for (const [x, y] of ring) {
    sum += lastX * y - x * lastY;
    [lastX, lastY] = [x, y];
  }
  return sum / 2;
}

/** The parts of `shores` that lie inside a box. */
export const cutShores = (shores: Point[][], [left, top]: Point, [width, height]: Point) =>
  shores
    .map((ring) => clipPolygon(ring, [left, top, left + width, top + height]) as Point[])
    .filter((ring) => ring.length > 2);
