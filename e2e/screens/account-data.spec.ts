import { randomUUID } from 'node:crypto';

import { signIn } from '../../dev/phone-page';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';

test('the first sync shows a skeleton, then Retry when it fails', async ({
  openPhone,
  account,
}) => {
  const page = await openPhone();
  const heldRoutes = [];
  await page.route('**/sync', (route) => heldRoutes.push(route));
  await signIn(page, account);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'seasons-loading');

  await page.route('**/sync', (route) => route.abort());
  await Promise.all(heldRoutes.map((route) => route.abort()));

  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'seasons-failed');
});

test('a link to a deleted game says so', async ({ openApp }) => {
  const page = await openApp(`/games/${randomUUID()}`);

  await expect(page.getByRole('heading', { name: 'This game is gone' })).toBeVisible();
  await captureScreen(page, 'missing-record');
});
