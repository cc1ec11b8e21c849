import { buildSheet } from './build-sheet';
import { formatSheetCsv } from './sheet-csv';
import { buildSeasonData } from '../../../test/fixtures';
import caseFile from '../../../test/inventory-sheet-cases.json';

const context = { teamsById: {}, now: new Date(caseFile.now), timeZone: caseFile.timeZone };

function buildCaseSheet({ packageCostCents, events, columns, rowFilter }) {
  const seasonData = buildSeasonData({
    season: { packageCostCents, section: caseFile.section, row: caseFile.row },
    events: events.map((event) => ({
      ...caseFile.eventDefaults,
      ...event,
      tickets: event.tickets.map((ticket) => ({ ...caseFile.ticketDefaults, ...ticket })),
    })),
  });
  return buildSheet(seasonData, { columns, rowFilter }, context);
}

describe('the cases shared with the server', () => {
  it.each(caseFile.cases.map((sharedCase) => [sharedCase.name, sharedCase]))(
    '%s',
    (_name, sharedCase) => {
      const { rows, totals, isProfitEstimated, csvLines } = sharedCase.expected;

      const sheet = buildCaseSheet(sharedCase);

      expect(sheet.events.flatMap((event) => event.rows)).toEqual(rows);
      expect(sheet).toMatchObject({ totals, isProfitEstimated });
      expect(formatSheetCsv(sheet)).toBe(`\uFEFF${csvLines.join('\r\n')}\r\n`);
    },
  );
});
