import { mapToChanges } from '@/domain/change-set';

import { startNotificationScheduler } from './notification-scheduler';
import { buildProfile, buildSale, buildSeasonData } from '../../../test/fixtures';
import { createStoreAdapters } from '../../../test/memory-adapters';
import { seedAccount, startTestStore } from '../../../test/test-store';

const NOW = new Date('2027-01-11T12:00:00Z');
const HOUR_MS = 3_600_000;

let stopScheduler;

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => {
  stopScheduler();
  jest.useRealTimers();
});

function addHoursToNow(hourCount) {
  return new Date(NOW.getTime() + hourCount * HOUR_MS);
}

function buildEventAfter(hourCount) {
  return { startsAt: addHoursToNow(hourCount).toISOString() };
}

function buildDailyEvents(eventCount) {
  return Array.from({ length: eventCount }, (_, index) => buildEventAfter(100 + index * 24));
}

function waitForScheduler() {
  return jest.advanceTimersByTimeAsync(1000);
}

/** Starts the scheduler on an offline device. */
async function startScheduler({ events = [buildEventAfter(100)], permission = 'granted' } = {}) {
  const adapters = createStoreAdapters({ isConnected: false });
  const gateway = Object.assign(adapters.pushGateway, { permission });
  await seedAccount(adapters, { profile: buildProfile(), seasons: [buildSeasonData({ events })] });
  const store = await startTestStore({ adapters });
  stopScheduler = startNotificationScheduler(store, adapters);
  await waitForScheduler();

  return {
    store,
    adapters,
    gateway,
    event: store.state.getState().data.seasons[0].events[0],
    listScheduled: (key) => [...gateway.scheduledReminders.values()].map((pending) => pending[key]),
    async saveChanges(changeSet) {
      await store.actions.saveChanges(changeSet);
      await waitForScheduler();
    },
    async returnToForeground(time = new Date()) {
      jest.setSystemTime(time);
      adapters.deviceEvents.setForeground(true);
      await waitForScheduler();
    },
  };
}

function sellTickets(tickets) {
  const sale = buildSale(12000, { faceValueCents: 8000 });
  return { tickets: mapToChanges(tickets, (ticket) => ({ ...ticket, ...sale })) };
}

it('schedules the nearest 60 reminders of a 162-game season', async () => {
  const { listScheduled } = await startScheduler({ events: buildDailyEvents(162) });
  const expectedHours = Array.from({ length: 162 }, (_, index) => [
    28 + index * 24,
    76 + index * 24,
  ])
    .flat()
    .sort((left, right) => left - right)
    .slice(0, 60);
  expect(listScheduled('fireAt')).toEqual(expectedHours.map(addHoursToNow));
});

it('refills to 60 on return to the foreground', async () => {
  const { gateway, returnToForeground } = await startScheduler({ events: buildDailyEvents(162) });
  gateway.fireDueReminders(addHoursToNow(240));
  await returnToForeground(addHoursToNow(240));
  expect(gateway.scheduledReminders.size).toBe(60);
});

describe('sales without a face value', () => {
  function buildSoldEvents(eventCount) {
    const sale = buildSale(12000, { statusDetailsUpdatedAt: NOW.toISOString() });
    return buildDailyEvents(eventCount).map((event) => ({ ...event, tickets: [sale, sale] }));
  }

  it('share one notification when their reminders fire together', async () => {
    const { gateway } = await startScheduler({ events: buildSoldEvents(50) });
    expect(gateway.fireDueReminders(addHoursToNow(24))).toMatchObject([
      {
        eventId: null,
        title: 'No face value for 50 games',
        body: 'Your profit on 100 sold tickets is an estimate.',
      },
    ]);
  });

  it('leave the other 59 notifications to game reminders', async () => {
    const { listScheduled } = await startScheduler({ events: buildSoldEvents(81) });
    expect(listScheduled('title').filter((title) => /game tomorrow/.test(title))).toHaveLength(59);
  });

  it('name their game when there is only one', async () => {
    const { gateway, event } = await startScheduler({ events: buildSoldEvents(1) });
    expect(gateway.fireDueReminders(addHoursToNow(24))).toMatchObject([{ eventId: event.id }]);
  });
});

