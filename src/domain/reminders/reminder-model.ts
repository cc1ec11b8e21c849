import type { components } from '@/lib/api/schema';

import type { EventWithTickets, SeasonData } from '../models';

export type ReminderKind = components['schemas']['ReminderKind'];

/** A reminder in the form that the server stores. */
export type StoredReminder = Required<components['schemas']['NewReminder']>;

export interface Reminder {
  kind: ReminderKind;
  fireAtMs: number;
  event: EventWithTickets;
  seasonData: SeasonData;
  /** The ticket whose sale caused an `unpriced` reminder; null for the other kinds. */
  ticketId: string | null;
  /** The number of unsold or unpriced tickets; 0 for a `game` reminder. */
  ticketCount: number;
}

export function getReminderKey({ event, kind, fireAtMs }: Reminder): string {
  return `${event.id}/${kind}/${fireAtMs}`;
}

export function toStoredReminder({ event, ticketId, kind, fireAtMs }: Reminder): StoredReminder {
  return { eventId: event.id, ticketId, kind, fireAt: new Date(fireAtMs).toISOString() };
}
