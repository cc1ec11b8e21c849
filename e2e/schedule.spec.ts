import { getControl } from './support/controls';
import { expect } from './support/fixtures';
import {
  importSeasonWithSale,
  NEW_SEASON,
  NEXT_YEAR,
  test,
  WIZARD_ANSWERS,
} from './support/schedule-fixtures';
import { completeWizard, fillWizard } from './support/wizard';

async function chooseMenuItem(page, name) {
  await getControl(page, 'More').click();
  await page.getByRole('dialog').getByText(name).click();
}

test('acceptance check 2: a baseball season has every game, each with 2 held tickets', async ({
  openApp,
  account,
}) => {
  const page = await openApp();

  const seasonId = await completeWizard(page, { year: NEXT_YEAR });

  await expect(page.getByRole('radio', { name: 'Upcoming · 162' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^vs / }).first()).toHaveText(/Held.*Held/);
  const events = await account.api.listEvents(seasonId);
  const statuses = events.map(({ tickets }) => tickets.map((ticket) => ticket.status));
  expect(statuses).toEqual(Array(162).fill(['held', 'held']));
});

test('acceptance check 3: an unreachable source saves nothing, and Retry imports', async ({
  openApp,
  account,
  teamSchedule,
}) => {
  await teamSchedule.failRequests('disconnect');
  const page = await openApp();
  await fillWizard(page, WIZARD_ANSWERS);

  await getControl(page, 'Import schedule').click();

  await expect(page.getByRole('heading', { name: 'Couldn’t import the schedule' })).toBeVisible();
  await expect(getControl(page, 'Add games manually')).toBeVisible();
  expect(await account.api.pullSnapshot()).toMatchObject({ seasons: [], events: [], tickets: [] });

  await teamSchedule.resetSchedule();
  await getControl(page, 'Retry').click();
  await expect(page.getByRole('radio', { name: 'Upcoming · 17' })).toBeVisible();
});

test('acceptance check 11: a re-import moves a sold game and keeps its sale', async ({
  openApp,
  account,
  teamSchedule,
}) => {
  const { seasonId, event } = await importSeasonWithSale(account.api);
  const page = await openApp(`/seasons/${seasonId}`);
  await teamSchedule.moveGame(event.sourceGameId, new Date(`${NEXT_YEAR}-09-05T20:45-04:00`));

  await chooseMenuItem(page, 'Refresh schedule');

  await expect(page.getByText('1 time changed')).toBeVisible();
  await expect(page.getByRole('button', { name: /Sep 5, Home · 8:45 PM/ })).toContainText(
    'Sold $150',
  );
});

test('a sold game that is made up under a new id keeps its sale', async ({
  openApp,
  account,
  teamSchedule,
}) => {
  const { seasonId, event } = await importSeasonWithSale(account.api);
  const page = await openApp(`/seasons/${seasonId}`);
  await teamSchedule.postponeGame(event.sourceGameId, new Date(`${NEXT_YEAR}-09-15T19:10-04:00`));

  await chooseMenuItem(page, 'Refresh schedule');

  await expect(page.getByText('1 game rescheduled')).toBeVisible();
  await expect(page.getByRole('button', { name: /Sep 15, Home · 7:10 PM/ })).toContainText(
    'Sold $150',
  );
  await expect(page.getByRole('radio', { name: 'Upcoming · 17' })).toBeVisible();
});

test('a TBD game shows the same date in Los Angeles and New York', async ({
  openApp,
  account,
  teamSchedule,
}) => {
  const games = await teamSchedule.listGames(NEXT_YEAR);
  const tbdGame = games.find((game) => game.timeTbd);
  for (const game of games.slice(0, games.indexOf(tbdGame))) await teamSchedule.removeGame(game.id);
  const seasonId = await account.api.importSeason(NEW_SEASON);
  const expectedDate = new Date(tbdGame.startsAt).toLocaleDateString('en-US', {
    timeZone: 'America/New_York',
    weekday: 'short',
    month: 'short',
    day: 'numeric',
  });

  for (const timezoneId of ['America/Los_Angeles', 'America/New_York']) {
    const page = await openApp(`/seasons/${seasonId}`, { timezoneId });
    await expect(
      page.getByRole('button', { name: `${expectedDate}, Home · Time TBD` }),
    ).toBeVisible();
  }
});

