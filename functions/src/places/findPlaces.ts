import type { Position } from '@pipfold/domain/places/geo';
import type { FoundPlace } from '@pipfold/domain/places/model';
import { sumBy, uniqBy } from 'es-toolkit';
import { gazetteer, type PlaceRow } from './dataFiles';
import { kmFrom, placeOf, placesContinuing, placesNamed, regionOf } from './gazetteer';
import { attemptsAt, type Reading } from './readings';

const MOST_RESULTS = 6;
const SAME_TOWN_KM = 30;

// Shorter starts say nothing about which place is meant.
const SHORTEST_START = { ownName: 2, alias: 4 };

// A point is worth ten times the population.
const POINTS = {
  ownName: 3,
  alias: 1.8,
  startOfOwnName: 1,
  startOfAlias: -1,
  wholeQualifier: 2,
  nextDoor: 3,
};

/** Falls from all of `nextDoor` at 10 km to nothing at 1,000 km. */
const pointsForNearness = (km: number) =>
  POINTS.nextDoor * Math.max(0, 1 - Math.log10(Math.max(km, 10) / 10) / 2);

/** Scores a place for lying within `qualifier`, with -Infinity where it does not. */
function pointsWithin(qualifier: string) {
  const typed = qualifier.split(' ');
  const { ownNames, aliases } = gazetteer();
  const towns = [...placesNamed(ownNames, qualifier), ...placesNamed(aliases, qualifier)];

  return (row: PlaceRow) => {
    const { words } = regionOf(row);
    const [, lat, lng] = row;
    if (typed.every((word) => words.includes(word))) return POINTS.wholeQualifier;
    const fits =
      typed.every((start) => words.some((word) => word.startsWith(start))) ||
      towns.some((town) => kmFrom({ lat, lng }, town) <= SAME_TOWN_KM);
    return fits ? 0 : -Infinity;
  };
}

function matchesOf({ name, within, open }: Reading, near?: Position | null) {
  const { ownNames, aliases } = gazetteer();
  const qualifiers = within.map(pointsWithin);
  const scored = (rows: PlaceRow[], forName: number) =>
    rows.map((row) => ({
      row,
      points:
        forName +
        Math.log10(row[3]) +
        sumBy(qualifiers, (pointsOf) => pointsOf(row)) +
        (near ? pointsForNearness(kmFrom(near, row)) : 0),
    }));

  // Counted in bytes, as two Chinese characters say more than three Latin letters.
  const typed = open ? Buffer.byteLength(name) : 0;
  return [
    scored(placesNamed(ownNames, name), POINTS.ownName),
    scored(placesNamed(aliases, name), POINTS.alias),
    typed < SHORTEST_START.ownName
      ? []
      : scored(placesContinuing(ownNames, name), POINTS.startOfOwnName),
    typed < SHORTEST_START.alias
      ? []
      : scored(placesContinuing(aliases, name), POINTS.startOfAlias),
  ].flat();
}

/** The places that `query` may mean, best first: by exactness, size and nearness to `near`. */
export function findPlaces(query: string, near?: Position | null): FoundPlace[] {
  for (const { readings, approximate } of attemptsAt(query)) {
    const best = readings
      .flatMap((reading) => matchesOf(reading, near))
      .filter(({ points }) => points > -Infinity)
      .sort((a, b) => b.points - a.points);
    if (best.length === 0) continue;

    const rows = [...new Set(best.map(({ row }) => row))].slice(0, MOST_RESULTS * 2);
    const places = rows.map((row) => ({ ...placeOf(row), approximate }));
    return uniqBy(places, ({ label }) => label).slice(0, MOST_RESULTS);
  }
  return [];
}
