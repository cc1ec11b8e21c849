import { findTeam } from './catalog';
import { generateSeason, PRESEASON_TYPE, REGULAR_SEASON_TYPE } from './generate-season';

const generateRegularSeason = (teamId) =>
  generateSeason(findTeam(teamId), 2027, REGULAR_SEASON_TYPE);

describe('generateSeason', () => {
  it.each([
    ['MLB-10', 162, 81],
    ['NBA-2', 82, 41],
    ['NHL-16', 84, 42],
    ['NFL-12', 17, 9],
    ['NCAAF-201', 12, 7],
    ['NCAAB-150', 31, 17],
  ])('gives %s %i games at distinct times, %i at home', (teamId, gameCount, homeGameCount) => {
    const games = generateRegularSeason(teamId);

    expect(new Set(games.map((game) => game.startsAt)).size).toBe(gameCount);
    expect(games.filter((game) => game.isHome)).toHaveLength(homeGameCount);
  });

  it('is deterministic', () => {
    expect(generateRegularSeason('NBA-2')).toEqual(generateRegularSeason('NBA-2'));
  });

  it('puts both games of the doubleheader on one date against one opponent', () => {
    const [first, second] = generateRegularSeason('MLB-10').filter((game) => game.note);

    expect(second.opponent).toBe(first.opponent);
    expect(Date.parse(second.startsAt) - Date.parse(first.startsAt)).toBe(6 * 3_600_000);
  });

  it('starts a TBD game at midnight US Eastern', () => {
    const tbdGame = generateRegularSeason('MLB-10').find((game) => game.timeTbd);

    expect(tbdGame.startsAt).toMatch(/T04:00:00/);
  });

  it('has no college preseason', () => {
    expect(generateSeason(findTeam('NCAAF-201'), 2027, PRESEASON_TYPE)).toEqual([]);
  });
});
