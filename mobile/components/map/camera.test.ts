import { distanceKm, TILE, unproject, project } from '@pipfold/domain/places/geo';
import { placeOperations } from '@pipfold/domain/places/operations';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { areaOf, between, cameraFor, dragged, frameFor, toScreen, zoomed } from './camera';
import { cameraAt, isSameView, regionOf } from './regions';

const hundredths = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((n) => n / 100);
const cameras = fc.record({
  center: fc.record({ lat: hundredths(-79, 79), lng: hundredths(-180, 180) }),
  zoom: hundredths(7, 17),
  width: fc.integer({ min: 200, max: 2500 }),
  height: fc.integer({ min: 150, max: 2000 }),
});
const always = (check) => fc.assert(fc.property(cameras, check), { seed: 2027 });
const near = (point) => point.map((pixels) => expect.closeTo(pixels, 1));

const FIJI = cameraFor({ center: { lat: -16.8, lng: 179.99 }, radiusKm: 10 }, 400, 600);

it('fits the radius it is given between the middle and the nearer edge', () => {
  expect(distanceKm(FIJI.center, dragged(FIJI, [200, 0]).center)).toBeCloseTo(10, 2);
});

it('comes back to the same view from the area that it shows, and from a native region', () =>
  always((camera) => {
    expect(isSameView(cameraFor(areaOf(camera), camera.width, camera.height), camera)).toBe(true);
    expect(isSameView(cameraAt(regionOf(camera), camera), camera)).toBe(true);
  }));

it('keeps what is under the finger there through a drag, and through a zoom', () =>
  always((camera) => {
    const finger = [camera.width / 2 + 40, camera.height / 2 - 25];
    const moved = dragged(camera, [40, -25]);
    expect(toScreen(moved, camera.center)).toEqual(near(finger));
    expect(toScreen(zoomed(moved, 1, finger), camera.center)).toEqual(near(finger));
  }));

it('asks for a sheet that covers the view and that the server accepts', () =>
  always((camera) => {
    const frame = frameFor(camera);
    const corner = (x, y) => toScreen(camera, unproject([x * TILE, y * TILE], frame.zoom));
    const [right, bottom] = corner(frame.left + frame.columns, frame.top + frame.rows);

    expect(Math.max(...corner(frame.left, frame.top))).toBeLessThan(0);
    expect(Math.min(right - camera.width, bottom - camera.height)).toBeGreaterThan(0);
    expect(placeOperations['places.mapSheet'].input.safeParse(frame).error).toBeUndefined();
  }));

it('shows and glides to the far side of the date line by the short way', () => {
  const beyond = { lat: -16.8, lng: -179.99 };
  expect(toScreen(FIJI, beyond)).toEqual(near([242.6, 300]));
  expect(Math.abs(between(FIJI, { ...FIJI, center: beyond }, 0.5).center.lng)).toBeCloseTo(180);
});

it('agrees with other maps on which tile a place is in', () => {
  const berlin = project({ lat: 52.5163, lng: 13.3777 }, 17);
  expect(berlin.map((pixels) => Math.floor(pixels / TILE))).toEqual([70406, 42987]);
});
