import { fireEvent, screen } from '@testing-library/react-native';

import { PRESETS } from '@/domain/inventory/presets';

import { PublicSheetScreen } from './public-sheet-screen';
import { renderScreen } from '../../../test/render-screen';
import { buildTestSheet } from '../../../test/sheet-fixtures';

function renderPublicSheet(handleRequest) {
  return renderScreen(PublicSheetScreen, {
    params: { slug: 'AbCdEfGh12345678' },
    isSignedIn: false,
    handleRequest,
  });
}

it('shows a skeleton while the sheet loads', async () => {
  await renderPublicSheet(() => new Promise(() => {}));

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('lists a buyer’s sheet by game, with the message as typed', async () => {
  const sheet = { ...buildTestSheet(PRESETS.availableWithPrice), publicMessage: '<b>Text me</b>' };

  await renderPublicSheet(() => ({ data: sheet }));

  expect(await screen.findByText('<b>Text me</b>')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Mon, Jan 18, vs Denver Nuggets, 7:30 PM, Seats 7–8, Ask'),
  ).toBeOnTheScreen();
});

it('shows a wider sheet as one row per ticket', async () => {
  const sheet = buildTestSheet(
    { columns: ['date', 'opponent', 'seat', 'status'] },
    { events: [{ isPostponed: true }] },
  );

  await renderPublicSheet(() => ({ data: sheet }));

  expect(
    await screen.findByLabelText('Jan 18, Denver Nuggets, Postponed, Seat 8, Status Held'),
  ).toBeOnTheScreen();
});

it('explains an empty sheet', async () => {
  await renderPublicSheet(() => ({
    data: buildTestSheet(PRESETS.availableWithPrice, { events: [] }),
  }));

  expect(await screen.findByText('No tickets available right now')).toBeOnTheScreen();
});

it('says that a revoked sheet is no longer shared', async () => {
  await renderPublicSheet(() => ({ status: 410 }));

  expect(await screen.findByText('Sheet no longer shared')).toBeOnTheScreen();
});

it('loads the sheet on Retry after a network error', async () => {
  const handleRequest = jest.fn();
  await renderPublicSheet(handleRequest);
  await screen.findByText('Connect to see this sheet');

  handleRequest.mockReturnValue({ data: buildTestSheet(PRESETS.availableWithPrice) });
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('2 tickets available')).toBeOnTheScreen();
});
