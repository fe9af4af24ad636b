// Stand-ins for the native code that jest-expo does not cover, the library's own where it has one.
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('react-native-maps', () => {
  class MapView extends require('react').Component {
    animateToRegion = jest.fn();
    render = () => this.props.children;
  }
  return { __esModule: true, default: MapView, Marker: 'Marker', Circle: 'Circle' };
});

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true, isInternetReachable: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));

jest.mock('expo-location', () => {
  const permission = async () => ({ granted: true, status: 'granted' });
  const position = async () => ({ coords: { latitude: 40.722, longitude: -73.98 } });
  return {
    ...jest.requireActual('expo-location'),
    getForegroundPermissionsAsync: permission,
    requestForegroundPermissionsAsync: permission,
    getLastKnownPositionAsync: position,
    getCurrentPositionAsync: position,
  };
});

jest.mock('expo-notifications', () => ({
  DEFAULT_ACTION_IDENTIFIER: 'default',
  AndroidImportance: {},
  setNotificationHandler() {},
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));
