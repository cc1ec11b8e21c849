import { execFileSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { listenOnFreePort, LOOPBACK_HOST } from './backend/network';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './expo-cli';

const REPOSITORY_ROOT = path.dirname(__dirname);
/** A development bundle logs React's warnings, which fail the end-to-end tests. */
const IS_DEV_BUNDLE = process.env.E2E_DEV_BUNDLE === '1';
const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'build', IS_DEV_BUNDLE ? 'web-dev' : 'web');
const INPUT_DIRECTORIES = ['.', 'src', 'dev', 'dev/adapters'];

function getModificationTime(filePath: string): number {
  return statSync(filePath, { throwIfNoEntry: false })?.mtimeMs ?? 0;
}

function isExportCurrent(): boolean {
  const exportTime = getModificationTime(path.join(OUTPUT_DIRECTORY, 'index.html'));
  return INPUT_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(REPOSITORY_ROOT, directory), {
      recursive: directory === 'src',
      withFileTypes: true,
    }),
  )
    .filter((entry) => entry.isFile() && !entry.name.includes('.test.'))
    .every((entry) => getModificationTime(path.join(entry.parentPath, entry.name)) < exportTime);
}

/** Bundles the dev entry for the browser, unless no input has changed since the last time. */
export function exportWebApp(): void {
  if (isExportCurrent()) return;
  const exportArguments = [
    'export',
    '--platform',
    'web',
    '--output-dir',
    OUTPUT_DIRECTORY,
    '--max-workers',
    '2',
  ];
  execFileSync(
    process.execPath,
    [EXPO_CLI_PATH, ...exportArguments, ...(IS_DEV_BUNDLE ? ['--dev', '--no-minify'] : [])],
    {
      cwd: __dirname,
      env: { ...EXPO_ENVIRONMENT, EXPO_UNSTABLE_HEADLESS: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

export async function serveWebApp(): Promise<{ url: string; close(): void }> {
  const server = createServer(sirv(OUTPUT_DIRECTORY, { single: true, dotfiles: true, etag: true }));
  const port = await listenOnFreePort(server);
  return {
    url: `http://${LOOPBACK_HOST}:${port}`,
    close: () => server.close().closeAllConnections(),
  };
}