test('a game added before the schedule is published is adopted by the import', async ({
  openApp,
  teamSchedule,
}) => {
  const [game] = await teamSchedule.listGames(NEXT_YEAR);
  await teamSchedule.unpublishSchedule();
  const page = await openApp();
  await fillWizard(page, WIZARD_ANSWERS);
  await getControl(page, 'Import schedule').click();
  await getControl(page, 'Add games manually').click();
  await getControl(page, 'Add game').click();
  await page.getByRole('textbox', { name: 'Opponent' }).fill(game.opponent.shortName);
  await page
    .getByLabel('Date', { exact: true })
    .fill(new Date(game.startsAt).toLocaleDateString('en-CA', { timeZone: 'America/New_York' }));
  await getControl(page, 'Add game').click();
  await expect(page.getByRole('radio', { name: 'Upcoming · 1' })).toBeVisible();

  await teamSchedule.resetSchedule();
  await chooseMenuItem(page, 'Refresh schedule');

  await expect(page.getByText('16 games added')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Upcoming · 17' })).toBeVisible();
});

test('a manual game is edited and deleted from its game screen', async ({ openApp, account }) => {
  const page = await openApp(`/seasons/${await account.api.importSeason(NEW_SEASON)}`);
  const openEditor = async () => {
    await getControl(page, 'Game options').click();
    await getControl(page, 'Edit or delete game').click();
  };
  await chooseMenuItem(page, 'Add game');
  await page.getByRole('textbox', { name: 'Opponent' }).fill('Alumni');
  await getControl(page, 'Add game').click();
  await page.getByRole('button', { name: /^vs Alumni/ }).click();

  await openEditor();
  await page.getByLabel('Start time').fill('13:15');
  await getControl(page, 'Save').click();
  await expect(page.getByText('1:15 PM · Buffalo Stadium')).toBeVisible();

  await openEditor();
  await getControl(page, 'Delete game').click();
  await getControl(page.getByRole('dialog'), 'Delete game').click();
  await expect(page.getByRole('radio', { name: 'Upcoming · 17' })).toBeVisible();
});

test('"Some home games" opens My games over Season Home', async ({ openApp }) => {
  const page = await openApp();

  await completeWizard(page, { ...WIZARD_ANSWERS, coverage: 'Some home games' });

  await expect(page.getByRole('heading', { name: 'My games' })).toBeVisible();
  await getControl(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Buffalo Bills' })).toBeVisible();
});

test('Season Settings replaces a seat after naming its records', async ({ openApp, account }) => {
  const { seasonId } = await importSeasonWithSale(account.api);
  const page = await openApp(`/seasons/${seasonId}`);
  await chooseMenuItem(page, 'Season Settings');

  await page.getByRole('textbox', { name: 'Seat numbers' }).fill('8-10');
  await getControl(page, 'Save').click();
  await expect(page.getByText('what you recorded on 1 ticket, including 1 sale')).toBeVisible();
  await getControl(page, 'Remove seat').click();

  await expect(page.getByText('Row 12, Seats 8–10').last()).toBeVisible();
  const [event] = await account.api.listEvents(seasonId);
  expect(event.tickets.map((ticket) => ticket.seat)).toEqual(['8', '9', '10']);
});

test('the preseason switch adds and removes the preseason games', async ({ openApp, account }) => {
  const page = await openApp(`/seasons/${await account.api.importSeason(NEW_SEASON)}/settings`);

  await page.getByRole('switch', { name: 'Preseason too' }).click();
  await expect(page.getByText('3 games added')).toBeVisible();

  await page.getByRole('switch', { name: 'Preseason too' }).click();
  await expect(page.getByText('3 games removed')).toBeVisible();
});

test('deleting a season removes its games and tickets', async ({ openApp, account }) => {
  const page = await openApp(`/seasons/${await account.api.importSeason(NEW_SEASON)}/settings`);

  await getControl(page, 'Delete season').click();
  await getControl(page.getByRole('dialog'), 'Delete season').click();

  await expect(page.getByRole('heading', { name: 'No seasons yet' })).toBeVisible();
  await expect
    .poll(() => account.api.pullSnapshot())
    .toMatchObject({ seasons: [], events: [], tickets: [] });
});
