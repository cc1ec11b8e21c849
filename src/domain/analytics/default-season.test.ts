import { findDefaultSeason } from './default-season';
import { buildSeasonData } from '../../../test/fixtures';

function buildSeasonBetween(...dates) {
  return buildSeasonData({ events: dates.map((date) => ({ startsAt: `${date}T20:00:00Z` })) });
}

const baseball = buildSeasonBetween('2027-04-01', '2027-09-30');
const football = buildSeasonBetween('2026-09-10', '2027-01-03');
const seasons = [buildSeasonBetween(), baseball, football];

it('prefers a season in progress to a newer one', () => {
  expect(findDefaultSeason(seasons, new Date('2026-12-01'))).toBe(football);
});

it('takes the nearest season when none is in progress', () => {
  expect(findDefaultSeason(seasons, new Date('2027-03-20'))).toBe(baseball);
});
