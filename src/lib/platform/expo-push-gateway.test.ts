import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoPushGateway } from './expo-push-gateway';

// The library cannot be loaded, because jest-expo lacks its Android native modules.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const REMINDER = {
  id: 'reminder-1',
  eventId: 'event-1',
  fireAt: new Date('2027-01-18T03:30:00Z'),
  title: 'Nuggets game tomorrow',
  body: 'Celtics · Mon, Jan 18 · 7:30 PM',
};

function buildResponse(data) {
  return { notification: { request: { content: { data } } } };
}

let gateway;

beforeEach(() => {
  jest.clearAllMocks();
  gateway = createExpoPushGateway();
});

it.each([
  ['a granted permission', 'granted', true, true, 'granted'],
  ['iOS before the first request', 'undetermined', false, true, 'undetermined'],
  ['Android 13 before the first request', 'denied', false, true, 'undetermined'],
  ['a final refusal', 'denied', false, false, 'denied'],
  ['Android 13 with the permission held but notifications off', 'denied', true, true, 'denied'],
])('maps %s', async (_, status, granted, canAskAgain, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain });
  expect(await gateway.getPermission()).toBe(expected);
});

it('resolves a permission request to its answer', async () => {
  expect(await gateway.requestPermission()).toBe('granted');
});

it.each([
  ['requestPermission', Notifications.requestPermissionsAsync],
  ['schedule', Notifications.scheduleNotificationAsync],
])('creates the channel first in %s, on Android only', async (method, libraryFunction) => {
  let channelCalls;
  libraryFunction.mockImplementationOnce(async () => {
    channelCalls = [...Notifications.setNotificationChannelAsync.mock.calls];
    return {};
  });
  await gateway[method](REMINDER);
  const channel = { name: 'Reminders', importance: Notifications.AndroidImportance.HIGH };
  expect(channelCalls).toEqual(Platform.OS === 'android' ? [['reminders', channel]] : []);
});

it('schedules a dated notification that names its event', async () => {
  await gateway.schedule(REMINDER);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'reminder-1',
    content: { title: REMINDER.title, body: REMINDER.body, data: { eventId: 'event-1' } },
    trigger: { type: 'date', date: REMINDER.fireAt, channelId: 'reminders' },
  });
});

it('cancels by id', async () => {
  await gateway.cancel('reminder-1');
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('reminder-1');
});

it('lists the ids of the pending notifications', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'reminder-1' }]);
  expect(await gateway.listScheduledIds()).toEqual(['reminder-1']);
});

it('shows a notification that fires while the app is open', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

describe('subscribeToTaps', () => {
  const listener = jest.fn();

  function emitResponse(data) {
    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](buildResponse(data));
  }

  it('reports the event of a tapped notification', () => {
    gateway.subscribeToTaps(listener);
    emitResponse({ eventId: 'event-1' });
    expect(listener.mock.calls).toEqual([['event-1']]);
  });

  it('reports null for a tapped summary', async () => {
    await gateway.schedule({ ...REMINDER, eventId: null });
    gateway.subscribeToTaps(listener);
    emitResponse(Notifications.scheduleNotificationAsync.mock.lastCall[0].content.data);
    expect(listener.mock.calls).toEqual([[null]]);
  });

  it('reports the tap that launched the app, and clears it', () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(
      buildResponse({ eventId: 'event-1' }),
    );
    gateway.subscribeToTaps(listener);
    expect(listener.mock.calls).toEqual([['event-1']]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('ignores a notification that is not a reminder', () => {
    gateway.subscribeToTaps(listener);
    emitResponse(undefined);
    expect(listener).not.toHaveBeenCalled();
  });

  it('removes its subscription', () => {
    gateway.subscribeToTaps(listener)();
    const [{ value }] = Notifications.addNotificationResponseReceivedListener.mock.results;
    expect(value.remove).toHaveBeenCalled();
  });
});
