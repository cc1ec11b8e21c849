import { addDays } from 'date-fns/addDays';

import { createSampleSeasons } from '../../dev/sample-data/sample-seasons';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';

test('Reminders with no season', async ({ openApp }) => {
  const page = await openApp('/reminders');
  await expect(page.getByText('Nothing coming up')).toBeVisible();
  await captureScreen(page, 'reminders-empty');

  await page.getByRole('button', { name: /^Before each game/ }).click();
  await captureScreen(page, 'reminders-hours');
  await page.getByRole('textbox', { name: 'Hours before a game' }).fill('200');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Choose from 1 to 168 hours')).toBeVisible();
  await captureScreen(page, 'reminders-hours-invalid');
});

test('Reminders before and after the permission is granted', async ({ account, openApp }) => {
  await createSampleSeasons(account.api);
  const page = await openApp('/reminders', { pushPermission: 'undetermined' });
  await expect(page.getByRole('dialog', { name: 'Never miss a game' })).toBeVisible();
  await captureScreen(page, 'reminders-permission');

  await page.getByRole('button', { name: 'Turn on reminders' }).click();
  await expect(page.getByRole('switch', { name: /^Push notifications/ })).toBeChecked();
  await captureScreen(page, 'reminders');
});

test('Reminders after some have fired', async ({ account, openApp }) => {
  await createSampleSeasons(account.api);
  const page = await openApp();
  await page.clock.setSystemTime(addDays(new Date(), 10));
  await page.goto('/reminders');
  await page.getByRole('heading', { name: 'Recent' }).evaluate((node) => node.scrollIntoView());
  await captureScreen(page, 'reminders-recent');
});

test('Reminders with the permission denied', async ({ account, openApp }) => {
  await createSampleSeasons(account.api);
  const page = await openApp('/reminders', { pushPermission: 'denied' });
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await captureScreen(page, 'reminders-denied');
});
