import { getSaleProfit, getSeasonTotals } from './season-totals';
import { buildSale, buildSeasonData } from '../../test/fixtures';

const SALE = buildSale(15000, { feesCents: 1500 });

function buildSeasonWithEvents(...events) {
  return buildSeasonData({ season: { packageCostCents: 400000 }, events });
}

describe('getSeasonTotals', () => {
  it('subtracts sales after fees from the package cost', () => {
    expect(getSeasonTotals(buildSeasonWithEvents({ tickets: [SALE, {}] }))).toMatchObject({
      salesCents: 15000,
      feesCents: 1500,
      netProceedsCents: 13500,
      netCostCents: 386500,
    });
  });

  it('adds separate purchases to the net cost', () => {
    const seasonData = buildSeasonWithEvents({
      purchaseType: 'separate',
      purchaseCostCents: 24000,
    });

    expect(getSeasonTotals(seasonData)).toMatchObject({
      separateCostCents: 24000,
      netCostCents: 424000,
    });
  });

  it.each([{ purchaseType: 'notPurchased' }, { cancelled: true }])(
    'counts a sale in an event with %j',
    (event) => {
      const seasonData = buildSeasonWithEvents({ ...event, tickets: [SALE] });

      expect(getSeasonTotals(seasonData).netCostCents).toBe(386500);
    },
  );

  it('sums only the payouts that were not received', () => {
    const seasonData = buildSeasonWithEvents({
      tickets: [SALE, { ...SALE, isPayoutReceived: true }],
    });

    expect(getSeasonTotals(seasonData).pendingPayoutCents).toBe(13500);
  });

  it('counts no ticket that was not purchased, or is unsold and cancelled', () => {
    const seasonData = buildSeasonWithEvents(
      { tickets: [{}, { attended: true }] },
      { purchaseType: 'notPurchased' },
      { cancelled: true, tickets: [SALE, {}] },
    );

    expect(getSeasonTotals(seasonData).ticketCounts).toMatchObject({
      held: 1,
      attended: 1,
      sold: 1,
    });
  });
});

describe('getSaleProfit', () => {
  it('subtracts the cost of sold tickets only', () => {
    const seasonData = buildSeasonWithEvents({ tickets: [{ ...SALE, faceValueCents: 8000 }, {}] });

    expect(getSaleProfit(seasonData)).toEqual({
      soldCostCents: 8000,
      profitCents: 5500,
      isEstimated: false,
    });
  });

  it('is estimated when a sold ticket has no face value', () => {
    expect(getSaleProfit(buildSeasonWithEvents({ tickets: [SALE] })).isEstimated).toBe(true);
  });
});
