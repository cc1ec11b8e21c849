import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { test as baseTest, expect } from '@playwright/test';

import { createManualSeason } from './manual-season';
import { startNodeClient } from './node-client';
import { startPostgresCluster } from './postgres-cluster';
import { sellTickets } from './user-actions';
import { startBackend } from '../../dev/backend/backend';
import { findFreePort } from '../../dev/backend/network';
import { createAccount } from '../../dev/sample-data/api-session';
import { waitForState } from '../../test/wait-for-state';

const CREDENTIALS = { email: 'holder@example.com', password: 'test-password' };
const EVENT_COUNT = 15;
const FIRST_PRICE_CENTS = 10_000;
const SALE_INTERVAL_MS = 5;
const RECOVERY_TIMEOUT_MS = 60_000;

const test = baseTest.extend({
  cluster: async ({}, provide) => {
    const cluster = await startPostgresCluster();
    await provide(cluster);
    await cluster.remove();
  },

  backend: async ({ cluster }, provide) => {
    const backend = await startBackend({
      databaseUrl: cluster.databaseUrl,
      port: await findFreePort(),
      appOrigin: 'http://127.0.0.1',
      jwtSecret: randomBytes(32).toString('hex'),
    });
    await provide(backend);
    await backend.stop();
  },

  /** Two clients of one account that sync by themselves. */
  clients: async ({ backend }, provide) => {
    await createManualSeason(await createAccount(backend, CREDENTIALS), EVENT_COUNT);
    const editingClient = await startNodeClient(backend, CREDENTIALS.email, { isConnected: true });
    const otherClient = await startNodeClient(backend, CREDENTIALS.email, { isConnected: true });
    await provide({ editingClient, otherClient });
    editingClient.stop();
    otherClient.stop();
  },
});

async function sellInSequence(client, startIndex, endIndex) {
  for (let index = startIndex; index < endIndex; index++) {
    await sellTickets(client, [client.tickets[index]], FIRST_PRICE_CENTS + index);
    await sleep(SALE_INTERVAL_MS);
  }
}

/** Sells ten tickets before `crash`, ten while it happens, and ten during the outage. */
async function sellThroughCrash(client, crash) {
  await sellInSequence(client, 0, 10);
  await waitForState(client.store, ({ pendingMutationCount }) => pendingMutationCount === 0);
  await sellInSequence(client, 10, 13);
  await Promise.all([sellInSequence(client, 13, 20), crash()]);
  await sellInSequence(client, 20, 30);
  expect(client.state.pendingMutationCount).toBeGreaterThanOrEqual(10);
}

async function expectRecovery({ editingClient, otherClient }) {
  const expectedPrices = editingClient.tickets.map((_, index) => FIRST_PRICE_CENTS + index);
  await expect
    .poll(() => otherClient.tickets.map(({ soldPriceCents }) => soldPriceCents), {
      timeout: RECOVERY_TIMEOUT_MS,
    })
    .toEqual(expectedPrices);
  await expect
    .poll(() => editingClient.state)
    .toMatchObject({ isOnline: true, pendingMutationCount: 0, rejectedEdits: [] });
}

test('killing the server during edits loses nothing, and both clients recover', async ({
  backend,
  clients,
}) => {
  await sellThroughCrash(clients.editingClient, () => backend.apiServer.stop('SIGKILL'));

  await backend.restartApiServer();

  await expectRecovery(clients);
});

test('crashing PostgreSQL during edits loses nothing, and both clients recover', async ({
  cluster,
  clients,
}) => {
  await sellThroughCrash(clients.editingClient, cluster.crash);

  await cluster.start();

  await expectRecovery(clients);
});
