import { AxiosError, getAdapter } from 'axios';
import WebSocket from 'ws';

import { requestCode } from '@/lib/api/auth';
import { createAppStore } from '@/store/create-app-store';

import { createStoreAdapters, MemoryStorage } from '../../test/memory-adapters';
import { waitForState } from '../../test/wait-for-state';

const sendHttpRequest = getAdapter('http');

export class SimulatedKillError extends Error {}

/** The app's real store in Node, with faults that a test can inject. */
export class NodeClient {
  store;
  adapters;
  /** What the store passed to `reportError`, apart from simulated kills. */
  reportedErrors = [];
  clockSkewMs = 0;
  isKilled = false;
  /** Wraps each request. A fault calls `sendRequest` or not, then returns nothing. */
  interceptRequest = (_config, sendRequest) => sendRequest();

  private readonly storageEntries = new Map();
  private stopStore = () => {};

  /** With `isConnected` false there is no socket, and only `syncNow` runs a cycle. */
  constructor(
    private readonly backend,
    private readonly isConnected,
  ) {}

  get state() {
    return this.store.state.getState();
  }

  get events() {
    return this.state.data.seasons.flatMap(({ events }) => events);
  }

  get tickets() {
    return this.events.flatMap(({ tickets }) => tickets);
  }

  /** Starts a new store on the stored state. */
  async launch() {
    this.stop();
    this.isKilled = false;
    this.adapters = createStoreAdapters({
      storage: new MemoryStorage(this.storageEntries),
      isConnected: this.isConnected,
    });
    this.store = createAppStore({
      apiUrl: this.backend.apiUrl,
      adapters: this.adapters,
      getTimeMs: () => Date.now() + this.clockSkewMs,
      // `ws` throws an error event that has no listener; the store reacts to the close that follows.
      createSocket: (url) => new WebSocket(url).on('error', () => {}),
      httpAdapter: (config) => this.sendRequest(config),
      reportError: (error) => {
        if (!(error instanceof SimulatedKillError)) this.reportedErrors.push(error);
      },
    });
    this.stopStore = this.store.start();
    await waitForState(this.store, ({ sessionStatus }) => sessionStatus !== 'loading');
  }

  async signIn(email) {
    await requestCode(this.store.apiClient, email);
    await this.store.actions.signInWithCode({
      email,
      code: this.backend.smtpServer.getLatestCode(email),
    });
    await this.store.actions.syncNow();
  }

  /** After `writeCount` more storage writes, nothing reaches storage or the network until `launch`. */
  scheduleKill(writeCount) {
    let remainingWriteCount = writeCount;
    this.adapters.keyValueStorage.beforeWrite = () => {
      this.isKilled ||= remainingWriteCount-- === 0;
      if (this.isKilled) throw new SimulatedKillError();
    };
  }

  stop() {
    this.stopStore();
  }

  private async sendRequest(config) {
    const response = this.isKilled
      ? undefined
      : await this.interceptRequest(config, () => sendHttpRequest(config));
    if (!response) throw new AxiosError('Simulated network error', AxiosError.ERR_NETWORK, config);
    return response;
  }
}

export async function startNodeClient(backend, email, { isConnected }) {
  const client = new NodeClient(backend, isConnected);
  await client.launch();
  await client.signIn(email);
  return client;
}
