import { userInfo } from 'node:os';

import { Client, escapeIdentifier } from 'pg';

export const DEFAULT_DATABASE_URL = 'postgres://localhost/homestand_dev';

/** Returns `databaseUrl` with another database name. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export async function connectToDatabase(databaseUrl: string): Promise<Client> {
  const url = new URL(databaseUrl);
  // SQLx falls back to the operating system's user name; pg does so only when USER is set.
  url.username ||= process.env.PGUSER ?? userInfo().username;
  const client = new Client({ connectionString: url.href });
  try {
    await client.connect();
  } catch (cause) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${url.host} as ${url.username}. Start PostgreSQL, or set ` +
        'DATABASE_URL to postgres://user:password@host/homestand_dev with a user that may create databases.',
      { cause },
    );
  }
  return client;
}

async function runOnMaintenanceDatabase(
  databaseUrl: string,
  runQueries: (client: Client) => Promise<unknown>,
): Promise<void> {
  const client = await connectToDatabase(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await runQueries(client);
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  return runOnMaintenanceDatabase(databaseUrl, async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) await client.query(`CREATE DATABASE ${escapeIdentifier(name)}`);
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runOnMaintenanceDatabase(databaseUrl, (client) =>
    client.query(`DROP DATABASE ${escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`),
  );
}
