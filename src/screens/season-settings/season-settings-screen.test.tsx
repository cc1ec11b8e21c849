import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SeasonSettingsScreen } from './season-settings-screen';
import { buildSale, buildSeasonData } from '../../../test/fixtures';
import { renderScreen } from '../../../test/render-screen';
import { pressControl } from '../../../test/user-actions';

const replaceText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

/** Seat 8 has a sale. Given `writeReply`, the device is online and every write gets that reply. */
async function renderSettings(writeReply) {
  const seasonData = buildSeasonData({
    events: [{ tickets: [{}, buildSale(100, { id: 'sold' })] }],
  });
  const writtenBodies = [];
  function handleRequest({ method, body }) {
    if (method === 'GET') return undefined;
    writtenBodies.push(body);
    return writeReply;
  }
  const { store, navigationRef } = await renderScreen(SeasonSettingsScreen, {
    seasons: [seasonData],
    params: { seasonId: seasonData.season.id },
    handleRequest: writeReply && handleRequest,
  });
  return { navigationRef, writtenBodies, getSeasons: () => store.state.getState().data.seasons };
}

it('saves the section and the package cost offline', async () => {
  const { getSeasons } = await renderSettings();
  replaceText('Section', ' 101 ');
  replaceText('Package cost, all seats', '3,900.50');

  await pressControl('Save');

  expect(getSeasons()[0].season).toMatchObject({ section: '101', packageCostCents: 390050 });
});

it('names the cause of an invalid package cost', async () => {
  await renderSettings();
  replaceText('Package cost, all seats', '-5');

  await pressControl('Save');

  expect(screen.getByText('An amount can’t be below $0.')).toBeOnTheScreen();
});

it('needs a connection to change seats, and keeps what was typed', async () => {
  await renderSettings();
  replaceText('Seat numbers', '7-9');

  await pressControl('Save');

  expect(screen.getByText('Connect to change your seats.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Seat numbers')).toHaveDisplayValue('7-9');
});

it('removes a seat without records at once', async () => {
  const { writtenBodies } = await renderSettings({ data: {} });
  replaceText('Seat numbers', '8');

  await pressControl('Save');

  expect(await screen.findByText('Seats updated.')).toBeOnTheScreen();
  expect(writtenBodies).toEqual([{ seatList: { seats: ['8'], expectedSoldTicketIds: [] } }]);
});

it.each([
  ['Remove seat', [{ seatList: { seats: ['7'], expectedSoldTicketIds: ['sold'] } }]],
  ['Cancel', []],
])('asks before removing a seat with a sale, and obeys %j', async (answer, expectedBodies) => {
  const { writtenBodies } = await renderSettings({ data: {} });
  await pressControl('One seat fewer');
  await pressControl('Save');

  await pressControl(answer);

  await waitFor(() => expect(writtenBodies).toEqual(expectedBodies));
});

it('keeps the form open when the seat has a sale that this phone has not seen', async () => {
  const { navigationRef } = await renderSettings({
    status: 409,
    data: { code: 'conflict', message: 'conflict' },
  });
  replaceText('Seat numbers', '8');

  await pressControl('Save');

  expect(await screen.findByText(/sold on another phone/)).toBeOnTheScreen();
  expect(navigationRef.getCurrentRoute().name).toBe('ScreenUnderTest');
});

it('asks for a connection when the preseason is turned on offline', async () => {
  await renderSettings();

  await pressControl(/Preseason too/, 'switch');

  expect(await screen.findByText('Connect to import schedule')).toBeOnTheScreen();
});

it.each([
  [/My games/, 'PackageEventSelector'],
  [/Import a spreadsheet/, 'SpreadsheetImport'],
])('leads from %s to %s', async (name, routeName) => {
  const { navigationRef } = await renderSettings();

  await pressControl(name);

  expect(navigationRef.getCurrentRoute().name).toBe(routeName);
});

it('deletes the season after confirmation and returns to the tabs', async () => {
  const { getSeasons, navigationRef } = await renderSettings();

  await pressControl('Delete season');
  await pressControl('Delete season');

  expect(getSeasons()).toEqual([]);
  expect(navigationRef.getCurrentRoute().name).toBe('Tabs');
});
