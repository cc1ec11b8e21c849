import type { EventRecord, GameType, League, Season, Team } from './models';
import type { DisplayStatus } from './ticket-status';

const TWO_YEAR_LEAGUES: readonly League[] = ['NBA', 'NHL', 'NCAAB'];

export const STATUS_LABELS: Record<DisplayStatus, string> = {
  held: 'Held',
  listed: 'Listed',
  sold: 'Sold',
  given: 'Given',
  unused: 'Unused',
  attendancePlanned: 'Going',
  attended: 'Attended',
};

/** A regular-season event needs no label. */
export const GAME_TYPE_LABELS: Record<GameType, string | null> = {
  regular: null,
  pre: 'Preseason',
  post: 'Postseason',
};

/** Formats as `1 game` or `1,200 games`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${String(count).replace(/\B(?=(\d{3})+$)/g, ',')} ${count === 1 ? singular : plural}`;
}

/** Formats as `2027`, or `2026–27` in a league whose season spans two years. */
export function formatSeasonYear({ league, year }: Pick<Season, 'league' | 'year'>): string {
  return TWO_YEAR_LEAGUES.includes(league) ? `${year}–${String(year + 1).slice(2)}` : String(year);
}

/** Joins `seats`, collapsing consecutive numbers: `7–8, 12`. */
export function formatSeatList(seats: readonly string[]): string {
  const ranges: { first: string; last: string }[] = [];
  for (const seat of seats) {
    const range = ranges.at(-1);
    if (range && /^\d+$/.test(range.last) && seat === String(Number(range.last) + 1)) {
      range.last = seat;
    } else {
      ranges.push({ first: seat, last: seat });
    }
  }
  return ranges.map(({ first, last }) => (first === last ? first : `${first}–${last}`)).join(', ');
}

/** Formats as `Seat 7` or `Seats 7–8`. */
export function formatSeats(seats: readonly string[]): string {
  return `${seats.length === 1 ? 'Seat' : 'Seats'} ${formatSeatList(seats)}`;
}

/** Formats as `Sec 312, Row 4, Seats 7–8`, omitting a blank section or row. */
export function formatSeatLocation({
  section,
  row,
  seats,
}: Pick<Season, 'section' | 'row' | 'seats'>): string {
  return [section && `Sec ${section}`, row && `Row ${row}`, formatSeats(seats)]
    .filter(Boolean)
    .join(', ');
}

export function formatHomeAway(event: Pick<EventRecord, 'isHome' | 'isNeutralSite'>): string {
  if (event.isNeutralSite) return 'Neutral';
  return event.isHome ? 'Home' : 'Away';
}

/** Returns `Cancelled` or `Postponed`, or null for an event that is on schedule. */
export function getDisruptionLabel(
  event: Pick<EventRecord, 'cancelled' | 'isPostponed'>,
): string | null {
  if (event.cancelled) return 'Cancelled';
  return event.isPostponed ? 'Postponed' : null;
}

export function findOpponentTeam(
  event: Pick<EventRecord, 'opponentTeamId'>,
  teamsById: Record<string, Team>,
): Team | undefined {
  return event.opponentTeamId === null ? undefined : teamsById[event.opponentTeamId];
}

/** Formats as `vs Knicks` or `at Heat`; without `opponentTeam`, with the full opponent name. */
export function formatMatchup(
  event: Pick<EventRecord, 'opponent' | 'isHome' | 'isNeutralSite'>,
  opponentTeam?: Pick<Team, 'shortName'>,
): string {
  const preposition = event.isHome || event.isNeutralSite ? 'vs' : 'at';
  return `${preposition} ${opponentTeam?.shortName ?? event.opponent}`;
}
