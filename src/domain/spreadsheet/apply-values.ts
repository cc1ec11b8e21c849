import { type Change, mapToChanges } from '../change-set';
import type { Ticket } from '../models';
import { getSplitPartCents } from '../money';
import {
  markAttendancePlanned,
  markAttended,
  markGiven,
  markHeld,
  markListed,
  markSold,
  markUnused,
} from '../ticket-status';
import type { TicketValues } from './read-ticket-values';

/** `values` holds the amounts of this one ticket. */
function applyStatus(ticket: Ticket, values: TicketValues): Ticket {
  const { status, soldPriceCents, attended } = values;
  const listPriceCents = values.listPriceCents ?? soldPriceCents;
  if (status === 'sold' && soldPriceCents !== undefined) {
    const listedTicket = {
      ...ticket,
      listPriceCents: values.listPriceCents ?? ticket.listPriceCents,
    };
    return markSold(listedTicket, {
      soldPriceCents,
      feesCents: values.feesCents ?? ticket.feesCents,
      platform: ticket.platform,
      saleDate: values.saleDate ?? ticket.saleDate,
      isPayoutReceived: values.isPayoutReceived ?? ticket.isPayoutReceived,
    });
  }
  if (status === 'listed' && listPriceCents !== undefined) {
    return markListed(ticket, listPriceCents, ticket.platform);
  }
  if (status === 'given') return { ...markGiven(ticket), attended: attended ?? ticket.attended };
  if (status === 'attended') return markAttended(ticket);
  if (status === 'attendancePlanned') return markAttendancePlanned(ticket);
  if (status === 'unused') return markUnused(ticket);
  if (status === 'held') return markHeld(ticket);
  return {
    ...ticket,
    attended: ticket.attended && attended !== false,
    isPayoutReceived:
      ticket.status === 'sold' && (values.isPayoutReceived ?? ticket.isPayoutReceived),
  };
}

/** Applies a row's `values` to its `tickets`, splitting each amount among them to the cent. */
export function applyValues(tickets: readonly Ticket[], values: TicketValues): Change<Ticket>[] {
  return mapToChanges(tickets, (ticket, index) => {
    const getPart = (totalCents?: number): number | undefined =>
      totalCents === undefined ? undefined : getSplitPartCents(totalCents, tickets.length, index);
    const updatedTicket = applyStatus(ticket, {
      ...values,
      listPriceCents: getPart(values.listPriceCents),
      soldPriceCents: getPart(values.soldPriceCents),
      feesCents: getPart(values.feesCents),
    });
    return {
      ...updatedTicket,
      faceValueCents: getPart(values.faceValueCents) ?? ticket.faceValueCents,
      platform: values.platform ?? updatedTicket.platform,
      recipientName: values.recipientName ?? ticket.recipientName,
      buyerNote: values.buyerNote ?? ticket.buyerNote,
    };
  });
}

export function hasTicketChanged({ before, after }: Change<Ticket>): boolean {
  return (Object.keys(before) as (keyof Ticket)[]).some((key) => before[key] !== after[key]);
}
