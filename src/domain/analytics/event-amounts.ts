import { getEventStart } from '../event-time';
import { memoizeByReference } from '../memoize';
import type { EventWithTickets, SeasonData } from '../models';
import { getTicketCost, getTicketProfitCents, isEventPurchased } from '../ticket-costs';

/** The sums over the tickets of one event. */
export interface EventAmounts {
  event: EventWithTickets;
  startMs: number;
  costCents: number;
  salesCents: number;
  profitCents: number;
  soldCount: number;
  attendedCount: number;
  attendedCostCents: number;
}

function sumEventAmounts(seasonData: SeasonData, event: EventWithTickets): EventAmounts {
  const amounts: EventAmounts = {
    event,
    startMs: getEventStart(event).getTime(),
    costCents: 0,
    salesCents: 0,
    profitCents: 0,
    soldCount: 0,
    attendedCount: 0,
    attendedCostCents: 0,
  };
  for (const ticket of event.tickets) {
    const costCents = getTicketCost(seasonData, ticket.id).cents;
    amounts.costCents += costCents;
    amounts.profitCents += getTicketProfitCents(seasonData, ticket) ?? 0;
    if (ticket.soldPriceCents !== null) {
      amounts.soldCount += 1;
      amounts.salesCents += ticket.soldPriceCents;
    }
    if (ticket.attended) {
      amounts.attendedCount += 1;
      amounts.attendedCostCents += costCents;
    }
  }
  return amounts;
}

/** Returns the amounts of each purchased event of the season, in start order. */
export const listEventAmounts = memoizeByReference((seasonData: SeasonData): EventAmounts[] =>
  seasonData.events.filter(isEventPurchased).map((event) => sumEventAmounts(seasonData, event)),
);
