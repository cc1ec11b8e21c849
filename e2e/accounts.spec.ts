import { randomUUID } from 'node:crypto';

import { expect, test } from './support/fixtures';
import { signIn } from '../dev/phone-page';
import { createManualSeason } from './sync/manual-season';

async function enterEmailedCode(page, backend, email) {
  const codeField = page.getByRole('textbox', { name: 'Code' });
  await codeField.waitFor();
  await codeField.fill(backend.smtpServer.getLatestCode(email));
}

async function signInByCode(page, backend, email) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await enterEmailedCode(page, backend, email);
}

async function expectEmptyApp(page) {
  await expect(page).toHaveURL(/add-season/);
  await page.goto('/');
  await expect(page.getByText('No seasons yet')).toBeVisible();
}

test('signs up with an e-mailed code and stays signed in', async ({ openPhone, backend }) => {
  const page = await openPhone();
  await page.goto('/');

  await signInByCode(page, backend, `holder-${randomUUID()}@example.com`);

  await expectEmptyApp(page);
});

test('a sign-in request that gets no reply times out, and Retry sends it again', async ({
  openPhone,
}) => {
  const page = await openPhone();
  await page.goto('/');
  // The browser times the request out itself, so a fake clock cannot shorten the 15 s.
  await page.route('**/auth/code', () => {}, { times: 1 });
  const submitButton = page.getByRole('button', { name: 'Email me a code' });

  await page.getByRole('textbox', { name: 'E-mail' }).fill(`holder-${randomUUID()}@example.com`);
  await submitButton.click();
  await expect(submitButton).toHaveAttribute('aria-busy', 'true');
  await expect(page.getByRole('alert')).toContainText('That took too long', { timeout: 30_000 });
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('textbox', { name: 'Code' })).toBeVisible();
});

test('signs up with a password, which then signs in on another phone', async ({
  openPhone,
  backend,
}) => {
  const credentials = { email: `holder-${randomUUID()}@example.com`, password: 'a new password' };
  const page = await openPhone();
  await page.goto('/');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(credentials.email);
  await page.getByRole('button', { name: 'Use a password' }).click();
  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByLabel('New password').fill(credentials.password);
  await page.getByRole('button', { name: 'Continue' }).click();
  await enterEmailedCode(page, backend, credentials.email);
  await expect(page).toHaveURL(/add-season/);

  const otherPage = await openPhone();
  await signIn(otherPage, credentials);

  await expectEmptyApp(otherPage);
});

test('changing the password keeps this phone signed in and signs out the other', async ({
  openApp,
  backend,
  account,
}) => {
  const otherPage = await openApp();
  const page = await openApp('/account');

  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByLabel('New password').fill('another password');
  await page.getByRole('button', { name: 'Continue' }).click();
  await enterEmailedCode(page, backend, account.email);

  await expect(page.getByText('Password saved')).toBeVisible();
  await expect(otherPage.getByText('You were signed out')).toBeVisible();
  await page.reload();
  await expect(page.getByText(account.email)).toBeVisible();
});

test('acceptance check 12: signing in after deleting the account shows an empty app', async ({
  openApp,
  backend,
  account,
}) => {
  await createManualSeason(account.api, 2);
  const page = await openApp();
  await expect(page.getByText('Boston Celtics').first()).toBeVisible();

  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await signInByCode(page, backend, account.email);

  await expectEmptyApp(page);
});
