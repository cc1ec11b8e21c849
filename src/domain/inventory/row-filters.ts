import { isEventUpcoming } from '../event-time';
import type { EventWithTickets, Ticket } from '../models';
import { isTicketUnsold } from '../ticket-status';
import type { RowFilter } from './sheet-model';

export const ROW_FILTER_LABELS: Record<RowFilter, string> = {
  all: 'All games',
  upcoming: 'Upcoming',
  available: 'Available',
  sold: 'Sold',
};

export const ROW_FILTERS = Object.keys(ROW_FILTER_LABELS) as RowFilter[];

export function filterTickets(event: EventWithTickets, rowFilter: RowFilter, now: Date): Ticket[] {
  switch (rowFilter) {
    case 'all':
      return event.tickets;
    case 'upcoming':
      return isEventUpcoming(event, now) ? event.tickets : [];
    case 'available':
      return isEventUpcoming(event, now) && !event.cancelled
        ? event.tickets.filter(isTicketUnsold)
        : [];
    case 'sold':
      return event.tickets.filter((ticket) => ticket.status === 'sold');
  }
}
