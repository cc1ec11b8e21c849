import type { EventWithTickets, Ticket } from '../models';
import { isTicketUnsold } from '../ticket-status';

/** The tickets that a several-seat form offers, and those that it cannot change. */
export interface SeatOptions {
  selectableTickets: Ticket[];
  skippedTickets: Ticket[];
}

/**
 * A sold ticket is never offered. With several events only unsold tickets are, because one seat
 * chip then stands for tickets whose statuses the user cannot see.
 */
export function getSeatOptions(events: readonly EventWithTickets[]): SeatOptions {
  const isSelectable = (ticket: Ticket): boolean =>
    events.length === 1 ? ticket.status !== 'sold' : isTicketUnsold(ticket);
  const tickets = events.flatMap((event) => event.tickets);
  return {
    selectableTickets: tickets.filter(isSelectable),
    skippedTickets: tickets.filter((ticket) => !isSelectable(ticket)),
  };
}

export function listSeats(tickets: readonly Ticket[]): string[] {
  return [...new Set(tickets.map(({ seat }) => seat))];
}

/** Returns the seats of the unsold tickets or, if there is none, every seat. */
export function getDefaultSeats(selectableTickets: readonly Ticket[]): string[] {
  const unsoldTickets = selectableTickets.filter(isTicketUnsold);
  return listSeats(unsoldTickets.length > 0 ? unsoldTickets : selectableTickets);
}

export function getHeldOrListedSeats(tickets: readonly Ticket[]): string[] {
  return listSeats(tickets.filter(({ status }) => status === 'held' || status === 'listed'));
}

export function filterBySeats(tickets: readonly Ticket[], seats: readonly string[]): Ticket[] {
  return tickets.filter(({ seat }) => seats.includes(seat));
}

export function getSeatSelectionError(seats: readonly string[]): string | undefined {
  return seats.length === 0 ? 'Choose at least one seat.' : undefined;
}
