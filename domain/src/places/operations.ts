import { z } from 'zod';
import { line } from '../fields';
import { operation } from '../operation';
import {
  LONGEST_PLACE_QUERY,
  SHEET_LIMITS,
  type FoundPlace,
  type MapSheet,
  type Place,
} from './model';

const position = z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) });

const { minZoom, maxZoom, tilesAcross } = SHEET_LIMITS;
const firstTile = z
  .int()
  .min(-tilesAcross)
  .max(2 ** maxZoom);
const tileCount = z.int().min(1).max(tilesAcross);

export const placeOperations = {
  // A few lines of public data from memory. Checking the account would cost a read for each keystroke.
  geocodePlace: operation(
    'anyone',
    z.object({ query: line(0, LONGEST_PLACE_QUERY), near: position.nullish() }),
  ).returning<{ places: FoundPlace[] }>(),

  'places.nearest': operation('signedIn', position).returning<Place>(),

  'places.mapSheet': operation(
    'signedIn',
    z.object({
      zoom: z.int().min(minZoom).max(maxZoom),
      left: firstTile,
      top: firstTile,
      columns: tileCount,
      rows: tileCount,
    }),
  ).returning<MapSheet>(),

  // Hermes can neither list zones nor name currencies.
  'places.zonesAndCurrencies': operation('signedIn', z.object({})).returning<
    Record<'timeZone' | 'currency', { code: string; name: string }[]>
  >(),
};
