import { captureScreen } from '../support/capture-screen';
import { getControl } from '../support/controls';
import { expect } from '../support/fixtures';
import { importSeasonWithSale, test, WIZARD_ANSWERS } from '../support/schedule-fixtures';
import { fillWizard } from '../support/wizard';

const getField = (page, name) => page.getByRole('textbox', { name });

test('the steps of Add Season', async ({ openApp }) => {
  const page = await openApp();
  await expect(page.getByRole('heading', { name: 'Which league?' })).toBeVisible();
  await captureScreen(page, 'add-season-league');

  await page.getByRole('button', { name: 'College football' }).click();
  await getField(page, 'Search teams').fill('zzz');
  await expect(page.getByRole('heading', { name: 'No team found' })).toBeVisible();
  await captureScreen(page, 'add-season-team-empty');
  await getField(page, 'Search teams').fill('oklah');
  await captureScreen(page, 'add-season-team');

  await getControl(page, 'Southeastern Oklahoma State Savage Storm').click();
  await captureScreen(page, 'add-season-year');

  await getControl(page, 'Next').click();
  await getField(page, 'Section').fill('312');
  await getField(page, 'Row').fill('4');
  await getField(page, 'Seat numbers').fill('7-8');
  await captureScreen(page, 'add-season-seats');

  await getControl(page, 'Next').click();
  await getControl(page, 'Import schedule').click();
  await captureScreen(page, 'add-season-package-invalid');
});

test('the import states of Add Season', async ({ openApp, teamSchedule }) => {
  const page = await openApp();
  await fillWizard(page, WIZARD_ANSWERS);
  await captureScreen(page, 'add-season-package');

  await teamSchedule.failRequests('timeout');
  await getControl(page, 'Import schedule').click();
  await expect(page.getByRole('heading', { name: 'Importing the schedule' })).toBeVisible();
  await captureScreen(page, 'add-season-importing');
  await expect(page.getByRole('heading', { name: 'Couldn’t import the schedule' })).toBeVisible();
  await captureScreen(page, 'add-season-failed');

  await teamSchedule.resetSchedule();
  await teamSchedule.unpublishSchedule();
  await getControl(page, 'Retry').click();
  await expect(page.getByRole('heading', { name: 'Schedule not published yet' })).toBeVisible();
  await captureScreen(page, 'add-season-not-published');

  await page.context().setOffline(true);
  await getControl(page, 'Retry').click();
  await expect(page.getByRole('heading', { name: 'Connect to import schedule' })).toBeVisible();
  await captureScreen(page, 'add-season-offline');
});

test('the game editor and Season Settings', async ({ openApp, account }) => {
  const { seasonId } = await importSeasonWithSale(account.api);
  const page = await openApp(`/seasons/${seasonId}/game-editor`);
  await getField(page, 'Opponent').fill('new');
  await captureScreen(page, 'event-editor-new');

  await getControl(page, 'New England Patriots').click();
  await page.getByRole('radio', { name: 'Postseason' }).click();
  await getField(page, 'What you paid').fill('480');
  await getControl(page, 'Add game').click();
  const findManualEvent = async () =>
    (await account.api.listEvents(seasonId)).find((event) => event.manual);
  await expect.poll(findManualEvent).toBeDefined();
  await page.goto(`/seasons/${seasonId}/game-editor?eventId=${(await findManualEvent()).id}`);
  await expect(page.getByRole('heading', { name: 'Edit game' })).toBeVisible();
  await captureScreen(page, 'event-editor-edit');

  await page.goto(`/seasons/${seasonId}/settings`);
  await expect(getField(page, 'Seat numbers')).toBeVisible();
  await captureScreen(page, 'season-settings');
  await getField(page, 'Seat numbers').fill('8');
  await getControl(page, 'Save').click();
  await captureScreen(page, 'season-settings-remove-seat');
});
