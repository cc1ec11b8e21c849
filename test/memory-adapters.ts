/** In-memory adapters that import nothing from React Native, so they also run in plain Node. */

import { randomUUID } from 'node:crypto';

import { FakePushGateway } from '../dev/adapters/fake-push-gateway';

/** Calls `beforeWrite` ahead of each single key that it sets or removes. */
export class MemoryStorage {
  beforeWrite = (_key) => {};

  constructor(readonly entries = new Map()) {}

  async getItem(key) {
    return this.entries.get(key) ?? null;
  }

  async getAllKeys() {
    return [...this.entries.keys()];
  }

  async multiGet(keys) {
    return keys.map((key) => [key, this.entries.get(key) ?? null]);
  }

  setItem(key, value) {
    return this.multiSet([[key, value]]);
  }

  async multiSet(entries) {
    for (const [key, value] of entries) {
      this.beforeWrite(key);
      this.entries.set(key, value);
    }
  }

  async multiRemove(keys) {
    for (const key of keys) {
      this.beforeWrite(key);
      this.entries.delete(key);
    }
  }
}

export class FakeDeviceEvents {
  private readonly connectivityListeners = new Set();
  private readonly foregroundListeners = new Set();

  constructor(public isConnected = true) {}

  subscribeToConnectivity(listener) {
    listener(this.isConnected);
    this.connectivityListeners.add(listener);
    return () => this.connectivityListeners.delete(listener);
  }

  subscribeToForeground(listener) {
    this.foregroundListeners.add(listener);
    return () => this.foregroundListeners.delete(listener);
  }

  setConnected(isConnected) {
    this.isConnected = isConnected;
    for (const listener of this.connectivityListeners) listener(isConnected);
  }

  setForeground(isForeground) {
    for (const listener of this.foregroundListeners) listener(isForeground);
  }
}

/** Returns the adapters that the store uses. The token is kept in `storage` too. */
export function createStoreAdapters({ storage = new MemoryStorage(), isConnected = true } = {}) {
  return {
    keyValueStorage: storage,
    tokenStorage: {
      getToken: () => storage.getItem('token'),
      setToken: (token) => storage.setItem('token', token),
      clearToken: () => storage.multiRemove(['token']),
    },
    deviceEvents: new FakeDeviceEvents(isConnected),
    pushGateway: new FakePushGateway(),
    generateId: () => randomUUID(),
  };
}
