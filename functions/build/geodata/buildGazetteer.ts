import currencies from 'country-to-currency';
import { invariant, uniq } from 'es-toolkit';
import type { Gazetteer, NameIndex, PlaceRow, Region } from '../../src/places/dataFiles';
import { searchForm } from '../../src/places/searchForm';
import { readGeoNames, readRegionNames, type GeoName } from './readGeoNames';

const currencyOf: Record<string, string> = currencies;

const initialsOf = (name: string) => name.replace(/\P{Lu}/gu, '');

const countryName = (country: string, locale: string, style: 'long' | 'short') =>
  new Intl.DisplayNames(locale, { type: 'region', style }).of(country) ?? country;

function describeRegion({ country, regionCode, timeZone }: GeoName, name = ''): Region {
  const long = countryName(country, 'en', 'long');
  const short = countryName(country, 'en', 'short');
  const native = countryName(
    country,
    new Intl.Locale(`und-${country}`).maximize().baseName,
    'long',
  );
  // "Hong Kong" reads better than "Hong Kong SAR China", but "UK" worse than "United Kingdom".
  const shown = short === initialsOf(long) ? long : short;
  const codes = [regionCode, initialsOf(name), country, country === 'US' ? 'USA' : ''];

  const currency = currencyOf[country];
  invariant(currency, `No currency is known for ${long}.`);
  return {
    parts: [name, shown].filter(Boolean),
    words: uniq(searchForm([name, long, short, native, ...codes].join(' ')).split(' ')),
    timeZone,
    currency,
  };
}

function indexNames(places: GeoName[], namesOf: (place: GeoName) => string[]): NameIndex {
  const entries = places
    .flatMap((place, index) => namesOf(place).map((name) => ({ name, index })))
    .filter(({ name }) => name !== '')
    .sort((a, b) => (a.name < b.name ? -1 : Number(a.name > b.name)));
  return { names: entries.map(({ name }) => name), places: entries.map(({ index }) => index) };
}

function aliasesOf({ name, aliases }: GeoName) {
  const ownName = searchForm(name);
  // People write "Mongkok" and "Losangeles" too.
  const runTogether = ownName.replaceAll(' ', '');
  return uniq([runTogether, ...aliases.map(searchForm)]).filter((alias) => alias !== ownName);
}

export function buildGazetteer(): Gazetteer {
  const places = readGeoNames().sort((a, b) => b.population - a.population);
  const regionNames = readRegionNames();
  const regions: Region[] = [];
  const regionIndexes = new Map<string, number>();

  function rowOf(place: GeoName): PlaceRow {
    const code = `${place.country}.${place.regionCode}`;
    const key = `${code} ${place.timeZone}`;
    const region =
      regionIndexes.get(key) ?? regions.push(describeRegion(place, regionNames.get(code))) - 1;
    regionIndexes.set(key, region);
    return [place.name, place.lat, place.lng, place.population, region];
  }

  return {
    places: places.map(rowOf),
    regions,
    ownNames: indexNames(places, ({ name }) => [searchForm(name)]),
    aliases: indexNames(places, aliasesOf),
  };
}
