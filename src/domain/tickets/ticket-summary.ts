import type { EventWithTickets, SeasonData, Ticket } from '../models';
import { formatCents, formatCompactCents, formatSignedCents } from '../money';
import { getEffectivePurchaseType, getTicketCost, getTicketProfitCents } from '../ticket-costs';

/** The text of a ticket's row in Event Detail. */
export interface TicketSummary {
  /** The sold price, else the list price. */
  price: string | null;
  detail: string;
  profit: string | null;
  isLoss: boolean;
}

function describeCost(seasonData: SeasonData, ticket: Ticket): string | null {
  const { cents, isEstimated } = getTicketCost(seasonData, ticket.id);
  if (cents > 0) return `${isEstimated ? 'estimated cost' : 'cost'} ${formatCents(cents)}`;
  return ticket.faceValueCents === null ? null : `face value ${formatCents(ticket.faceValueCents)}`;
}

function listDetails(seasonData: SeasonData, ticket: Ticket): (string | null)[] {
  switch (ticket.status) {
    case 'sold':
      return [
        ticket.platform,
        ticket.recipientName,
        ticket.isPayoutReceived ? null : 'payout pending',
      ];
    case 'given':
      return [
        ticket.recipientName && `to ${ticket.recipientName}`,
        ticket.attended ? 'attended' : null,
        describeCost(seasonData, ticket),
      ];
    default:
      return [ticket.platform, describeCost(seasonData, ticket)];
  }
}

export function summarizeTicket(seasonData: SeasonData, ticket: Ticket): TicketSummary {
  const priceCents = ticket.soldPriceCents ?? ticket.listPriceCents;
  const profitCents = getTicketProfitCents(seasonData, ticket);
  const profitLabel = getTicketCost(seasonData, ticket.id).isEstimated
    ? 'Estimated profit'
    : 'Profit';
  const detail = listDetails(seasonData, ticket).filter(Boolean).join(' · ');
  return {
    price: priceCents === null ? null : formatCents(priceCents),
    detail: detail.charAt(0).toUpperCase() + detail.slice(1),
    profit: profitCents === null ? null : `${profitLabel} ${formatSignedCents(profitCents)}`,
    isLoss: profitCents !== null && profitCents < 0,
  };
}

/** Returns the value of the ticket card's Paid field. */
export function formatPurchase(event: EventWithTickets): string {
  if (event.purchaseCostCents !== null) return formatCompactCents(event.purchaseCostCents);
  const labels = { package: 'Package', separate: 'Separately', notPurchased: 'No' };
  return labels[getEffectivePurchaseType(event)];
}
