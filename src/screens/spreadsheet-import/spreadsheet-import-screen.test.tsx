import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getSeasonTotals } from '@/domain/season-totals';

import { SpreadsheetImportScreen } from './spreadsheet-import-screen';
import { renderScreen } from '../../../test/render-screen';
import {
  buildHockeySeason,
  buildMatchup,
  OPPONENT_TEAMS,
} from '../../../test/spreadsheet-fixtures';
import { pressControl } from '../../../test/user-actions';

jest.useFakeTimers();

const LEDGER = 'Date,Opponent,Price\n11/14/26,Flyers,100\n11/21/26,Rangers,90';

async function renderImport(seasonData = buildHockeySeason()) {
  const view = await renderScreen(SpreadsheetImportScreen, {
    params: { seasonId: seasonData.season.id },
    seasons: [seasonData],
    teams: OPPONENT_TEAMS,
  });
  const getSalesCents = () =>
    getSeasonTotals(view.store.state.getState().data.seasons[0]).salesCents;
  return { ...view, seasonId: seasonData.season.id, getSalesCents };
}

async function pasteCells(text) {
  fireEvent.changeText(screen.getByLabelText('Or paste cells'), text);
  await pressControl('Preview');
}

async function pickFile(adapters, bytes) {
  adapters.filePicker.pickFile.mockResolvedValue({
    name: 'ledger.csv',
    byteCount: bytes.length,
    readBytes: async () => bytes,
  });
  await pressControl('Choose a file');
}

it('previews a file without changing the season', async () => {
  const { adapters, getSalesCents } = await renderImport();

  await pickFile(adapters, Buffer.from(LEDGER));

  expect(screen.getByText('$190.00')).toBeOnTheScreen();
  expect(getSalesCents()).toBe(0);
});

it('says how to save a file that is not UTF-8', async () => {
  const { adapters } = await renderImport();

  await pickFile(adapters, Buffer.from('Date,Buyer\n11/14/26,Zoë', 'latin1'));

  expect(screen.getByText(/Save As, CSV UTF-8/)).toBeOnTheScreen();
});

it('imports offline and opens Season Home', async () => {
  const { navigationRef, getSalesCents } = await renderImport();
  await pasteCells(LEDGER);

  await pressControl('Import 4 tickets');

  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('SeasonHome'));
  expect(getSalesCents()).toBe(19000);
});

it('reverts the whole import with one Undo', async () => {
  const { getSalesCents } = await renderImport();
  await pasteCells(LEDGER);
  await pressControl('Import 4 tickets');

  await pressControl('Undo');

  await waitFor(() => expect(getSalesCents()).toBe(0));
});

it('recalculates when an amount column becomes per seat', async () => {
  await renderImport();
  await pasteCells(LEDGER);

  await pressControl(/^Change columns/);
  await pressControl('Per seat', 'radio');
  await pressControl('See preview');

  expect(screen.getByText('$380.00')).toBeOnTheScreen();
});

it('names the columns that are left out', async () => {
  await renderImport();

  await pasteCells('Date,Seat 7,Seat 8,Total\n11/14/26,100,90,190');

  expect(screen.getByText(/Not imported: Seat 7, Seat 8/)).toBeOnTheScreen();
});

it('asks for column matches when the cells have no header', async () => {
  await renderImport();
  await pasteCells('11/14/26\t100');

  await pressControl('Column 1, Not imported');
  await pressControl('Game date', 'radio');
  await pressControl('See preview');

  expect(screen.getByText('vs Flyers')).toBeOnTheScreen();
});

it('includes a flagged row on request', async () => {
  await renderImport();
  await pasteCells('Date,Price,Status\n11/14/26,100,Refunded');

  await pressControl(/^Include row 2/, 'switch');

  expect(screen.getByRole('button', { name: 'Import 2 tickets' })).toBeEnabled();
});

it('claims the rows of another section', async () => {
  await renderImport();
  await pasteCells('Date,Section,Price\n11/14/26,Lower Level 312,100');

  await pressControl('Lower Level 312, 1 row skipped', 'switch');

  expect(screen.getByRole('button', { name: 'Import 2 tickets' })).toBeEnabled();
});

it('matches ambiguous dates once their order is chosen', async () => {
  await renderImport();
  await pasteCells('Date,Price\n11/2/27,100');

  await pressControl('Day first', 'radio');

  expect(screen.getByText('vs Islanders')).toBeOnTheScreen();
});

it('lets the holder choose the game of a doubleheader', async () => {
  const events = ['13:05', '19:05'].map((time) => buildMatchup(`2026-11-14T${time}`, 'Flyers'));
  await renderImport(buildHockeySeason({ events }));
  await pasteCells('Date,Price\n11/14/26,100');

  await pressControl('Choose game for row 2');
  await pressControl(/7:05 PM/, 'radio');

  expect(screen.getByText('7:05 PM · Seats 7–8')).toBeOnTheScreen();
});

it('asks before discarding pasted cells', async () => {
  await renderImport();
  fireEvent.changeText(screen.getByLabelText('Or paste cells'), LEDGER);

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('says so when the season is deleted during the preview', async () => {
  const { store, seasonId } = await renderImport();
  await pasteCells(LEDGER);

  await act(() => store.actions.deleteSeason(seasonId));

  expect(screen.getByText('This season is gone')).toBeOnTheScreen();
});
