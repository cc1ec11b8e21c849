import { fireEvent, screen } from '@testing-library/react-native';

import { PackageEventSelectorScreen } from './package-event-selector-screen';
import { buildSeasonData } from '../../../test/fixtures';
import { renderScreen } from '../../../test/render-screen';
import { pressControl } from '../../../test/user-actions';

// A virtualized list renders more rows on a timer, which would fire outside `act`.
jest.useFakeTimers();

const EVENTS = [
  { opponent: 'Knicks' },
  { opponent: 'Lakers' },
  { opponent: 'Heat', isHome: false, purchaseType: 'notPurchased' },
];

/** Returns a function that lists the stored events. */
async function renderSelector() {
  const seasonData = buildSeasonData({ events: EVENTS });
  const { store } = await renderScreen(PackageEventSelectorScreen, {
    seasons: [seasonData],
    params: { seasonId: seasonData.season.id },
  });
  return () => store.state.getState().data.seasons[0].events;
}

function typeFaceValue(text) {
  fireEvent.changeText(screen.getByLabelText(/^Face value per seat, vs Knicks/), text);
}

it('saves which games are in the package', async () => {
  const listEvents = await renderSelector();

  await pressControl(/^vs Lakers/, 'checkbox');
  await pressControl(/^All games/, 'radio');
  await pressControl(/^at Heat/, 'checkbox');
  await pressControl('Save');

  expect(listEvents().map((event) => event.purchaseType)).toEqual([
    'package',
    'notPurchased',
    'package',
  ]);
});

it('updates the running total as a face value is typed', async () => {
  await renderSelector();

  typeFaceValue('120');

  expect(screen.getByText('$240.00 of $4,000.00')).toBeOnTheScreen();
});

it('prices the games against one opponent', async () => {
  const listEvents = await renderSelector();

  await pressControl('Set prices');
  fireEvent.changeText(screen.getByLabelText('Face value per seat'), '12,50');
  await pressControl('Lakers', 'checkbox');
  await pressControl('Set for 1 game');
  await pressControl('Save');

  expect(listEvents().map((event) => event.tickets[0].faceValueCents)).toEqual([null, 1250, null]);
});

it('refuses to save an invalid face value, and names its game', async () => {
  await renderSelector();
  typeFaceValue('1.234');

  await pressControl('Save');

  expect(screen.getByText('Use at most 2 decimals, like 12.50.')).toBeOnTheScreen();
  expect(screen.getByText('Check the face value for Jan 18.')).toBeOnTheScreen();
});

it('asks before discarding edits', async () => {
  await renderSelector();
  await pressControl('Select None');

  await pressControl('Back');

  expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
});
