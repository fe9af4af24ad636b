import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import NativeMap from 'react-native-maps';
import '@/lib/i18n/setup';
import { provideServices } from '@/lib/services';
import { cameraFor, dragged, zoomed } from './camera';
import { MapSurface } from './MapSurface';
import { isSameView, regionOf } from './regions';

jest.mock('@/lib/api/useOperationQuery', () => ({ useOperationQuery: () => ({}) }));
jest.mock('../ui/useReducedMotion', () => ({ useReducedMotion: () => true }));

const START = cameraFor({ center: { lat: 40.72, lng: -73.98 }, radiusKm: 3 }, 360, 480);

function showMap(mapsKey) {
  provideServices({ config: { mapsKey } });
  const onMove = jest.fn();
  const mapAt = (camera) => (
    <MapSurface label="Map" camera={camera} onMove={onMove} markers={[]} covered={[]} />
  );
  render(mapAt(START));
  const native = screen.UNSAFE_queryByType(NativeMap);
  act(() => native?.props.onMapReady());

  return {
    native,
    onMove,
    lookAt: (camera) => screen.rerender(mapAt(camera)),
    settleAt: (camera) => native.props.onRegionChangeComplete(regionOf(camera)),
  };
}

it('without a key uses Apple’s map on iOS, and our own on Android', () => {
  expect(showMap(null).native !== null).toBe(Platform.OS === 'ios');
  expect(screen.queryByText(/OpenStreetMap/) !== null).toBe(Platform.OS === 'android');
});

it('moves the phone’s map where it is told, and does not take that for a gesture', () => {
  const { native, onMove, lookAt, settleAt } = showMap('a key');
  const closer = zoomed(START, 1);
  settleAt(START);
  lookAt(closer);
  settleAt(closer);

  expect(native.instance.animateToRegion.mock.calls).toEqual([[regionOf(closer), 0]]);
  expect(onMove).not.toHaveBeenCalled();
});

it('reports a gesture, and does not then move the map again', () => {
  const { native, onMove, lookAt, settleAt } = showMap('a key');
  const aside = dragged(START, [80, 0]);
  settleAt(aside);
  const [[reported]] = onMove.mock.calls;
  lookAt(reported);

  expect(isSameView(reported, aside)).toBe(true);
  expect(native.instance.animateToRegion).not.toHaveBeenCalled();
});
