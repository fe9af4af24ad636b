import { kmPerPixel, TILE, unproject, type Point } from '@pipfold/domain/places/geo';
import type { MapSheet, Town } from '@pipfold/domain/places/model';
import { range } from 'es-toolkit';
import { roundedPath } from './roundedPath';

const PEOPLE_PER_KM2 = 2200;
const SMALLEST_TOWN_KM = 0.6;
const CURVE_KM = { shore: 0.6, district: 0.35 };
// A place within the `core` share of a larger one's radius counts as its neighbourhood.
const PEBBLE = { corners: 7, stretch: 0.14, core: 0.75 };

/** The part of a convex outline that is nearer to `site` than to `other`. */
function nearerTo([siteX, siteY]: Point, [otherX, otherY]: Point, outline: Point[]) {
  const beyond = ([x, y]: Point) =>
    (x - (siteX + otherX) / 2) * (otherX - siteX) + (y - (siteY + otherY) / 2) * (otherY - siteY);
  if (outline.every((corner) => beyond(corner) <= 0)) return outline;

  return outline.flatMap((to, index): Point[] => {
    const from = outline.at(index - 1) ?? to;
    const kept = beyond(to) <= 0 ? [to] : [];
    if (beyond(from) <= 0 === beyond(to) <= 0) return kept;
    const share = beyond(from) / (beyond(from) - beyond(to));
    return [[from[0] + (to[0] - from[0]) * share, from[1] + (to[1] - from[1]) * share], ...kept];
  });
}

/** A pebble round a town. The population turns it, so that no two look alike. */
const pebbleOf = ({ at: [x, y], population, radius }: Town & { radius: number }) =>
  range(PEBBLE.corners).map((corner): Point => {
    const angle = (corner / PEBBLE.corners) * 2 * Math.PI;
    const reach = radius * (1 + PEBBLE.stretch * Math.cos(2 * angle));
    return [x + reach * Math.cos(angle + population), y + reach * Math.sin(angle + population)];
  });

const radiusKmOf = ({ population }: Town) =>
  Math.max(Math.sqrt(population / PEOPLE_PER_KM2 / Math.PI), SMALLEST_TOWN_KM);

/**
 * A sheet as SVG paths. The data gives a place only a point and a population, so towns are a sketch:
 * a pebble of about the right size, shared out among the neighbourhoods that lie in it.
 */
export function sheetPaths({ frame, water, towns }: MapSheet, colours: number) {
  const { lat } = unproject([0, (frame.top + frame.rows / 2) * TILE], frame.zoom);
  const pixels = (km: number) => km / kmPerPixel(lat, frame.zoom);
  const sized = towns.map((town) => ({ ...town, radius: pixels(radiusKmOf(town)) }));

  const shapes = sized.map((town) => {
    const [x, y] = town.at;
    const city =
      sized.find(({ at, radius }) => Math.hypot(at[0] - x, at[1] - y) < radius * PEBBLE.core) ??
      town;
    const pebble = pebbleOf(city);
    const district = towns.reduce((kept, other) => nearerTo(town.at, other.at, kept), pebble);
    const curveAt = (corner: Point) =>
      pebble.includes(corner) ? city.radius : pixels(CURVE_KM.district);
    return {
      colour: (town.population + town.name.length) % colours,
      whole: city === town ? roundedPath(pebble, curveAt) : '',
      district: roundedPath(district, curveAt),
    };
  });

  // Shores come cut along the edges of tiles. Those corners stay sharp, so that the pieces meet.
  const shoreCurve = ([x, y]: Point) => (x % TILE && y % TILE ? pixels(CURVE_KM.shore) : 0);

  return {
    water: water.map((shore) => roundedPath(shore, shoreCurve)).join(''),
    builtUp: shapes.map(({ whole }) => whole).join(''),
    districts: range(colours).map((colour) =>
      shapes.map((shape) => (shape.colour === colour ? shape.district : '')).join(''),
    ),
  };
}
