import { findLastFeeRatePermille, formatFeesLabel, getFeesText } from './platform-fees';
import { buildSale, buildSeasonData } from '../../../test/fixtures';

const buildSeasonWith = (...tickets) => buildSeasonData({ events: [{ tickets }] });
const buildStubHubSale = (soldPriceCents, feesCents, overrides = {}) =>
  buildSale(soldPriceCents, { platform: 'StubHub', feesCents, ...overrides });

it('has no rate for a platform without a sale', () => {
  const seasons = [buildSeasonWith(buildStubHubSale(10000, 1500))];
  expect(findLastFeeRatePermille(seasons, 'SeatGeek')).toBeNull();
});

it('takes the rate of the latest sale date in any season', () => {
  const seasons = [
    buildSeasonWith(buildStubHubSale(10000, 1000, { saleDate: '2026-11-01' })),
    buildSeasonWith(buildStubHubSale(10000, 1500, { saleDate: '2026-12-01' })),
  ];
  expect(findLastFeeRatePermille(seasons, 'StubHub')).toBe(150);
});

it('takes the sale that was recorded last on the same date', () => {
  const season = buildSeasonWith(
    buildStubHubSale(10000, 1200, { statusDetailsUpdatedAt: '2027-01-08T10:00:00.500Z' }),
    buildStubHubSale(10000, 1500, { statusDetailsUpdatedAt: '2027-01-08T10:00:00Z' }),
  );
  expect(findLastFeeRatePermille([season], 'StubHub')).toBe(120);
});

it('ignores a sale at 0, which has no rate', () => {
  const season = buildSeasonWith(
    buildStubHubSale(10000, 1500),
    buildStubHubSale(0, 0, { saleDate: '2027-01-10' }),
  );
  expect(findLastFeeRatePermille([season], 'StubHub')).toBe(150);
});

it.each(['12', ''])('prefers the typed fee "%s" to the suggested one', (typedFeesText) => {
  const draft = { platform: 'StubHub', feeRatePermille: 150, typedFeesText };
  expect(getFeesText(draft, '260')).toBe(typedFeesText);
});

it('shows the rate of a fee that was rounded to the cent', () => {
  expect(formatFeesLabel('29.58', '4.44')).toBe('Fees · 15%');
});
