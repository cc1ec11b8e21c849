import { ALL_COLUMNS } from '@/domain/inventory/columns';
import { PRESETS } from '@/domain/inventory/presets';

import { buildSampleSeasons, createSampleSeason } from '../../dev/sample-data/sample-seasons';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';

const PAGE_VIEWPORTS = [
  { width: 360, height: 780 },
  { width: 1280, height: 800 },
];

/** Returns one link per state of a shared sheet, with the text that identifies the state. */
async function createLinks({ api }) {
  const seasons = buildSampleSeasons(new Date());
  const seasonId = await createSampleSeason(api, seasons.basketball);
  const unsoldSeasonId = await api.importSeason(seasons.football);
  const publicMessage = 'Text me if you want a game.';
  const listingLink = await api.createLink({
    seasonId,
    ...PRESETS.availableWithPrice,
    publicMessage,
  });
  const tableLink = await api.createLink({ seasonId, columns: ALL_COLUMNS, rowFilter: 'all' });
  const emptyLink = await api.createLink({
    seasonId: unsoldSeasonId,
    ...PRESETS.default,
    rowFilter: 'sold',
  });
  return [
    ['listing', listingLink.slug, publicMessage],
    ['table', tableLink.slug, 'Buyer note'],
    ['empty', emptyLink.slug, 'No tickets sold yet'],
    ['revoked', 'unknown', 'Sheet no longer shared'],
  ];
}

test('Share Inventory', async ({ account, openApp }) => {
  const seasonId = await createSampleSeason(account.api, buildSampleSeasons(new Date()).basketball);
  const page = await openApp(`/seasons/${seasonId}/share`);
  await expect(page.getByText('No links yet')).toBeVisible();
  await captureScreen(page, 'share-inventory');

  await page.getByRole('button', { name: /^Open the preview/ }).click();
  await expect(page.getByRole('row', { name: /^Total/ })).toBeVisible();
  await captureScreen(page, 'share-preview');
  await page.mouse.move(300, 400);
  await page.mouse.wheel(240, 0);
  await captureScreen(page, 'share-preview-scrolled');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('radio', { name: 'For a friend' }).click();
  await page.getByRole('button', { name: 'Create link' }).click();
  await page.getByRole('textbox', { name: 'Label' }).fill('Group chat');
  await captureScreen(page, 'share-new-link');
  await page.getByRole('dialog').getByRole('button', { name: 'Create link' }).click();
  await expect(page.getByRole('img', { name: 'QR code of the link' })).toBeVisible();
  await captureScreen(page, 'share-qr-code');
  await page.getByRole('button', { name: 'Done' }).click();
  await captureScreen(page, 'share-links');

  await page.getByRole('button', { name: /^Group chat.*more actions/ }).click();
  await captureScreen(page, 'share-link-menu');
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('checkbox', { name: 'Buyer note, private' }).click();
  await page.context().setOffline(true);
  await expect(page.getByText('Connect to create or change links').last()).toBeVisible();
  await captureScreen(page, 'share-link-editor-offline');
});

test('the shared sheet in the app', async ({ account, backend, openPhone }) => {
  const page = await openPhone();
  for (const [state, slug, expectedText] of await createLinks(account)) {
    await page.goto(`/s/${slug}`);
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreen(page, `public-sheet-${state}`);
  }

  await page.route(`${backend.apiUrl}/s/*`, (route) => route.abort());
  await page.reload();
  await expect(page.getByText('Connect to see this sheet')).toBeVisible();
  await captureScreen(page, 'public-sheet-offline');
});

test('the public page', async ({ account, backend, openPhone }) => {
  const page = await openPhone();
  for (const [state, slug, expectedText] of await createLinks(account)) {
    await page.goto(`${backend.apiUrl}/s/${slug}`);
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreen(page, `public-page-${state}`, PAGE_VIEWPORTS);
  }
});
