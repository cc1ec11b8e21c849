import type { EventWithTickets, Season, Team } from '@/domain/models';
import type { ImportContext } from '@/domain/spreadsheet/preview-model';
import { createDefaultEvent, createDefaultTicket } from '@/lib/sync/default-rows';
import { INITIAL_UPDATED_AT } from '@/lib/sync/field-groups';

import { CATALOG_TEAMS } from '../schedule-source/catalog';
import { generateSeason, REGULAR_SEASON_TYPE } from '../schedule-source/generate-season';

const SEASON: Season = {
  id: 'sample',
  teamId: 'NHL-16',
  league: 'NHL',
  year: 2026,
  section: '120',
  row: '9',
  seats: ['5', '6'],
  packageCostCents: 800_000,
  faceValueCents: null,
  packageScope: 'home',
  includesPreseason: false,
  netCostOn: true,
  importedAt: null,
  createdAt: INITIAL_UPDATED_AT,
  packageDetailsUpdatedAt: INITIAL_UPDATED_AT,
  netCostUpdatedAt: INITIAL_UPDATED_AT,
};

/** The games that the examples in docs/spreadsheet-import.md refer to. */
const EXAMPLE_GAMES = [
  { date: '2026-11-14', opponentId: 'NHL-15', isHome: true },
  { date: '2026-11-21', opponentId: 'NHL-13', isHome: true },
];

const TEAMS_BY_ID: Record<string, Team> = Object.fromEntries(
  CATALOG_TEAMS.map((team) => [team.id, { ...team, color: null, logoUrl: null }]),
);

function getTeam(teamId: string): Team {
  const team = TEAMS_BY_ID[teamId];
  if (!team) throw new Error(`teamId must be in the catalog, got ${teamId}`);
  return team;
}

function createEvent({
  date,
  opponentId,
  isHome,
}: (typeof EXAMPLE_GAMES)[number]): EventWithTickets {
  return {
    ...createDefaultEvent(date, SEASON.id),
    startsAt: new Date(`${date}T19:00`).toISOString(),
    opponent: getTeam(opponentId).name,
    opponentTeamId: opponentId,
    isHome,
    purchaseType: isHome ? 'package' : 'notPurchased',
    tickets: SEASON.seats.map((seat) => createDefaultTicket(`${date}/${seat}`, date, seat)),
  };
}

/** A season with no records, whose games start at 7 PM local time, as seen after it has ended. */
export function createSampleContext(): ImportContext {
  const team = getTeam(SEASON.teamId);
  const generatedGames = generateSeason(team, SEASON.year, REGULAR_SEASON_TYPE).map((game) => ({
    date: game.startsAt.slice(0, 10),
    opponentId: game.opponent.id,
    isHome: game.isHome,
  }));
  const gamesByDate = new Map(
    [...generatedGames, ...EXAMPLE_GAMES].map((game) => [game.date, game]),
  );
  const events = [...gamesByDate.values()]
    .sort((first, second) => first.date.localeCompare(second.date))
    .map(createEvent);
  return {
    seasonData: { season: SEASON, team, events },
    teamsById: TEAMS_BY_ID,
    now: new Date(SEASON.year + 1, 6),
  };
}
