import {
  formatCount,
  formatMatchup,
  formatSeasonYear,
  formatSeatList,
  formatSeatLocation,
} from './labels';

it.each([
  [['7', '8'], '7–8'],
  [['1', '2', '3', '9'], '1–3, 9'],
  [['A1', 'A2'], 'A1, A2'],
])('formats seats %j as %s', (seats, expectedText) => {
  expect(formatSeatList(seats)).toBe(expectedText);
});

it('omits a blank row from the seat location', () => {
  expect(formatSeatLocation({ section: '312', row: '', seats: ['7'] })).toBe('Sec 312, Seat 7');
});

it.each([
  ['NHL', '2026–27'],
  ['NFL', '2026'],
])('formats the year of an %s season as %s', (league, expectedText) => {
  expect(formatSeasonYear({ league, year: 2026 })).toBe(expectedText);
});

it('formats a neutral-site event with "vs"', () => {
  expect(formatMatchup({ opponent: 'Kansas', isHome: false, isNeutralSite: true })).toBe(
    'vs Kansas',
  );
});

it('groups the digits of a large count', () => {
  expect(formatCount(3240, 'ticket')).toBe('3,240 tickets');
});
