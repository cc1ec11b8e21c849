import { expect } from '@playwright/test';

const DEFAULT_ANSWERS = {
  league: 'Pro baseball',
  team: 'New York Yankees',
  section: '112',
  row: 'F',
  seats: '7-8',
  packageCost: '6480',
  /** `Home games`, `Some home games` or `Every game`. */
  coverage: 'Home games',
};

/**
 * Answers all five steps of the open Add Season wizard, without submitting. Beyond the keys of
 * `DEFAULT_ANSWERS`, `answers` may have `year` (as shown), `faceValue` and `includesPreseason`.
 */
export async function fillWizard(page, answers = {}) {
  const {
    league,
    team,
    year,
    section,
    row,
    seats,
    packageCost,
    faceValue,
    coverage,
    includesPreseason,
  } = { ...DEFAULT_ANSWERS, ...answers };
  const nextButton = page.getByRole('button', { name: 'Next', exact: true });

  await page.getByRole('button', { name: league }).click();
  await page.getByRole('textbox', { name: 'Search teams' }).fill(team);
  await page.getByRole('button', { name: team, exact: true }).click();
  if (year) await page.getByRole('radio', { name: new RegExp(`^${year}`) }).click();
  await nextButton.click();
  await page.getByRole('textbox', { name: 'Section' }).fill(section);
  await page.getByRole('textbox', { name: 'Row' }).fill(row);
  await page.getByRole('textbox', { name: 'Seat numbers' }).fill(seats);
  await nextButton.click();
  await page.getByRole('textbox', { name: 'Package cost' }).pressSequentially(packageCost);
  if (faceValue)
    await page.getByRole('textbox', { name: 'Face value' }).pressSequentially(faceValue);
  await page.getByRole('radio', { name: new RegExp(`^${coverage}`) }).click();
  if (includesPreseason) await page.getByRole('switch', { name: 'Preseason too' }).click();
}

/**
 * Completes the open wizard and resolves to the new season's id. The app is then on Season Home,
 * or on My games for `Some home games`.
 */
export async function completeWizard(page, answers = {}) {
  await fillWizard(page, answers);
  const importRequest = page.waitForRequest(/\/seasons\/[^/]+\/import$/);
  await page.getByRole('button', { name: 'Import schedule' }).click();
  const seasonId = (await importRequest).url().split('/').at(-2);
  await expect(page).toHaveURL(new RegExp(seasonId));
  return seasonId;
}
