import type { AxiosAdapter } from 'axios';
import { createStore } from 'zustand/vanilla';

import { createApiClient } from '@/lib/api/api-client';
import { verifyCode, verifyPassword } from '@/lib/api/auth';
import type { Socket } from '@/lib/sync/sync-socket';

import type { StoreAdapters } from './account-sync';
import type { AppActions, AppState, AppStore } from './app-state';
import { createDataActions } from './data-actions';
import { DEFAULT_PREFERENCES, writePreferences } from './preferences';
import { EMPTY_ACCOUNT_STATE, SessionManager } from './session-manager';

interface AppStoreOptions {
  apiUrl: string;
  adapters: StoreAdapters;
  /** The device's clock. */
  getTimeMs?: () => number;
  createSocket?: (url: string) => Socket;
  httpAdapter?: AxiosAdapter;
  /** Receives background errors that no screen can show. */
  reportError?: (error: unknown) => void;
}

export function createAppStore({
  apiUrl,
  adapters,
  getTimeMs = () => Date.now(),
  createSocket = (url) => new WebSocket(url),
  httpAdapter,
  reportError = console.error,
}: AppStoreOptions): AppStore {
  const state = createStore<AppState>(() => ({
    ...EMPTY_ACCOUNT_STATE,
    sessionStatus: 'loading',
    hasSessionExpired: false,
    preferences: DEFAULT_PREFERENCES,
    pushPermission: null,
  }));

  const connectionOptions = {
    apiUrl,
    getToken: (): string | null => session.token,
    onUnauthorized: (token: string): void => void session.expire(token).catch(reportError),
  };
  const apiClient = createApiClient({ ...connectionOptions, httpAdapter });
  const socketOptions = { ...connectionOptions, createSocket };
  const session = new SessionManager({
    state,
    adapters,
    apiClient,
    socketOptions,
    getTimeMs,
    reportError,
  });

  const actions: AppActions = {
    ...createDataActions(() => session.getAccountSync(), adapters.generateId),
    signInWithCode: (credentials) => session.signIn((client) => verifyCode(client, credentials)),
    signInWithPassword: (credentials) =>
      session.signIn((client) => verifyPassword(client, credentials)),
    signOut: () => session.signOut(),
    deleteAccount: () => session.deleteAccount(),
    clearNewSession: () => state.setState({ isNewSession: false }),
    updatePreferences(changes) {
      const preferences = { ...state.getState().preferences, ...changes };
      state.setState({ preferences });
      return writePreferences(adapters.keyValueStorage, preferences);
    },
  };

  return {
    state,
    actions,
    apiClient,
    start() {
      session.restore().catch(reportError);
      return () => void session.suspend().catch(reportError);
    },
  };
}
