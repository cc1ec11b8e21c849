import { importUpcomingSeason } from './upcoming-season';

const DATE_FORMAT = new Intl.DateTimeFormat('en-US', {
  dateStyle: 'short',
  timeZone: 'America/New_York',
});

/** Formats the event's date on a test phone as `4/14/27`. */
export function formatLedgerDate({ startsAt, timeTbd }) {
  return DATE_FORMAT.format(Date.parse(startsAt) + (timeTbd ? 12 * 3_600_000 : 0));
}

/** Creates a baseball season in section 112, row F, seats 7 and 8. */
export async function createBaseballSeason(api) {
  const { seasonId, homeEvents } = await importUpcomingSeason(api, {
    teamId: 'MLB-10',
    section: '112',
    row: 'F',
    includesPreseason: true,
  });
  return { seasonId, homeEvents: homeEvents.filter((event) => event.gameType === 'regular') };
}

/** Taps "Choose a file" and picks a file with `content`. */
export async function chooseFile(page, name, content) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}
