import { buildSale } from '../../../test/fixtures';
import {
  applyPreview,
  buildHockeySeason,
  buildMatchup,
  listChangedTickets,
  previewText,
} from '../../../test/spreadsheet-fixtures';

const PAYOUT_LEDGER = `Date,Opponent,Price (ea),Qty,Payout,Status
2026-11-21,Rangers,100,1,85.00,Paid
2026-11-21,Rangers,90,1,0.00,Cancelled`;

/** Previews one row for seat 7 of a past game. */
function previewSeat(headers, cells, options) {
  return previewText(`Date;Seat;${headers}\n11/14/26;7;${cells}`, options);
}

describe('ledger shapes', () => {
  it('reads a ledger by game number', () => {
    const preview = previewText(
      'Game,Section,Row,Seats,Price,Payment Status,Sold Date\n2,312,4,7-8,124.2,Paid,2026-11-02',
    );
    const sale = { soldPriceCents: 6210, isPayoutReceived: true, saleDate: '2026-11-02' };
    expect(listChangedTickets(preview)).toMatchObject([sale, sale]);
  });

  it('reads a ledger with semicolons and a decimal comma', () => {
    const preview = previewText(
      'Date;Opponent;Face;Sold for;Fees;Site;Notes\n11/14/26;vs Flyers ;$80.00;310,50;;stubhub;',
    );
    const sale = { faceValueCents: 8000, soldPriceCents: 15525, feesCents: 0, platform: 'StubHub' };
    expect(listChangedTickets(preview)).toMatchObject([sale, sale]);
  });

  it('derives the fees from a payout beside a price', () => {
    expect(listChangedTickets(previewText(PAYOUT_LEDGER))).toMatchObject([
      { seat: '7', soldPriceCents: 10000, feesCents: 1500, isPayoutReceived: true },
    ]);
  });

  it('flags a cancelled row', () => {
    expect(previewText(PAYOUT_LEDGER).rows[1].warnings[0]).toMatch(/“Cancelled”/);
  });

  it('imports a flagged row that the holder includes', () => {
    expect(previewText(PAYOUT_LEDGER, { includedRowNumbers: [3] }).totals.salesCents).toBe(19000);
  });

  it.each([
    'Total,,190',
    ',Grand total:,190',
    ',,190',
    'Date,Opponent,Price',
    'December,,',
    'December 2026,,',
    '-,-,$',
  ])('ignores the last row %j', (lastRow) => {
    const text = `Date,Opponent,Price\n11/14/26,Flyers,100\n11/21/26,Rangers,90\n${lastRow}`;
    expect(previewText(text).rows).toHaveLength(2);
  });

  it('lists a row without a game that is not a total', () => {
    expect(previewText('Date,Price\n11/14/26,100\n,90').rows[1].reason).toMatch(/no date/);
  });

  it('takes the game of a seat under merged cells from the row above', () => {
    expect(listChangedTickets(previewText('Date,Seat,Price\n11/14/26,7,100\n,8,90'))).toMatchObject(
      [
        { seat: '7', soldPriceCents: 10000 },
        { seat: '8', soldPriceCents: 9000 },
      ],
    );
  });

  it('reads an amount that says each as per seat', () => {
    expect(previewText('Date,Price\n11/14/26,$150 each').totals.salesCents).toBe(30000);
  });

  it('lists a row that an unquoted comma has shifted', () => {
    const { rows } = previewText('Date,Price,Notes\n11/14/26,90,\n11/21/26,1,200,');
    expect(rows[1].reason).toMatch(/more cells/);
  });
});

