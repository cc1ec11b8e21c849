import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { AnalyticsScreen } from './analytics-screen';
import { SeasonAnalyticsScreen } from './season-analytics-screen';
import { buildSale, buildSeasonData } from '../../../test/fixtures';
import { renderScreen } from '../../../test/render-screen';
import { pressControl } from '../../../test/user-actions';

jest.useFakeTimers();

const CHART_WIDTH = 330;

const celtics = buildSeasonData({
  season: { packageCostCents: 32_000 },
  events: [
    {
      startsAt: '2027-01-11T03:30:00Z',
      opponent: 'Miami Heat',
      tickets: [buildSale(15_000, { feesCents: 1500 }), {}],
    },
    { tickets: [buildSale(5000), {}] },
  ],
});
const bruins = buildSeasonData({
  season: { teamId: 'NHL-1', league: 'NHL', packageCostCents: 100_000, netCostOn: false },
  team: { name: 'Boston Bruins', shortName: 'Bruins' },
});

async function renderAnalytics(seasonData = celtics) {
  const result = await renderScreen(SeasonAnalyticsScreen, {
    seasons: [celtics, bruins],
    params: { seasonId: seasonData.season.id },
  });
  for (const chart of screen.queryAllByRole('img', { name: /chart/ })) {
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: CHART_WIDTH } } });
  }
  return result;
}

function fireGesture(testId, x) {
  return act(async () => fireGestureHandler(getByGestureTestId(testId), [{ x }]));
}

function listNetCostFlags(store) {
  return store.state.getState().data.seasons.map(({ season }) => season.netCostOn);
}

it('offers Add Season to an account with no season', async () => {
  const { navigationRef } = await renderScreen(AnalyticsScreen);
  await pressControl('Add Season');
  expect(navigationRef.getCurrentRoute().name).toBe('AddSeason');
});

it('replaces only the charts before the first sale', async () => {
  await renderAnalytics(bruins);
  expect(screen.getByText('Record a sale to see profit')).toBeOnTheScreen();
  expect(screen.getByLabelText('Profit on sold $0')).toBeOnTheScreen();
});

it('shows a totals row that adds up', async () => {
  await renderAnalytics();
  for (const label of ['Sales $200', 'Fees −$15', 'Cost of sold −$160', 'Profit on sold +$25']) {
    expect(screen.getAllByLabelText(label)[0]).toBeOnTheScreen();
  }
});

it('labels a profit that rests on an allocated cost as estimated', async () => {
  await renderAnalytics();
  expect(screen.getByText(/Profit is estimated/)).toBeOnTheScreen();
});

it('saves the net cost toggle in the season', async () => {
  const { store } = await renderAnalytics();
  await pressControl('Net season cost', 'switch');
  expect(listNetCostFlags(store)).toEqual([false, false]);
});

it('starts All time with the net cost of every season', async () => {
  await renderAnalytics(bruins);
  await pressControl('All time', 'radio');
  expect(screen.getByText('$1,135.00')).toBeOnTheScreen();
});

it('does not save the net cost toggle of All time', async () => {
  const { store } = await renderAnalytics();
  await pressControl('All time', 'radio');
  await pressControl('Net season cost', 'switch');
  expect(screen.getByText('$1,320.00')).toBeOnTheScreen();
  expect(listNetCostFlags(store)).toEqual([true, false]);
});

it('switches to the season that is picked', async () => {
  await renderAnalytics();
  await pressControl(/^Season: Celtics/);
  await pressControl(/^Boston Bruins/, 'radio');
  expect(screen.getByText('$1,000.00')).toBeOnTheScreen();
});

it('gives each chart a spoken summary', async () => {
  await renderAnalytics();
  expect(screen.getByRole('img', { name: /^Line chart/ })).toHaveAccessibleName(
    'Line chart from Jan 10, 2027 to Jan 18, 2027. Cost reaches $320.00 and sales $200.00, with a profit of $25.00 on sold tickets.',
  );
  expect(screen.getByRole('img', { name: /^Bar chart/ })).toHaveAccessibleName(
    'Bar chart of 2 games, 1 at a loss. Best: vs Miami Heat, a profit of $55.00. Worst: vs Denver Nuggets, a loss of $30.00.',
  );
});

it('reads out the date under a drag', async () => {
  await renderAnalytics();
  await fireGesture('cumulative-chart-drag', 60);
  expect(screen.getByText('Jan 10, 2027')).toBeOnTheScreen();
  expect(screen.getByLabelText('Profit $55')).toBeOnTheScreen();
});

it('opens the game of a tapped bar', async () => {
  const { navigationRef } = await renderAnalytics();
  await fireGesture('profit-chart-tap', 100);
  expect(navigationRef.getCurrentRoute().params).toEqual({ eventId: celtics.events[0].id });
});

it('opens any game through the buttons under the bars', async () => {
  const { navigationRef } = await renderAnalytics();
  await pressControl('Previous game');
  await pressControl('vs Miami Heat, Jan 10, 2027, +$55.00');
  expect(navigationRef.getCurrentRoute().params).toEqual({ eventId: celtics.events[0].id });
});

it('says so when its season is deleted', async () => {
  const { store } = await renderAnalytics();
  await act(() => store.actions.deleteSeason(celtics.season.id));
  expect(screen.getByText('This season is gone')).toBeOnTheScreen();
});
