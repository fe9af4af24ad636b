import { project, TILE } from '@pipfold/domain/places/geo';
import { isTimeZone } from '@pipfold/domain/time';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { gunzipSync } from 'node:zlib';
import { describe, expect, it, vi } from 'vitest';
import { createTestServer, expectRefusal } from '../../test/testServer';
import { cutShores, signedArea } from './cutShores';

// An earlier file may have loaded the place data.
vi.hoisted(() => vi.resetModules());
vi.mock('node:zlib', { spy: true });

const server = createTestServer();
const user = await server.addUser();
const search = async (query, near) =>
  (await server.call(null, 'geocodePlace', { query, near })).places;

it('loads the place data for a search, once, and for nothing else', async () => {
  const { channelId } = await server.addChannel();
  await server.call(user, 'members.join', { channelId });
  await server.sweep();
  expect(gunzipSync).not.toHaveBeenCalled();

  await search('Lisbon');
  await search('Porto');
  expect(gunzipSync).toHaveBeenCalledOnce();
});

describe('searching for a place', () => {
  it.each([
    ['sao paulo', 'São Paulo, Brazil'],
    ['München', 'Munich, Bavaria, Germany'],
    ['  MUNICH ', 'Munich, Bavaria, Germany'],
    ['香港', 'Hong Kong'],
    ['Москва', 'Moscow, Russia'],
    ['Mong Kok', 'Mong Kok, Yau Tsim Mong District, Hong Kong'],
    ['mongkok', 'Mong Kok, Yau Tsim Mong District, Hong Kong'],
    ['Springfield IL', 'Springfield, Illinois, United States'],
    ['Portland, Mai', 'Portland, Maine, United States'],
    ['Vancouver BC', 'Vancouver, British Columbia, Canada'],
    ['Cologne, Deutschland', 'Köln, North Rhine-Westphalia, Germany'],
    ['Brooklyn', 'Brooklyn, New York, United States'],
    ['Williamsburg, Brooklyn', 'Williamsburg, New York, United States'],
    ['saint louis', 'St. Louis, Missouri, United States'],
    ['San Fran', 'San Francisco, California, United States'],
    ['lon', 'London, England, United Kingdom'],
  ])('takes "%s" for %s', async (query, label) => {
    expect((await search(query))[0]).toMatchObject({ label, approximate: false });
  });

  it.each([
    ['221B Baker Street, London', 'London'],
    ['10 Downing Street, London SW1A 2AA', 'London'],
    ['350 5th Ave, New York, NY 10118', 'New York City'],
    ['10115 Berlin', 'Berlin'],
    ['München, Bayern', 'Munich'],
  ])('takes "%s" for %s, marked as approximate', async (query, name) => {
    expect((await search(query))[0]).toMatchObject({ name, approximate: true });
  });

  it.each(['10 Downing Street', '94110', 'zzzqq', '', ' , ,', '!!!', 'constructor'])(
    'finds nothing for "%s"',
    async (query) => expect(await search(query)).toEqual([]),
  );

  it('puts a namesake nearby before a larger one far away', async () => {
    const [best] = await search('London', { lat: 43, lng: -81.2 });
    expect(best.label).toBe('London, Ontario, Canada');
  });

  it.each([
    ['Tokyo', 35.69, 139.69, 'Asia/Tokyo', 'JPY'],
    ['Phoenix', 33.45, -112.07, 'America/Phoenix', 'USD'],
    ['Mong Kok', 22.32, 114.17, 'Asia/Hong_Kong', 'HKD'],
  ])('gives %s its position, zone and currency', async (query, lat, lng, timeZone, currency) => {
    const position = { lat: expect.closeTo(lat), lng: expect.closeTo(lng) };
    expect((await search(query))[0]).toMatchObject({ ...position, timeZone, currency });
  });

  it('answers any text with a short list that repeats nothing', () =>
    fc.assert(
      fc.asyncProperty(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), async (query) => {
        const labels = (await search(query)).map(({ label }) => label);
        expect(labels).toEqual([...new Set(labels)].slice(0, 6));
      }),
      { seed: 2027 },
    ));

  it('refuses a query longer than any address', async () => {
    await expectRefusal(search('a '.repeat(500)), 'invalidInput');
  });
});

it('names the place nearest to a spot, across the date line too', async () => {
  const nearest = (lat, lng) => server.call(user, 'places.nearest', { lat, lng });
  expect(await nearest(40.728, -73.986)).toMatchObject({ name: 'East Village', currency: 'USD' });
  expect(await nearest(-16.6, -179.99)).toMatchObject({
    timeZone: 'Pacific/Fiji',
    lng: expect.closeTo(179.5, 0),
  });
});

it('offers only zones and currencies that a channel can have', async () => {
  const { timeZone, currency } = await server.call(user, 'places.zonesAndCurrencies');
  expect(timeZone).toContainEqual({ code: 'America/New_York', name: 'Eastern Time' });
  expect(currency).toContainEqual({ code: 'EUR', name: 'Euro' });
  expect(timeZone.filter(({ code }) => !isTimeZone(code))).toEqual([]);
  expect(currency.filter(({ code }) => !/^[A-Z]{3}$/.test(code))).toEqual([]);
});

describe('a sheet of our own map', () => {
  async function sheetAround(lat, lng, zoom = 11) {
    const [x, y] = project({ lat, lng }, zoom);
    const [left, top] = [Math.floor(x / TILE) - 1, Math.floor(y / TILE) - 1];
    const frame = { zoom, left, top, columns: 3, rows: 3 };
    const sheet = await server.call(user, 'places.mapSheet', frame);
    return { ...sheet, spot: [x - left * TILE, y - top * TILE] };
  }

  it.each([
    ['the Hudson', 40.75, -74.017, true],
    ['Union Square', 40.736, -73.99, false],
    ['Governors Island', 40.689, -74.017, false],
    ['Lake Michigan', 41.9, -87.55, true],
    ['the Tagus', 38.69, -9.1, true],
    ['the middle of the Pacific', 0, -140, true],
    ['the Sahara', 24, 8, false],
  ])('draws %s as what it is', async (_, lat, lng, wet) => {
    const { water, spot } = await sheetAround(lat, lng);
    expect(sumBy(cutShores(water, spot, [1, 1]), signedArea) > 0.5).toBe(wet);
  });

  it('puts each town where it is, largest first', async () => {
    const { towns, spot } = await sheetAround(48.13743, 11.57549);
    const at = spot.map((pixels) => expect.closeTo(pixels, 0));
    expect(towns[0]).toMatchObject({ name: 'Munich', at });
  });

  it('runs on across the date line', async () => {
    const { towns } = await sheetAround(-16.5, -179.99, 8);
    expect(towns.map(({ name }) => name)).toContain('Labasa');
  });

  it('is refused when larger than any screen', async () => {
    const frame = { zoom: 7, left: 0, top: 0, columns: 128, rows: 128 };
    await expectRefusal(server.call(user, 'places.mapSheet', frame), 'invalidInput');
  });
});
