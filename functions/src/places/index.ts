import type { Area, Handler } from '../core/handler';
import { findPlaces } from './findPlaces';
import { nearestPlace } from './gazetteer';
import { mapSheet } from './mapSheet';
import { zonesAndCurrencies } from './zonesAndCurrencies';

const geocodePlace: Handler<'geocodePlace'> = async (_, { query, near }) => ({
  places: findPlaces(query, near),
});

export const places = {
  handlers: {
    geocodePlace,
    'places.nearest': async (_, position) => nearestPlace(position),
    'places.mapSheet': async (_, frame) => mapSheet(frame),
    'places.zonesAndCurrencies': async ({ now }) => zonesAndCurrencies(now),
  },
} satisfies Area;
