/** Starts the server, the fakes and Expo. With `--lan`, a phone on the same network can connect. */
import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import { buildApiServer } from './backend/api-server';
import { type Backend, startBackend } from './backend/backend';
import { createDatabaseIfMissing, DEFAULT_DATABASE_URL } from './backend/database';
import { LOOPBACK_HOST } from './backend/network';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './expo-cli';
import { createTestLogins, EMPTY_LOGIN, SAMPLE_LOGIN } from './sample-data/test-logins';
import { DEV_SCHEDULE_SOURCE_PORT } from './schedule-source/client';

const API_PORT = 8080;
const EXPO_PORT = 8081;
const PREVIEW_URL = `http://localhost:${EXPO_PORT}`;
const JWT_SECRET_PATH = path.join(__dirname, '../build/dev-jwt-secret');

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) throw new Error('--lan needs a network interface with an IPv4 address');
  return lanInterface.address;
}

/** The secret is stored so that sessions survive a restart. */
function loadJwtSecret(): string {
  if (!existsSync(JWT_SECRET_PATH)) {
    mkdirSync(path.dirname(JWT_SECRET_PATH), { recursive: true });
    writeFileSync(JWT_SECRET_PATH, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(JWT_SECRET_PATH, 'utf8');
}

function printSummary({ apiUrl }: Backend): void {
  console.log(`
  Preview      ${PREVIEW_URL}
  Server       ${apiUrl}
  Test logins  ${SAMPLE_LOGIN.email} / ${SAMPLE_LOGIN.password} (three seasons)
               ${EMPTY_LOGIN.email} / ${EMPTY_LOGIN.password} (no seasons)
  Schedules    ${process.env.SCHEDULE_SOURCE_URL ?? 'generated samples; set SCHEDULE_SOURCE_URL for real ones'}
  E-mailed sign-in codes are printed here.
`);
}

async function runExpo(apiUrl: string, isLan: boolean): Promise<void> {
  const expoArguments = ['start', '--port', String(EXPO_PORT), isLan ? '--lan' : '--localhost'];
  const expo = spawn(process.execPath, [EXPO_CLI_PATH, ...expoArguments], {
    cwd: __dirname,
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl },
    stdio: 'inherit',
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  const [exitCode] = await once(expo, 'exit');
  process.exitCode = exitCode ?? 0;
}

async function startDevelopment(): Promise<void> {
  const isLan = process.argv.includes('--lan');
  const databaseUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
  // Before the build, so that an unreachable database is reported at once.
  await createDatabaseIfMissing(databaseUrl);
  console.log('Building the server. The first build takes a few minutes.');
  buildApiServer('debug');

  const backend = await startBackend({
    databaseUrl,
    host: isLan ? findLanAddress() : LOOPBACK_HOST,
    port: API_PORT,
    appOrigin: `${PREVIEW_URL},http://${LOOPBACK_HOST}:${EXPO_PORT}`,
    jwtSecret: loadJwtSecret(),
    scheduleSourcePort: DEV_SCHEDULE_SOURCE_PORT,
    scheduleSourceUrl: process.env.SCHEDULE_SOURCE_URL,
    onCode: (email, code) => console.log(`Sign-in code for ${email}: ${code}`),
  });
  try {
    await createTestLogins(backend);
    printSummary(backend);
    await runExpo(backend.apiUrl, isLan);
  } finally {
    await backend.stop();
  }
}

startDevelopment().catch((error: Error) => {
  console.error(error.message, error.cause ? `\nCause: ${String(error.cause)}` : '');
  process.exit(1);
});
