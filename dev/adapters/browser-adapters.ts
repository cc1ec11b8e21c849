import { randomUUID } from 'expo-crypto';
import * as indexedDb from 'idb-keyval';

import type {
  DeviceEvents,
  KeyValueStorage,
  PlatformAdapters,
  TokenStorage,
} from '@/lib/platform/platform-adapters';
import type { PushPermission } from '@/lib/platform/push-gateway';

import { BrowserDateTimePicker } from './browser-date-time-picker';
import { browserFileExporter, browserFilePicker } from './browser-files';
import { FakePushGateway } from './fake-push-gateway';

/** What the fakes recorded, exposed to end-to-end tests as `globalThis.homestandFakes`. */
interface BrowserFakes {
  pushGateway: FakePushGateway;
  sharedUrls: string[];
  openedSettingsCount: number;
}

declare global {
  var homestandFakes: BrowserFakes | undefined;
  /** Set by end-to-end tests before the bundle loads. */
  var homestandApiUrl: string | undefined;
  var homestandPushPermission: PushPermission | undefined;
}

const TOKEN_KEY = 'sessionToken';

const tokenStorage: TokenStorage = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_KEY),
};

/** IndexedDB, because a large account exceeds the quota of `localStorage`. */
const keyValueStorage: KeyValueStorage = {
  getItem: async (key) => (await indexedDb.get<string>(key)) ?? null,
  setItem: indexedDb.set,
  getAllKeys: indexedDb.keys<string>,
  async multiGet(keys) {
    const values = await indexedDb.getMany<string | undefined>([...keys]);
    return keys.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet: indexedDb.setMany,
  multiRemove: (keys) => indexedDb.delMany([...keys]),
};

function subscribeToWindowEvents(eventTypes: string[], listener: () => void): () => void {
  const controller = new AbortController();
  for (const type of eventTypes)
    window.addEventListener(type, listener, { signal: controller.signal });
  return () => controller.abort();
}

const deviceEvents: DeviceEvents = {
  subscribeToConnectivity(listener) {
    listener(navigator.onLine);
    return subscribeToWindowEvents(['online', 'offline'], () => listener(navigator.onLine));
  },
  subscribeToForeground: (listener) =>
    subscribeToWindowEvents(['visibilitychange'], () => listener(!document.hidden)),
};

export function createBrowserAdapters(): PlatformAdapters {
  const fakes: BrowserFakes = {
    pushGateway: new FakePushGateway(globalThis.homestandPushPermission),
    sharedUrls: [],
    openedSettingsCount: 0,
  };
  globalThis.homestandFakes = fakes;

  return {
    tokenStorage,
    keyValueStorage,
    deviceEvents,
    fileExporter: browserFileExporter,
    filePicker: browserFilePicker,
    linkSharer: {
      copyUrl: (url) => navigator.clipboard.writeText(url),
      async shareUrl(url) {
        fakes.sharedUrls.push(url);
        console.info(`Share sheet: ${url}`);
      },
    },
    systemSettings: {
      async openAppSettings() {
        fakes.openedSettingsCount += 1;
      },
    },
    // A page cannot move a screen reader's cursor without taking the focus from a field.
    screenReader: { moveFocus() {} },
    pushGateway: fakes.pushGateway,
    DateTimePicker: BrowserDateTimePicker,
    generateId: randomUUID,
  };
}
