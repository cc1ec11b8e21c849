import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const STARTUP_TIMEOUT_MS = 60_000;
const HEALTH_POLL_INTERVAL_MS = 25;

export type BuildProfile = 'debug' | 'release';

export interface ApiServerOptions {
  url: string;
  profile: BuildProfile;
  /** The server's configuration variables. */
  environment: Record<string, string>;
}

export interface ApiServer {
  url: string;
  process: ChildProcess;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Builds the server, showing Cargo's progress. */
export function buildApiServer(profile: BuildProfile): void {
  const profileArguments = profile === 'release' ? ['--release'] : [];
  execFileSync('cargo', ['build', '--locked', ...profileArguments], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
}

async function waitUntilHealthy(url: string, serverProcess: ChildProcess): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  let lastResult: unknown;
  while (Date.now() < deadline && serverProcess.exitCode === null) {
    lastResult = await fetch(`${url}/health`).catch((error: unknown) => error);
    if (lastResult instanceof Response && lastResult.status === 204) return;
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }
  serverProcess.kill();
  throw new Error(
    `the server at ${url} did not become healthy; exit code: ${serverProcess.exitCode}`,
    { cause: lastResult },
  );
}

export async function startApiServer({
  url,
  profile,
  environment,
}: ApiServerOptions): Promise<ApiServer> {
  const targetDirectory = process.env.CARGO_TARGET_DIR ?? 'target';
  const binaryPath = path.resolve(SERVER_DIRECTORY, targetDirectory, profile, 'homestand-server');
  const serverProcess = spawn(binaryPath, {
    env: { RUST_LOG: 'warn', ...process.env, ...environment },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exit = once(serverProcess, 'exit');
  await waitUntilHealthy(url, serverProcess);

  return {
    url,
    process: serverProcess,
    async stop(signal = 'SIGTERM') {
      serverProcess.kill(signal);
      await exit;
    },
  };
}
