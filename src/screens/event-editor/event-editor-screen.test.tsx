import { act, fireEvent, screen } from '@testing-library/react-native';

import { EventEditorScreen } from './event-editor-screen';
import { buildSale, buildSeasonData, buildTeam } from '../../../test/fixtures';
import { renderScreen } from '../../../test/render-screen';
import { pressControl } from '../../../test/user-actions';

const replaceText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

/** With `event`, edits an event that has those overrides; without, adds one. */
async function renderEditor(event) {
  const seasonData = buildSeasonData({ events: event ? [{ manual: true, ...event }] : [] });
  const { store, navigationRef } = await renderScreen(EventEditorScreen, {
    seasons: [seasonData],
    teams: [
      buildTeam({ id: 'NBA-14', name: 'Miami Heat', shortName: 'Heat', abbreviation: 'MIA' }),
    ],
    params: { seasonId: seasonData.season.id, eventId: seasonData.events[0]?.id },
  });
  return { store, navigationRef, getEvents: () => store.state.getState().data.seasons[0].events };
}

it('adds a game offline at the picked date and time, with a ticket for each seat', async () => {
  const { getEvents, navigationRef } = await renderEditor();
  replaceText('Opponent', 'mia');
  await pressControl('Miami Heat');
  fireEvent(screen.getByLabelText('Date'), 'change', new Date(2027, 3, 20));
  fireEvent(screen.getByLabelText('Start time'), 'change', new Date(2027, 0, 1, 18, 30));

  await pressControl('Add game');

  expect(getEvents()).toMatchObject([
    {
      opponentTeamId: 'NBA-14',
      startsAt: '2027-04-21T01:30:00.000Z',
      purchaseType: 'package',
      tickets: [{ seat: '7' }, { seat: '8' }],
    },
  ]);
  expect(navigationRef.getCurrentRoute().name).toBe('Tabs');
});

it('adds a postseason game as a separate purchase', async () => {
  const { getEvents } = await renderEditor();
  replaceText('Opponent', 'TBD');
  await pressControl('Postseason', 'radio');
  replaceText('What you paid', '480');

  await pressControl('Add game');

  expect(getEvents()).toMatchObject([{ purchaseType: 'separate', purchaseCostCents: 48000 }]);
});

it('requires an opponent', async () => {
  const { getEvents } = await renderEditor();

  await pressControl('Add game');

  expect(screen.getByText('Enter the opponent, or TBD.')).toBeOnTheScreen();
  expect(getEvents()).toEqual([]);
});

it('asks before discarding edits', async () => {
  await renderEditor();
  replaceText('Opponent', 'Heat');

  await pressControl('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('keeps the local date when the time becomes TBD', async () => {
  const { getEvents } = await renderEditor({ startsAt: '2027-01-19T03:30:00Z' });

  await pressControl('Time TBD', 'switch');
  await pressControl('Save');

  expect(getEvents()).toMatchObject([{ timeTbd: true, startsAt: '2027-01-18T00:00:00.000Z' }]);
});

it('deletes a game after naming its sale', async () => {
  const { getEvents } = await renderEditor({ tickets: [buildSale(100), {}] });

  await pressControl('Delete game');
  expect(screen.getByText(/its 2 tickets, including 1 sale/)).toBeOnTheScreen();
  await pressControl('Delete game');

  expect(getEvents()).toEqual([]);
});

it('offers no form for an imported game', async () => {
  await renderEditor({ manual: false });

  expect(screen.getByText('This game follows the schedule')).toBeOnTheScreen();
});

it('says so when the game is deleted elsewhere', async () => {
  const { store, getEvents } = await renderEditor({});

  await act(() => store.actions.deleteEvent(getEvents()[0]));

  expect(screen.getByText('This game is gone')).toBeOnTheScreen();
});
