import type { CatalogTeam } from './catalog';

export const EASTERN_TIME_ZONE = 'America/New_York';

/** The catalog has no locations, so the zone is approximated from the team's name. */
const TIME_ZONE_PATTERNS: [string, RegExp][] = [
  [
    'America/Los_Angeles',
    /^(LA|Los Angeles|San (?!Antonio)|Seattle|Portland|Sacramento|Golden State|Anaheim|Athletics)|Vegas|Vancouver/,
  ],
  ['America/Denver', /^(Denver|Colorado|Utah|Phoenix|Arizona|Calgary|Edmonton)/],
  [
    'America/Chicago',
    /^(Chicago|Dallas|Houston|Texas|San Antonio|Kansas|St\. Louis|Milwaukee|Minnesota|Green Bay|Oklahoma|New Orleans)/,
  ],
];

export function getTeamTimeZone(team: CatalogTeam): string {
  return (
    TIME_ZONE_PATTERNS.find(([, pattern]) => pattern.test(team.name))?.[0] ?? EASTERN_TIME_ZONE
  );
}

/** Creating a format costs far more than using one. */
const offsetFormats = new Map<string, Intl.DateTimeFormat>();

/** Returns the ISO timestamp of the wall-clock `time` (`19:05`) on `date` (`2027-04-02`). */
export function convertToUtc(date: string, time: string, timeZone: string): string {
  const offsetFormat =
    offsetFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
  offsetFormats.set(timeZone, offsetFormat);
  const offset = offsetFormat.format(new Date(`${date}T${time}Z`)).split('GMT')[1];
  return new Date(`${date}T${time}${offset}`).toISOString();
}
