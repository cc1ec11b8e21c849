import { randomBytes } from 'node:crypto';

import type { BuildProfile } from './api-server';
import { type Backend, startBackend } from './backend';
import { DEFAULT_DATABASE_URL, dropDatabase, replaceDatabaseName } from './database';
import { findFreePort } from './network';

/** Starts a backend on free ports and a new database, which `stop` drops. */
export async function startTemporaryBackend(
  appOrigin: string,
  profile: BuildProfile,
): Promise<Backend> {
  const databaseUrl = replaceDatabaseName(
    process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL,
    `homestand_test_${randomBytes(6).toString('hex')}`,
  );
  const backend = await startBackend({
    databaseUrl,
    port: await findFreePort(),
    appOrigin,
    jwtSecret: randomBytes(32).toString('hex'),
    profile,
  });
  const stopServices = backend.stop;
  backend.stop = async () => {
    await stopServices();
    await dropDatabase(databaseUrl);
  };
  return backend;
}
