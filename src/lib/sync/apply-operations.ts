import type { EventWithTickets, Season, Ticket } from '@/domain/models';

import { createDefaultEvent, createDefaultTicket } from './default-rows';
import {
  applyGroupEdits,
  EVENT_GROUPS,
  normalizePayout,
  PROFILE_GROUPS,
  SEASON_GROUPS,
  TICKET_GROUPS,
} from './field-groups';
import {
  type EditOperation,
  type EventEditOperation,
  isEditOperation,
  type Operation,
  type TicketEditOperation,
} from './operations';
import { createDraft, deleteRows, type Snapshot, type SnapshotDraft } from './snapshot';

function createSeasonTicket(season: Season, id: string, eventId: string, seat: string): Ticket {
  return { ...createDefaultTicket(id, eventId, seat), faceValueCents: season.faceValueCents };
}

function applyTicketEdit(
  draft: SnapshotDraft,
  { id, eventId, create, groups }: TicketEditOperation,
): void {
  const event = draft.events.get(eventId);
  const season = event && draft.seasons.get(event.seasonId);
  if (!event || !season) return;
  const tickets = event.tickets.map((ticket) =>
    ticket.id === id ? normalizePayout(applyGroupEdits(TICKET_GROUPS, ticket, groups)) : ticket,
  );
  if (create && !tickets.some(({ seat }) => seat === create.seat)) {
    tickets.push(createSeasonTicket(season, id, eventId, create.seat));
  }
  draft.events.set(eventId, { ...event, tickets });
}

function createEvent(
  draft: SnapshotDraft,
  { id, create }: EventEditOperation,
): EventWithTickets | undefined {
  const season = create && draft.seasons.get(create.seasonId);
  if (!season) return undefined;
  return {
    ...createDefaultEvent(id, season.id),
    tickets: create.tickets.map((ticket) => createSeasonTicket(season, ticket.id, id, ticket.seat)),
  };
}

function applyEdit(draft: SnapshotDraft, operation: EditOperation): void {
  switch (operation.kind) {
    case 'editTicket':
      applyTicketEdit(draft, operation);
      break;
    case 'editEvent': {
      const event = draft.events.get(operation.id) ?? createEvent(draft, operation);
      if (!event) break;
      const editedEvent = applyGroupEdits(EVENT_GROUPS, event, operation.groups);
      draft.events.set(event.id, { ...editedEvent, tickets: event.tickets });
      break;
    }
    case 'editSeason': {
      const season = draft.seasons.get(operation.id);
      if (!season) break;
      draft.seasons.set(season.id, applyGroupEdits(SEASON_GROUPS, season, operation.groups));
      break;
    }
    case 'editProfile':
      draft.profile &&= applyGroupEdits(PROFILE_GROUPS, draft.profile, operation.groups);
  }
}

/** Returns `snapshot` as it will be once the server applies `operations`. */
export function applyOperations(snapshot: Snapshot, operations: readonly Operation[]): Snapshot {
  if (operations.length === 0) return snapshot;
  const draft = createDraft(snapshot);
  for (const operation of operations) {
    if (isEditOperation(operation)) applyEdit(draft, operation);
    else deleteRows(draft, new Set([operation.id]));
  }
  return draft;
}
