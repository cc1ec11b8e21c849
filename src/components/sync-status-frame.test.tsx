import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SyncStatusFrame } from './sync-status-frame';
import { buildSale, buildSeasonData } from '../../test/fixtures';
import { renderScreen } from '../../test/render-screen';
import { buildBatchReply, buildSaleChanges, buildTicketChanges } from '../../test/sync-harness';

const seasonData = buildSeasonData();
const [{ tickets }] = seasonData.events;

async function renderFrame(handleRequest) {
  const { store } = await renderScreen(() => <SyncStatusFrame />, {
    seasons: [seasonData],
    handleRequest,
  });
  return store;
}

async function renderRejectedSale() {
  const store = await renderFrame(({ url, body }) =>
    url === '/tickets' ? buildBatchReply(body, () => ({ result: 'deleted' })) : undefined,
  );
  const sale = buildSale(12000, { feesCents: 1500, platform: 'StubHub', buyerNote: 'Will call' });
  await act(async () => {
    await store.actions.saveChanges(buildTicketChanges(tickets, sale));
    await store.actions.syncNow();
  });
  // The review stays pending, and its timer must not fire outside `act`.
  jest.useFakeTimers();
  fireEvent.press(screen.getByRole('button', { name: '1 change not saved. Review' }));
  return store;
}

afterEach(() => jest.useRealTimers());

it('counts the changes that wait while offline', async () => {
  const { actions } = await renderFrame();

  for (const ticket of tickets)
    await act(() => actions.saveChanges(buildSaleChanges([ticket], 100)));

  expect(screen.getByText('Offline, 2 changes waiting')).toBeOnTheScreen();
});

it('shows a change that waits online only after a delay', async () => {
  const { actions } = await renderFrame(({ url }) =>
    url === '/tickets' ? new Promise(() => {}) : undefined,
  );
  jest.useFakeTimers();

  await act(() => actions.saveChanges(buildSaleChanges(tickets, 100)));
  expect(screen.queryByText(/waiting/)).toBeNull();
  await act(() => jest.advanceTimersByTimeAsync(2500));

  expect(screen.getByText('1 change waiting')).toBeOnTheScreen();
});

it('shows the seats, values and reason of a rejected edit', async () => {
  await renderRejectedSale();

  expect(await screen.findByText('vs Denver Nuggets · Jan 18 · Seats 7–8')).toBeOnTheScreen();
  expect(
    screen.getByText(
      'Sold for $120.00 · Fees $15.00 · StubHub · Sale date Jan 8 · Note: Will call',
    ),
  ).toBeOnTheScreen();
  expect(screen.getByText('It was deleted on another phone.')).toBeOnTheScreen();
});

it('removes the notice once the user confirms it', async () => {
  const store = await renderRejectedSale();

  fireEvent.press(await screen.findByRole('button', { name: 'Got it' }));

  await waitFor(() => expect(store.state.getState().rejectedEdits).toEqual([]));
});
