import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';

test('an unknown link shows the not-found screen', async ({ openPhone }) => {
  const page = await openPhone();

  await page.goto('/no-such-screen');

  await expect(page.getByRole('heading', { name: 'That link doesn’t work' })).toBeVisible();
  await captureScreen(page, 'not-found');
});
