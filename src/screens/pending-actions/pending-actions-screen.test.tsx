import { screen } from '@testing-library/react-native';

import { PendingActionsScreen } from './pending-actions-screen';
import { buildSale, buildSeasonData, PAST_START } from '../../../test/fixtures';
import { renderScreen } from '../../../test/render-screen';
import { pressControl } from '../../../test/user-actions';

// A virtualized list renders more rows on a timer, which would fire outside `act`.
jest.useFakeTimers();

const PAST_EVENT = { startsAt: PAST_START };
const UNPAID_SALE = buildSale(15000, { faceValueCents: 8000, feesCents: 1500 });

/** Returns a function that lists the stored tickets. */
async function renderPendingActions(...events) {
  const { store } = await renderScreen(PendingActionsScreen, {
    seasons: [buildSeasonData({ events })],
  });
  return () => store.state.getState().data.seasons[0].events.flatMap(({ tickets }) => tickets);
}

it.each([
  [/^Went/, { status: 'held', attended: true }],
  [/^Unused/, { status: 'unused' }],
])('%s resolves the open seats of a past game', async (buttonName, expectedTicket) => {
  const listTickets = await renderPendingActions({
    ...PAST_EVENT,
    tickets: [{ status: 'listed', listPriceCents: 100 }, { status: 'given' }],
  });

  await pressControl(buttonName);

  expect(listTickets()).toMatchObject([expectedTicket, { status: 'given', attended: false }]);
});

it('brings an item back on Undo', async () => {
  await renderPendingActions(PAST_EVENT);
  await pressControl(/^Went/);
  expect(screen.getByRole('heading', { name: 'All caught up' })).toBeOnTheScreen();

  await pressControl('Undo');

  expect(screen.getByRole('heading', { name: 'Did you go?' })).toBeOnTheScreen();
});

it('marks every past game attended at once', async () => {
  const listTickets = await renderPendingActions(PAST_EVENT, PAST_EVENT);

  await pressControl('Went to all');

  expect(listTickets().map((ticket) => ticket.attended)).toEqual([true, true, true, true]);
});

it('marks every payout as received', async () => {
  const listTickets = await renderPendingActions(
    { tickets: [UNPAID_SALE] },
    { tickets: [UNPAID_SALE] },
  );

  await pressControl('Mark all paid');

  expect(listTickets().map((ticket) => ticket.isPayoutReceived)).toEqual([true, true]);
});

it('clears the sale of a cancelled game', async () => {
  const listTickets = await renderPendingActions({ cancelled: true, tickets: [UNPAID_SALE] });

  await pressControl(/^Clear sale/);

  expect(listTickets()).toMatchObject([{ status: 'held', soldPriceCents: null, feesCents: 0 }]);
});

it.each([
  [/^Add price/, 'Set face value'],
  [/^Add cost/, 'Your tickets for this game'],
])('%s opens the form "%s"', async (buttonName, formTitle) => {
  await renderPendingActions({ purchaseType: 'separate', tickets: [buildSale(15000)] });

  await pressControl(buttonName);

  expect(screen.getByRole('heading', { name: formTitle })).toBeOnTheScreen();
});

it('shows the group of firstKind at the top', async () => {
  await renderScreen(PendingActionsScreen, {
    params: { firstKind: 'faceValue' },
    seasons: [buildSeasonData({ events: [{ tickets: [buildSale(15000)] }] })],
  });

  const [, firstGroupHeading] = screen.getAllByRole('heading');
  expect(firstGroupHeading).toHaveTextContent('What is the face value?');
});
