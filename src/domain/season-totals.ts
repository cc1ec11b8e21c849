import { memoizeByReference } from './memoize';
import type { SeasonData } from './models';
import { getTicketCost, isEventPurchased } from './ticket-costs';
import { type DisplayStatus, getDisplayStatus } from './ticket-status';

export interface SeasonTotals {
  packageCostCents: number;
  /** The sum of the purchase costs of separately purchased events. */
  separateCostCents: number;
  /** The sum of sold prices, before fees. */
  salesCents: number;
  feesCents: number;
  /** Sales minus fees. */
  netProceedsCents: number;
  /** Package cost plus separate cost, minus net proceeds. Negative when the holder is ahead. */
  netCostCents: number;
  /** Net proceeds of the sales whose payout has not been received. */
  pendingPayoutCents: number;
  /** Covers purchased events only, without the unsold tickets of cancelled events. */
  ticketCounts: Record<DisplayStatus, number>;
}

export interface SaleProfit {
  soldCostCents: number;
  profitCents: number;
  isEstimated: boolean;
}

export const getSeasonTotals = memoizeByReference(
  ({ season, events }: SeasonData): SeasonTotals => {
    const ticketCounts = {
      held: 0,
      listed: 0,
      sold: 0,
      given: 0,
      unused: 0,
      attendancePlanned: 0,
      attended: 0,
    };
    let separateCostCents = 0;
    let salesCents = 0;
    let feesCents = 0;
    let pendingPayoutCents = 0;

    for (const event of events.filter(isEventPurchased)) {
      separateCostCents += event.purchaseCostCents ?? 0;
      for (const ticket of event.tickets) {
        if (!event.cancelled || ticket.status === 'sold')
          ticketCounts[getDisplayStatus(ticket)] += 1;
        if (ticket.soldPriceCents === null) continue;
        salesCents += ticket.soldPriceCents;
        feesCents += ticket.feesCents;
        if (!ticket.isPayoutReceived)
          pendingPayoutCents += ticket.soldPriceCents - ticket.feesCents;
      }
    }

    const netProceedsCents = salesCents - feesCents;
    return {
      packageCostCents: season.packageCostCents,
      separateCostCents,
      salesCents,
      feesCents,
      netProceedsCents,
      netCostCents: season.packageCostCents + separateCostCents - netProceedsCents,
      pendingPayoutCents,
      ticketCounts,
    };
  },
);

/** Returns the cost of, and the profit on, the season's sold tickets. */
export const getSaleProfit = memoizeByReference((seasonData: SeasonData): SaleProfit => {
  const soldCosts = seasonData.events
    .flatMap((event) => event.tickets.filter((ticket) => ticket.status === 'sold'))
    .map((ticket) => getTicketCost(seasonData, ticket.id));
  const soldCostCents = soldCosts.reduce((sum, cost) => sum + cost.cents, 0);
  return {
    soldCostCents,
    profitCents: getSeasonTotals(seasonData).netProceedsCents - soldCostCents,
    isEstimated: soldCosts.some((cost) => cost.isEstimated),
  };
});
