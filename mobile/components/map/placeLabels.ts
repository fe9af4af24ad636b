import type { Point } from '@pipfold/domain/places/geo';
import type { Town } from '@pipfold/domain/places/model';
import { isInView, type Camera } from './camera';

const CITY_FROM = 400_000;
const FONT_SIZE = { city: 14, town: 11 };
const LETTER_WIDTH = 0.55;
const LONGEST_NAME = 26;

// How far a name keeps from the middle of a marker, and from the edge of another name.
const CLEARANCE = { marker: [22, 22], name: [22, 44] } as const;

type Box = { at: Point; reach: readonly [x: number, y: number] };

const overlap = (a: Box, b: Box) =>
  Math.abs(a.at[0] - b.at[0]) < a.reach[0] + b.reach[0] &&
  Math.abs(a.at[1] - b.at[1]) < a.reach[1] + b.reach[1];

/** The names that fit. `towns` are placed on the screen, and an earlier one wins the room. */
export function placeLabels(towns: Town[], camera: Camera, taken: Point[]) {
  const boxes = taken.map((at): Box => ({ at, reach: CLEARANCE.marker }));

  return towns.flatMap(({ name, at, population }) => {
    if (name.length > LONGEST_NAME || !isInView(camera, at, CLEARANCE.name[1] * 2)) return [];
    const isCity = population >= CITY_FROM;
    const fontSize = isCity ? FONT_SIZE.city : FONT_SIZE.town;
    const halfWidth = (name.length * fontSize * LETTER_WIDTH) / 2;
    if (boxes.some((box) => overlap(box, { at, reach: [halfWidth, fontSize / 2] }))) return [];

    boxes.push({ at, reach: [halfWidth + CLEARANCE.name[0], CLEARANCE.name[1]] });
    return { name, at, isCity, fontSize };
  });
}
