import { readFile } from 'node:fs/promises';

import { ALL_COLUMNS } from '@/domain/inventory/columns';

import { schemeColors } from '../theme.config';
import { expect, test } from './support/fixtures';
import { buildSampleSeasons, createSampleSeason } from '../dev/sample-data/sample-seasons';

function createSeason(account) {
  return createSampleSeason(account.api, buildSampleSeasons(new Date()).basketball);
}

async function downloadText(page, control) {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return {
    fileName: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

test('acceptance check 9: a link shows a table signed out until it is revoked', async ({
  account,
  openApp,
  openPhone,
}) => {
  const holder = await openApp(`/seasons/${await createSeason(account)}/share`);
  await holder.getByRole('button', { name: 'Create link' }).click();
  await holder.getByRole('textbox', { name: 'Label' }).fill('Partner');
  await holder.getByRole('dialog').getByRole('button', { name: 'Create link' }).click();
  await holder.getByRole('button', { name: 'Copy link' }).click();
  const url = await holder.evaluate(() => navigator.clipboard.readText());
  await holder.getByRole('button', { name: 'Done' }).click();

  const browserViewer = await openPhone({ javaScriptEnabled: false });
  await browserViewer.goto(url);
  const appViewer = await openPhone();
  await appViewer.goto(new URL(url).pathname);
  for (const viewer of [browserViewer, appViewer]) {
    await expect(viewer.getByRole('table')).toContainText('$80.00');
    await expect(viewer.getByRole('textbox')).toHaveCount(0);
  }

  await holder.getByRole('button', { name: 'Revoke Partner' }).click();
  await holder.getByRole('button', { name: 'Revoke link' }).click();
  await expect(holder.getByText('No links yet')).toBeVisible();

  expect((await browserViewer.reload()).status()).toBe(410);
  await appViewer.reload();
  for (const viewer of [browserViewer, appViewer]) {
    await expect(viewer.getByRole('heading', { name: 'Sheet no longer shared' })).toBeVisible();
  }
});

test('edits to a ticket and to the link show on the next load', async ({
  account,
  openApp,
  openPhone,
}) => {
  const seasonId = await createSeason(account);
  const link = await account.api.createLink({
    seasonId,
    columns: ['faceValue'],
    rowFilter: 'all',
    privateLabel: 'Partner',
  });
  const event = (await account.api.listEvents(seasonId)).find(({ isHome }) => isHome);
  const viewer = await openPhone();
  await viewer.goto(link.url);
  const holder = await openApp(`/games/${event.id}/tickets/${event.tickets[0].id}`);

  await holder.getByRole('textbox', { name: 'Face value' }).fill('91.37');
  await Promise.all([
    holder.waitForResponse(
      (response) => response.url().includes('/tickets') && response.request().method() === 'PUT',
    ),
    holder.getByRole('button', { name: 'Save', exact: true }).click(),
  ]);
  await holder.goto(`/seasons/${seasonId}/share`);
  await holder.getByRole('button', { name: /^Partner.*more actions/ }).click();
  await holder.getByRole('button', { name: 'Edit' }).click();
  await holder.getByRole('textbox', { name: 'Message' }).fill('=Zoë says <b>"hi"</b>');
  await holder.getByRole('button', { name: 'Save' }).click();
  await expect(holder.getByText('Link updated')).toBeVisible();

  await viewer.reload();
  await expect(viewer.getByRole('cell', { name: '$91.37' })).toBeVisible();
  await expect(viewer.getByText('=Zoë says <b>"hi"</b>')).toBeVisible();
});

test('the app and the public page export the same CSV', async ({ account, openApp, openPhone }) => {
  const seasonId = await createSeason(account);
  const link = await account.api.createLink({ seasonId, columns: ALL_COLUMNS, rowFilter: 'all' });
  const viewer = await openPhone();
  await viewer.goto(link.url);
  const holder = await openApp(`/seasons/${seasonId}/share`);
  await holder.getByRole('button', { name: /more columns/ }).click();
  for (const chip of await holder.getByRole('checkbox', { name: /, private$/ }).all())
    await chip.click();

  const appFile = await downloadText(holder, holder.getByRole('button', { name: 'Export CSV' }));
  const pageFile = await downloadText(viewer, viewer.getByRole('link', { name: 'Download CSV' }));

  expect(appFile.text).toContain('Buyer note');
  expect(pageFile).toEqual(appFile);
});

test('the public page uses the app’s color tokens', async ({ backend, openPhone }) => {
  const page = await openPhone();
  await page.goto(`${backend.apiUrl}/s/unknown`);
  const { accent: _accent, onPrimary: _onPrimary, ...pageColors } = schemeColors;

  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    for (const [name, values] of Object.entries(pageColors)) {
      await expect(page.locator('html')).toHaveCSS(`--${name}`, values[colorScheme].toLowerCase());
    }
  }
});
