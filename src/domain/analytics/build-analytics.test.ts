import * as fc from 'fast-check';

import { buildAnalytics } from './build-analytics';
import { buildSale, buildSeasonData } from '../../../test/fixtures';

const FIRST_START = '2027-01-11T03:30:00Z';
const SECOND_START = '2027-01-19T03:30:00Z';

function analyzeEvents(events, season = {}) {
  return buildAnalytics([buildSeasonData({ season, events })]);
}

describe('points', () => {
  it('accumulate by local game date, whatever the sale date', () => {
    const { points } = analyzeEvents([
      { startsAt: FIRST_START },
      { startsAt: SECOND_START, tickets: [buildSale(150_000, { feesCents: 1500 }), {}] },
    ]);
    expect(points).toEqual([
      { dateMs: +new Date(2027, 0, 10), costCents: 200_000, salesCents: 0, profitCents: 0 },
      {
        dateMs: +new Date(2027, 0, 18),
        costCents: 400_000,
        salesCents: 150_000,
        profitCents: 48_500,
      },
    ]);
  });

  it('merge a doubleheader', () => {
    const { points } = analyzeEvents([{ startsAt: '2027-01-18T21:00:00Z' }, {}]);
    expect(points).toMatchObject([{ costCents: 400_000 }]);
  });

  it('leave out events that were not purchased', () => {
    const { points } = analyzeEvents([{ startsAt: FIRST_START, purchaseType: 'notPurchased' }, {}]);
    expect(points).toHaveLength(1);
  });

  it('interleave the events of several seasons', () => {
    const { points } = buildAnalytics([
      buildSeasonData({ events: [{ startsAt: SECOND_START }] }),
      buildSeasonData({ season: { packageCostCents: 100 }, events: [{ startsAt: FIRST_START }] }),
    ]);
    expect(points.map(({ costCents }) => costCents)).toEqual([100, 400_100]);
  });
});

it('ends the lines, and sums the bars, at totals that add up', () => {
  const cents = fc.integer({ min: 0, max: 10_000_000 });
  const faceValueCents = fc.option(cents);
  const ticket = fc.oneof(
    fc.record({ faceValueCents }),
    fc.record({
      faceValueCents,
      status: fc.constant('sold'),
      soldPriceCents: cents,
      feesCents: cents,
    }),
  );
  const event = fc.record({
    startsAt: fc.constantFrom(FIRST_START, SECOND_START),
    purchaseType: fc.constantFrom('package', 'separate', 'notPurchased'),
    cancelled: fc.boolean(),
    tickets: fc.array(ticket, { maxLength: 3 }),
  });
  fc.assert(
    fc.property(fc.array(fc.array(event, { maxLength: 5 }), { maxLength: 3 }), (seasons) => {
      const { totals, points, soldEvents } = buildAnalytics(
        seasons.map((events) => buildSeasonData({ events })),
      );
      const profitCents = totals.salesCents - totals.feesCents - totals.soldCostCents;
      expect(totals.profitCents).toBe(profitCents);
      expect(points.at(-1)?.salesCents ?? 0).toBe(totals.salesCents);
      expect(points.at(-1)?.profitCents ?? 0).toBe(profitCents);
      expect(soldEvents.reduce((sum, sold) => sum + sold.profitCents, 0)).toBe(profitCents);
    }),
  );
});

it('gives a sale at $0 a bar', () => {
  const { soldEvents } = analyzeEvents([{ tickets: [buildSale(0, { faceValueCents: 8000 })] }, {}]);
  expect(soldEvents).toMatchObject([{ profitCents: -8000 }]);
});

describe('cost per game attended', () => {
  it('divides the cost of the attended tickets by the number of their events', () => {
    const attended = { attended: true, faceValueCents: 8000 };
    const analytics = analyzeEvents([
      { tickets: [attended, attended] },
      { tickets: [attended, {}] },
    ]);
    expect(analytics.costPerAttendedEventCents).toBe(12_000);
  });

  it('is null before the first attendance', () => {
    expect(analyzeEvents([{}]).costPerAttendedEventCents).toBeNull();
  });
});

describe('face value difference', () => {
  it('compares the package tickets with the package cost', () => {
    const tickets = [{ faceValueCents: 150_000 }, { faceValueCents: 150_000 }];
    const analytics = analyzeEvents([{ tickets }, { tickets, purchaseType: 'separate' }]);
    expect(analytics.faceValueDifferenceCents).toBe(-100_000);
  });

  it('is 0 for a season with no package event', () => {
    expect(analyzeEvents([]).faceValueDifferenceCents).toBe(0);
  });
});
