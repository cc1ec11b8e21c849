import * as fc from 'fast-check';

import {
  applyPreview,
  buildHockeySeason,
  buildMatchup,
  IMPORT_TIME,
  listChangedTickets,
  previewText,
} from '../../../test/spreadsheet-fixtures';
import { buildSheet } from '../inventory/build-sheet';
import { ALL_COLUMNS } from '../inventory/columns';
import { formatSheetCsv } from '../inventory/sheet-csv';
import { MAX_AMOUNT_CENTS } from '../limits';

const PAST_EVENTS = [
  buildMatchup('2026-09-29T19:00', 'Capitals', { gameType: 'pre' }),
  buildMatchup('2026-11-10T19:00', 'Flyers', { isHome: false, purchaseType: 'notPurchased' }),
  buildMatchup('2026-11-14T13:05', 'Flyers'),
  buildMatchup('2026-11-14T19:10', 'Flyers'),
  buildMatchup('2026-11-21T00:00Z', 'Rangers', { timeTbd: true }),
  buildMatchup('2026-11-21T13:05', 'Rangers'),
  buildMatchup('2026-12-01T19:00', 'Lightning', { cancelled: true }),
  { startsAt: '2026-12-05T03:00:00Z', opponent: '=Alumni @ Parking Lot, "B"', manual: true },
  {
    startsAt: '2026-12-09T03:00:00Z',
    opponent: 'TBD',
    isHome: false,
    purchaseType: 'notPurchased',
  },
];

const centsArbitrary = fc.oneof(fc.constant(0), fc.integer({ min: 0, max: MAX_AMOUNT_CENTS }));
const textArbitrary = fc.option(
  fc.constantFrom('=1+1', "'=x", '-', '@sam', 'n/a', 'stubhub', 'Total', 'Zoë; "Z", 🎟\nline 2'),
);
const statusArbitrary = fc.oneof(
  fc.constantFrom(
    { isAttendancePlanned: true },
    { attended: true },
    { status: 'unused' },
    { status: 'given' },
    { status: 'given', attended: true },
  ),
  fc.record({
    status: fc.constant('listed'),
    listPriceCents: centsArbitrary,
    platform: textArbitrary,
  }),
  fc.record({
    status: fc.constant('sold'),
    listPriceCents: fc.option(centsArbitrary),
    soldPriceCents: centsArbitrary,
    feesCents: centsArbitrary,
    platform: textArbitrary,
    saleDate: fc.constantFrom(null, '2026-11-02', '2023-01-05'),
    isPayoutReceived: fc.boolean(),
  }),
);
const detailsArbitrary = fc.record({
  faceValueCents: fc.option(centsArbitrary),
  recipientName: textArbitrary,
  buyerNote: textArbitrary,
});
const usedTicketArbitrary = fc
  .tuple(statusArbitrary, detailsArbitrary)
  .map(([status, details]) => ({ ...status, ...details }));

/** The first ticket of each event is in use, because an export omits unused away games. */
const seasonArbitrary = fc
  .array(fc.tuple(usedTicketArbitrary, fc.oneof(usedTicketArbitrary, detailsArbitrary)), {
    minLength: PAST_EVENTS.length,
    maxLength: PAST_EVENTS.length,
  })
  .map((ticketPairs) =>
    buildHockeySeason({
      events: PAST_EVENTS.map((event, index) => ({ ...event, tickets: ticketPairs[index] })),
    }),
  );

function listTicketValues({ events }) {
  return events.map(({ tickets }) => tickets.map(({ id, eventId, ...values }) => values));
}

describe('the full CSV export', () => {
  it('gives the same tickets in a fresh season', () => {
    fc.assert(
      fc.property(seasonArbitrary, (exportedSeason) => {
        const sheet = buildSheet(
          exportedSeason,
          { columns: ALL_COLUMNS, rowFilter: 'all' },
          { teamsById: {}, now: IMPORT_TIME, timeZone: 'America/Los_Angeles' },
        );
        const seasonData = buildHockeySeason({ events: PAST_EVENTS });

        const preview = previewText(formatSheetCsv(sheet), { seasonData });

        expect(listTicketValues(applyPreview(seasonData, preview))).toEqual(
          listTicketValues(exportedSeason),
        );
      }),
    );
  });
});

describe('any ledger, with its flagged rows included', () => {
  const amountArbitrary = fc.constantFrom('', '', '0', '59.17', '100000');
  const booleanArbitrary = fc.constantFrom('', 'yes', 'no');
  const rowArbitrary = fc.tuple(
    fc.constantFrom('2026-09-29', '2026-11-10', '2026-12-01'),
    fc.constantFrom('', '7', '8', '1 seat'),
    fc.constantFrom(
      '',
      'Paid',
      'Listed',
      'Held',
      'Given',
      'Unused',
      'Going',
      'Went',
      'Void',
      '?!x',
    ),
    ...Array(4).fill(amountArbitrary),
    booleanArbitrary,
    booleanArbitrary,
    fc.constantFrom('', '2026-09-01'),
  );
  const ledgerArbitrary = fc
    .array(rowArbitrary, { minLength: 1, maxLength: 6 })
    .map((rows) =>
      ['Date,Seats,Status,List,Price,Fees,Payout,Attended,Paid?,Sale date', ...rows].join('\n'),
    );
  const includedRowNumbers = [2, 3, 4, 5, 6, 7];

  it('gives tickets that satisfy the database’s constraints', () => {
    fc.assert(
      fc.property(seasonArbitrary, ledgerArbitrary, (seasonData, text) => {
        for (const ticket of listChangedTickets(
          previewText(text, { seasonData, includedRowNumbers }),
        )) {
          const { status, listPriceCents, soldPriceCents, feesCents } = ticket;
          const isSold = status === 'sold';
          expect(soldPriceCents !== null).toBe(isSold);
          expect(isSold || (status === 'listed') === (listPriceCents !== null)).toBe(true);
          expect(isSold || (!feesCents && !ticket.saleDate && !ticket.isPayoutReceived)).toBe(true);
          expect(!ticket.isAttendancePlanned || status === 'held').toBe(true);
          expect(!ticket.attended || status === 'held' || status === 'given').toBe(true);
          expect(Math.max(soldPriceCents, feesCents)).toBeLessThanOrEqual(MAX_AMOUNT_CENTS);
        }
      }),
      { numRuns: 500 },
    );
  });

  it('changes nothing on a second import', () => {
    fc.assert(
      fc.property(seasonArbitrary, ledgerArbitrary, (seasonData, text) => {
        const importedSeason = applyPreview(
          seasonData,
          previewText(text, { seasonData, includedRowNumbers }),
        );
        const preview = previewText(text, { seasonData: importedSeason, includedRowNumbers });
        expect(preview.changeSet.tickets).toEqual([]);
      }),
      { numRuns: 500 },
    );
  });
});