describe('ticket values', () => {
  it.each([
    ['Payout', '85', { status: 'sold', soldPriceCents: 8500, feesCents: 0 }],
    ['Payout;Fees', '85;15', { soldPriceCents: 10000, feesCents: 1500 }],
    ['Price;Fees', 'USD 100;($15.00)', { soldPriceCents: 10000, feesCents: 1500 }],
    ['Price;Fees', '100;$ -', { soldPriceCents: 10000, feesCents: 0 }],
    ['Price;Fees', '59.17;12.5%', { feesCents: 740 }],
    ['Price;Fee %', '100;15%', { feesCents: 1500 }],
    ['Ticket price;Resale price', '80;150', { faceValueCents: 8000, soldPriceCents: 15000 }],
    ['Price;Status', '100;Pending', { status: 'sold', isPayoutReceived: false }],
    ['Price;Status', '130;For sale', { status: 'listed', listPriceCents: 13000 }],
    ['Asking;Sold for', '130;', { status: 'listed', listPriceCents: 13000 }],
    ['Asking;Sold for', '130;120', { status: 'sold', listPriceCents: 13000 }],
    ['Price;Sold?', '100;yes', { status: 'sold' }],
    ['Price;Attended', '0;x', { status: 'held', attended: true }],
    ['Sold for', 'Went', { status: 'held', attended: true }],
    ['Sold for', 'Gave to Sam', { status: 'given', recipientName: 'Sam' }],
    ['Price;Sale date', '100;Jun 20', { saleDate: '2026-06-20' }],
    ['Price', '1.242E+02', { soldPriceCents: 12420 }],
    ['Face;Price;Payout', '80;;$0.00', { status: 'held', faceValueCents: 8000 }],
    ['Face;Price', '80;n/a', { status: 'held', faceValueCents: 8000 }],
  ])('reads %s with %s', (headers, cells, expectedTicket) => {
    expect(listChangedTickets(previewSeat(headers, cells))).toMatchObject([expectedTicket]);
  });

  it.each([
    ['Price', '0', /sold price is \$0/],
    ['Price;Status', '100;Refunded', /“Refunded”/],
    ['Price;Payment status', '100;Disputed', /“Disputed” isn’t a status/],
    ['Price;Notes', '100;Buyer was refunded', /“Buyer was refunded”/],
    ['Price;Payout', '200;85', /Half of the price/],
    ['Price;Status', '100;Given', /marked Given/],
    ['Price;Attended', '100;yes', /can’t also be attended/],
    ['Price;Fees', ';15', /no sold price/],
    ['Price;Sale date', ';2026-11-02', /no sold price/],
    ['Price;Fees', '10;15', /fees are more/],
    ['Price;Fees;Payout', '100;10;85', /price minus payout is \$15\.00/],
  ])('flags %s with %s', (headers, cells, warningPattern) => {
    expect(previewSeat(headers, cells).rows[0]).toMatchObject({
      isIncluded: false,
      warnings: [expect.stringMatching(warningPattern)],
    });
  });

  it.each([
    ['Price', '1.234', /^Price “1\.234”: Use at most 2 decimals/],
    ['Price', '#REF!', /^Price “#REF!”/],
    ['Price', '-5', /below \$0/],
    ['Price;Status', ';Sold', /no sold price/],
    ['Price;Payout', '100;170', /total or per seat/],
    ['Payout;Fees', '99000;2000', /\$100,000/],
    ['Price;Sale date', '100;2014-11-26', /two years/],
    ['Buyer', 'x'.repeat(101), /100 characters/],
    ['Notes', 'x'.repeat(2001), /2,000 characters/],
  ])('does not match an invalid %s (case %#)', (headers, cells, reasonPattern) => {
    expect(previewSeat(headers, cells).rows[0].reason).toMatch(reasonPattern);
  });

  it('records attendance at a future game as Going', () => {
    const text = 'Date,Seat,Status\n2027-02-11,7,Attended';
    expect(listChangedTickets(previewText(text, { includedRowNumbers: [2] }))).toMatchObject([
      { attended: false, isAttendancePlanned: true },
    ]);
  });
});

describe('a season with records', () => {
  const sale = buildSale(12000, { feesCents: 1800, platform: 'SeatGeek', buyerNote: 'Sent' });
  const seasonData = buildHockeySeason({
    events: [buildMatchup('2026-11-14T19:00', 'Flyers', { tickets: [sale] })],
  });

  it('lists the values that a row replaces', () => {
    const { rows } = previewSeat('Price;Site;Face', '150;StubHub;80', { seasonData });
    expect(rows[0].overwrites).toEqual(['sold for $120.00', 'SeatGeek']);
  });

  it('keeps the values whose cells are blank', () => {
    const preview = previewSeat('Price;Fees;Site;Notes', '150;;;', { seasonData });
    expect(listChangedTickets(preview)).toMatchObject([{ ...sale, soldPriceCents: 15000 }]);
  });

  it('changes nothing on a second import', () => {
    const freshSeason = buildHockeySeason();
    const firstPreview = previewText(PAYOUT_LEDGER, { seasonData: freshSeason });
    const importedSeason = applyPreview(freshSeason, firstPreview);
    expect(previewText(PAYOUT_LEDGER, { seasonData: importedSeason }).changeSet.tickets).toEqual(
      [],
    );
  });
});
