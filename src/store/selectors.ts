import { memoizeByReference } from '@/domain/memoize';
import type { EventWithTickets, SeasonData } from '@/domain/models';

import type { AppState } from './app-state';

const getEventsById = memoizeByReference(
  ({ events }: SeasonData) => new Map(events.map((event) => [event.id, event])),
);

export function selectSeasonData(state: AppState, seasonId: string): SeasonData | undefined {
  return state.data.seasons.find(({ season }) => season.id === seasonId);
}

export function selectSeasonDataOfEvent(state: AppState, eventId: string): SeasonData | undefined {
  return state.data.seasons.find((seasonData) => getEventsById(seasonData).has(eventId));
}

export function selectEvent(state: AppState, eventId: string): EventWithTickets | undefined {
  const seasonData = selectSeasonDataOfEvent(state, eventId);
  return seasonData && getEventsById(seasonData).get(eventId);
}
