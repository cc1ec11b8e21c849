import { randomUUID } from 'node:crypto';

import { getControl, typeKeys } from './support/controls';
import { expect, test } from './support/fixtures';
import { NEXT_YEAR } from './support/schedule-fixtures';
import { completeWizard } from './support/wizard';

async function signUpByCode(page, backend) {
  const email = `holder-${randomUUID()}@example.com`;
  await page.goto('/');
  await typeKeys(page, 'E-mail', email);
  await getControl(page, 'Email me a code').tap();
  const codeField = page.getByRole('textbox', { name: 'Code' });
  await codeField.waitFor();
  await codeField.fill(backend.smtpServer.getLatestCode(email));
}

/** From Season Home and back, sells seat 7 of the first home game for $150 with $15 in fees. */
async function sellFirstTicket(page) {
  await getControl(page, /^vs .*Home/)
    .first()
    .tap();
  await getControl(page, /^Seat 7, Held/).tap();
  await typeKeys(page, 'Sold price', '150');
  await typeKeys(page, 'Fees', '15');
  await getControl(page, 'Save').tap();
  await typeKeys(page, 'Face value per seat', '40');
  await getControl(page, 'Apply to all games in season').tap();
  await expect(getControl(page, /^Seat 7, Sold.*Profit \+\$95\.00/)).toBeVisible();
  await getControl(page, 'Back').tap();
}

/** From Season Home and back, creates a link and resolves to its address. */
async function createShareLink(page) {
  await getControl(page, 'Share inventory').tap();
  await getControl(page, 'Create link').tap();
  await getControl(page.getByRole('dialog'), 'Create link').tap();
  await getControl(page, 'Copy link').tap();
  await getControl(page, 'Done').tap();
  await getControl(page, 'Back').tap();
  return page.evaluate(() => navigator.clipboard.readText());
}

test('a new holder’s season, sale and link survive a restart of both halves', async ({
  backend,
  openPhone,
}) => {
  const holder = await openPhone();
  const viewer = await openPhone();
  const expectCost = (amount) =>
    expect(holder.getByText(amount, { exact: true }).filter({ visible: true })).toBeVisible();

  await signUpByCode(holder, backend);
  await completeWizard(holder, { year: NEXT_YEAR });
  await expectCost('$6,480.00');
  await sellFirstTicket(holder);
  await expectCost('$6,345.00');
  await viewer.goto(await createShareLink(holder));
  await expect(viewer.getByRole('table')).toContainText('$150.00');

  await backend.apiServer.stop();
  await backend.restartApiServer();
  await Promise.all([holder.reload(), viewer.reload()]);

  await expectCost('$6,345.00');
  await expect(holder.getByText('Sold $150')).toBeVisible();
  await expect(viewer.getByRole('table')).toContainText('$150.00');
});
