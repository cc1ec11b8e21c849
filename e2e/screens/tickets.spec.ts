import { randomUUID } from 'node:crypto';

import { captureScreen } from '../support/capture-screen';
import { getControl, typeKeys } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { importUpcomingSeason } from '../support/upcoming-season';

const LISTING = { status: 'listed', listPriceCents: 13_000, platform: 'StubHub' };
const SALE = {
  ...LISTING,
  status: 'sold',
  soldPriceCents: 24_500,
  feesCents: 3675,
  saleDate: '2027-01-08',
};
const LONGEST_TEAM_NAME = 'North Carolina Wesleyan Battling Bishops';

async function dismissSheet(page) {
  await getControl(page, 'Dismiss').tap({ position: { x: 100, y: 20 } });
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('Event Detail and its forms', async ({ account, openApp }) => {
  const { homeEvents } = await importUpcomingSeason(account.api, { faceValueCents: 8000 });
  await account.api.saveTickets([
    ...homeEvents[0].tickets.map((ticket) => ({ ...ticket, ...LISTING })),
    { ...homeEvents[1].tickets[0], ...SALE },
  ]);
  const page = await openApp(`/games/${homeEvents[0].id}`);
  await expect(getControl(page, /^Seat 7, Listed/)).toBeVisible();
  await captureScreen(page, 'event-detail');

  for (const [buttonName, screenName] of [
    ['List', 'listing-form'],
    ['Give', 'gift-form'],
    ['Face value', 'face-value-form'],
    ['Game options', 'event-menu'],
  ]) {
    await getControl(page, buttonName).tap();
    await captureScreen(page, screenName);
    await dismissSheet(page);
  }

  await getControl(page, 'Mark all sold').tap();
  await captureScreen(page, 'sale-form');
  await getControl(page, /^More/).tap();
  await captureScreen(page, 'sale-form-expanded');
  await getControl(page, 'Save sale').tap();
  await expect(getControl(page, /^Seat 7, Sold/)).toBeVisible();
  await captureScreen(page, 'event-detail-sold');
});

test('the Ticket Editor', async ({ account, openApp }) => {
  const { homeEvents } = await importUpcomingSeason(account.api);
  const [ticket] = homeEvents[0].tickets;
  await account.api.saveTickets([{ ...ticket, ...SALE, faceValueCents: 8000 }]);
  const page = await openApp(`/games/${ticket.eventId}`);

  await getControl(page, /^Seat 7, Sold/).tap();
  await captureScreen(page, 'ticket-editor-sold');
  await getControl(page, 'Sold price', 'textbox').clear();
  await captureScreen(page, 'ticket-editor-relist');
  await getControl(page, 'Save, next seat').tap();

  await expect(page.getByRole('heading', { name: /^Seat 8/ })).toBeVisible();
  await typeKeys(page, 'Sold price', '1.234');
  await getControl(page, /^Attended/, 'switch').tap();
  await captureScreen(page, 'ticket-editor-errors');
  await getControl(page, 'Sold price', 'textbox').fill('120');
  await getControl(page, 'Save').tap();
  await typeKeys(page, 'Face value per seat', '75');
  await captureScreen(page, 'face-value-prompt');
  await dismissSheet(page);

  await getControl(page, 'Delete ticket').tap();
  await captureScreen(page, 'ticket-deletion');
  await getControl(page.getByRole('dialog'), 'Delete ticket').tap();
  await expect(getControl(page, 'Add seat 8 back')).toBeVisible();
  await captureScreen(page, 'event-detail-deleted-seat');
});

test('a game outside the package', async ({ account, openApp }) => {
  const { awayEvents } = await importUpcomingSeason(account.api);
  const page = await openApp(`/games/${awayEvents[0].id}`);
  await expect(getControl(page, 'I have tickets')).toBeVisible();
  await captureScreen(page, 'event-detail-not-purchased');

  await getControl(page, 'I have tickets').tap();
  await captureScreen(page, 'purchase-form');
  await dismissSheet(page);
  await getControl(page, 'Sell').tap();
  await captureScreen(page, 'sale-form-not-purchased');
  await dismissSheet(page);
  await getControl(page, /^Seat 7/).tap();
  await captureScreen(page, 'ticket-editor-not-purchased');
});

test('a cancelled game with 20 seats, the largest amounts and the longest name', async ({
  account,
  openApp,
}) => {
  const seats = Array.from({ length: 20 }, (_, index) => String(101 + index));
  const { seasonId, homeEvents } = await importUpcomingSeason(account.api, {
    teamId: 'NFL-17',
    seats,
    section: 'Lower Level 112',
    faceValueCents: 10_000_000,
  });
  const eventId = randomUUID();
  const updatedAt = new Date().toISOString();
  await account.api.sendRequest('PUT', `/events/${eventId}`, {
    create: { seasonId, tickets: seats.map((seat) => ({ id: randomUUID(), seat })) },
    purchase: { updatedAt, purchaseType: 'separate', purchaseCostCents: 10_000_000 },
    schedule: {
      updatedAt,
      startsAt: homeEvents[0].startsAt,
      timeTbd: false,
      opponent: LONGEST_TEAM_NAME,
      isHome: true,
      gameType: 'post',
      cancelled: true,
    },
  });
  const event = (await account.api.listEvents(seasonId)).find(({ id }) => id === eventId);
  await account.api.saveTickets([{ ...event.tickets[0], ...SALE, soldPriceCents: 10_000_000 }]);
  const page = await openApp(`/games/${eventId}`);
  await expect(page.getByText('Cancelled', { exact: true })).toBeVisible();
  await captureScreen(page, 'event-detail-limits');
  await getControl(page, /^Seat 101/).evaluate((row) => row.scrollIntoView());
  await captureScreen(page, 'event-detail-limits-seats');

  await getControl(page, 'Mark all sold').tap();
  await typeKeys(page, 'Sold for', '100,000.00');
  await captureScreen(page, 'sale-form-limits');
  await getControl(page, 'Save sale').tap();
  await getControl(page, /^Seat 101/).tap();
  await captureScreen(page, 'ticket-editor-limits');
});
