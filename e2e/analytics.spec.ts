import { getControl, typeKeys } from './support/controls';
import { expect, test } from './support/fixtures';
import { completeWizard } from './support/wizard';
import { buildSampleSeasons, createSampleSeason } from '../dev/sample-data/sample-seasons';

/** Drags one finger from `start` by `offset`, through the browser's own touch handling. */
async function dragFinger(page, start, offset) {
  const devTools = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await dispatchTouch('touchStart', [start]);
  for (let step = 1; step <= 10; step += 1) {
    await dispatchTouch('touchMove', [
      { x: start.x + (offset.x * step) / 10, y: start.y + (offset.y * step) / 10 },
    ]);
  }
  await dispatchTouch('touchEnd', []);
}

for (const coverage of ['Home games', 'Some home games', 'Every game']) {
  test(`acceptance check 5: profit, with "${coverage}"`, async ({ account, openApp }) => {
    const page = await openApp();
    const seasonId = await completeWizard(page, { packageCost: '4000', coverage });
    // An away game, which is in the package under one answer only.
    const event = (await account.api.listEvents(seasonId)).find(({ isHome }) => !isHome);
    await page.goto(`/games/${event.id}`);
    await getControl(page, /^Seat 7, Held/).tap();
    await typeKeys(page, 'Sold price', '150');
    await getControl(page, 'Fees', 'textbox').fill('15');
    await getControl(page, 'Save').tap();
    await getControl(page, 'Not now').tap();
    await expect(getControl(page, /^Seat 7, Sold/)).toBeVisible();

    await getControl(page, 'Back').tap();
    await getControl(page, /Analytics/, 'tab').tap();
    await expect(getControl(page, 'Sales $150', 'group').first()).toBeVisible();
    await expect(page.getByText('$3,865.00').last()).toBeVisible();
    await page.getByRole('switch', { name: 'Net season cost' }).click();
    await expect(page.getByText('$4,000.00').last()).toBeVisible();
  });
}

test.describe('charts', () => {
  let page;

  test.beforeEach(async ({ account, openApp }) => {
    await createSampleSeason(account.api, buildSampleSeasons(new Date()).basketball);
    page = await openApp('/analytics');
  });

  test('a horizontal drag reads out a date', async () => {
    const box = await page.getByRole('img', { name: /^Line chart/ }).boundingBox();
    await dragFinger(page, { x: box.x + 250, y: box.y + 80 }, { x: -150, y: 4 });
    await expect(page.getByText('Total', { exact: true })).toBeHidden();
  });

  test('a vertical drag scrolls the screen and selects nothing', async () => {
    const chart = page.getByRole('img', { name: /^Line chart/ });
    const box = await chart.boundingBox();
    await dragFinger(page, { x: box.x + 150, y: box.y + 120 }, { x: 4, y: -200 });
    await expect.poll(async () => (await chart.boundingBox()).y).toBeLessThan(box.y - 100);
    await expect(page.getByText('Total', { exact: true })).toBeAttached();
  });

  test('a bar opens its game', async () => {
    await page.getByRole('img', { name: /^Bar chart/ }).tap();
    await expect(page).toHaveURL(/\/games\//);
  });
});
