import { startReminderUploader } from './reminder-uploader';
import { buildSeasonData } from '../../../test/fixtures';
import { createStoreAdapters } from '../../../test/memory-adapters';
import { buildSyncResponse, seedAccount, startTestStore } from '../../../test/test-store';

const seasonData = buildSeasonData();
const eventId = seasonData.events[0].id;
const PLAN = [
  { eventId, ticketId: null, kind: 'unsold', fireAt: '2027-01-16T03:30:00.000Z' },
  { eventId, ticketId: null, kind: 'game', fireAt: '2027-01-18T03:30:00.000Z' },
];

let stopUploader;

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-11T12:00:00Z') }));
afterEach(() => {
  stopUploader();
  jest.useRealTimers();
});

function waitForUploader() {
  return jest.advanceTimersByTimeAsync(5000);
}

async function startUploader({ storedReminders = [], isConnected = true } = {}) {
  const adapters = createStoreAdapters({ isConnected });
  const server = { uploads: [], changes: {}, uploadStatus: 204 };
  await seedAccount(adapters, { seasons: [seasonData] });
  const store = await startTestStore({
    adapters,
    handleRequest({ method, url, body }) {
      if (!adapters.deviceEvents.isConnected) return undefined;
      if (url === '/sync') return { data: buildSyncResponse(server.changes) };
      if (method === 'GET') return { data: { reminders: storedReminders } };
      server.uploads.push(body.reminders);
      return { status: server.uploadStatus };
    },
  });
  stopUploader = startReminderUploader(store, adapters.deviceEvents);
  return { store, server, deviceEvents: adapters.deviceEvents };
}

it('uploads the pending reminders', async () => {
  const { server } = await startUploader();
  await waitForUploader();
  expect(server.uploads).toEqual([PLAN]);
});

it('uploads nothing when the server already has the plan', async () => {
  const { server } = await startUploader({ storedReminders: PLAN });
  await waitForUploader();
  expect(server.uploads).toEqual([]);
});

it('keeps the reminders that the server lists as due', async () => {
  const due = { ...PLAN[0], fireAt: '2027-01-10T00:00:00Z' };
  const { store } = await startUploader({ storedReminders: [due] });
  await waitForUploader();
  expect(store.state.getState().storedReminders).toEqual([due, ...PLAN]);
});

it('uploads the new plan after a sync changes it', async () => {
  const { store, server } = await startUploader({ storedReminders: PLAN });
  await waitForUploader();
  const profile = { ...store.state.getState().data.profile, actionRemindersOn: false };
  server.changes = { cursor: 'cursor-2', profile };
  await store.actions.syncNow();
  await waitForUploader();
  expect(server.uploads).toEqual([[PLAN[1]]]);
});

it('uploads after a reconnection', async () => {
  const { server, deviceEvents } = await startUploader({ isConnected: false });
  await waitForUploader();
  deviceEvents.setConnected(true);
  await waitForUploader();
  expect(server.uploads).toEqual([PLAN]);
});

it('retries a failed upload on return to the foreground', async () => {
  const { server, deviceEvents } = await startUploader();
  server.uploadStatus = 503;
  await waitForUploader();
  deviceEvents.setForeground(true);
  await waitForUploader();
  expect(server.uploads).toEqual([PLAN, PLAN]);
});
