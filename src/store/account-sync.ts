import { type AxiosInstance, isAxiosError } from 'axios';
import type { StoreApi } from 'zustand/vanilla';

import { isNetworkError } from '@/lib/api/api-error';
import { createSyncApi } from '@/lib/api/sync';
import type { PlatformAdapters } from '@/lib/platform/platform-adapters';
import { Cache } from '@/lib/sync/cache';
import { MutationQueue } from '@/lib/sync/mutation-queue';
import { Replica } from '@/lib/sync/replica';
import { SyncLoop } from '@/lib/sync/sync-loop';
import { openSyncSocket, type SyncSocketOptions } from '@/lib/sync/sync-socket';

import type { AppState } from './app-state';

export type StoreAdapters = Pick<
  PlatformAdapters,
  'tokenStorage' | 'keyValueStorage' | 'deviceEvents' | 'pushGateway' | 'generateId'
>;

export interface StoreDependencies {
  state: StoreApi<AppState>;
  adapters: StoreAdapters;
  apiClient: AxiosInstance;
  socketOptions: SyncSocketOptions;
  getTimeMs(): number;
  reportError(error: unknown): void;
}

/** The sync parts of one signed-in account. */
export interface AccountSync {
  accountId: string;
  cache: Cache;
  queue: MutationQueue;
  replica: Replica;
  loop: SyncLoop;
}

/** Connects the sync parts of `accountId` to each other and to the store's state. */
export function createAccountSync(accountId: string, dependencies: StoreDependencies): AccountSync {
  const { state, adapters, apiClient, socketOptions, getTimeMs, reportError } = dependencies;
  const cache = new Cache(adapters.keyValueStorage, accountId);
  const queue = new MutationQueue(adapters, accountId);

  const replica = new Replica({
    cache,
    queue,
    getTimeMs,
    reportError,
    onChange: ({ hasSnapshot, ...replicaState }) =>
      state.setState(hasSnapshot ? { ...replicaState, dataStatus: 'ready' } : replicaState),
  });

  function recordFailure(isOnline: boolean): void {
    state.setState(({ dataStatus }) => ({
      isOnline,
      dataStatus: dataStatus === 'ready' ? 'ready' : 'failed',
    }));
  }

  const loop = new SyncLoop({
    deviceEvents: adapters.deviceEvents,
    runCycle: (signal) => replica.runSyncCycle(createSyncApi(apiClient, signal)),
    openSocket: (requestSync) => openSyncSocket(socketOptions, requestSync),
    onSuccess: () => state.setState({ isOnline: true }),
    onFailure: (error) => {
      if (!isAxiosError(error)) reportError(error);
      recordFailure(!isNetworkError(error));
    },
    onDisconnect: () => recordFailure(false),
  });

  return { accountId, cache, queue, replica, loop };
}
