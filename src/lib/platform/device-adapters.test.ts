import NetInfo from '@react-native-community/netinfo';
import { AppState, Linking } from 'react-native';

import { createDeviceAdapters } from './device-adapters';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));

const adapters = createDeviceAdapters('https://api.example.com/');

it('opens the system settings of the app', async () => {
  await adapters.systemSettings.openAppSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});

it('probes the health route for reachability', () => {
  expect(NetInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: 'https://api.example.com/health',
  });
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as %s', (isConnected, expected) => {
  const listener = jest.fn();
  adapters.deviceEvents.subscribeToConnectivity(listener);
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
  expect(listener).toHaveBeenCalledWith(expected);
});

it.each([
  ['active', true],
  ['background', false],
])('reports app state %s as foreground: %s', (appState, expected) => {
  const listener = jest.fn();
  adapters.deviceEvents.subscribeToForeground(listener);
  AppState.addEventListener.mock.lastCall[1](appState);
  expect(listener).toHaveBeenCalledWith(expected);
});

it('reads the connectivity again on returning to the foreground', () => {
  NetInfo.refresh.mockClear();
  adapters.deviceEvents.subscribeToForeground(jest.fn());
  AppState.addEventListener.mock.lastCall[1]('active');
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
