import { AxiosError } from 'axios';

import { Cache } from '@/lib/sync/cache';
import { applyPull, EMPTY_SNAPSHOT } from '@/lib/sync/snapshot';
import { createAppStore } from '@/store/create-app-store';
import { DEFAULT_PREFERENCES, writePreferences } from '@/store/preferences';
import { ACCOUNT_ID_KEY } from '@/store/session-manager';

import { buildProfile } from './fixtures';
import { waitForState } from './wait-for-state';

export const TEST_TOKEN = 'test-token';

const stopFunctions = [];

afterEach(() => {
  for (const stopStore of stopFunctions.splice(0)) stopStore();
});

/** Returns an incremental reply of `GET /sync`. */
export function buildSyncResponse(overrides = {}) {
  return {
    cursor: 'cursor-1',
    isFullSnapshot: false,
    serverTime: new Date().toISOString(),
    profile: null,
    teams: [],
    seasons: [],
    events: [],
    tickets: [],
    links: [],
    tombstones: [],
    ...overrides,
  };
}

/** Returns the reply of `GET /sync` that holds a whole account. */
export function buildFullSyncResponse({
  seasons = [],
  profile = buildProfile(),
  links = [],
  teams = [],
} = {}) {
  const events = seasons.flatMap((seasonData) => seasonData.events);
  return buildSyncResponse({
    isFullSnapshot: true,
    profile,
    links,
    teams: [...seasons.map(({ team }) => team), ...teams],
    seasons: seasons.map(({ season }) => season),
    events: events.map(({ tickets: _tickets, ...event }) => event),
    tickets: events.flatMap(({ tickets }) => tickets),
  });
}

/** Writes a session and its cache, as a previous launch would have left them. */
export async function seedAccount(adapters, { preferences = {}, ...account } = {}) {
  const response = buildFullSyncResponse(account);
  const cache = new Cache(adapters.keyValueStorage, response.profile.id);
  await cache.writeChanges(EMPTY_SNAPSHOT, applyPull(EMPTY_SNAPSHOT, response));
  await cache.writeCheckpoint({ cursor: response.cursor, clockOffsetMs: 0 });
  await adapters.keyValueStorage.setItem(ACCOUNT_ID_KEY, response.profile.id);
  await adapters.tokenStorage.setToken(TEST_TOKEN);
  await writePreferences(adapters.keyValueStorage, { ...DEFAULT_PREFERENCES, ...preferences });
}

/**
 * Returns an axios adapter that passes `{ method, url, body, params, authorization }` to
 * `handleRequest`. That returns `{ status = 200, data }`, or nothing for a network error.
 */
export function createHttpAdapter(handleRequest) {
  return async (config) => {
    const reply = await handleRequest({
      method: config.method.toUpperCase(),
      url: config.url,
      body: config.data ? JSON.parse(config.data) : undefined,
      params: config.params,
      authorization: config.headers.Authorization,
    });
    if (!reply) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const response = { status: 200, statusText: '', headers: {}, config, ...reply };
    if (response.status < 400) return response;
    throw new AxiosError(`Status ${response.status}`, undefined, config, undefined, response);
  };
}

/** Starts a real store, which stops after the test. Its socket is silent unless one is passed. */
export async function startTestStore({ handleRequest = () => undefined, ...options }) {
  const store = createAppStore({
    apiUrl: 'https://api.homestand.test',
    httpAdapter: createHttpAdapter(handleRequest),
    createSocket: () => ({ addEventListener() {}, send() {}, close() {} }),
    ...options,
  });
  stopFunctions.push(store.start());
  await waitForState(store, ({ sessionStatus }) => sessionStatus !== 'loading');
  return store;
}

/** Returns the events of the store's first season. */
export function listStoredEvents(store) {
  return store.state.getState().data.seasons[0].events;
}

/** Returns `field` of each ticket of the store's first season. */
export function listStoredValues(store, field) {
  return listStoredEvents(store).flatMap(({ tickets }) => tickets.map((ticket) => ticket[field]));
}
