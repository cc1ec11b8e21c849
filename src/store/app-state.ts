import type { AxiosInstance } from 'axios';
import type { StoreApi } from 'zustand/vanilla';

import type { ChangeSet } from '@/domain/change-set';
import type { AccountData, EventRecord, EventWithTickets, Ticket } from '@/domain/models';
import type { StoredReminder } from '@/domain/reminders/reminder-model';
import type { CodeCredentials, PasswordCredentials } from '@/lib/api/auth';
import type { PushPermission } from '@/lib/platform/push-gateway';
import type { RejectedEdit } from '@/lib/sync/operations';

/** Settings of this device, which are not synced and survive a sign-out. */
export interface Preferences {
  isPushEnabled: boolean;
  faceValuePromptDismissedSeasonIds: string[];
  hasDeclinedPushPrompt: boolean;
}

export interface AppState {
  sessionStatus: 'loading' | 'signedOut' | 'signedIn';
  /** True after a sign-in during this launch, until `clearNewSession` is called. */
  isNewSession: boolean;
  /** Whether the server, and not the user, ended the last session. */
  hasSessionExpired: boolean;
  /** The server's rows with the queued mutations applied on top. */
  data: AccountData;
  /** `loading` and `failed` apply only until the first snapshot is cached. */
  dataStatus: 'loading' | 'failed' | 'ready';
  isOnline: boolean;
  /** The number of user actions that the server has not confirmed. */
  pendingMutationCount: number;
  /** Edits that the server did not apply, kept until the user dismisses them. */
  rejectedEdits: readonly RejectedEdit[];
  preferences: Preferences;
  /** Null until it has been read from the device. */
  pushPermission: PushPermission | null;
  /** The server's reminder rows, as last downloaded or uploaded. */
  storedReminders: readonly StoredReminder[];
}

type NewEvent = Pick<
  EventRecord,
  | 'seasonId'
  | 'startsAt'
  | 'timeTbd'
  | 'opponent'
  | 'opponentTeamId'
  | 'isHome'
  | 'venue'
  | 'gameType'
  | 'purchaseType'
  | 'purchaseCostCents'
>;

/** Edit actions work offline. They resolve once the mutation is persisted and `data` shows it. */
export interface DataActions {
  /** Resolves to the function that reverts the field groups that have not changed since. */
  saveChanges(changeSet: ChangeSet): Promise<() => Promise<void>>;
  /** Creates a manual event with one ticket per seat, and resolves to its id. */
  createEvent(newEvent: NewEvent): Promise<string>;
  deleteEvent(event: EventWithTickets): Promise<void>;
  createTicket(eventId: string, seat: string): Promise<void>;
  deleteTicket(ticket: Ticket): Promise<void>;
  deleteSeason(seasonId: string): Promise<void>;
  /** Resolves after a sync cycle that began after this call; rejects when that cycle fails. */
  syncNow(): Promise<void>;
  /** `seenEdits` is the value of `rejectedEdits` that was shown. */
  dismissRejectedEdits(seenEdits: readonly RejectedEdit[]): Promise<void>;
}

interface SessionActions {
  /** Creates the account if it is new. With `password`, also sets it, even while signed in. */
  signInWithCode(credentials: CodeCredentials): Promise<void>;
  signInWithPassword(credentials: PasswordCredentials): Promise<void>;
  /** Works offline, and discards unsent edits. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  clearNewSession(): void;
}

export interface AppActions extends DataActions, SessionActions {
  /** `preferences` changes at once; the promise resolves when the change is persisted. */
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
}

export interface AppStore {
  state: StoreApi<AppState>;
  actions: AppActions;
  /** Sends the session token, and signs out on a 401. */
  apiClient: AxiosInstance;
  /** Restores the session and starts syncing. Returns the function that stops it. */
  start(): () => void;
}
