import { formatSeasonCounts, formatSeasonSubtitle, hasTicketRecords } from './season-summary';
import { buildSale, buildSeasonData } from '../../../test/fixtures';

it.each([
  [[{}, {}], '2 games'],
  [[{}, { purchaseType: 'notPurchased' }], '2 games · 1 in package'],
  [[{ tickets: [buildSale(1), { status: 'listed' }] }], '1 game · 1 sold, 1 listed'],
])('formats the counts of %j as %s', (events, expectedText) => {
  expect(formatSeasonCounts(buildSeasonData({ events }))).toBe(expectedText);
});

it.each([
  [{ year: 2025 }, 'NBA · 2026–27'],
  [{ section: 'Parking' }, 'NBA · 2026–27 · Sec 312'],
])('beside a season with %j, formats the subtitle as %s', (otherSeason, expectedText) => {
  const seasons = [buildSeasonData(), buildSeasonData({ season: otherSeason })];

  expect(formatSeasonSubtitle(seasons[0].season, seasons)).toBe(expectedText);
});

it('does not count a face value as a record', () => {
  const seasonData = buildSeasonData({ events: [{ tickets: [{ faceValueCents: 8000 }] }] });

  expect(hasTicketRecords(seasonData)).toBe(false);
});
