import type { components } from '@/lib/api/schema';

import type { ApiSession } from './api-session';
import { buildSampleTickets } from './sample-tickets';

type NewSeason = components['schemas']['NewSeason'];

/** Sample prices are set around the face value, or around this amount when there is none. */
const DEFAULT_BASE_CENTS = 15_000;

/** Returns the year of the season that began most recently, given its zero-based `startMonth`. */
function getLatestStartYear(startMonth: number, now: Date): number {
  return now.getMonth() >= startMonth ? now.getFullYear() : now.getFullYear() - 1;
}

export function buildSampleSeasons(
  now: Date,
): Record<'basketball' | 'football' | 'baseball', NewSeason> {
  const defaults = { packageScope: 'home', includesPreseason: false } as const;
  return {
    basketball: {
      ...defaults,
      teamId: 'NBA-2',
      year: getLatestStartYear(8, now),
      section: '312',
      row: '4',
      seats: ['7', '8'],
      packageCostCents: 656_000,
      faceValueCents: 8000,
    },
    football: {
      ...defaults,
      teamId: 'NFL-17',
      year: getLatestStartYear(7, now),
      section: '135',
      row: '22',
      seats: ['1', '2', '3', '4'],
      packageCostCents: 192_000,
      faceValueCents: 4800,
      includesPreseason: true,
    },
    baseball: {
      ...defaults,
      teamId: 'MLB-2',
      year: now.getFullYear(),
      section: 'G25',
      row: '9',
      seats: ['11', '12'],
      packageCostCents: 648_000,
      faceValueCents: 4000,
    },
  };
}

/** Imports `season`, fills in its tickets, and returns its id. */
export async function createSampleSeason(session: ApiSession, season: NewSeason): Promise<string> {
  const seasonId = await session.importSeason(season);
  const events = await session.listEvents(seasonId);
  await session.saveTickets(
    buildSampleTickets(events, season.faceValueCents ?? DEFAULT_BASE_CENTS, new Date()),
  );
  return seasonId;
}

/** Creates three well-filled seasons around today's date, and returns their ids. */
export async function createSampleSeasons(
  session: ApiSession,
): Promise<Record<'basketball' | 'football' | 'baseball', string>> {
  const seasons = buildSampleSeasons(new Date());
  return {
    basketball: await createSampleSeason(session, seasons.basketball),
    football: await createSampleSeason(session, seasons.football),
    baseball: await createSampleSeason(session, seasons.baseball),
  };
}
