import { groupBy, indexById } from '@/domain/collections';
import { getEventStart } from '@/domain/event-time';
import type { AccountData, EventWithTickets, Season, SeasonData, Team } from '@/domain/models';

import { EMPTY_SNAPSHOT, type Snapshot } from './snapshot';
import { reuseIfEqual, reuseIfSameItems } from './structural-sharing';

/** A snapshot and its ordered form for the screens. */
interface Projection {
  snapshot: Snapshot;
  data: AccountData;
}

export const EMPTY_PROJECTION: Projection = {
  snapshot: EMPTY_SNAPSHOT,
  data: { profile: null, seasons: [], teamsById: {}, links: [] },
};

function compareIds(left: { id: string }, right: { id: string }): number {
  return left.id < right.id ? -1 : 1;
}

function compareCreation(
  left: { id: string; createdAt: string },
  right: { id: string; createdAt: string },
): number {
  return Date.parse(left.createdAt) - Date.parse(right.createdAt) || compareIds(left, right);
}

function sortEvents(events: EventWithTickets[]): EventWithTickets[] {
  return events
    .map((event) => ({ event, startMs: getEventStart(event).getTime() }))
    .sort((left, right) => left.startMs - right.startMs || compareIds(left.event, right.event))
    .map(({ event }) => event);
}

function projectEvent(
  event: EventWithTickets,
  { seats }: Season,
  previousEvent: EventWithTickets | undefined,
): EventWithTickets {
  const tickets = seats.flatMap((seat) => {
    const ticket = event.tickets.find((candidate) => candidate.seat === seat);
    const previousTicket = previousEvent?.tickets.find((candidate) => candidate.seat === seat);
    return ticket ? reuseIfEqual(previousTicket, ticket) : [];
  });
  return reuseIfEqual(previousEvent, {
    ...event,
    tickets: reuseIfSameItems(previousEvent?.tickets, tickets),
  });
}

function projectSeason(
  { season, team, events }: { season: Season; team: Team; events: EventWithTickets[] },
  previous: Projection,
): SeasonData {
  const previousData = previous.data.seasons.find((data) => data.season.id === season.id);
  const previousEvents = indexById(previousData?.events ?? []);
  const hasSameSeats =
    reuseIfSameItems(previousData?.season.seats, season.seats) === previousData?.season.seats;
  const projectedEvents = events.map((event) => {
    const previousEvent = previousEvents.get(event.id);
    return previousEvent && hasSameSeats && previous.snapshot.events.get(event.id) === event
      ? previousEvent
      : projectEvent(event, season, previousEvent);
  });
  const hasSameEvents =
    previousData?.events.length === projectedEvents.length &&
    projectedEvents.every((event) => event === previousEvents.get(event.id));
  return reuseIfEqual(previousData, {
    season: reuseIfEqual(previousData?.season, season),
    team: reuseIfEqual(previousData?.team, team),
    events: hasSameEvents ? previousData.events : sortEvents(projectedEvents),
  });
}

/** Orders `snapshot` for the screens, keeping every object of `previous` whose content is equal. */
export function projectSnapshot(snapshot: Snapshot, previous: Projection): Projection {
  const eventsBySeasonId = groupBy(snapshot.events.values(), (event) => event.seasonId);
  const seasons = [...snapshot.seasons.values()]
    .sort((left, right) => right.year - left.year || compareCreation(left, right))
    .flatMap((season) => {
      const team = snapshot.teams.get(season.teamId);
      const events = eventsBySeasonId.get(season.id) ?? [];
      return team ? projectSeason({ season, team, events }, previous) : [];
    });
  const data = {
    profile: reuseIfEqual(previous.data.profile, snapshot.profile),
    seasons: reuseIfSameItems(previous.data.seasons, seasons),
    teamsById:
      snapshot.teams === previous.snapshot.teams
        ? previous.data.teamsById
        : reuseIfEqual(previous.data.teamsById, Object.fromEntries(snapshot.teams)),
    links: reuseIfEqual(previous.data.links, [...snapshot.links.values()].sort(compareCreation)),
  };
  return { snapshot, data: reuseIfEqual(previous.data, data) };
}
