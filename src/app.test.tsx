/** Mounts the whole app with the device adapters. Only native modules and the network are mocks. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import * as SplashScreen from 'expo-splash-screen';
import { Linking } from 'react-native';

import { PRESETS } from '@/domain/inventory/presets';
import { createDeviceAdapters } from '@/lib/platform/device-adapters';

import { App } from './app';
import { buildSeasonData } from '../test/fixtures';
import { buildTestSheet } from '../test/sheet-fixtures';
import { buildSyncResponse, createHttpAdapter, seedAccount } from '../test/test-store';
import { pressControl } from '../test/user-actions';

const API_URL = 'https://api.homestand.test';
const SHEET_LINK = 'homestand://s/AbCdEfGh12345678';
const SHEET_MESSAGE = 'Text me for seats';

let mockLaunchUrl;
const mockKeychain = new Map();

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    executionEnvironment: 'bare',
    expoConfig: jest.requireActual('../app.config').default,
  },
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: () => mockLaunchUrl,
  clearInitialURL: () => (mockLaunchUrl = null),
}));
jest.mock('expo-notifications', () => ({
  PermissionStatus: { GRANTED: 'granted' },
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: async () => ({ status: 'denied', granted: false, canAskAgain: false }),
  getAllScheduledNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => mockKeychain.set(key, value),
}));
jest.mock('expo-splash-screen');

const adapters = createDeviceAdapters(API_URL);
let sheet;

beforeEach(async () => {
  jest.clearAllMocks();
  mockKeychain.clear();
  await AsyncStorage.clear();
  sheet = { ...buildTestSheet(PRESETS.availableWithPrice), publicMessage: SHEET_MESSAGE };
  globalThis.WebSocket = jest.fn(() => ({ addEventListener() {}, close() {} }));
  axios.defaults.adapter = createHttpAdapter(
    ({ url }) =>
      ({
        '/s/AbCdEfGh12345678': { data: sheet },
        '/sync': { data: buildSyncResponse() },
        '/reminders': { data: { reminders: [] } },
      })[url],
  );
});

async function launchApp(launchUrl = null) {
  mockLaunchUrl = launchUrl;
  render(<App apiUrl={API_URL} adapters={adapters} />);
  await act(async () => {});
}

function receiveLink(url) {
  return act(async () => Linking.addEventListener.mock.lastCall[1]({ url }));
}

it('hides the splash screen once the first screen is ready', async () => {
  await launchApp();
  await screen.findByText('Sign in or create an account');
  expect(SplashScreen.hide).toHaveBeenCalled();
});

it('opens a shared sheet from the link that launched it, signed out', async () => {
  await launchApp(SHEET_LINK);
  expect(await screen.findByText(SHEET_MESSAGE)).toBeOnTheScreen();
});

it('goes back from a launch link to the sign-in screen', async () => {
  await launchApp(SHEET_LINK);
  await screen.findByText(SHEET_MESSAGE);
  await pressControl(/^(Back|Close)$/);
  expect(screen.getByText('Sign in or create an account')).toBeOnTheScreen();
});

it('opens a shared sheet from a link that arrives while it runs', async () => {
  await launchApp();
  await screen.findByText('Sign in or create an account');
  await receiveLink(SHEET_LINK);
  expect(await screen.findByText(SHEET_MESSAGE)).toBeOnTheScreen();
});

it('shows the cached seasons of a stored session', async () => {
  await seedAccount(adapters, { seasons: [buildSeasonData()] });
  await launchApp();
  expect(await screen.findByText('Boston Celtics')).toBeOnTheScreen();
});

it('does not reopen a launch link that caused a render error', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();
  sheet = { malformed: true };
  await launchApp(SHEET_LINK);

  await pressControl('Start again');

  expect(await screen.findByText('Sign in or create an account')).toBeOnTheScreen();
  logError.mockRestore();
});
