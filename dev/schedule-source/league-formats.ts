import type { League } from '@/domain/models';

/** The shape of a preseason or a regular season. */
export interface PhaseFormat {
  /** Month and day. A `lastDate` before `firstDate` is in the following year. */
  firstDate: string;
  lastDate: string;
  homeGameCount: number;
  awayGameCount: number;
  neutralGameCount?: number;
  /** Consecutive games against one opponent; it divides both game counts. */
  seriesLength?: number;
}

export interface LeagueFormat {
  path: string;
  /** Added to the start year to give the `season` parameter. */
  seasonOffset: number;
  /** The only weekday with games, where 0 is Sunday. */
  weekday?: number;
  /** Local start times, as hours and minutes. */
  weekdayTimes: string[];
  weekendTimes: string[];
  /** The most consecutive series at home or away. */
  maxRunLength: number;
  venueSuffix: string;
  preseason?: PhaseFormat;
  regularSeason: PhaseFormat;
}

export const LEAGUE_FORMATS: Record<League, LeagueFormat> = {
  MLB: {
    path: 'baseball/mlb',
    seasonOffset: 0,
    weekdayTimes: ['18:40', '19:05', '19:10'],
    weekendTimes: ['13:35', '16:10', '19:15'],
    maxRunLength: 3,
    venueSuffix: 'Ballpark',
    preseason: { firstDate: '02-21', lastDate: '03-23', homeGameCount: 15, awayGameCount: 15 },
    regularSeason: {
      firstDate: '03-26',
      lastDate: '09-27',
      homeGameCount: 81,
      awayGameCount: 81,
      seriesLength: 3,
    },
  },
  NBA: {
    path: 'basketball/nba',
    seasonOffset: 1,
    weekdayTimes: ['19:00', '19:30'],
    weekendTimes: ['15:30', '18:00', '20:00'],
    maxRunLength: 4,
    venueSuffix: 'Arena',
    preseason: { firstDate: '10-04', lastDate: '10-17', homeGameCount: 2, awayGameCount: 2 },
    regularSeason: { firstDate: '10-21', lastDate: '04-12', homeGameCount: 41, awayGameCount: 41 },
  },
  NHL: {
    path: 'hockey/nhl',
    seasonOffset: 1,
    weekdayTimes: ['19:00', '19:30'],
    weekendTimes: ['13:00', '17:00', '19:00'],
    maxRunLength: 4,
    venueSuffix: 'Ice Center',
    preseason: { firstDate: '09-19', lastDate: '09-27', homeGameCount: 2, awayGameCount: 2 },
    regularSeason: { firstDate: '10-01', lastDate: '04-11', homeGameCount: 42, awayGameCount: 42 },
  },
  NFL: {
    path: 'football/nfl',
    seasonOffset: 0,
    weekday: 0,
    weekdayTimes: [],
    weekendTimes: ['13:00', '13:00', '15:25', '19:20'],
    maxRunLength: 2,
    venueSuffix: 'Stadium',
    preseason: { firstDate: '08-08', lastDate: '08-28', homeGameCount: 1, awayGameCount: 2 },
    regularSeason: { firstDate: '09-07', lastDate: '01-10', homeGameCount: 9, awayGameCount: 8 },
  },
  NCAAF: {
    path: 'football/college-football',
    seasonOffset: 0,
    weekday: 6,
    weekdayTimes: [],
    weekendTimes: ['12:00', '15:30', '19:30'],
    maxRunLength: 2,
    venueSuffix: 'Stadium',
    regularSeason: { firstDate: '08-30', lastDate: '11-30', homeGameCount: 7, awayGameCount: 5 },
  },
  NCAAB: {
    path: 'basketball/mens-college-basketball',
    seasonOffset: 1,
    weekdayTimes: ['19:00', '20:00'],
    weekendTimes: ['12:00', '14:00', '18:00'],
    maxRunLength: 3,
    venueSuffix: 'Fieldhouse',
    regularSeason: {
      firstDate: '11-03',
      lastDate: '03-07',
      homeGameCount: 17,
      awayGameCount: 14,
      neutralGameCount: 2,
    },
  },
};
