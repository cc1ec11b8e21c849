import { formatCount } from '../labels';
import type { EventWithTickets, Ticket } from '../models';
import { isTicketUnsold } from '../ticket-status';
import { describeSkippedTickets } from './outcome-text';

export interface SeatOptions {
  /** The tickets that a several-seat form offers. */
  selectableTickets: Ticket[];
  /** Names what the form cannot change; blank when it offers every ticket. */
  skipMessage: string;
}

/**
 * A sold ticket is never offered. With several events, only the unsold tickets of those that are not
 * cancelled are, because one seat chip then stands for tickets whose statuses the user cannot see.
 */
export function getSeatOptions(events: readonly EventWithTickets[]): SeatOptions {
  const isSingleEvent = events.length === 1;
  const isSelectable = (ticket: Ticket): boolean =>
    isSingleEvent ? ticket.status !== 'sold' : isTicketUnsold(ticket);
  const offeredEvents = events.filter((event) => isSingleEvent || !event.cancelled);
  const cancelledCount = events.length - offeredEvents.length;
  const tickets = offeredEvents.flatMap((event) => event.tickets);
  const skipMessages = [
    describeSkippedTickets(
      tickets.filter((ticket) => !isSelectable(ticket)),
      tickets,
    ),
    cancelledCount > 0 && `${formatCount(cancelledCount, 'cancelled game')} skipped.`,
  ];
  return {
    selectableTickets: tickets.filter(isSelectable),
    skipMessage: skipMessages.filter(Boolean).join(' '),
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
