import { expect, test } from './support/fixtures';
import { chooseFile, createBaseballSeason } from './support/spreadsheet';

const LEDGER_ROW_COUNT = 86;

test('an 86-row ledger reaches the server in 3 taps and a file choice, to the cent', async ({
  account,
  openApp,
}) => {
  const { seasonId } = await createBaseballSeason(account.api);
  const sales = Array.from({ length: LEDGER_ROW_COUNT }, (_, index) => ({
    gameNumber: (index % 80) + 1,
    // The first six games are sold seat by seat, in two rows each.
    seats: index < 6 ? '7' : index >= 80 ? '8' : '7-8',
    priceCents: 5917 + index * 331,
  }));
  const expectedCents = sales.reduce((sum, { priceCents }) => sum + priceCents, 0);
  const ledger = [
    'Game,Section,Row,Seats,Price,Payment Status',
    ...sales.map((sale) => `${sale.gameNumber},112,F,${sale.seats},${sale.priceCents / 100},Paid`),
    `Total,,,,${expectedCents / 100},`,
  ].join('\r\n');
  const page = await openApp(`/seasons/${seasonId}`);

  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await chooseFile(page, 'ledger.csv', ledger);
  await page.getByRole('button', { name: 'Import 160 tickets' }).click();

  const salesText = (expectedCents / 100).toLocaleString('en-US', { minimumFractionDigits: 2 });
  await expect(page.getByText(`$${salesText} of $6,480.00 earned back`).last()).toBeVisible();
  await expect
    .poll(async () => {
      const { tickets } = await account.api.pullSnapshot();
      return tickets.reduce((sum, ticket) => sum + (ticket.soldPriceCents ?? 0), 0);
    })
    .toBe(expectedCents);
});
