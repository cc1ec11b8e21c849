/** Exports the iOS and Android production bundles, and fails if either holds a development module. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './expo-cli';

const REPOSITORY_ROOT = path.dirname(__dirname);
const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'build/native');
const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e|bench)\//;

function exportBundles(): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeArguments =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  execFileSync(
    process.execPath,
    [
      EXPO_CLI_PATH,
      'export',
      ...platformArguments,
      ...bytecodeArguments,
      '--source-maps',
      '--output-dir',
      OUTPUT_DIRECTORY,
    ],
    {
      cwd: REPOSITORY_ROOT,
      env: {
        ...EXPO_ENVIRONMENT,
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_PUBLIC_API_URL: 'https://api.example.com',
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

function checkBundle(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  if (mapName === undefined) throw new Error(`${directory} holds no source map`);
  const mapPath = path.join(directory, mapName);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(mapPath, 'utf8'));

  if (!sources.includes('/src/app.tsx')) throw new Error(`${mapPath} does not list /src/app.tsx`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(
      `the ${platform} bundle holds development modules: ${developmentSources.join(', ')}`,
    );
  }
  const megabytes = statSync(mapPath.replace(/\.map$/, '')).size / 1e6;
  console.log(
    `${platform}: ${megabytes.toFixed(2)} MB, ${sources.length} modules, none for development`,
  );
}

exportBundles();
PLATFORMS.forEach(checkBundle);
