import * as fc from 'fast-check';

import { getEffectivePurchaseType, getTicketCost, getTicketProfitCents } from './ticket-costs';
import { buildEvent, buildSale, buildSeasonData } from '../../test/fixtures';

function listCostCents(seasonData) {
  return seasonData.events.map((event) =>
    event.tickets.map((ticket) => getTicketCost(seasonData, ticket.id).cents),
  );
}

function buildBaseballSeason(awayPurchaseType) {
  return buildSeasonData({
    season: { packageCostCents: 648000 },
    events: [
      ...Array(81).fill({ purchaseType: 'package' }),
      ...Array(81).fill({ isHome: false, purchaseType: awayPurchaseType }),
    ],
  });
}

describe('allocated cost', () => {
  it('is $40.00 for a $6,480 package with 2 seats that covers 81 home games', () => {
    const costs = listCostCents(buildBaseballSeason('notPurchased')).flat();

    expect(costs).toEqual([...Array(162).fill(4000), ...Array(162).fill(0)]);
  });

  it('is $20.00 when the same package covers all 162 games', () => {
    expect(listCostCents(buildBaseballSeason('package')).flat()).toEqual(Array(324).fill(2000));
  });

  it('assigns the remainder cents to the earliest tickets', () => {
    const seasonData = buildSeasonData({
      season: { packageCostCents: 1003 },
      events: [{ startsAt: '2027-02-01T00:00:00Z' }, { startsAt: '2027-01-01T00:00:00Z' }],
    });

    expect(listCostCents(seasonData)).toEqual([
      [251, 250],
      [251, 251],
    ]);
  });

  it('leaves out only the unsold tickets of a cancelled event', () => {
    const seasonData = buildSeasonData({
      season: { packageCostCents: 900 },
      events: [{}, { cancelled: true, tickets: [buildSale(100), {}] }],
    });

    expect(listCostCents(seasonData)).toEqual([
      [300, 300],
      [300, 0],
    ]);
  });

  it('always sums to the package cost', () => {
    const ticketArbitrary = fc.constantFrom({}, buildSale(100), { status: 'given' });
    const eventArbitrary = fc.record({
      purchaseType: fc.constantFrom('package', 'separate', 'notPurchased'),
      cancelled: fc.boolean(),
      tickets: fc.array(ticketArbitrary, { maxLength: 20 }),
    });

    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 10_000_000 }),
        fc.array(eventArbitrary, { maxLength: 40 }),
        (packageCostCents, events) => {
          const seasonData = buildSeasonData({
            season: { packageCostCents },
            events: [{}, ...events],
          });
          const costs = listCostCents(seasonData).flat();
          expect(costs.reduce((sum, cents) => sum + cents, 0)).toBe(packageCostCents);
        },
      ),
      { seed: 20270111 },
    );
  });
});

describe('getTicketCost', () => {
  it.each([
    ['the face value in a package event', { purchaseType: 'package' }, 8000, 8000, false],
    ['the allocated cost without a face value', { purchaseType: 'package' }, null, 200000, true],
    [
      'a part of the purchase cost before the face value',
      { purchaseType: 'separate', purchaseCostCents: 5917 },
      8000,
      2959,
      false,
    ],
    ['a purchase cost of 0', { purchaseType: 'separate', purchaseCostCents: 0 }, 8000, 0, false],
    ['the face value without a purchase cost', { purchaseType: 'separate' }, 8000, 8000, false],
    ['0 for a separate event with neither', { purchaseType: 'separate' }, null, 0, true],
    ['0 for an event that was not purchased', { purchaseType: 'notPurchased' }, 8000, 0, false],
  ])('returns %s', (_description, event, faceValueCents, cents, isEstimated) => {
    const seasonData = buildSeasonData({
      events: [{ ...event, tickets: [{ faceValueCents }, {}] }],
    });

    expect(getTicketCost(seasonData, seasonData.events[0].tickets[0].id)).toEqual({
      cents,
      isEstimated,
    });
  });
});

describe('getEffectivePurchaseType', () => {
  it.each([
    [buildSale(0), 'separate'],
    [{ status: 'given' }, 'separate'],
    [{ isAttendancePlanned: true }, 'separate'],
    [{ attended: true }, 'separate'],
    [{ faceValueCents: 8000, buyerNote: 'Ask at the gate' }, 'notPurchased'],
  ])('treats a notPurchased event with the ticket %j as %s', (ticket, expectedType) => {
    const event = buildEvent({ purchaseType: 'notPurchased', tickets: [ticket, {}] });

    expect(getEffectivePurchaseType(event)).toBe(expectedType);
  });
});

describe('getTicketProfitCents', () => {
  it.each([
    [buildSale(24500, { feesCents: 3675 }), 12825],
    [buildSale(0), -8000],
    [{ status: 'listed', listPriceCents: 24500 }, null],
  ])('for %j with a face value of $80 is %s', (ticket, expectedCents) => {
    const seasonData = buildSeasonData({
      events: [{ tickets: [{ ...ticket, faceValueCents: 8000 }] }],
    });

    expect(getTicketProfitCents(seasonData, seasonData.events[0].tickets[0])).toBe(expectedCents);
  });
});
