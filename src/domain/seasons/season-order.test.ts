import { sortSeasonsByProximity } from './season-order';
import { buildSeasonData } from '../../../test/fixtures';

function buildSeasonBetween(...dates) {
  return buildSeasonData({ events: dates.map((date) => ({ startsAt: `${date}T20:00:00Z` })) });
}

const baseball = buildSeasonBetween('2027-04-01', '2027-09-30');
const football = buildSeasonBetween('2026-09-10', '2027-01-03');
const empty = buildSeasonBetween();
const seasons = [empty, baseball, football];

it('puts a season in progress before a newer one', () => {
  expect(sortSeasonsByProximity(seasons, new Date('2026-12-01'))).toEqual([
    football,
    baseball,
    empty,
  ]);
});

it('puts the nearest season first when none is in progress', () => {
  expect(sortSeasonsByProximity(seasons, new Date('2027-03-20'))).toEqual([
    baseball,
    football,
    empty,
  ]);
});
