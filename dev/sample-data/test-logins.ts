import { createAccount, type Credentials } from './api-session';
import { createSampleSeasons } from './sample-seasons';
import type { Backend } from '../backend/backend';
import { connectToDatabase } from '../backend/database';

export const EMPTY_LOGIN: Credentials = { email: 'empty@example.com', password: 'homestand-dev' };
export const SAMPLE_LOGIN: Credentials = { email: 'sample@example.com', password: 'homestand-dev' };

async function listAccountEmails(databaseUrl: string): Promise<string[]> {
  const client = await connectToDatabase(databaseUrl);
  const { rows } = await client.query<{ email: string }>('SELECT email FROM accounts');
  await client.end();
  return rows.map(({ email }) => email);
}

/** Creates the test logins that do not exist yet, through the public API. */
export async function createTestLogins(backend: Backend): Promise<void> {
  const existingEmails = await listAccountEmails(backend.databaseUrl);
  if (!existingEmails.includes(EMPTY_LOGIN.email)) await createAccount(backend, EMPTY_LOGIN);
  if (!existingEmails.includes(SAMPLE_LOGIN.email)) {
    await createSampleSeasons(await createAccount(backend, SAMPLE_LOGIN));
  }
}
