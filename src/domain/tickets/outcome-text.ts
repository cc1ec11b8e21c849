import { formatCount, formatSeats, STATUS_LABELS } from '../labels';
import type { Ticket } from '../models';
import { getDisplayStatus } from '../ticket-status';

/**
 * Formats as `Seats 7–8`, or as `12 tickets` when `allTickets`, of which `tickets` are a part, span
 * several events, where a seat would not identify its ticket.
 */
export function formatTickets(tickets: readonly Ticket[], allTickets = tickets): string {
  const isSingleEvent = new Set(allTickets.map(({ eventId }) => eventId)).size === 1;
  return isSingleEvent
    ? formatSeats(tickets.map(({ seat }) => seat))
    : formatCount(tickets.length, 'ticket');
}

/** Formats as `Seat 9 skipped (sold).`, or blank when `skippedTickets` is empty. */
export function describeSkippedTickets(
  skippedTickets: readonly Ticket[],
  allTickets: readonly Ticket[],
): string {
  if (skippedTickets.length === 0) return '';
  const statuses = new Set(
    skippedTickets.map((ticket) => STATUS_LABELS[getDisplayStatus(ticket)].toLowerCase()),
  );
  return `${formatTickets(skippedTickets, allTickets)} skipped (${[...statuses].join(', ')}).`;
}

/** Formats as `Seats 7–8 sold.`, followed by `skipMessage`. */
export function describeOutcome(
  changedTickets: readonly Ticket[],
  outcome: string,
  skipMessage: string,
): string {
  const summary =
    changedTickets.length === 0
      ? 'Nothing changed.'
      : `${formatTickets(changedTickets)} ${outcome}.`;
  return `${summary} ${skipMessage}`.trim();
}
