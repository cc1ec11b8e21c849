import { act, fireEvent, screen } from '@testing-library/react-native';

import { RemindersScreen } from './reminders-screen';
import { buildSeasonData } from '../../../test/fixtures';
import { renderScreen } from '../../../test/render-screen';
import { pressControl } from '../../../test/user-actions';

jest.useFakeTimers();

function buildEventAfter(hourCount) {
  return { startsAt: new Date(Date.now() + hourCount * 3_600_000).toISOString() };
}

async function renderReminders({ permission = 'granted', events = [buildEventAfter(100)] } = {}) {
  const seasonData = buildSeasonData({ events });
  const result = await renderScreen(RemindersScreen, { seasons: [seasonData] });
  result.adapters.pushGateway.permission = permission;
  await act(async () => result.store.state.setState({ pushPermission: permission }));
  return { ...result, event: seasonData.events[0], getState: result.store.state.getState };
}

async function submitHours(text) {
  await pressControl(/^Before each game/);
  fireEvent.changeText(screen.getByLabelText('Hours before a game'), text);
  await pressControl('Save');
}

it('opens the game of a reminder', async () => {
  const { navigationRef, event } = await renderReminders();
  await pressControl(/^2 tickets unsold vs Denver Nuggets/);
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'EventDetail',
    params: { eventId: event.id },
  });
});

it('lists reminders whose time has passed under Recent', async () => {
  await renderReminders({ events: [buildEventAfter(5)] });
  expect(screen.getByRole('heading', { name: 'Recent' })).toBeOnTheScreen();
  expect(screen.getByText('2 tickets unsold vs Denver Nuggets')).toBeOnTheScreen();
  expect(screen.getByText('Nothing coming up')).toBeOnTheScreen();
});

it('shows more of a long list on request', async () => {
  await renderReminders({ events: [100, 200, 300, 400].map(buildEventAfter) });
  await pressControl('Show 3 more under Coming up');
  expect(screen.getAllByText(/Denver Nuggets/)).toHaveLength(8);
});

it('opens the system settings from the banner when the permission is denied', async () => {
  const { adapters } = await renderReminders({ permission: 'denied' });
  await pressControl('Open Settings');
  expect(adapters.systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
});

it('requests an undetermined permission from the push switch', async () => {
  await renderReminders({ permission: 'undetermined' });
  await pressControl(/^Push notifications/, 'switch');
  expect(screen.getByRole('switch', { name: /^Push notifications/ })).toBeChecked();
});

it('keeps the list when the push switch is turned off', async () => {
  const { getState } = await renderReminders();
  await pressControl(/^Push notifications/, 'switch');
  expect(getState().preferences.isPushEnabled).toBe(false);
  expect(screen.getAllByText(/Denver Nuggets/)).toHaveLength(2);
});

it('removes the unsold reminder when action reminders are turned off', async () => {
  await renderReminders();
  await pressControl(/^Action reminders/, 'switch');
  expect(screen.queryByText(/tickets unsold/)).toBeNull();
});

it('saves the hours before a game', async () => {
  const { getState } = await renderReminders();
  await submitHours('48');
  expect(getState().data.profile.reminderHours).toBe(48);
});

it('saves a preset number of hours in one tap', async () => {
  const { store } = await renderReminders();
  await pressControl(/^Before each game/);
  await pressControl('2 days', 'radio');
  expect(store.state.getState().data.profile.reminderHours).toBe(48);
});

it('refuses hours out of range with a message', async () => {
  const { getState } = await renderReminders();
  await submitHours('169');
  expect(screen.getByRole('alert')).toHaveTextContent(/1 to 168/);
  expect(getState().data.profile.reminderHours).toBe(24);
});
