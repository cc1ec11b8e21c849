import { format } from 'date-fns/format';

import type { League } from '../models';

export type SeasonPhase = 'finished' | 'inProgress' | 'next' | 'later';

interface SeasonYearOption {
  year: number;
  phase: SeasonPhase;
}

/** Approximate month and day of the first game and of the last championship game. */
const SEASON_DATES: Record<League, { start: string; end: string }> = {
  MLB: { start: '03-25', end: '11-03' },
  NBA: { start: '10-20', end: '06-22' },
  NHL: { start: '10-01', end: '06-22' },
  NFL: { start: '09-05', end: '02-14' },
  NCAAF: { start: '08-25', end: '01-25' },
  NCAAB: { start: '11-01', end: '04-08' },
};

/** Returns the start year of the season that is in progress, or else of the next to start. */
export function getCurrentSeasonYear(league: League, now: Date): number {
  const { start, end } = SEASON_DATES[league];
  const endYear = now.getFullYear() + (format(now, 'MM-dd') > end ? 1 : 0);
  return end < start ? endYear - 1 : endYear;
}

/** Lists the years for which a season can be created: last year, this year and next year. */
export function listSeasonYearOptions(league: League, now: Date): SeasonYearOption[] {
  const currentYear = getCurrentSeasonYear(league, now);
  const hasStarted = format(now, 'yyyy-MM-dd') >= `${currentYear}-${SEASON_DATES[league].start}`;
  const nextYear = hasStarted ? currentYear + 1 : currentYear;

  function getPhase(year: number): SeasonPhase {
    if (year < currentYear) return 'finished';
    if (year < nextYear) return 'inProgress';
    return year === nextYear ? 'next' : 'later';
  }

  return [-1, 0, 1]
    .map((offset) => now.getFullYear() + offset)
    .map((year) => ({ year, phase: getPhase(year) }));
}
