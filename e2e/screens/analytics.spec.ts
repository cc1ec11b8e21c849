import { markSold } from '@/domain/ticket-status';

import { buildSampleSeasons, createSampleSeason } from '../../dev/sample-data/sample-seasons';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';

const FULL_HEIGHT_VIEWPORTS = [
  { width: 320, height: 1600 },
  { width: 390, height: 1500 },
];
const { basketball, baseball } = buildSampleSeasons(new Date());

/** Imports `season`, and sells each package game for which `getPriceCents` returns a price. */
async function createSeasonWithSales(api, season, getPriceCents) {
  const seasonId = await api.importSeason(season);
  const events = (await api.listEvents(seasonId)).filter(
    ({ purchaseType }) => purchaseType === 'package',
  );
  const soldTickets = events.flatMap((event, index) => {
    const soldPriceCents = getPriceCents(index);
    if (soldPriceCents === undefined) return [];
    const sale = {
      soldPriceCents,
      feesCents: Math.round(soldPriceCents * 0.15),
      platform: null,
      saleDate: null,
      isPayoutReceived: true,
    };
    return event.tickets.map((ticket) => markSold(ticket, sale));
  });
  await api.saveTickets(soldTickets);
  return seasonId;
}

function getVaryingPriceCents(index) {
  return 1000 + ((index * index * 3700) % 9100);
}

async function captureCharts(page, name) {
  await expect(page.getByRole('img', { name: /^Bar chart/ })).toBeAttached();
  await captureScreen(page, name, FULL_HEIGHT_VIEWPORTS);
}

test('Analytics before the first sale', async ({ account, openApp }) => {
  const page = await openApp('/analytics');
  await expect(page.getByText('Add a season first.')).toBeVisible();
  await captureScreen(page, 'analytics-no-seasons');

  await account.api.importSeason(basketball);
  await expect(page.getByRole('button', { name: 'See games' })).toBeVisible();
  await captureScreen(page, 'analytics-no-sales');
});

test('Analytics of a season in progress', async ({ account, openApp }) => {
  await createSampleSeason(account.api, basketball);
  const page = await openApp('/analytics');
  await page.getByRole('img', { name: /^Line chart/ }).tap();
  await captureScreen(page, 'analytics');
  await captureCharts(page, 'analytics-full');
});

test('Analytics at the extremes', async ({ account: { api }, openApp }) => {
  const everyGame = { ...baseball, packageScope: 'all', faceValueCents: null };
  const seasonIds = {
    'one-sale': await createSeasonWithSales(api, basketball, (index) =>
      index === 9 ? 15_000 : undefined,
    ),
    'only-losses': await createSeasonWithSales(api, basketball, (index) =>
      index % 5 === 0 ? index * 100 : undefined,
    ),
    '162-games': await createSeasonWithSales(api, everyGame, getVaryingPriceCents),
    'zero-amounts': await createSeasonWithSales(
      api,
      { ...basketball, packageCostCents: 0, faceValueCents: null },
      (index) => (index < 3 ? 0 : undefined),
    ),
    'largest-amounts': await createSeasonWithSales(
      api,
      { ...basketball, packageCostCents: 10_000_000, faceValueCents: null },
      (index) => [10_000_000, 0, 4_567_891][index % 6],
    ),
  };
  const page = await openApp();
  for (const [name, seasonId] of Object.entries(seasonIds)) {
    await page.goto(`/seasons/${seasonId}/analytics`);
    await captureCharts(page, `analytics-${name}`);
  }
});

test('Analytics of ten seasons', async ({ account, openApp }) => {
  for (let index = 0; index < 10; index += 1) {
    const year = baseball.year - 1 + (index % 3);
    const season = { ...baseball, teamId: `MLB-${index + 1}`, year };
    await createSeasonWithSales(account.api, season, getVaryingPriceCents);
  }
  const page = await openApp('/analytics');
  await page.getByRole('radio', { name: 'All time' }).click();
  await captureCharts(page, 'analytics-all-time');
});
