import { createManualSeason } from './manual-season';
import { startNodeClient } from './node-client';
import { sellTickets, USER_ACTIONS } from './user-actions';
import { test as baseTest, expect } from '../support/fixtures';

const test = baseTest.extend({
  /** A client that syncs only on `syncNow`, and holds one event with two held tickets. */
  client: async ({ backend, account }, provide) => {
    await createManualSeason(account.api, 1);
    const client = await startNodeClient(backend, account.email, { isConnected: false });
    await provide(client);
    client.stop();
  },
});

function sellFirstTicketElsewhere({ api }, client) {
  return api.saveTickets([{ ...client.tickets[0], status: 'sold', soldPriceCents: 15000 }]);
}

async function syncWithLostReply(client) {
  client.interceptRequest = async (_config, sendRequest) => void (await sendRequest());
  await expect(client.store.actions.syncNow()).rejects.toThrow();
  client.interceptRequest = (_config, sendRequest) => sendRequest();
}

test('a sale that is undone offline keeps the other phone’s older sale', async ({
  account,
  client,
}) => {
  await sellFirstTicketElsewhere(account, client);
  const undoSale = await sellTickets(client, [client.tickets[0]], 9000);
  await undoSale();

  await client.store.actions.syncNow();

  expect(client.tickets[0].soldPriceCents).toBe(15000);
  expect(client.state.rejectedEdits).toMatchObject([{ outcome: 'conflict' }]);
});

test('a sale that is undone offline raises no notice', async ({ client }) => {
  const undoSale = await sellTickets(client, [client.tickets[0]], 9000);
  await undoSale();

  await client.store.actions.syncNow();

  expect(client.tickets[0].status).toBe('held');
  expect(client.state.rejectedEdits).toEqual([]);
});

test('a sale whose reply was lost can be undone', async ({ client }) => {
  const undoSale = await sellTickets(client, [client.tickets[0]], 9000);
  await syncWithLostReply(client);
  await undoSale();

  await client.store.actions.syncNow();

  expect(client.tickets[0].status).toBe('held');
  expect(client.state.rejectedEdits).toEqual([]);
});

test('deleting a game keeps the other phone’s sale', async ({ account, client }) => {
  await sellFirstTicketElsewhere(account, client);
  await USER_ACTIONS.deleteEvent({ client, event: client.events[0] });

  await client.store.actions.syncNow();

  expect(client.tickets[0].soldPriceCents).toBe(15000);
  expect(client.state.rejectedEdits).toMatchObject([{ outcome: 'conflict' }]);
});
