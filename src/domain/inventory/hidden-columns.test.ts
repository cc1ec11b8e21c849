import { ALL_COLUMNS, REQUIRED_COLUMNS } from './columns';
import { formatSheetCsv } from './sheet-csv';
import { renderSheetPdf } from './sheet-pdf';
import { buildSale } from '../../../test/fixtures';
import { buildTestSheet } from '../../../test/sheet-fixtures';

/** For each hideable column, overrides that change its values and no other column's. */
const COLUMN_CHANGES = {
  time: { event: { startsAt: '2027-01-19T01:00:00Z' } },
  homeAway: { event: { isHome: false } },
  venue: { event: { venue: 'Ball Arena' } },
  section: { season: { section: '101' } },
  row: { season: { row: 'AA' } },
  seat: { heldTicket: { seat: '21' } },
  status: { heldTicket: { status: 'given' } },
  faceValue: { heldTicket: { faceValueCents: 8000 } },
  listPrice: { soldTicket: { listPriceCents: 26000 } },
  soldPrice: { soldTicket: { soldPriceCents: 100 } },
  fees: { soldTicket: { feesCents: 3675 } },
  profit: { season: { packageCostCents: 100 } },
  platform: { soldTicket: { platform: 'StubHub' } },
  attended: { heldTicket: { attended: true } },
  saleDate: { soldTicket: { saleDate: '2026-12-01' } },
  payoutReceived: { soldTicket: { isPayoutReceived: true } },
  recipientName: { soldTicket: { recipientName: 'Sam' } },
  buyerNote: { soldTicket: { buyerNote: 'Slow to pay' } },
};

function renderFormats(columns, { season, event, soldTicket, heldTicket = {} } = {}) {
  const events = [{ ...event, tickets: [buildSale(24500, soldTicket), heldTicket] }];
  const sheet = buildTestSheet({ columns }, { season, events });
  return [JSON.stringify(sheet), formatSheetCsv(sheet), renderSheetPdf(sheet).html];
}

describe.each(ALL_COLUMNS.filter((column) => !REQUIRED_COLUMNS.includes(column)))(
  '%s',
  (column) => {
    const change = COLUMN_CHANGES[column];

    it('affects every format while it is on', () => {
      const before = renderFormats(ALL_COLUMNS);

      const after = renderFormats(ALL_COLUMNS, change);

      expect(after.filter((output) => before.includes(output))).toEqual([]);
    });

    it('affects no format while it is off', () => {
      // A visible profit follows its terms; `findDerivableColumn` reports that combination.
      const hiddenColumns = ['soldPrice', 'fees'].includes(column) ? [column, 'profit'] : [column];
      const columns = ALL_COLUMNS.filter((other) => !hiddenColumns.includes(other));

      expect(renderFormats(columns, change)).toEqual(renderFormats(columns));
    });
  },
);
