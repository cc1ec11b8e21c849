import type { AxiosInstance } from 'axios';
import type { StoreApi } from 'zustand/vanilla';

import type { ChangeSet } from '@/domain/change-set';
import type { AccountData, EventRecord, EventWithTickets, Ticket } from '@/domain/models';

export interface AppState {
  sessionStatus: 'loading' | 'signedOut' | 'signedIn';
  /** The server's rows with the queued mutations applied on top. */
  data: AccountData;
  /** `loading` and `failed` apply only until the first snapshot is cached. */
  dataStatus: 'loading' | 'failed' | 'ready';
  isOnline: boolean;
  pendingMutationCount: number;
}

export type NewEvent = Pick<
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
export interface AppActions {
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
}

export interface AppStore {
  state: StoreApi<AppState>;
  actions: AppActions;
  /** Sends the session token, and signs out on a 401. */
  apiClient: AxiosInstance;
  /** Restores the session and starts syncing. Returns the function that stops it. */
  start(): () => void;
}
