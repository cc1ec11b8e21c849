import type { AxiosInstance } from 'axios';

import type { League, Team } from '@/domain/models';
import type { ImportSummary } from '@/domain/schedule/import-summary';
import type { NewSeason } from '@/domain/schedule/season-draft';

import type { components } from './schema';

type Schemas = components['schemas'];

export async function fetchTeams(client: AxiosInstance, league: League): Promise<Team[]> {
  return (await client.get<Team[]>('/teams', { params: { league } })).data;
}

/** With `season`, creates the season too, unless an earlier attempt already did. */
export async function importSchedule(
  client: AxiosInstance,
  seasonId: string,
  season?: NewSeason,
): Promise<ImportSummary> {
  return (await client.post<ImportSummary>(`/seasons/${seasonId}/import`, { season })).data;
}

export async function createEmptySeason(
  client: AxiosInstance,
  seasonId: string,
  season: NewSeason,
): Promise<void> {
  await client.post('/seasons', { id: seasonId, season });
}

export async function replaceSeats(
  client: AxiosInstance,
  seasonId: string,
  seatList: Schemas['SeatListEdit'],
): Promise<void> {
  await client.put(`/seasons/${seasonId}`, { seatList });
}
