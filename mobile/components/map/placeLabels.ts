import type { Point } from '@pipfold/domain/places/geo';
import type { Town } from '@pipfold/domain/places/model';
import { isInView, type Camera } from './camera';

const CITY_FROM = 400_000;
const FONT_SIZE = { city: 14, town: 11 };
const LETTER_WIDTH = 0.55;
const LONGEST_NAME = 26;

// How far a name keeps from the middle of a marker, from another name and from the map's edge.
const CLEARANCE = { marker: [22, 22], name: [18, 36], edge: 8 } as const;
// A name whose own spot is taken may stand this far below or above it.
const NUDGES = [0, 30, -30];

type Box = { at: Point; reach: readonly [x: number, y: number] };

const overlap = (a: Box, b: Box) =>
  Math.abs(a.at[0] - b.at[0]) < a.reach[0] + b.reach[0] &&
  Math.abs(a.at[1] - b.at[1]) < a.reach[1] + b.reach[1];

/** The names that fit. `towns` are placed on the screen, and an earlier one wins the room. */
export function placeLabels(towns: Town[], camera: Camera, taken: Point[]) {
  const boxes = taken.map((at): Box => ({ at, reach: CLEARANCE.marker }));
  const isFree = ({ at, reach }: Box) =>
    [-reach[0], reach[0]].every((end) => isInView(camera, [at[0] + end, at[1]], -CLEARANCE.edge)) &&
    boxes.every((box) => !overlap(box, { at, reach }));

  return towns.flatMap(({ name, at: [x, y], population }) => {
    if (name.length > LONGEST_NAME || !isInView(camera, [x, y])) return [];
    const isCity = population >= CITY_FROM;
    const fontSize = isCity ? FONT_SIZE.city : FONT_SIZE.town;
    const halfWidth = (name.length * fontSize * LETTER_WIDTH) / 2;
    const at = NUDGES.map((down): Point => [x, y + down]).find((spot) =>
      isFree({ at: spot, reach: [halfWidth, fontSize / 2] }),
    );
    if (!at) return [];

    boxes.push({ at, reach: [halfWidth + CLEARANCE.name[0], CLEARANCE.name[1]] });
    return { name, at, isCity, fontSize };
  });
}
