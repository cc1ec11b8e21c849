import { groupBy, indexById } from '@/domain/collections';
import type { EventWithTickets, Profile, Season, ShareLink, Team, Ticket } from '@/domain/models';
import type { SyncResponse } from '@/lib/api/sync';

import { reuseIfEqual } from './structural-sharing';

/** An account's rows by id, unordered. */
export interface Snapshot {
  profile: Profile | null;
  teams: ReadonlyMap<string, Team>;
  seasons: ReadonlyMap<string, Season>;
  events: ReadonlyMap<string, EventWithTickets>;
  links: ReadonlyMap<string, ShareLink>;
}

/** A copy of a snapshot whose maps can be written. The rows stay shared and immutable. */
export interface SnapshotDraft extends Snapshot {
  seasons: Map<string, Season>;
  events: Map<string, EventWithTickets>;
  links: Map<string, ShareLink>;
}

export const EMPTY_SNAPSHOT: Snapshot = {
  profile: null,
  teams: new Map(),
  seasons: new Map(),
  events: new Map(),
  links: new Map(),
};

export function createDraft(snapshot: Snapshot): SnapshotDraft {
  return {
    ...snapshot,
    seasons: new Map(snapshot.seasons),
    events: new Map(snapshot.events),
    links: new Map(snapshot.links),
  };
}

export function findTicket(
  snapshot: Snapshot,
  { id, eventId }: Pick<Ticket, 'id' | 'eventId'>,
): Ticket | undefined {
  return snapshot.events.get(eventId)?.tickets.find((ticket) => ticket.id === id);
}

/** Deletes the rows whose id is in `ids`, and their descendants. */
export function deleteRows(draft: SnapshotDraft, ids: ReadonlySet<string>): void {
  for (const id of ids) draft.seasons.delete(id);
  for (const link of draft.links.values()) {
    if (ids.has(link.seasonId)) draft.links.delete(link.id);
  }
  for (const event of draft.events.values()) {
    if (ids.has(event.id) || ids.has(event.seasonId)) {
      draft.events.delete(event.id);
    } else if (event.tickets.some(({ id }) => ids.has(id))) {
      const tickets = event.tickets.filter(({ id }) => !ids.has(id));
      draft.events.set(event.id, { ...event, tickets });
    }
  }
}

function mergeTeams(teams: Snapshot['teams'], pulledTeams: Team[]): Snapshot['teams'] {
  const changedTeams = pulledTeams.filter(
    (team) => reuseIfEqual(teams.get(team.id), team) === team,
  );
  return changedTeams.length === 0 ? teams : new Map([...teams, ...indexById(changedTeams)]);
}

/** Returns `snapshot` with the rows and tombstones of `response`. */
export function applyPull(snapshot: Snapshot, response: SyncResponse): Snapshot {
  const draft = createDraft(response.isFullSnapshot ? EMPTY_SNAPSHOT : snapshot);
  draft.profile = reuseIfEqual(draft.profile, response.profile ?? draft.profile);
  draft.teams = mergeTeams(draft.teams, response.teams);
  for (const season of response.seasons) draft.seasons.set(season.id, season);
  for (const link of response.links) draft.links.set(link.id, link);
  for (const event of response.events) {
    draft.events.set(event.id, { ...event, tickets: draft.events.get(event.id)?.tickets ?? [] });
  }
  for (const [eventId, pulledTickets] of groupBy(response.tickets, (ticket) => ticket.eventId)) {
    const event = draft.events.get(eventId);
    if (!event) continue;
    const tickets = [...indexById([...event.tickets, ...pulledTickets]).values()];
    draft.events.set(eventId, { ...event, tickets });
  }
  if (response.tombstones.length > 0) {
    deleteRows(draft, new Set(response.tombstones.map(({ entityId }) => entityId)));
  }
  return draft;
}
