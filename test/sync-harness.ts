import { mapToChanges } from '@/domain/change-set';
import { markSold } from '@/domain/ticket-status';

import { buildProfile, buildSeasonData } from './fixtures';
import { createStoreAdapters } from './memory-adapters';
import { buildSyncResponse, seedAccount, startTestStore } from './test-store';

export function buildSaleChanges(tickets, soldPriceCents) {
  const sale = {
    soldPriceCents,
    feesCents: 0,
    platform: null,
    saleDate: null,
    isPayoutReceived: false,
  };
  return { tickets: mapToChanges(tickets, (ticket) => markSold(ticket, sale)) };
}

export function buildTicketChanges(tickets, values) {
  return { tickets: mapToChanges(tickets, (ticket) => ({ ...ticket, ...values })) };
}

/** Returns a batch reply. `getResult` returns the overrides of an item's result. */
export function buildBatchReply({ items }, getResult = (_item) => ({})) {
  const results = items.map((item) => ({
    id: item.id,
    result: 'applied',
    rejectedGroups: [],
    error: null,
    ...getResult(item),
  }));
  return { data: { results } };
}

/**
 * Starts a store with a cached season. The device is offline, so only `syncNow` runs a cycle. The
 * server applies every write and pulls nothing, unless `replies` has a function for the route.
 */
export async function startSyncHarness({
  seasonData = buildSeasonData({ events: [{}, {}] }),
  ...storeOptions
} = {}) {
  const profile = buildProfile();
  const adapters = createStoreAdapters({ isConnected: false });
  const requests = [];
  const replies = {};

  function handleRequest(request) {
    requests.push(request);
    const createReply = replies[`${request.method} ${request.url}`];
    if (createReply) return createReply(request);
    if (request.url === '/sync') return { data: buildSyncResponse() };
    return request.body?.items ? buildBatchReply(request.body) : { data: { result: 'applied' } };
  }

  await seedAccount(adapters, { seasons: [seasonData], profile });
  const harness = {
    adapters,
    profile,
    requests,
    replies,
    store: null,
    /** Replaces `store` with one that has only the stored state. */
    async relaunch() {
      harness.store = await startTestStore({ adapters, handleRequest, ...storeOptions });
    },
    getState: () => harness.store.state.getState(),
    getSeasonData: () => harness.getState().data.seasons[0],
    getEvent: (index = 0) => harness.getSeasonData().events[index],
    getTicket: (index = 0) => harness.getEvent().tickets[index],
    save: (changeSet) => harness.store.actions.saveChanges(changeSet),
    sync: () => harness.store.actions.syncNow(),
    /** Runs a cycle whose pull returns `changes`. */
    pull(changes) {
      replies['GET /sync'] = () => ({
        data: buildSyncResponse({ cursor: 'cursor-2', ...changes }),
      });
      return harness.sync();
    },
    getSentTicketEdits: () =>
      requests.filter(({ url }) => url === '/tickets').flatMap(({ body }) => body.items),
    listKeys: (prefix) =>
      [...adapters.keyValueStorage.entries.keys()].filter((key) => key.startsWith(prefix)),
  };
  await harness.relaunch();
  return harness;
}
