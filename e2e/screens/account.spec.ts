import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';

test('Sign in', async ({ openPhone, account }) => {
  const page = await openPhone();
  const pressButton = (name) => page.getByRole('button', { name, exact: true }).click();
  await page.goto('/');
  await expect(page.getByText('Sign in or create an account')).toBeVisible();
  await captureScreen(page, 'sign-in');

  await page.getByRole('textbox', { name: 'E-mail' }).fill(account.email);
  await page.context().setOffline(true);
  await pressButton('Email me a code');
  await expect(page.getByText('Can’t reach Homestand')).toBeVisible();
  await captureScreen(page, 'sign-in-unreachable');

  await page.context().setOffline(false);
  await pressButton('Retry');
  await page.getByRole('textbox', { name: 'Code' }).fill('123');
  await pressButton('Sign in');
  await captureScreen(page, 'sign-in-code');

  await pressButton('Back');
  await pressButton('Use a password');
  await page.getByLabel('Password', { exact: true }).fill('incorrect password');
  await pressButton('Sign in');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-password');

  await pressButton('Forgot password?');
  await captureScreen(page, 'sign-in-new-password');
});

test('Account', async ({ openApp, account }) => {
  const page = await openApp('/account');
  await expect(page.getByText(account.email)).toBeVisible();
  await captureScreen(page, 'account');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await captureScreen(page, 'account-delete');
  await page.getByRole('button', { name: 'Keep my account' }).click();

  await page.getByRole('button', { name: 'Change password' }).click();
  await captureScreen(page, 'account-password');

  await page.getByLabel('New password').fill('another password');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('textbox', { name: 'Code' })).toBeVisible();
  await captureScreen(page, 'account-password-code');
});
