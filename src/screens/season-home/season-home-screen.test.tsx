import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl, SectionList } from 'react-native';

import { formatEventDetails } from '@/domain/seasons/event-list';
import { markUnused } from '@/domain/ticket-status';

import { SeasonHomeScreen } from './season-home-screen';
import { buildSale, buildSeasonData, FUTURE_START, PAST_START } from '../../../test/fixtures';
import { renderScreen } from '../../../test/render-screen';
import { pressControl } from '../../../test/user-actions';

// A virtualized list renders more rows on a timer, which would fire outside `act`.
jest.useFakeTimers();

// Every render of a row calls `formatEventDetails`, so its calls identify the rendered rows.
jest.mock('@/domain/seasons/event-list', () => {
  const actualModule = jest.requireActual('@/domain/seasons/event-list');
  return { ...actualModule, formatEventDetails: jest.fn(actualModule.formatEventDetails) };
});

const ROW_NAME = /^vs /;

async function renderSeasonHome(events, season = {}, handleRequest = undefined) {
  const seasonData = buildSeasonData({
    season,
    events: events.map((event) => ({ startsAt: FUTURE_START, ...event })),
  });
  const params = { seasonId: seasonData.season.id };
  return {
    seasonData,
    ...(await renderScreen(SeasonHomeScreen, { seasons: [seasonData], params, handleRequest })),
  };
}

async function selectAllEvents() {
  await pressControl('More');
  await pressControl('Select');
  await pressControl('Select all');
}

beforeEach(() => formatEventDetails.mockClear());

describe('rendering', () => {
  it('re-renders only the row of the edited game', async () => {
    const { store, seasonData } = await renderSeasonHome([{}, {}, {}]);
    const [ticket] = seasonData.events[1].tickets;
    formatEventDetails.mockClear();

    await act(() =>
      store.actions.saveChanges({ tickets: [{ before: ticket, after: markUnused(ticket) }] }),
    );

    const renderedIds = new Set(formatEventDetails.mock.calls.map(([event]) => event.id));
    expect(renderedIds).toEqual(new Set([ticket.eventId]));
  });

  it('mounts one screen of rows out of 162 games with 20 seats', async () => {
    const seats = Array.from({ length: 20 }, (_, index) => String(7 + index));

    await renderSeasonHome(Array(162).fill({ tickets: Array(20).fill({}) }), { seats });

    expect(screen.getAllByLabelText(/20 held$/).length).toBeLessThan(12);
  });
});

describe('rows', () => {
  it('shows a chip with the price of each ticket', async () => {
    await renderSeasonHome([
      { tickets: [buildSale(24500), { status: 'listed', listPriceCents: 13050 }] },
    ]);

    expect(screen.getAllByText(/^(Sold \$245|Listed \$130\.50)$/)).toHaveLength(2);
  });

  it.each([
    [{ cancelled: true }, 'Cancelled'],
    [{ isPostponed: true, purchaseType: 'notPurchased' }, 'Postponed'],
    [{ isHome: false, purchaseType: 'notPurchased' }, /^at .* · Away$/],
    [{ purchaseType: 'notPurchased' }, /^vs .* · Home, not mine$/],
    [{ timeTbd: true }, 'Home · Time TBD'],
  ])('labels a game with %j as "%s"', async (event, expectedText) => {
    await renderSeasonHome([event]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('opens the game of a row', async () => {
    const { navigationRef, seasonData } = await renderSeasonHome([{}]);

    await pressControl(ROW_NAME);

    expect(navigationRef.getCurrentRoute().params).toEqual({ eventId: seasonData.events[0].id });
  });

  it('opens on past games when none is upcoming', async () => {
    await renderSeasonHome([{ startsAt: PAST_START }]);

    expect(screen.getByRole('radio', { name: 'Past · 1' })).toBeChecked();
  });

  it('offers to clear filters that match no game', async () => {
    await renderSeasonHome([{}]);

    await pressControl('Sold', 'checkbox');
    await pressControl('Clear filters');

    expect(screen.getByRole('button', { name: ROW_NAME })).toBeOnTheScreen();
  });
});

describe('selection', () => {
  it('starts with a long press', async () => {
    await renderSeasonHome([{}]);

    fireEvent(screen.getByRole('button', { name: ROW_NAME }), 'longPress');

    expect(screen.getByRole('checkbox', { name: ROW_NAME })).toBeChecked();
  });

  it('leaves games that were not purchased out of "All"', async () => {
    await renderSeasonHome([{}, {}, { purchaseType: 'notPurchased' }]);

    await selectAllEvents();

    expect(screen.getByRole('heading', { name: '2 selected' })).toBeOnTheScreen();
  });

  it('marks payouts as received and reports the skipped games', async () => {
    await renderSeasonHome([{ tickets: [buildSale(100), buildSale(100)] }, {}]);
    await selectAllEvents();

    await pressControl('Mark paid');

    expect(
      screen.getByText('2 tickets marked paid. Skipped 1 game with no payout due.'),
    ).toBeOnTheScreen();
  });

  it('ends on a back action, without leaving the screen', async () => {
    const { navigationRef } = await renderSeasonHome([{}]);
    await selectAllEvents();

    await act(async () => navigationRef.goBack());

    expect(screen.getByRole('button', { name: ROW_NAME })).toBeOnTheScreen();
  });
});

it('stores the net cost toggle on the season', async () => {
  const { store } = await renderSeasonHome([{}]);

  await pressControl('Net season cost', 'switch');

  expect(store.state.getState().data.seasons[0].season.netCostOn).toBe(false);
});

it('moves the team into the header once the summary scrolls away', async () => {
  await renderSeasonHome([{}]);

  fireEvent.scroll(screen.UNSAFE_getByType(SectionList), {
    nativeEvent: { contentOffset: { y: 400 } },
  });

  expect(screen.getByRole('heading', { name: 'Celtics' })).toBeOnTheScreen();
});

it('reports what a pull to refresh changed', async () => {
  await renderSeasonHome([{}], {}, ({ url }) =>
    url.endsWith('/import') ? { data: { addedCount: 1 } } : undefined,
  );

  await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));

  expect(await screen.findByText('1 game added')).toBeOnTheScreen();
});

it('asks for a connection on pull to refresh while offline', async () => {
  await renderSeasonHome([{}]);

  await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));

  expect(await screen.findByText('Connect to import schedule')).toBeOnTheScreen();
});

it.each([
  [{}, 1],
  [buildSale(100), 0],
])('with the ticket %j, offers the spreadsheet import %i times', async (ticket, expectedCount) => {
  await renderSeasonHome([{ tickets: [ticket] }]);

  expect(screen.queryAllByRole('button', { name: 'Import' })).toHaveLength(expectedCount);
});

it('offers to add a game to a season that has none', async () => {
  const { navigationRef } = await renderSeasonHome([]);

  await pressControl('Add game');

  expect(navigationRef.getCurrentRoute().name).toBe('EventEditor');
});

it('says so when its season is deleted', async () => {
  const { store, seasonData } = await renderSeasonHome([{}]);

  await act(() => store.actions.deleteSeason(seasonData.season.id));

  expect(screen.getByRole('heading', { name: 'This season is gone' })).toBeOnTheScreen();
});
