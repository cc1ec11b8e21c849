import { findTeamByName, searchTeams } from './team-search';
import { buildTeam } from '../../../test/fixtures';

const TEAMS = [
  ['Arkansas Razorbacks', 'Arkansas', 'ARK'],
  ['Boston Red Sox', 'Red Sox', 'BOS'],
  ["Hawai'i Rainbow Warriors", "Hawai'i", 'HAW'],
  ['Kansas City Roos', 'Kansas City', 'KC'],
  ['Kansas Jayhawks', 'Kansas', 'KU'],
  ["Saint Mary's Gaels", "Saint Mary's", 'SMC'],
  ['San José State Spartans', 'San José St', 'SJSU'],
  ['St. Louis Blues', 'Blues', 'STL'],
  ['Texas A&M Aggies', 'Texas A&M', 'TA&M'],
].map(([name, shortName, abbreviation]) => buildTeam({ name, shortName, abbreviation }));

const searchAbbreviations = (query) => searchTeams(TEAMS, query).map((team) => team.abbreviation);

describe('searchTeams', () => {
  it.each([
    ['SAN JOSE', 'SJSU'],
    ['hawaii', 'HAW'],
    ['Hawai’i', 'HAW'],
    [' sox bos ', 'BOS'],
    ['redsox', 'BOS'],
    ['st marys', 'SMC'],
    ['saint louis', 'STL'],
    ['texas a & m', 'TA&M'],
    ['sjsu', 'SJSU'],
  ])('finds one team for %j', (query, abbreviation) => {
    expect(searchAbbreviations(query)).toEqual([abbreviation]);
  });

  it('ranks an exact name before a prefix, and a prefix before a substring', () => {
    expect(searchAbbreviations('kansas')).toEqual(['KU', 'KC', 'ARK']);
  });

  it('ranks the shorter of two names with one prefix first', () => {
    expect(searchAbbreviations('kans')).toEqual(['KU', 'KC', 'ARK']);
  });

  it('returns every team for a blank query', () => {
    expect(searchTeams(TEAMS, ' ')).toBe(TEAMS);
  });

  it.each(['yankees', '(*'])('finds nothing for %j', (query) => {
    expect(searchAbbreviations(query)).toEqual([]);
  });
});

describe('findTeamByName', () => {
  it('finds a team by its short name', () => {
    expect(findTeamByName(TEAMS, 'red sox').abbreviation).toBe('BOS');
  });

  it('does not guess from part of a name', () => {
    expect(findTeamByName(TEAMS, 'Boston')).toBeUndefined();
  });
});
