import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/app';
import type { PlatformAdapters } from '@/lib/platform/platform-adapters';

import { createBrowserAdapters } from './adapters/browser-adapters';

// End-to-end tests share one bundle between several servers, so they pass the address at run time.
const apiUrl = globalThis.homestandApiUrl ?? process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set; start the app with `npm run dev`');

function createAdapters(apiUrl: string): PlatformAdapters {
  if (Platform.OS === 'web') return createBrowserAdapters();
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Native modules must not load in a browser.
  const deviceAdapters: typeof import('@/lib/platform/device-adapters') = require('@/lib/platform/device-adapters');
  return deviceAdapters.createDeviceAdapters(apiUrl);
}

const adapters = createAdapters(apiUrl);

registerRootComponent(() => createElement(App, { apiUrl, adapters }));
