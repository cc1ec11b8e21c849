import { matchColumns, setColumnField } from './match-columns';
import { readTable } from './read-table';
import { buildSeason } from '../../../test/fixtures';

function matchText(text, season = buildSeason()) {
  return matchColumns(readTable(text).value, season);
}

function listFields(columns) {
  return columns.map(({ field }) => field);
}

describe('matchColumns', () => {
  it.each([
    ['SOLD FOR', '120', 'soldPrice'],
    ['Sale Price ($)', '120', 'soldPrice'],
    ['Total Sale Price (USD)', '120', 'soldPrice'],
    ['Ticket Price', '120', 'soldPrice'],
    ['Sold', '$120.00', 'soldPrice'],
    ['Sold', '2', 'quantity'],
    ['# Sold', '12', 'quantity'],
    ['Sold?', 'Yes', 'status'],
    ['Sold', '11/2/26', 'saleDate'],
    ['Sold on', 'StubHub', 'platform'],
    ['Payout', '85.00', 'payout'],
    ['Payout', 'Pending', 'payoutReceived'],
    ['Paid?', 'Y', 'payoutReceived'],
    ['Game #', '14', 'gameNumber'],
    ['Game', 'Flyers', 'opponent'],
    ['# of Tickets', '2', 'quantity'],
    ['Seat(s)', '7-8', 'seats'],
    ['Cost per ticket', '80', 'faceValue'],
    ['Paid', '80', null],
    ['Fee %', '15', null],
    ['Profit', '40', null],
    ['Net profit', '40', null],
  ])('matches %s with %s to %s', (header, cell, expectedField) => {
    expect(matchText(`Date;${header}\n11/14/26;${cell}`)[1].field).toBe(expectedField);
  });

  it.each([
    ['Price', 'total'],
    ['Price (ea)', 'perSeat'],
    ['Price/Ticket', 'perSeat'],
    ['Sold per seat', 'perSeat'],
    ['Price per pair', 'total'],
    ['Face', 'perSeat'],
    ['Total face value', 'total'],
  ])('reads %s as %s', (header, amountBasis) => {
    expect(matchText(`Date;${header}\n11/14/26;80`)[1]).toMatchObject({
      field: expect.any(String),
      amountBasis,
    });
  });

  it('reads Price as per seat when another column holds price times quantity', () => {
    expect(matchText('Date,Price,Qty,Total\n11/14/26,60,2,120')[1].amountBasis).toBe('perSeat');
  });

  it('gives a field to the more specific of two columns', () => {
    const columns = matchText('Date,Event Date,Price,Sold for\n11/2/26,11/14/26,80,120');
    expect(listFields(columns)).toEqual([null, 'date', null, 'soldPrice']);
  });

  it('reads Seats as a quantity when its numbers are not the season’s seats', () => {
    expect(matchText('Date,Seats\n11/14/26,2')[1].field).toBe('quantity');
  });

  it('marks Seats as ambiguous when its numbers could be either', () => {
    const columns = matchText('Date,Seats\n11/14/26,2', buildSeason({ seats: ['1', '2'] }));
    expect(columns[1].isAmbiguous).toBe(true);
  });
});

describe('setColumnField', () => {
  it('takes the field from the column that had it', () => {
    const columns = setColumnField(matchText('Date,Price,Got\n11/14/26,80,120'), 2, 'soldPrice');
    expect(listFields(columns)).toEqual(['date', null, 'soldPrice']);
  });
});
