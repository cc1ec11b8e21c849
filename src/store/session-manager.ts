import type { AxiosInstance } from 'axios';

import { isNetworkError } from '@/lib/api/api-error';
import { deleteAccount, revokeSession, type SignInResponse } from '@/lib/api/auth';
import { EMPTY_PROJECTION } from '@/lib/sync/projection';
import { createSerialExecutor } from '@/lib/sync/serial-executor';

import { type AccountSync, createAccountSync, type StoreDependencies } from './account-sync';
import type { AppState } from './app-state';
import { readPreferences } from './preferences';

/** Holds the signed-in account's id. An iOS keychain token outlives a reinstall; this does not. */
export const ACCOUNT_ID_KEY = 'accountId';

export const EMPTY_ACCOUNT_STATE = {
  isNewSession: false,
  data: EMPTY_PROJECTION.data,
  dataStatus: 'loading',
  isOnline: true,
  pendingMutationCount: 0,
  rejectedEdits: [],
  storedReminders: [],
} satisfies Partial<AppState>;

/**
 * Starts and ends sessions, one transition at a time. Requests that end the current session on the
 * server run inside their transition, so that the 401 they cause is handled after their result.
 */
export class SessionManager {
  token: string | null = null;

  private readonly dependencies: StoreDependencies;
  private readonly runTransition = createSerialExecutor();
  private accountSync: AccountSync | null = null;

  constructor(dependencies: StoreDependencies) {
    this.dependencies = dependencies;
  }

  getAccountSync(): AccountSync {
    if (!this.accountSync) throw new Error('This action requires a signed-in account');
    return this.accountSync;
  }

  /** Resumes the stored session, if there is one. */
  restore(): Promise<void> {
    const { adapters, state, reportError } = this.dependencies;
    return this.runTransition(async () => {
      await readPreferences(adapters.keyValueStorage).then(
        (preferences) => state.setState({ preferences }),
        reportError,
      );
      try {
        const accountId = await adapters.keyValueStorage.getItem(ACCOUNT_ID_KEY);
        const token = await adapters.tokenStorage.getToken();
        if (accountId !== null && token !== null) {
          await this.open(createAccountSync(accountId, this.dependencies), token, false);
        }
      } finally {
        if (!this.accountSync) state.setState({ sessionStatus: 'signedOut' });
      }
    });
  }

  /** Stops syncing and keeps the stored session. */
  suspend(): Promise<void> {
    return this.runTransition(() => this.close());
  }

  signIn(authenticate: (apiClient: AxiosInstance) => Promise<SignInResponse>): Promise<void> {
    const { adapters, apiClient } = this.dependencies;
    return this.runTransition(async () => {
      const { token, profile } = await authenticate(apiClient);
      if (this.accountSync?.accountId === profile.id) {
        this.token = token;
        await adapters.tokenStorage.setToken(token);
        this.accountSync.loop.requestSync();
        return;
      }
      await this.end({ hasSessionExpired: false });
      const accountSync = createAccountSync(profile.id, this.dependencies);
      // Removed first, so that an interruption cannot pair the new token with another account.
      await adapters.keyValueStorage.multiRemove([ACCOUNT_ID_KEY]);
      await accountSync.cache.clear();
      await accountSync.cache.writeProfile(profile);
      await adapters.tokenStorage.setToken(token);
      await adapters.keyValueStorage.setItem(ACCOUNT_ID_KEY, profile.id);
      await this.open(accountSync, token, true);
    });
  }

  signOut(): Promise<void> {
    const { apiClient, reportError } = this.dependencies;
    return this.runTransition(async () => {
      const { token } = this;
      await this.end({ hasSessionExpired: false });
      if (token === null) return;
      // Not awaited, because signing out must work offline. The session then expires by itself.
      revokeSession(apiClient, token).catch((error: unknown) => {
        if (!isNetworkError(error)) reportError(error);
      });
    });
  }

  deleteAccount(): Promise<void> {
    return this.runTransition(async () => {
      await deleteAccount(this.dependencies.apiClient);
      await this.end({ hasSessionExpired: false });
    });
  }

  /** Signs out if `refusedToken` is still the current token. */
  expire(refusedToken: string): Promise<void> {
    return this.runTransition(async () => {
      if (refusedToken === this.token) await this.end({ hasSessionExpired: true });
    });
  }

  private async open(
    accountSync: AccountSync,
    token: string,
    isNewSession: boolean,
  ): Promise<void> {
    await accountSync.replica.load();
    this.accountSync = accountSync;
    this.token = token;
    accountSync.loop.start();
    this.dependencies.state.setState({
      sessionStatus: 'signedIn',
      isNewSession,
      hasSessionExpired: false,
    });
  }

  private async close(): Promise<void> {
    const { accountSync } = this;
    this.accountSync = null;
    await accountSync?.loop.stop();
    await accountSync?.replica.waitForQueueWrites();
    this.token = null;
  }

  /** An expired session keeps its queue, which is sent when that account signs in again. */
  private async end({ hasSessionExpired }: Pick<AppState, 'hasSessionExpired'>): Promise<void> {
    const { adapters, state } = this.dependencies;
    const { accountSync } = this;
    if (!accountSync) return;
    await this.close();
    state.setState({ ...EMPTY_ACCOUNT_STATE, sessionStatus: 'signedOut', hasSessionExpired });
    await accountSync.cache.clear();
    if (!hasSessionExpired) await accountSync.queue.clear();
    try {
      const scheduledIds = await adapters.pushGateway.listScheduledIds();
      await Promise.all(scheduledIds.map((id) => adapters.pushGateway.cancel(id)));
    } finally {
      await adapters.keyValueStorage.multiRemove([ACCOUNT_ID_KEY]);
      await adapters.tokenStorage.clearToken();
    }
  }
}
