import { memoizeByReference } from './memoize';
import type { EventWithTickets, PurchaseType, SeasonData, Ticket } from './models';
import { getSplitPartCents } from './money';
import { getDisplayStatus } from './ticket-status';

interface TicketCost {
  cents: number;
  /** Whether `cents` is a fallback, because no face value or purchase cost was entered. */
  isEstimated: boolean;
}

const NO_COST: TicketCost = { cents: 0, isEstimated: false };

/** A `notPurchased` event counts as `separate` while any of its tickets is in use. */
export function getEffectivePurchaseType(event: EventWithTickets): PurchaseType {
  if (event.purchaseType !== 'notPurchased') return event.purchaseType;
  const isInUse = event.tickets.some((ticket) => getDisplayStatus(ticket) !== 'held');
  return isInUse ? 'separate' : 'notPurchased';
}

export function isEventPurchased(event: EventWithTickets): boolean {
  return getEffectivePurchaseType(event) !== 'notPurchased';
}

/** An unsold ticket of a cancelled event carries no cost. */
export function isTicketVoid(event: EventWithTickets, ticket: Ticket): boolean {
  return event.cancelled && ticket.status !== 'sold';
}

/** Orders by the stored time, so that the result does not depend on the device's time zone. */
function listAllocatedTickets(events: readonly EventWithTickets[]): Ticket[] {
  return events
    .filter((event) => event.purchaseType === 'package')
    .map((event) => ({ event, startTime: Date.parse(event.startsAt) }))
    .sort((a, b) => a.startTime - b.startTime || (a.event.id < b.event.id ? -1 : 1))
    .flatMap(({ event }) => event.tickets.filter((ticket) => !isTicketVoid(event, ticket)));
}

function getEnteredOrFallbackCost(ticket: Ticket, fallbackCents: number): TicketCost {
  return {
    cents: ticket.faceValueCents ?? fallbackCents,
    isEstimated: ticket.faceValueCents === null,
  };
}

function getSeparateCost(event: EventWithTickets, ticket: Ticket, seatIndex: number): TicketCost {
  if (event.purchaseCostCents === null) return getEnteredOrFallbackCost(ticket, 0);
  return {
    cents: getSplitPartCents(event.purchaseCostCents, event.tickets.length, seatIndex),
    isEstimated: false,
  };
}

const getCostsByTicketId = memoizeByReference(({ season, events }: SeasonData) => {
  const costs = new Map<string, TicketCost>();

  listAllocatedTickets(events).forEach((ticket, index, tickets) => {
    const allocatedCents = getSplitPartCents(season.packageCostCents, tickets.length, index);
    costs.set(ticket.id, getEnteredOrFallbackCost(ticket, allocatedCents));
  });

  for (const event of events) {
    if (getEffectivePurchaseType(event) !== 'separate') continue;
    event.tickets.forEach((ticket, seatIndex) => {
      if (!isTicketVoid(event, ticket)) {
        costs.set(ticket.id, getSeparateCost(event, ticket, seatIndex));
      }
    });
  }
  return costs;
});

/** Returns the cost of a ticket. One that was not purchased, or is unsold and cancelled, costs 0. */
export function getTicketCost(seasonData: SeasonData, ticketId: string): TicketCost {
  return getCostsByTicketId(seasonData).get(ticketId) ?? NO_COST;
}

/** Returns sold price − fees − cost, or null for a ticket that is not sold. */
export function getTicketProfitCents(seasonData: SeasonData, ticket: Ticket): number | null {
  if (ticket.soldPriceCents === null) return null;
  return ticket.soldPriceCents - ticket.feesCents - getTicketCost(seasonData, ticket.id).cents;
}
