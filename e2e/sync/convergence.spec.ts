import { randomUUID } from 'node:crypto';

import * as fc from 'fast-check';

import { isNetworkError } from '@/lib/api/api-error';

import { createManualSeason } from './manual-season';
import { SimulatedKillError, startNodeClient } from './node-client';
import { SaleLedger } from './sale-ledger';
import { USER_ACTIONS } from './user-actions';
import { ApiSession } from '../../dev/sample-data/api-session';
import { expect, test } from '../support/fixtures';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 8);
const SEED_TIMEOUT_MS = 30_000;
const EVENT_COUNT = 2;
const DAY_MS = 86_400_000;
const ACTION_WEIGHTS = { sellTicket: 16, sellEvent: 8, undo: 12, clearTicket: 6, deleteSeason: 1 };
const DEFAULT_ACTION_WEIGHT = 4;

function buildWeightedArbitrary(entries) {
  return fc.oneof(...entries.map(([weight, arbitrary]) => ({ weight, arbitrary })));
}

const actionArbitrary = fc.record({
  name: buildWeightedArbitrary(
    Object.keys(USER_ACTIONS).map((name) => [
      ACTION_WEIGHTS[name] ?? DEFAULT_ACTION_WEIGHT,
      fc.constant(name),
    ]),
  ),
  eventIndex: fc.nat(5),
  ticketIndex: fc.nat(1),
});

/** A client that goes without `sync` steps is offline for that long. */
const stepArbitrary = buildWeightedArbitrary([
  [10, fc.record({ type: fc.constant('act'), action: actionArbitrary })],
  [3, fc.record({ type: fc.constant('sync') })],
  [3, fc.record({ type: fc.constantFrom('dropRequest', 'dropReply'), requestIndex: fc.nat(3) })],
  [
    2,
    fc.record({
      type: fc.constant('actDuringSync'),
      requestIndex: fc.nat(2),
      action: actionArbitrary,
    }),
  ],
  [3, fc.record({ type: fc.constant('killDuringSync'), writeCount: fc.nat(6) })],
  [
    1,
    fc.record({
      type: fc.constant('skewClock'),
      skewMs: fc.integer({ min: -DAY_MS, max: DAY_MS }),
    }),
  ],
]);

const scenarioArbitrary = fc.record({
  clientCount: fc.constantFrom(2, 3),
  steps: fc.array(fc.tuple(fc.nat(5), stepArbitrary), { minLength: 30, maxLength: 60 }),
});

class Simulation {
  readonly ledger = new SaleLedger();
  private readonly undoFunctions = new Map();
  private nextAmount = 100;

  constructor(private readonly api) {}

  async runStep(client, step) {
    if (step.type === 'act') {
      await this.runAction(client, step.action);
    } else if (step.type === 'skewClock') {
      client.clockSkewMs = step.skewMs;
    } else if (step.type === 'killDuringSync') {
      client.scheduleKill(step.writeCount);
      await this.runCycle(client, step);
      this.undoFunctions.delete(client);
      await client.launch();
    } else {
      await this.runCycle(client, step);
    }
  }

  private async runAction(client, { name, eventIndex, ticketIndex }) {
    const { events, tickets: ticketsBefore } = client;
    const event = events[eventIndex % events.length];
    this.nextAmount += 2;
    const result = await USER_ACTIONS[name]({
      client,
      season: client.state.data.seasons[0]?.season,
      event,
      ticket: event?.tickets[ticketIndex % event.tickets.length],
      amount: this.nextAmount,
      undoLastAction: this.undoFunctions.get(client),
    });
    this.undoFunctions.set(client, typeof result === 'function' ? result : undefined);
    this.ledger.recordAction(client, ticketsBefore);
  }

  private async runCycle(client, { type, requestIndex, action }) {
    let nextRequestIndex = 0;
    client.interceptRequest = async ({ method }, sendRequest) => {
      const fault = nextRequestIndex++ === requestIndex ? type : null;
      if (fault === 'dropRequest') return undefined;
      const reply = sendRequest();
      await Promise.allSettled([reply]);
      if (method !== 'get') this.ledger.recordWrite(client, await this.api.pullSnapshot());
      if (fault === 'actDuringSync') await this.runAction(client, action);
      return fault === 'dropReply' ? undefined : reply;
    };
    await client.store.actions.syncNow().catch((error) => {
      if (!isNetworkError(error) && !(error instanceof SimulatedKillError)) throw error;
    });
  }
}

async function expectConvergence(backend, email, clients) {
  const newClient = await startNodeClient(backend, email, { isConnected: false });
  newClient.stop();
  for (const client of clients) {
    expect(client.state.pendingMutationCount).toBe(0);
    expect(client.state.data.seasons).toEqual(newClient.state.data.seasons);
    expect(client.state.data.profile).toEqual(newClient.state.data.profile);
    await client.launch();
    expect(client.state.data.seasons, 'the cache').toEqual(newClient.state.data.seasons);
  }
}

async function runScenario(backend, { clientCount, steps }) {
  const email = `holder-${randomUUID()}@example.com`;
  const clients = [];
  while (clients.length < clientCount) {
    clients.push(await startNodeClient(backend, email, { isConnected: false }));
  }
  const api = new ApiSession(backend.apiUrl);
  api.token = await clients[0].adapters.tokenStorage.getToken();
  await createManualSeason(api, EVENT_COUNT);
  const simulation = new Simulation(api);
  const syncAllClients = async () => {
    for (const client of clients) await simulation.runStep(client, { type: 'sync' });
  };

  await syncAllClients();
  for (const [clientIndex, step] of steps)
    await simulation.runStep(clients[clientIndex % clientCount], step);
  // The first round sends every queue, and the second delivers the result to every client.
  await syncAllClients();
  await syncAllClients();

  await expectConvergence(backend, email, clients);
  expect(simulation.ledger.listLostSales(), 'lost sales').toEqual([]);
  expect(simulation.ledger.unseenRemovedSales, 'unseen sales that were removed').toEqual([]);
  expect(clients.flatMap(({ reportedErrors }) => reportedErrors)).toEqual([]);
  // Only a ticket for a seat that another client has filled can be invalid.
  const invalidEdits = clients
    .flatMap(({ state }) => state.rejectedEdits)
    .filter(({ outcome, operation }) => outcome === 'invalid' && !operation.create);
  expect(invalidEdits).toEqual([]);
}

test('clients converge and lose no sale through offline spells, lost replies and kills', async ({
  backend,
}) => {
  test.setTimeout(SEED_COUNT * SEED_TIMEOUT_MS);
  for (let seed = FIRST_SEED; seed < FIRST_SEED + SEED_COUNT; seed++) {
    const property = fc.asyncProperty(scenarioArbitrary, (scenario) =>
      runScenario(backend, scenario),
    );
    await fc.assert(property, {
      seed,
      numRuns: 1,
      unbiased: true,
      endOnFailure: true,
      includeErrorInReport: true,
    });
  }
});
