import { buildListing, isListingSheet } from './listing';
import { PRESETS } from './presets';
import { buildTestSheet } from '../../../test/sheet-fixtures';

const listedTicket = { status: 'listed', listPriceCents: 13000 };

function listEntries(options, event) {
  return buildListing(buildTestSheet(options, { events: [event] }))[0].entries;
}

it('merges the seats that have the same list price', () => {
  const entries = listEntries(PRESETS.availableWithPrice, {
    tickets: [listedTicket, listedTicket, {}],
  });

  expect(entries).toMatchObject([
    { eventDetails: ['7:30 PM'], tickets: 'Seats 7–8', price: '$130', isPricePerSeat: true },
    { eventDetails: ['7:30 PM'], tickets: 'Seat 9', price: 'Ask', isPricePerSeat: false },
  ]);
});

it('merges seats whose different list prices are hidden', () => {
  const entries = listEntries(PRESETS.availableWithoutPrice, { tickets: [listedTicket, {}] });

  expect(entries).toMatchObject([{ eventDetails: ['7:30 PM'], tickets: 'Seats 7–8', price: null }]);
});

it('discloses neither the site, the time nor the seats when they are hidden', () => {
  const entries = listEntries({ columns: ['date', 'opponent'] }, { isHome: false, timeTbd: true });

  expect(entries).toMatchObject([
    { matchup: 'Denver Nuggets', eventDetails: [], tickets: '2 tickets' },
  ]);
});

it('groups games by local month', () => {
  const events = [{ startsAt: '2027-02-01T03:00:00Z' }, { startsAt: '2027-02-02T03:00:00Z' }];

  const months = buildListing(buildTestSheet(PRESETS.availableWithPrice, { events }));

  expect(months.map((month) => month.startDate)).toEqual(['2027-01-01', '2027-02-01']);
});

it('does not apply to a sheet with a column beyond a buyer’s', () => {
  expect(isListingSheet(buildTestSheet({ columns: ['date', 'opponent', 'status'] }))).toBe(false);
});
