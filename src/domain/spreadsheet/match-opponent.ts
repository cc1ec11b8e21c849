import { findOpponentTeam } from '../labels';
import type { SeasonData, Team } from '../models';
import { normalizeText } from './cell-text';
import { findTeamByName, searchTeams } from '../schedule/team-search';

/** Nicknames and abbreviations that are not part of the name that they stand for. */
const TEAM_ALIASES = new Map(
  Object.entries({
    as: ['athletics'],
    bkn: ['nets'],
    bolts: ['lightning', 'chargers'],
    bosox: ['red sox'],
    bucs: ['buccaneers', 'pirates'],
    buccos: ['pirates'],
    cats: ['panthers', 'wildcats'],
    chisox: ['white sox'],
    clb: ['blue jackets'],
    cubbies: ['cubs'],
    'd backs': ['diamondbacks'],
    dbacks: ['diamondbacks'],
    dubs: ['warriors'],
    fins: ['dolphins'],
    friars: ['padres'],
    gnb: ['packers'],
    habs: ['canadiens'],
    halos: ['angels'],
    isles: ['islanders'],
    'las vegas': ['vegas'],
    niners: ['49ers'],
    nwe: ['patriots'],
    oak: ['athletics', 'oakland'],
    os: ['orioles'],
    philly: ['philadelphia'],
    sixers: ['76ers'],
    't wolves': ['timberwolves'],
    twolves: ['timberwolves'],
  }),
);

/** Splits `Flyers at Penguins` or `vs. Flyers (Opening Night)` into its names and remarks. */
const NAME_SEPARATOR_PATTERN = /\b(?:at|vs?|versus)\b|[@():,]|\s[-–—]\s/i;

function getInitials(name: string): string {
  return normalizeText(name).replace(/(\S)\S* ?/g, '$1');
}

/** Returns the teams of the most exact kind of match that `name` has. */
function findTeams(teams: readonly Team[], name: string): readonly Team[] {
  const exactTeam = findTeamByName(teams, name);
  if (exactTeam) return [exactTeam];

  const strategies = [
    () => (TEAM_ALIASES.get(name) ?? []).flatMap((alias) => searchTeams(teams, alias)),
    () => teams.filter((team) => name.length > 1 && getInitials(team.name) === name),
    () => searchTeams(teams, name),
    // Shortened plurals, such as `Caps` and `Avs`.
    () => (/..s$/.test(name) ? searchTeams(teams, name.slice(0, -1)) : []),
    () => teams.filter((team) => ` ${name} `.includes(` ${normalizeText(team.shortName)} `)),
  ];
  return strategies.reduce<readonly Team[]>(
    (matches, findMatches) => (matches.length > 0 ? matches : findMatches()),
    [],
  );
}

/** Returns a function that gives the ids of the events against the opponent that a cell names. */
export function createOpponentMatcher(
  { team: ownTeam, events }: SeasonData,
  teamsById: Record<string, Team>,
): (text: string) => Set<string> {
  const opponentsByName = new Map(
    events.map((event): [string, Team] => {
      const { opponent: name } = event;
      const uncatalogedTeam = { ...ownTeam, name, shortName: name, abbreviation: name };
      return [name, findOpponentTeam(event, teamsById) ?? uncatalogedTeam];
    }),
  );
  // The holder's own team is a candidate, so that its name does not match a similar opponent.
  const teams = [ownTeam, ...new Set(opponentsByName.values())];
  const eventIdsByText = new Map<string, Set<string>>();

  function findEventIds(text: string): Set<string> {
    const names = text.split(NAME_SEPARATOR_PATTERN).map(normalizeText).filter(Boolean);
    const opponents = opponentsByName.has(text)
      ? [opponentsByName.get(text)]
      : names.flatMap((name) => findTeams(teams, name));
    const matches = events.filter(({ opponent }) =>
      opponents.includes(opponentsByName.get(opponent)),
    );
    return new Set(matches.map(({ id }) => id));
  }

  return (text) => {
    const eventIds = eventIdsByText.get(text) ?? findEventIds(text);
    eventIdsByText.set(text, eventIds);
    return eventIds;
  };
}
