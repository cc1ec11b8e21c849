import * as fc from 'fast-check';

import { buildSale, buildSeasonData } from '../../../test/fixtures';
import { formatSeatList } from '../labels';
import { getSeatRemoval, parseSeatList, resizeSeatList } from './seat-list';

describe('parseSeatList', () => {
  it.each(['7-8', '7, 8', '7 8', ' 7 – 8 ', '7,8,', '7 & 8', 'Seats 7 and 8', '7 to 8', '#7 #8'])(
    'reads %j as seats 7 and 8',
    (text) => {
      expect(parseSeatList(text)).toEqual({ isValid: true, value: ['7', '8'] });
    },
  );

  it.each([
    ['12, 1-3', ['12', '1', '2', '3']],
    ['a1-a3', ['A1', 'A2', 'A3']],
    ['A9-10', ['A9', 'A10']],
    ['09-10', ['09', '10']],
    ['GA', ['GA']],
  ])('reads %j as %j', (text, seats) => {
    expect(parseSeatList(text)).toEqual({ isValid: true, value: seats });
  });

  it.each([
    [' , ', 'Enter your seat numbers, like 7-8.'],
    ['7-9, 8', 'Seat 8 is listed twice.'],
    ['1-21', 'A season can have up to 20 seats.'],
    ['1-999999', 'A season can have up to 20 seats.'],
    ['1-20, 30', 'A season can have up to 20 seats.'],
    ['10-7', 'Put the lower seat first, like 7-10.'],
    ['7-', '“7-” isn’t a seat or a range. Try 7-8 or 7, 8.'],
    ['7.8', '“7.8” isn’t a seat or a range. Try 7-8 or 7, 8.'],
    ['12345678901', 'A seat number can have up to 10 characters.'],
  ])('rejects %j', (text, message) => {
    expect(parseSeatList(text)).toEqual({ isValid: false, message });
  });

  it('reads back every formatted seat list', () => {
    const seatLists = fc.uniqueArray(fc.nat(30).map(String), { minLength: 1, maxLength: 20 });
    const property = fc.property(seatLists, (seats) => {
      expect(parseSeatList(formatSeatList(seats)).value).toEqual(seats);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('resizeSeatList', () => {
  it.each([
    [['7', '8'], 4, ['7', '8', '9', '10']],
    [['7', '8'], 1, ['7']],
    [[], 2, ['1', '2']],
    [['8', '7'], 3, ['8', '7', '9']],
    [['GA'], 2, ['GA', 'GA2']],
  ])('resizes %j to %i seats', (seats, seatCount, expectedSeats) => {
    expect(resizeSeatList(seats, seatCount)).toEqual(expectedSeats);
  });
});

describe('getSeatRemoval', () => {
  it('counts the records of the removed seats only', () => {
    const seasonData = buildSeasonData({
      season: { faceValueCents: 8000 },
      events: [
        { tickets: [buildSale(100), buildSale(100, { id: 'sold' })] },
        { tickets: [{}, { buyerNote: 'Aisle' }] },
        { tickets: [{}, { faceValueCents: 8000 }] },
      ],
    });

    expect(getSeatRemoval(seasonData, ['7', '9'])).toEqual({
      removedSeats: ['8'],
      recordCount: 2,
      soldTicketIds: ['sold'],
    });
  });
});
