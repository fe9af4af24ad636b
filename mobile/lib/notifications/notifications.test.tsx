import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { NotificationPrompt } from '@/customer/inbox/NotificationPrompt';
import { NotificationsRow } from '@/customer/inbox/NotificationsRow';
import { callOperation } from '../api/callOperation';
import { deviceTimeZone } from '../format/locale';
import '../i18n/setup';
import { provideServices } from '../services';
import { devicePush } from './devicePush';
import { useNotifications } from './useNotifications';

const mockUser = { notifyEnabled: true, pushToken: null, timeZone: deviceTimeZone() };
let mockPhone;

jest.mock('../api/callOperation', () => ({ callOperation: jest.fn() }));
jest.mock('../session/useUser', () => ({
  useUserId: () => 'me',
  useUser: () => ({ data: mockUser }),
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  DEFAULT_ACTION_IDENTIFIER: 'tap',
  setNotificationHandler() {},
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => mockPhone.permission,
  requestPermissionsAsync: jest.fn(async () => (mockPhone.permission = { granted: true })),
  getDevicePushTokenAsync: async () => ({ data: 'device-token' }),
  getLastNotificationResponse: () => mockPhone.launchedBy,
  clearLastNotificationResponse: () => (mockPhone.launchedBy = null),
  addNotificationResponseReceivedListener(listener) {
    mockPhone.tap = listener;
    return { remove() {} };
  },
}));

function App({ children }) {
  useNotifications();
  return children;
}

async function launch(children, { available = true } = {}) {
  provideServices({ push: { ...devicePush, available } });
  const kept = { gcTime: Infinity };
  const client = new QueryClient({ defaultOptions: { queries: kept, mutations: kept } });
  render(
    <QueryClientProvider client={client}>
      <App>{children}</App>
    </QueryClientProvider>,
  );
  await act(jest.runOnlyPendingTimersAsync);
}

const tapOn = (data) => ({
  actionIdentifier: 'tap',
  notification: { request: { content: { data } } },
});

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockPhone = { permission: { granted: false, canAskAgain: true }, launchedBy: null };
});

describe('permission', () => {
  it('is not offered while no push can arrive', async () => {
    await launch(<NotificationPrompt />, { available: false });

    expect(screen.toJSON()).toBeNull();
  });

  it('is asked for only after a yes to our own question, and the token is then registered', async () => {
    await launch(<NotificationPrompt channelName="Corner Café" />);
    const allow = await screen.findByRole('button', { name: 'Turn on notifications' });
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
    expect(callOperation).not.toHaveBeenCalled();

    fireEvent.press(allow);

    const device = { pushToken: 'device-token', timeZone: mockUser.timeZone };
    await waitFor(() =>
      expect(callOperation).toHaveBeenCalledWith('account.registerDevice', device),
    );
    expect(screen.queryByText('Hear from Corner Café')).toBeNull();
  });

  it('leads to the phone’s settings once it has been refused for good', async () => {
    mockPhone.permission = { granted: false, canAskAgain: false };
    await launch(<NotificationsRow />);

    await screen.findByText("Turned off in your phone's settings");
    fireEvent(screen.getByLabelText('Notifications'), 'valueChange', true);

    expect(openSettings).toHaveBeenCalled();
  });
});

describe('a tapped push', () => {
  it.each([
    [{ kind: 'pip', id: 'p1' }, '/pip/p1'],
    [{ kind: 'expiring', id: 'me_c1' }, '/coupon/me_c1'],
    [{ kind: 'stampReady', id: 'cafe' }, '/membership/cafe'],
    [{ kind: 'somethingNewer', id: 'x' }, '/inbox'],
    [{ kind: 'pip', id: '../profile/delete' }, '/inbox'],
    [null, '/inbox'],
  ])('about %j opens %s', async (data, path) => {
    await launch(null);
    await act(async () => mockPhone.tap(tapOn(data)));

    expect(router.navigate.mock.calls).toEqual([[path]]);
  });

  it('that launched the app opens once, and is marked read', async () => {
    mockPhone.launchedBy = tapOn({ kind: 'pip', id: 'p1' });
    await launch(null);
    await launch(null);

    expect(router.navigate.mock.calls).toEqual([['/pip/p1']]);
    expect(callOperation).toHaveBeenCalledWith('inbox.markReadAbout', { refId: 'p1' });
  });
});
