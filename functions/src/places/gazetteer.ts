import { distanceKm, type Position } from '@pipfold/domain/places/geo';
import type { Place } from '@pipfold/domain/places/model';
import { invariant, uniq } from 'es-toolkit';
import { gazetteer, type NameIndex, type PlaceRow } from './dataFiles';

const KM_PER_DEGREE = 111;
// Tens of thousands of names start with "sa". A small one comes into reach a letter or two later.
const MOST_CANDIDATES = 500;

export function regionOf([name, , , , index]: PlaceRow) {
  const region = gazetteer().regions[index];
  invariant(region, `The place data has no region for ${name}.`);
  return region;
}

export const kmFrom = (position: Position, [, lat, lng]: PlaceRow) =>
  distanceKm(position, { lat, lng });

export function placeOf(row: PlaceRow): Place {
  const [name, lat, lng] = row;
  const { parts, timeZone, currency } = regionOf(row);
  return { name, label: uniq([name, ...parts]).join(', '), lat, lng, timeZone, currency };
}

/** The position of the first name that does not sort before `name`. */
function firstFrom({ names }: NameIndex, name: string) {
  let [low, high] = [0, names.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((names[middle] ?? '') < name) low = middle + 1;
    else high = middle;
  }
  return low;
}

function between(index: NameIndex, from: string, to: string) {
  const found = index.places.slice(firstFrom(index, from), firstFrom(index, to));
  const largest = Uint32Array.from(found).sort().slice(0, MOST_CANDIDATES);
  return Array.from(largest, (place) => gazetteer().places[place] as PlaceRow);
}

// A space sorts before every other character of a search form.
export const placesNamed = (index: NameIndex, name: string) => between(index, name, `${name} `);

export const placesContinuing = (index: NameIndex, start: string) =>
  between(index, `${start} `, `${start}\uffff`);

export function nearestPlace(position: Position) {
  let nearest: PlaceRow | undefined;
  let nearestKm = Infinity;
  for (const row of gazetteer().places) {
    // Latitude alone rules out nearly every place, at a fraction of the cost.
    if (Math.abs(row[1] - position.lat) * KM_PER_DEGREE > nearestKm) continue;
    const km = kmFrom(position, row);
    if (km < nearestKm) [nearest, nearestKm] = [row, km];
  }
  invariant(nearest, 'The place data is empty.');
  return placeOf(nearest);
}
