import type { ChangeSet } from '@/domain/change-set';
import { formatMatchup, formatSeasonYear } from '@/domain/labels';
import type { EventRecord, EventWithTickets, Ticket } from '@/domain/models';

import { createDefaultEvent } from './default-rows';
import {
  diffGroups,
  EVENT_GROUPS,
  pickGroupFields,
  PROFILE_GROUPS,
  SEASON_GROUPS,
  TICKET_GROUPS,
} from './field-groups';
import type { EditOperation, Operation, Subject } from './operations';
import { findTicket, type Snapshot } from './snapshot';

/** What an operation is built from: the rows on screen and the corrected time. */
export interface EditContext {
  snapshot: Snapshot;
  nowMs: number;
}

function getEventSubject(event: EventRecord): Subject {
  return {
    title: formatMatchup(event),
    eventTime: { startsAt: event.startsAt, timeTbd: event.timeTbd },
  };
}

function getTicketSubject(
  snapshot: Snapshot,
  { eventId, seat }: Pick<Ticket, 'eventId' | 'seat'>,
): Subject {
  const event = snapshot.events.get(eventId);
  return { ...(event ? getEventSubject(event) : { title: 'Deleted game' }), seat };
}

function getSeasonSubject(snapshot: Snapshot, seasonId: string): Subject {
  const season = snapshot.seasons.get(seasonId);
  const team = season && snapshot.teams.get(season.teamId);
  return { title: team ? `${team.name} ${formatSeasonYear(season)}` : 'Deleted season' };
}

function getSoldTicketIds(tickets: Ticket[]): string[] {
  return tickets.filter(({ status }) => status === 'sold').map(({ id }) => id);
}

/** Events precede tickets, because the server checks attendance against the event's start. */
export function buildEdits(changeSet: ChangeSet, { snapshot, nowMs }: EditContext): Operation[] {
  const { seasons = [], events = [], tickets = [], profile } = changeSet;
  const operations: EditOperation[] = [];
  for (const change of seasons) {
    const { id } = change.before;
    const groups = diffGroups(
      SEASON_GROUPS,
      change,
      snapshot.seasons.get(id) ?? change.before,
      nowMs,
    );
    operations.push({ kind: 'editSeason', id, subject: getSeasonSubject(snapshot, id), groups });
  }
  for (const change of events) {
    const { id } = change.before;
    const groups = diffGroups(
      EVENT_GROUPS,
      change,
      snapshot.events.get(id) ?? change.before,
      nowMs,
    );
    operations.push({ kind: 'editEvent', id, subject: getEventSubject(change.before), groups });
  }
  for (const change of tickets) {
    const { before } = change;
    operations.push({
      kind: 'editTicket',
      id: before.id,
      eventId: before.eventId,
      subject: getTicketSubject(snapshot, before),
      groups: diffGroups(TICKET_GROUPS, change, findTicket(snapshot, before) ?? before, nowMs),
      expectedStatus: before.status,
    });
  }
  if (profile) {
    operations.push({
      kind: 'editProfile',
      id: profile.before.id,
      subject: { title: 'Reminder settings' },
      groups: diffGroups(PROFILE_GROUPS, profile, snapshot.profile ?? profile.before, nowMs),
    });
  }
  return operations.filter(({ groups }) => Object.keys(groups).length > 0);
}

export function buildEventCreation(
  values: Partial<EventRecord> & Pick<EventRecord, 'id' | 'seasonId'>,
  { snapshot, nowMs }: EditContext,
  generateId: () => string,
): Operation {
  const { id, seasonId } = values;
  const season = snapshot.seasons.get(seasonId);
  if (!season) throw new Error(`seasonId must identify an existing season, got ${seasonId}`);
  const event = { ...createDefaultEvent(id, seasonId), ...values };
  const updatedAt = new Date(nowMs).toISOString();
  return {
    kind: 'editEvent',
    id,
    subject: getEventSubject(event),
    create: { seasonId, tickets: season.seats.map((seat) => ({ id: generateId(), seat })) },
    groups: Object.fromEntries(
      EVENT_GROUPS.map((group) => [group.name, { ...pickGroupFields(group, event), updatedAt }]),
    ),
  };
}

export function buildTicketCreation(
  ticket: Pick<Ticket, 'id' | 'eventId' | 'seat'>,
  { snapshot }: EditContext,
): Operation {
  const { id, eventId, seat } = ticket;
  const subject = getTicketSubject(snapshot, ticket);
  return {
    kind: 'editTicket',
    id,
    eventId,
    subject,
    create: { eventId, seat },
    groups: {},
    expectedStatus: 'held',
  };
}

export function buildTicketDeletion(ticket: Ticket, { snapshot }: EditContext): Operation {
  return {
    kind: 'deleteTicket',
    id: ticket.id,
    eventId: ticket.eventId,
    subject: getTicketSubject(snapshot, ticket),
    expectedSoldTicketIds: getSoldTicketIds([ticket]),
  };
}

export function buildEventDeletion(event: EventWithTickets): Operation {
  return {
    kind: 'deleteEvent',
    id: event.id,
    subject: getEventSubject(event),
    expectedSoldTicketIds: getSoldTicketIds(event.tickets),
  };
}

export function buildSeasonDeletion(seasonId: string, { snapshot }: EditContext): Operation {
  return { kind: 'deleteSeason', id: seasonId, subject: getSeasonSubject(snapshot, seasonId) };
}
