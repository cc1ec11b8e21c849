import { memoizeByReference } from '../memoize';
import type { Team } from '../models';
import { foldText } from '../text';

interface SearchEntry {
  team: Team;
  /** The name, short name and abbreviation, each without spaces. */
  compactNames: string[];
  words: string[];
}

function splitWords(text: string): string[] {
  return foldText(text)
    .replace(/[.&]/g, '')
    .split(/[^a-z\d]+/)
    .filter(Boolean);
}

const getSearchEntries = memoizeByReference((teams: readonly Team[]): SearchEntry[] =>
  teams.map((team) => {
    const names = [team.name, team.shortName, team.abbreviation].map(splitWords);
    const words = names.flat();
    if (words.includes('saint')) words.push('st');
    if (names[0]?.includes('st')) words.push('saint');
    return { team, compactNames: names.map((name) => name.join('')), words };
  }),
);

/** Returns 0 for the best kind of match, and -1 for none. */
function getMatchRank({ compactNames, words }: SearchEntry, queryWords: string[]): number {
  const compactQuery = queryWords.join('');
  return [
    compactNames.includes(compactQuery),
    compactNames.some((name) => name.startsWith(compactQuery)),
    queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord))),
    compactNames.some((name) => name.includes(compactQuery)),
  ].indexOf(true);
}

/** Returns the teams that match `query`, best first. A blank `query` matches every team. */
export function searchTeams(teams: readonly Team[], query: string): readonly Team[] {
  if (query.trim() === '') return teams;
  const queryWords = splitWords(query);
  if (queryWords.length === 0) return [];
  // Among equal matches, the shortest name is the closest: Oklahoma before Oklahoma Baptist.
  return getSearchEntries(teams)
    .map((entry) => ({ team: entry.team, rank: getMatchRank(entry, queryWords) }))
    .filter(({ rank }) => rank >= 0)
    .sort(
      (first, second) =>
        first.rank - second.rank || first.team.shortName.length - second.team.shortName.length,
    )
    .map(({ team }) => team);
}

/** Returns the only team whose name, short name or abbreviation is `name`. */
export function findTeamByName(teams: readonly Team[], name: string): Team | undefined {
  const compactName = splitWords(name).join('');
  const entries = getSearchEntries(teams).filter(({ compactNames }) =>
    compactNames.includes(compactName),
  );
  return entries.length === 1 ? entries[0]?.team : undefined;
}
