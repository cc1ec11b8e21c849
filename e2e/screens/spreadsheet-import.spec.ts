import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { chooseFile, createBaseballSeason, formatLedgerDate } from '../support/spreadsheet';

function buildLedger(homeEvents) {
  const formatGame = (index) =>
    `${formatLedgerDate(homeEvents[index])},${homeEvents[index].opponent}`;
  return [
    'Date,Opponent,Section,Qty,Price (ea),Payout,Site,Status,Notes,Order #',
    `${formatGame(0)},112,2,155.25,263.93,stubhub,Paid,Opening Day,58113`,
    `${formatGame(1)},112,1,100,85.00,SeatGeek,Paid,,58114`,
    `${formatGame(1)},112,1,90,0.00,SeatGeek,Cancelled,,58115`,
    `${formatGame(2)},112,2,130,,TickPick,Listed,,`,
    `${formatGame(3)},112,2,,,,Gave to Sam,,`,
    `${formatGame(40)},112,2,80,136,StubHub,Pending,,58116`,
    `${formatGame(12)},112,2,100000,,Private,Sold,,`,
    `${formatGame(13)},112,2,about 90,,,Sold,,`,
    `${formatGame(14)},Lower Level 112,2,64,108.80,Ticketmaster,Paid,,58117`,
    `${formatGame(14)},Lot B,1,20,17,StubHub,Paid,,58118`,
  ].join('\n');
}

test('Import a spreadsheet', async ({ account, openApp }) => {
  const { seasonId, homeEvents } = await createBaseballSeason(account.api);
  const [soldTicket] = homeEvents[0].tickets;
  await account.api.saveTickets([{ ...soldTicket, status: 'sold', soldPriceCents: 12_000 }]);
  const page = await openApp(`/seasons/${seasonId}/import`);
  const pasteField = page.getByRole('textbox', { name: 'Or paste cells' });

  async function previewCells(text) {
    await page.getByRole('button', { name: 'Back' }).click();
    await pasteField.fill(text);
    await page.getByRole('button', { name: 'Preview' }).click();
  }

  await expect(pasteField).toBeVisible();
  await captureScreen(page, 'import-start');

  await chooseFile(page, 'Yankees tickets.xlsx', 'PK');
  await expect(page.getByRole('alert')).toContainText('CSV UTF-8');
  await captureScreen(page, 'import-workbook');

  await chooseFile(page, 'Yankees tickets.csv', buildLedger(homeEvents));
  await expect(page.getByText('3 rows will be left out')).toBeVisible();
  await captureScreen(page, 'import-preview');

  await page.getByText('Given', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-rows');

  await page.getByRole('radio', { name: /^Not matched/ }).click();
  await page.getByText(/Use numbers only/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-unmatched');

  await page.getByRole('button', { name: /^Choose game/ }).click();
  await captureScreen(page, 'import-choose-game');
  await page.getByRole('radio', { name: /1:05 PM/ }).click();

  await page.getByRole('radio', { name: /^Columns/ }).click();
  await captureScreen(page, 'import-columns');

  await page.getByRole('button', { name: 'Order #, Not imported' }).click();
  await captureScreen(page, 'import-choose-field');
  await page.getByRole('radio', { name: 'Not imported' }).click();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await pasteField.fill('Game\tPrice\tSold Date\n1\t124.20\t3/2\n2\t98\t3/4');
  await captureScreen(page, 'import-pasted');

  await page.getByRole('button', { name: 'Preview' }).click();
  await captureScreen(page, 'import-questions');

  await previewCells('Game\tSeat\tPrice\n1\t7\t120');
  await expect(page.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
  await captureScreen(page, 'import-no-change');

  await previewCells('4/14\t124.20');
  await captureScreen(page, 'import-no-header');
});
