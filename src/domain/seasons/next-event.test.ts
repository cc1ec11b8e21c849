import { findNextEvent, formatDaysUntil } from './next-event';
import { buildSale, buildSeasonData } from '../../../test/fixtures';

const NOW = new Date(2027, 0, 10, 12);

it('finds the soonest event of all seasons', () => {
  const seasons = ['2027-01-20T00:00:00Z', '2027-01-15T00:00:00Z'].map((startsAt) =>
    buildSeasonData({ events: [{ startsAt }] }),
  );

  expect(findNextEvent(seasons, NOW).seasonData).toBe(seasons[1]);
});

it.each([
  { startsAt: '2027-01-01T00:00:00Z' },
  { cancelled: true },
  { isPostponed: true },
  { purchaseType: 'notPurchased' },
  { tickets: [buildSale(100), { status: 'given' }] },
])('skips an event with %j', (event) => {
  expect(findNextEvent([buildSeasonData({ events: [event] })], NOW)).toBeUndefined();
});

it('returns only the tickets that the holder still has', () => {
  const seasonData = buildSeasonData({ events: [{ tickets: [buildSale(100), {}] }] });

  expect(findNextEvent([seasonData], NOW).tickets).toMatchObject([{ seat: '8' }]);
});

it.each([
  ['2027-01-11T03:30:00Z', 'Today'],
  ['2027-01-11T18:00:00Z', 'Tomorrow'],
  ['2027-01-19T03:30:00Z', 'In 8 days'],
])('formats the local days until %s as %s', (startsAt, expectedText) => {
  expect(formatDaysUntil({ startsAt, timeTbd: false }, NOW)).toBe(expectedText);
});
