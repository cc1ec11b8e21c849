import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { createManualSeason } from '../sync/manual-season';
import { getEditorPath, saveSoldPrice } from '../sync/ticket-editor';

test('the sync status line and a rejected edit', async ({ openApp, account }) => {
  const [event] = await createManualSeason(account.api, 2, { faceValueCents: 8000 });
  const page = await openApp(getEditorPath(event.tickets[0]));
  await page.getByLabel('Buyer note').fill('Leaves them at will call');
  await page.context().setOffline(true);
  await saveSoldPrice(page, '120');
  await expect(page.getByText('Offline, 1 change waiting')).toBeVisible();
  await captureScreen(page, 'sync-offline');

  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen(page, 'sync-sign-out-warning');
  await page.getByRole('button', { name: 'Stay signed in' }).click();

  await account.api.sendRequest('DELETE', `/events/${event.id}`, { expectedSoldTicketIds: [] });
  await page.context().setOffline(false);
  const notice = page.getByRole('button', { name: '1 change not saved' });
  await expect(notice).toBeVisible();
  await page.goto('/');
  await expect(notice).toBeVisible();
  await captureScreen(page, 'sync-rejected-notice');

  await notice.click();
  await expect(page.getByText('Sold for $120.00')).toBeVisible();
  await captureScreen(page, 'sync-rejected-edits');
  await page.getByRole('button', { name: 'Got it' }).click();
  await expect(page.getByText('1 change not saved')).toHaveCount(0);
});
