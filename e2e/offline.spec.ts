import { expect, test } from './support/fixtures';
import { signIn } from '../dev/phone-page';
import { createManualSeason } from './sync/manual-season';
import { getEditorPath, saveSoldPrice } from './sync/ticket-editor';
import { ApiSession } from '../dev/sample-data/api-session';

async function findStoredTicket({ api }, { id }) {
  return (await api.pullSnapshot()).tickets.find((ticket) => ticket.id === id);
}

test('acceptance check 10: an offline sale reaches a second phone after reconnecting', async ({
  openApp,
  account,
}) => {
  const [event] = await createManualSeason(account.api, 1, { faceValueCents: 8000 });
  const otherPage = await openApp(`/games/${event.id}`);
  await expect(otherPage.getByRole('button', { name: /^Seat 7.*Held/ })).toBeVisible();
  const page = await openApp(getEditorPath(event.tickets[0]));
  await page.getByLabel('Sold price').waitFor();

  await page.context().setOffline(true);
  await saveSoldPrice(page, '120');
  await expect(page.getByText('Offline, 1 change waiting')).toBeVisible();
  await page.context().setOffline(false);

  await expect(otherPage.getByRole('button', { name: /^Seat 7.*Sold.*\$120/ })).toBeVisible({
    timeout: 10_000,
  });
  await expect(page.getByText('change waiting')).toBeHidden();
});

test('"Apply to all" on a stale phone keeps a sale made on the other', async ({
  openApp,
  account,
}) => {
  const [firstEvent, secondEvent] = await createManualSeason(account.api, 2);
  const [soldTicket] = secondEvent.tickets;
  const page = await openApp(getEditorPath(firstEvent.tickets[0]));
  await page.getByLabel('Sold price').waitFor();
  await page.context().setOffline(true);
  await account.api.saveTickets([{ ...soldTicket, status: 'sold', soldPriceCents: 15000 }]);

  await saveSoldPrice(page, '120');
  await page.getByLabel('Face value per seat').fill('80');
  await page.getByRole('button', { name: 'Apply to all games in season' }).click();
  await expect(page.getByText(/Offline, .* waiting/)).toBeVisible();
  await page.context().setOffline(false);

  await expect
    .poll(() => findStoredTicket(account, soldTicket))
    .toMatchObject({ faceValueCents: 8000, soldPriceCents: 15000 });
});

test('an edit queued before a 401 arrives after signing in again', async ({ openApp, account }) => {
  const [event] = await createManualSeason(account.api, 1, { faceValueCents: 8000 });
  const [ticket] = event.tickets;
  const page = await openApp(getEditorPath(ticket));
  await page.getByLabel('Sold price').waitFor();
  await page.context().setOffline(true);
  await saveSoldPrice(page, '120');
  await expect(page.getByText('Offline, 1 change waiting')).toBeVisible();
  const phoneSession = new ApiSession(account.api.apiUrl);
  phoneSession.token = await page.evaluate(() => localStorage.getItem('sessionToken'));
  await phoneSession.sendRequest('POST', '/auth/logout');

  await page.context().setOffline(false);
  await expect(page.getByText('You were signed out')).toBeVisible();
  await signIn(page, account);

  await expect
    .poll(() => findStoredTicket(account, ticket))
    .toMatchObject({ soldPriceCents: 12000 });
});

test('the app opens from its cache, with a queued edit, while the server is unreachable', async ({
  openApp,
  account,
  backend,
}) => {
  const [event] = await createManualSeason(account.api, 1, { faceValueCents: 8000 });
  const page = await openApp(getEditorPath(event.tickets[0]));
  await page.getByLabel('Sold price').waitFor();
  await page.route(`${backend.apiUrl}/**`, (route) => route.abort());
  await saveSoldPrice(page, '120');
  await expect(page.getByText('Offline, 1 change waiting')).toBeVisible();

  await page.goto(`/games/${event.id}`);

  await expect(page.getByRole('button', { name: /^Seat 7.*Sold.*\$120/ })).toBeVisible();
  await expect(page.getByText('Offline, 1 change waiting')).toBeVisible();
});
