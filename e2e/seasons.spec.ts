import { markListed, markSold } from '@/domain/ticket-status';

import { expect, test } from './support/fixtures';
import { importUpcomingSeason } from './support/upcoming-season';

const CURRENT_YEAR = new Date().getFullYear();
const SALE = {
  soldPriceCents: 15000,
  feesCents: 1500,
  platform: null,
  saleDate: `${CURRENT_YEAR}-01-01`,
  isPayoutReceived: false,
};

/** Imports a $6,480 baseball season with 2 seats. All of next year's games are upcoming. */
async function importSeason(account, overrides = {}) {
  const { seasonId } = await importUpcomingSeason(account.api, overrides);
  const listPackageEvents = async () =>
    (await account.api.listEvents(seasonId)).filter((event) => event.purchaseType === 'package');
  return { path: `/seasons/${seasonId}`, listPackageEvents };
}

test('acceptance check 1: a new account shows "No seasons yet"', async ({ openApp }) => {
  const page = await openApp();

  await page.getByRole('button', { name: 'Close' }).click();

  await expect(page.getByRole('heading', { name: 'No seasons yet' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add Season' })).toBeVisible();
});

test('a later launch of an empty account does not reopen the wizard', async ({ openApp }) => {
  const page = await openApp();
  await page.getByRole('button', { name: 'Close' }).click();

  await page.goto('/');

  await expect(page.getByRole('heading', { name: 'No seasons yet' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Add Season' })).toBeHidden();
});

test('marking a past game attended takes 2 taps from Seasons', async ({ account, openApp }) => {
  const { listPackageEvents } = await importSeason(account, { year: CURRENT_YEAR - 1 });
  const page = await openApp();

  await page.getByRole('button', { name: /^To do/ }).click();
  await page
    .getByRole('button', { name: /^Went:/ })
    .first()
    .click();

  await expect
    .poll(async () => (await listPackageEvents()).at(-1).tickets.map((ticket) => ticket.attended))
    .toEqual([true, true]);
});

test('filters narrow the game list', async ({ account, openApp }) => {
  const { path, listPackageEvents } = await importSeason(account);
  const [soldEvent, listedEvent] = await listPackageEvents();
  await account.api.saveTickets([
    ...soldEvent.tickets.map((ticket) => markSold(ticket, SALE)),
    markListed(listedEvent.tickets[0], 9000, null),
  ]);
  const page = await openApp(path);
  const toggleFilter = (name) => page.getByRole('checkbox', { name, exact: true }).click();
  const expectEventCount = (count) =>
    expect(page.getByRole('radio', { name: `Upcoming · ${count}`, exact: true })).toBeVisible();

  await expectEventCount(162);
  await toggleFilter('Mine');
  await expectEventCount(81);
  await toggleFilter('Sold');
  await expectEventCount(1);
  await toggleFilter('Listed');
  await expectEventCount(2);
  await expect(page.getByText('Listed $90')).toBeVisible();
});

test('the net cost toggle is shared with the season card', async ({ account, openApp }) => {
  const { listPackageEvents } = await importSeason(account);
  const [event] = await listPackageEvents();
  await account.api.saveTickets([markSold(event.tickets[0], SALE)]);
  const page = await openApp();

  await page.getByRole('button', { name: /\$6,345\.00 net cost/ }).click();
  await page.getByRole('switch', { name: 'Net season cost' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: /\$6,480\.00 package cost/ })).toBeVisible();
});

test('a long press selects several games to list together', async ({ account, openApp }) => {
  const { path, listPackageEvents } = await importSeason(account);
  const page = await openApp(path);
  await page.getByRole('checkbox', { name: 'Mine' }).click();

  await page
    .getByRole('button', { name: /2 held$/ })
    .first()
    .click({ delay: 800 });
  await page
    .getByRole('checkbox', { name: /2 held$/ })
    .nth(1)
    .click();
  await page.getByRole('button', { name: 'List', exact: true }).click();
  await page.getByRole('textbox', { name: 'List price per seat' }).fill('95');
  await page.getByRole('button', { name: 'Save listing' }).click();

  await expect(page.getByText('Listed $95')).toHaveCount(4);
  await expect
    .poll(async () =>
      (await listPackageEvents()).slice(0, 3).map((event) => event.tickets[0].listPriceCents),
    )
    .toEqual([9500, 9500, null]);
});

test('My games saves a half plan with two price tiers', async ({ account, openApp }) => {
  const { path, listPackageEvents } = await importSeason(account);
  const page = await openApp(`${path}/my-games`);

  await page.getByRole('button', { name: 'Select Every other' }).click();
  await page
    .getByRole('textbox', { name: /^Face value per seat,/ })
    .first()
    .fill('120');
  await page.getByRole('button', { name: 'Set prices' }).click();
  await page.getByRole('textbox', { name: 'Face value per seat', exact: true }).fill('78');
  await page.getByRole('checkbox', { name: 'Without a price' }).click();
  await page.getByRole('button', { name: 'Set for 40 games' }).click();
  await expect(page.getByText('Matches your package')).toBeVisible();
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect
    .poll(async () => (await listPackageEvents()).map((event) => event.tickets[1].faceValueCents))
    .toEqual([12000, ...Array(40).fill(7800)]);
});
