import { act, fireEvent, screen } from '@testing-library/react-native';

import { SeasonsScreen } from './seasons-screen';
import { buildSale, buildSeasonData, FUTURE_START } from '../../../test/fixtures';
import { renderScreen } from '../../../test/render-screen';

// A virtualized list renders more rows on a timer, which would fire outside `act`.
jest.useFakeTimers();

function startNewSession(store) {
  return act(async () => store.state.setState({ isNewSession: true }));
}

it('opens the wizard from the empty state', async () => {
  const { navigationRef } = await renderScreen(SeasonsScreen);

  fireEvent.press(screen.getByRole('button', { name: 'Add Season' }));

  expect(navigationRef.getCurrentRoute().name).toBe('AddSeason');
});

it('opens the wizard once after a sign-in with no seasons', async () => {
  const { store, navigationRef } = await renderScreen(SeasonsScreen);

  await startNewSession(store);
  expect(navigationRef.getCurrentRoute().name).toBe('AddSeason');
  await act(async () => navigationRef.goBack());

  expect(screen.getByRole('heading', { name: 'No seasons yet' })).toBeOnTheScreen();
});

it('does not open the wizard after a sign-in with a season', async () => {
  const { store, navigationRef } = await renderScreen(SeasonsScreen, {
    seasons: [buildSeasonData()],
  });

  await startNewSession(store);

  expect(navigationRef.getCurrentRoute().name).toBe('ScreenUnderTest');
});

it('opens Season Home from a card that states the net cost', async () => {
  const seasonData = buildSeasonData({ events: [{ tickets: [buildSale(441200)] }] });
  const { navigationRef } = await renderScreen(SeasonsScreen, { seasons: [seasonData] });

  fireEvent.press(screen.getByRole('button', { name: /^Boston Celtics.*\$412\.00 ahead/ }));

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'SeasonHome',
    params: { seasonId: seasonData.season.id },
  });
});

it('opens the next game from its card', async () => {
  const seasonData = buildSeasonData({ events: [{ startsAt: FUTURE_START }] });
  const { navigationRef } = await renderScreen(SeasonsScreen, { seasons: [seasonData] });

  fireEvent.press(screen.getByRole('button', { name: /^Next game: Celtics vs Denver Nuggets/ }));

  expect(navigationRef.getCurrentRoute().params).toEqual({ eventId: seasonData.events[0].id });
});

it('has no To do card when nothing is pending', async () => {
  await renderScreen(SeasonsScreen, {
    seasons: [buildSeasonData({ events: [{ startsAt: FUTURE_START }] })],
  });

  expect(screen.queryByRole('button', { name: /^To do/ })).toBeNull();
});
