import type { CatalogTeam } from './catalog';
import type { SampleGame } from './generate-season';

function serializeCompetitor(team: CatalogTeam, isHome: boolean): object {
  return {
    id: team.sourceId,
    homeAway: isHome ? 'home' : 'away',
    team: {
      id: team.sourceId,
      abbreviation: team.abbreviation,
      displayName: team.name,
      shortDisplayName: team.shortName,
    },
  };
}

function getStatusName(game: SampleGame): string {
  if (game.isPostponed) return 'STATUS_POSTPONED';
  return Date.parse(game.startsAt) < Date.now() ? 'STATUS_FINAL' : 'STATUS_SCHEDULED';
}

function serializeGame(team: CatalogTeam, game: SampleGame): object {
  // The real source omits the seconds.
  const date = `${new Date(game.startsAt).toISOString().slice(0, 16)}Z`;
  const identity = { id: game.id, date, timeValid: !game.timeTbd };
  const competition = {
    ...identity,
    neutralSite: game.isNeutralSite,
    venue: { fullName: game.venue },
    notes: game.note === null ? [] : [{ type: 'event', headline: game.note }],
    competitors: [
      serializeCompetitor(team, game.isHome),
      serializeCompetitor(game.opponent, !game.isHome),
    ],
    status: { type: { name: getStatusName(game) } },
  };
  return { ...identity, competitions: [competition] };
}

/** Builds the real source's reply, which has no `requestedSeason` when it has no games. */
export function serializeSchedule(
  team: CatalogTeam,
  requestedSeason: { year: number; type: number },
  games: readonly SampleGame[],
): object {
  return {
    status: 'success',
    team: { id: team.sourceId, displayName: team.name },
    events: games.map((game) => serializeGame(team, game)),
    ...(games.length > 0 && { requestedSeason }),
  };
}
