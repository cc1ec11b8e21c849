import {
  buildHockeySeason,
  buildMatchup,
  listChangedTickets,
  previewText,
} from '../../../test/spreadsheet-fixtures';

function listSales(text, options) {
  return listChangedTickets(previewText(text, options)).map(({ seat, soldPriceCents }) => [
    seat,
    soldPriceCents,
  ]);
}

describe('seats', () => {
  it('covers every seat without a seat or quantity column', () => {
    expect(listSales('Date,Price\n11/14/26,59.17')).toEqual([
      ['7', 2959],
      ['8', 2958],
    ]);
  });

  it.each(['7-8', '7 & 8', '8, 7', '7/8', 'Seats 07–08', '2 seats', 'pair', 'both'])(
    'reads %s as both seats',
    (seats) => {
      expect(listSales(`Date;Seats;Price\n11/14/26;${seats};100`)).toHaveLength(2);
    },
  );

  it('reads a range from a first and a last seat column', () => {
    expect(listSales('Date,Seat From,Seat To,Price\n11/14/26,7,8,100')).toHaveLength(2);
  });

  it('takes seats in order for a quantity', () => {
    expect(listSales('Date,Qty,Price\n11/14/26,1,100\n11/14/26,1,90')).toEqual([
      ['7', 10000],
      ['8', 9000],
    ]);
  });

  it('leaves a named seat to the row that names it', () => {
    expect(listSales('Date,Seats,Price\n11/14/26,1 seat,100\n11/14/26,7,90')).toEqual([
      ['8', 10000],
      ['7', 9000],
    ]);
  });

  it('gives a resold seat to the sale and not to the cancelled row', () => {
    const text = 'Date,Seat,Price,Status\n11/14/26,7,90,Cancelled\n11/14/26,7,100,Paid';
    expect(listSales(text, { includedRowNumbers: [2] })).toEqual([['7', 10000]]);
  });

  it.each([
    ['7-8,', 'Row 2 covers seat 7 already.'],
    [',2', 'Row 2 covers seat 7 already.'],
    [',3', 'The row is for 3 seats, but you have 2.'],
    [',0', 'The row is for 0 seats.'],
    ['9,', 'You have no ticket for seat 9 at this game.'],
    ['8,2', 'The row names 1 seat, but its quantity is 2.'],
    ['8-Jul,', expect.stringMatching(/turned these seats into a date/)],
  ])('explains why %s does not fit', (cells, expectedReason) => {
    const { rows } = previewText(`Date,Seats,Qty,Price\n11/14/26,7,,100\n11/14/26,${cells},90`);
    expect(rows[1].reason).toEqual(expectedReason);
  });

  it('does not guess whether 2 is a seat or a quantity', () => {
    const seasonData = buildHockeySeason({
      season: { seats: ['1', '2'] },
      events: [
        buildMatchup('2026-11-14T19:00', 'Flyers', { tickets: [{ seat: '1' }, { seat: '2' }] }),
      ],
    });
    const { rows } = previewText('Date,Seats,Price\n11/14/26,2,100', { seasonData });
    expect(rows[0].reason).toMatch(/seat number or a number of seats/);
  });
});

describe('sections', () => {
  const text = [
    'Game,Section,Row,Price',
    '1,Sec. 312,Row 04,100',
    '2,Lower Level 312,4,100',
    '3,Lower Level 312,4,100',
    '4,312,5,100',
  ].join('\n');

  it('skips and counts the rows whose section or row differs', () => {
    expect(previewText(text)).toMatchObject({
      rows: [{ rowNumber: 2 }],
      otherLocations: [
        { label: 'Lower Level 312, Row 4', rowCount: 2 },
        { label: 'Sec 312, Row 5', rowCount: 1 },
      ],
    });
  });

  it('imports the rows of a claimed label', () => {
    const preview = previewText(text, { claimedLocations: ['Lower Level 312, Row 4'] });
    expect(preview.totals.salesCents).toBe(30000);
  });

  it('reads section, row and seat from one cell', () => {
    const combinedText =
      'Game;Tickets;Price\n1;Sec 312, Row 4, Seat 8;100\n2;Sec 9 Row 4 Seat 8;90';
    expect(listSales(combinedText)).toEqual([['8', 10000]]);
  });

  it('accepts the only section of a file when the season has none', () => {
    const seasonData = buildHockeySeason({ season: { section: '', row: '' } });
    expect(previewText('Game,Section,Price\n1,120,100', { seasonData }).rows).toHaveLength(1);
  });
});