it('cancels the unsold reminder of a game that is sold offline', async () => {
  const { event, saveChanges, listScheduled } = await startScheduler();
  await saveChanges(sellTickets(event.tickets));
  expect(listScheduled('title')).toEqual(['Denver Nuggets game tomorrow']);
});

it('reschedules only the notification whose text changed', async () => {
  const { event, gateway, saveChanges } = await startScheduler({ events: buildDailyEvents(5) });
  const schedule = jest.spyOn(gateway, 'schedule');
  await saveChanges(sellTickets(event.tickets.slice(1)));
  expect(schedule.mock.calls).toMatchObject([[{ title: '1 ticket unsold vs Denver Nuggets' }]]);
});

it('does not call the gateway before a save resolves', async () => {
  const { store, event, gateway } = await startScheduler();
  const listScheduledIds = jest.spyOn(gateway, 'listScheduledIds');
  await store.actions.saveChanges(sellTickets(event.tickets));
  expect(listScheduledIds).not.toHaveBeenCalled();
});

it('moves the reminders of a game that moves', async () => {
  const { event, saveChanges, listScheduled } = await startScheduler();
  await saveChanges({ events: [{ before: event, after: { ...event, ...buildEventAfter(200) } }] });
  expect(listScheduled('fireAt')).toEqual([128, 176].map(addHoursToNow));
});

it('never schedules a reminder whose time has passed', async () => {
  const { listScheduled } = await startScheduler({ events: [buildEventAfter(23.9)] });
  expect(listScheduled('title')).toEqual([]);
});

it('does not schedule a delivered reminder again', async () => {
  const { gateway, returnToForeground, listScheduled } = await startScheduler();
  gateway.fireDueReminders(addHoursToNow(28));
  await returnToForeground(addHoursToNow(28));
  expect(listScheduled('fireAt')).toEqual([addHoursToNow(76)]);
});

it('keeps a due notification that the system has yet to deliver', async () => {
  const { returnToForeground, listScheduled } = await startScheduler();
  await returnToForeground(addHoursToNow(28.5));
  expect(listScheduled('fireAt')).toEqual([28, 76].map(addHoursToNow));
});

it.each(['denied', 'undetermined'])(
  'schedules nothing while permission is %s',
  async (permission) => {
    const { listScheduled } = await startScheduler({ permission });
    expect(listScheduled('title')).toEqual([]);
  },
);

it('schedules once the permission is granted in the system settings', async () => {
  const { gateway, returnToForeground } = await startScheduler({ permission: 'denied' });
  gateway.permission = 'granted';
  await returnToForeground();
  expect(gateway.scheduledReminders.size).toBe(2);
});

it('cancels everything when the push switch is turned off', async () => {
  const { store, listScheduled } = await startScheduler();
  await store.actions.updatePreferences({ isPushEnabled: false });
  await waitForScheduler();
  expect(listScheduled('title')).toEqual([]);
});

it('leaves nothing scheduled after a sign-out that interrupts scheduling', async () => {
  const { store, gateway, returnToForeground } = await startScheduler({ permission: 'denied' });
  jest.spyOn(gateway, 'schedule').mockImplementationOnce(async (reminder) => {
    await store.actions.signOut();
    gateway.scheduledReminders.set(reminder.id, reminder);
  });
  gateway.permission = 'granted';
  await returnToForeground();
  expect(gateway.schedule).toHaveBeenCalledTimes(1);
  expect(gateway.scheduledReminders.size).toBe(0);
});

it('keeps the notifications while the cache is being replaced', async () => {
  const { store, gateway } = await startScheduler();
  store.state.setState(({ data }) => ({ dataStatus: 'loading', data: { ...data, seasons: [] } }));
  await waitForScheduler();
  expect(gateway.scheduledReminders.size).toBe(2);
});
