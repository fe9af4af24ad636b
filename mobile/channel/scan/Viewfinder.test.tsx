import { focusManager } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import '@/lib/i18n/setup';
import { Viewfinder } from './Viewfinder';

const mockAsk = jest.fn();
let mockFocused;

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('@/lib/inView', () => ({ useIsInView: () => mockFocused }));
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: () => [null, mockAsk, mockAsk],
}));

const camera = () => screen.UNSAFE_queryByType('CameraView');
const cameraStarts = () => waitFor(() => expect(camera()).not.toBeNull());

beforeEach(() => {
  mockFocused = true;
  mockAsk.mockResolvedValue({ granted: true });
});

test('codes go to the current handler, and the camera stops behind another screen', async () => {
  const [first, current] = [jest.fn(), jest.fn()];
  render(<Viewfinder onCode={first} />);
  await cameraStarts();
  screen.rerender(<Viewfinder onCode={current} />);
  camera().props.onBarcodeScanned({ data: 'pipfold:m:Ab3' });
  expect([first.mock.calls, current.mock.calls]).toEqual([[], [['pipfold:m:Ab3']]]);

  mockFocused = false;
  screen.rerender(<Viewfinder onCode={current} />);
  expect(camera()).toBeNull();
});

test('a camera that is blocked for good leads to the settings, and starts once allowed', async () => {
  mockAsk.mockResolvedValue({ granted: false, canAskAgain: false });
  render(<Viewfinder onCode={jest.fn()} />);
  fireEvent.press(await screen.findByText('Allow the camera'));
  await waitFor(() => expect(openSettings).toHaveBeenCalledTimes(1));

  mockAsk.mockResolvedValue({ granted: true });
  focusManager.setFocused(true);
  await cameraStarts();
});
