import { randomUUID } from 'node:crypto';

import { markSold } from '@/domain/ticket-status';

import {
  buildSampleSeasons,
  createSampleSeason,
  createSampleSeasons,
} from '../../dev/sample-data/sample-seasons';
import { createTeamScheduleClient } from '../../dev/schedule-source/client';
import { captureScreen } from '../support/capture-screen';
import { getControl } from '../support/controls';
import { expect, test } from '../support/fixtures';

const SAMPLE_SEASONS = buildSampleSeasons(new Date());
const SALE = {
  soldPriceCents: 24500,
  feesCents: 3675,
  platform: 'StubHub',
  saleDate: `${new Date().getFullYear()}-01-01`,
  isPayoutReceived: false,
};

async function scrollList(page, distance) {
  await page.mouse.move(160, 500);
  await page.mouse.wheel(0, distance);
}

test('Seasons, To do and Season Home without content', async ({ account, openApp }) => {
  const page = await openApp();
  await getControl(page, 'Close').click();
  await captureScreen(page, 'seasons-empty');

  await page.goto('/to-do');
  await expect(page.getByRole('heading', { name: 'All caught up' })).toBeVisible();
  await captureScreen(page, 'to-do-empty');

  const id = randomUUID();
  await account.api.sendRequest('POST', '/seasons', { id, season: SAMPLE_SEASONS.basketball });
  await page.goto(`/seasons/${id}`);
  await expect(page.getByRole('heading', { name: 'No games yet' })).toBeVisible();
  await captureScreen(page, 'season-home-no-games');
});

test('Seasons and Season Home in mid-season', async ({ account, openApp }) => {
  await createSampleSeasons(account.api);
  const page = await openApp();
  await expect(page.getByRole('heading', { name: 'Your seasons' })).toBeVisible();
  await captureScreen(page, 'seasons');

  await page.getByRole('button', { name: /^Boston Celtics/ }).click();
  await captureScreen(page, 'season-home');
  await scrollList(page, 420);
  await captureScreen(page, 'season-home-collapsed');

  await getControl(page, 'More').click();
  await captureScreen(page, 'season-home-menu');
  await getControl(page, 'Select').click();
  await page
    .getByRole('checkbox', { name: /, Home/ })
    .nth(3)
    .click();
  await captureScreen(page, 'season-home-selection');
  await getControl(page, 'Close').click();

  await page.getByRole('radio', { name: /^Upcoming/ }).click();
  await page.getByRole('checkbox', { name: 'Attended' }).click();
  await expect(page.getByRole('heading', { name: 'No games match' })).toBeVisible();
  await captureScreen(page, 'season-home-no-match');

  await getControl(page, 'Back').click();
  await page.getByRole('button', { name: /^New England Patriots/ }).click();
  await captureScreen(page, 'season-home-four-seats');
});

test('20 seats, a long team name and the largest package', async ({ account, openApp }) => {
  const teams = await account.api.sendRequest('GET', '/teams?league=NCAAB');
  const [team] = teams.sort((left, right) => right.name.length - left.name.length);
  await createSampleSeason(account.api, {
    ...SAMPLE_SEASONS.basketball,
    teamId: team.id,
    seats: Array.from({ length: 20 }, (_, index) => String(index + 1)),
    packageCostCents: 10_000_000,
  });
  const page = await openApp();
  const seasonCard = page.getByRole('button', { name: /net cost/ });
  await expect(seasonCard).toBeVisible();
  await captureScreen(page, 'seasons-largest');

  await seasonCard.click();
  await captureScreen(page, 'season-home-largest');
});

test('To do with every kind of item', async ({ account, backend, openApp }) => {
  const season = { ...SAMPLE_SEASONS.basketball, teamId: 'NBA-25', faceValueCents: null };
  const seasonId = await createSampleSeason(account.api, season);
  const events = await account.api.listEvents(seasonId);
  const [homeEvent, awayEvent] = [true, false].map((isHome) =>
    events.findLast((event) => event.isHome === isHome),
  );
  const pricedTickets = events
    .flatMap((event) => event.tickets)
    .map((ticket) => ({ ...ticket, faceValueCents: 8000 }));
  await account.api.saveTickets(pricedTickets);
  await account.api.saveTickets(
    [...homeEvent.tickets, ...awayEvent.tickets].map((ticket) => markSold(ticket, SALE)),
  );
  const scheduleSource = createTeamScheduleClient(backend.scheduleSourceUrl, season.teamId);
  await scheduleSource.removeGame(homeEvent.sourceGameId);
  await account.api.sendRequest('POST', `/seasons/${seasonId}/import`, {});
  await scheduleSource.resetSchedule();

  const page = await openApp('/to-do');
  await expect(page.getByRole('heading', { name: 'Sold, then called off' })).toBeVisible();
  await captureScreen(page, 'to-do');
  await page.getByRole('button', { name: /^Add cost/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'to-do-prices');
});

test('a new season and My games', async ({ account, openApp }) => {
  const seasonId = await account.api.importSeason({
    ...SAMPLE_SEASONS.baseball,
    faceValueCents: null,
  });
  const page = await openApp(`/seasons/${seasonId}`);
  await expect(page.getByText('Keep a spreadsheet?')).toBeVisible();
  await captureScreen(page, 'season-home-new');

  await page.goto(`/seasons/${seasonId}/my-games`);
  await getControl(page, 'Select Fri–Sun').click();
  const faceValueFields = page.getByRole('textbox', { name: /^Face value per seat,/ });
  await faceValueFields.nth(0).fill('120');
  await faceValueFields.nth(1).fill('1.234');
  await captureScreen(page, 'my-games');

  await getControl(page, 'Set prices').click();
  await page.getByRole('checkbox', { name: 'Without a price' }).click();
  await captureScreen(page, 'my-games-prices');
});
