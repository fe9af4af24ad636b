import { kmPerPixel, TILE, unproject, type Point } from '@pipfold/domain/places/geo';
import type { MapSheet, Town } from '@pipfold/domain/places/model';
import { range } from 'es-toolkit';
import { roundedPath } from './roundedPath';

const PEOPLE_PER_KM2 = 2200;
const SMALLEST_TOWN_KM = 0.6;
const SHORE_CURVE_KM = 0.6;
const TOWN_CURVE = { km: 0.25, shareOfRadius: 0.5 };
const TOWN_CORNERS = 7;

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
const pebbleOf = ({ at: [x, y], population }: Town, radius: number) =>
  range(TOWN_CORNERS).map((corner): Point => {
    const angle = (corner / TOWN_CORNERS) * 2 * Math.PI;
    const reach = radius * (1 + 0.14 * Math.cos(2 * angle));
    return [x + reach * Math.cos(angle + population), y + reach * Math.sin(angle + population)];
  });

/**
 * A sheet as SVG paths. The data gives a town only a point and a population, so each is drawn as a
 * pebble of that size, cut back where it meets a neighbour.
 */
export function sheetPaths({ frame, water, towns }: MapSheet, colours: number) {
  const { lat } = unproject([0, (frame.top + frame.rows / 2) * TILE], frame.zoom);
  const pixels = (km: number) => km / kmPerPixel(lat, frame.zoom);

  const shapes = towns.map((town) => {
    const km = Math.max(Math.sqrt(town.population / PEOPLE_PER_KM2 / Math.PI), SMALLEST_TOWN_KM);
    const pebble = pebbleOf(town, pixels(km));
    const district = towns.reduce((kept, other) => nearerTo(town.at, other.at, kept), pebble);
    const outerCurve = pixels(km * TOWN_CURVE.shareOfRadius);
    return {
      colour: (town.population + town.name.length) % colours,
      whole: roundedPath(pebble, () => outerCurve),
      district: roundedPath(district, (corner) =>
        pebble.includes(corner) ? outerCurve : pixels(TOWN_CURVE.km),
      ),
    };
  });

  // Shores come cut along the edges of tiles. Those corners stay sharp, so that the pieces meet.
  const shoreCurve = ([x, y]: Point) => (x % TILE && y % TILE ? pixels(SHORE_CURVE_KM) : 0);

  return {
    water: water.map((shore) => roundedPath(shore, shoreCurve)).join(''),
    builtUp: shapes.map(({ whole }) => whole).join(''),
    districts: range(colours).map((colour) =>
      shapes.map((shape) => (shape.colour === colour ? shape.district : '')).join(''),
    ),
  };
}
