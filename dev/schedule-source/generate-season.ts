import { createHash } from 'node:crypto';

import { CATALOG_TEAMS, type CatalogTeam } from './catalog';
import { LEAGUE_FORMATS, type PhaseFormat } from './league-formats';
import { convertToUtc, EASTERN_TIME_ZONE, getTeamTimeZone } from './time-zones';

export const PRESEASON_TYPE = 1;
export const REGULAR_SEASON_TYPE = 2;

const MILLISECONDS_PER_DAY = 86_400_000;
const TBD_HOME_GAME_COUNT = 2;

export interface SampleGame {
  id: string;
  /** An ISO timestamp. With `timeTbd`, midnight US Eastern. */
  startsAt: string;
  timeTbd: boolean;
  opponent: CatalogTeam;
  isHome: boolean;
  isNeutralSite: boolean;
  venue: string;
  isPostponed: boolean;
  note: string | null;
}

interface Matchup {
  opponent: CatalogTeam;
  isHome: boolean;
}

/** Returns an integer from 0 to `limit - 1`. */
type RandomIntegerGenerator = (limit: number) => number;

function createRandomIntegerGenerator(seed: string): RandomIntegerGenerator {
  let callCount = 0;
  return (limit) =>
    createHash('sha256').update(`${seed}/${callCount++}`).digest().readUInt32BE() % limit;
}

function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) throw new Error(`index must be below ${items.length}, got ${index}`);
  return item;
}

/** Alternates runs of home and away series, taking the next run from the side with more left. */
function generateMatchups(
  team: CatalogTeam,
  phase: PhaseFormat,
  getRandomInteger: RandomIntegerGenerator,
): Matchup[] {
  const { seriesLength = 1 } = phase;
  const opponents = CATALOG_TEAMS.filter(
    ({ id, league }) => league === team.league && id !== team.id,
  );
  const remaining = { home: phase.homeGameCount, away: phase.awayGameCount };
  const matchups: Matchup[] = [];
  let unplayedOpponents: CatalogTeam[] = [];
  while (remaining.home + remaining.away > 0) {
    const side = remaining.home >= remaining.away ? 'home' : 'away';
    const runLength = 1 + getRandomInteger(LEAGUE_FORMATS[team.league].maxRunLength);
    for (let index = 0; index < runLength && remaining[side] > 0; index++) {
      if (unplayedOpponents.length === 0) unplayedOpponents = opponents;
      const opponent = getItem(unplayedOpponents, getRandomInteger(unplayedOpponents.length));
      unplayedOpponents = unplayedOpponents.filter((candidate) => candidate !== opponent);
      matchups.push(...Array(seriesLength).fill({ opponent, isHome: side === 'home' }));
      remaining[side] -= seriesLength;
    }
  }
  return matchups;
}

/** Returns the phase's possible game dates, as 00:00 UTC. */
function listPhaseDates(team: CatalogTeam, year: number, phase: PhaseFormat): Date[] {
  const { weekday } = LEAGUE_FORMATS[team.league];
  const lastYear = phase.lastDate < phase.firstDate ? year + 1 : year;
  const lastTime = Date.parse(`${lastYear}-${phase.lastDate}`);
  const dates: Date[] = [];
  const firstTime = Date.parse(`${year}-${phase.firstDate}`);
  for (let time = firstTime; time <= lastTime; time += MILLISECONDS_PER_DAY) {
    dates.push(new Date(time));
  }
  return dates.filter((date) => weekday === undefined || date.getUTCDay() === weekday);
}

function getVenueName(team: CatalogTeam): string {
  const isCollege = team.league.startsWith('NCAA');
  const city = team.name.replace(team.shortName, '').trim();
  const location = isCollege || city === '' ? team.shortName : city;
  return `${location} ${LEAGUE_FORMATS[team.league].venueSuffix}`;
}

/**
 * Returns the same plausible games for the same arguments, ordered by start time. `year` is the
 * year in which the season starts. Postseasons are empty.
 */
export function generateSeason(team: CatalogTeam, year: number, seasonType: number): SampleGame[] {
  const format = LEAGUE_FORMATS[team.league];
  const isRegularSeason = seasonType === REGULAR_SEASON_TYPE;
  const phase = isRegularSeason ? format.regularSeason : format.preseason;
  if (phase === undefined || (!isRegularSeason && seasonType !== PRESEASON_TYPE)) return [];

  const getRandomInteger = createRandomIntegerGenerator(`${team.id}/${year}/${seasonType}`);
  const matchups = generateMatchups(team, phase, getRandomInteger);
  const dates = listPhaseDates(team, year, phase);
  const homeIndexes = matchups.flatMap(({ isHome }, index) => (isHome ? [index] : []));
  const awayIndexes = matchups.flatMap(({ isHome }, index) => (isHome ? [] : [index]));
  const tbdIndexes = isRegularSeason ? homeIndexes.slice(-TBD_HOME_GAME_COUNT) : [];
  const neutralIndexes = awayIndexes.slice(0, phase.neutralGameCount ?? 0);
  // The second and third games of a midseason home series share a date.
  const doubleheaderIndex = phase.seriesLength === 3 ? getItem(homeIndexes, 40) : NaN;

  return matchups.map(({ opponent, isHome }, index) => {
    const doubleheaderGameNumber = [doubleheaderIndex, doubleheaderIndex + 1].indexOf(index) + 1;
    const slotIndex = doubleheaderGameNumber === 2 ? index - 1 : index;
    const dateIndex = Math.round((slotIndex * (dates.length - 1)) / (matchups.length - 1));
    const date = getItem(dates, dateIndex);
    const isoDate = date.toISOString().slice(0, 10);
    const times = [0, 6].includes(date.getUTCDay()) ? format.weekendTimes : format.weekdayTimes;
    const time =
      doubleheaderGameNumber > 0
        ? getItem(['13:05', '19:05'], doubleheaderGameNumber - 1)
        : getItem(times, getRandomInteger(times.length));
    const host = isHome ? team : opponent;
    const timeTbd = tbdIndexes.includes(index);
    const isNeutralSite = neutralIndexes.includes(index);
    return {
      id: `${year}${seasonType}${String(index + 1).padStart(3, '0')}${team.sourceId}`,
      startsAt: timeTbd
        ? convertToUtc(isoDate, '00:00', EASTERN_TIME_ZONE)
        : convertToUtc(isoDate, time, getTeamTimeZone(host)),
      timeTbd,
      opponent,
      isHome,
      isNeutralSite,
      venue: isNeutralSite ? 'Convention Center Arena' : getVenueName(host),
      isPostponed: false,
      note: doubleheaderGameNumber > 0 ? `Doubleheader - Game ${doubleheaderGameNumber}` : null,
    };
  });
}
