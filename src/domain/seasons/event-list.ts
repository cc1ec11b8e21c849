import { isSameMonth } from 'date-fns/isSameMonth';

import { formatEventTime } from '../date-format';
import { getEventStart, isEventUpcoming } from '../event-time';
import { formatHomeAway, GAME_TYPE_LABELS } from '../labels';
import type { EventRecord, EventWithTickets, Ticket } from '../models';
import { isEventPurchased } from '../ticket-costs';
import { isTicketUnsold } from '../ticket-status';

type StatusFilter = 'unsold' | 'listed' | 'sold' | 'attended';
export type EventFilter = 'purchasedOnly' | StatusFilter;
export type EventPeriod = 'upcoming' | 'past';

export interface MonthListItem {
  event: EventWithTickets;
  isFirstOfMonth: boolean;
  isLastOfMonth: boolean;
}

const STATUS_PREDICATES: Record<
  StatusFilter,
  (ticket: Ticket, event: EventWithTickets) => boolean
> = {
  unsold: (ticket, event) => isTicketUnsold(ticket) && !event.cancelled,
  listed: (ticket) => ticket.status === 'listed',
  sold: (ticket) => ticket.status === 'sold',
  attended: (ticket) => ticket.attended,
};

/** Any filter excludes events that were not purchased. Status filters combine with OR. */
export function filterEvents(
  events: readonly EventWithTickets[],
  filters: readonly EventFilter[],
): readonly EventWithTickets[] {
  if (filters.length === 0) return events;
  const purchasedEvents = events.filter(isEventPurchased);
  const statusFilters = filters.filter((filter) => filter !== 'purchasedOnly');
  if (statusFilters.length === 0) return purchasedEvents;
  return purchasedEvents.filter((event) =>
    event.tickets.some((ticket) =>
      statusFilters.some((filter) => STATUS_PREDICATES[filter](ticket, event)),
    ),
  );
}

/** Splits `events`, which are in start order, so that each period begins nearest to `now`. */
export function splitEventsByPeriod(
  events: readonly EventWithTickets[],
  now: Date,
): Record<EventPeriod, EventWithTickets[]> {
  return {
    upcoming: events.filter((event) => isEventUpcoming(event, now)),
    past: events.filter((event) => !isEventUpcoming(event, now)).reverse(),
  };
}

/** Marks the events at which the local calendar month changes. */
export function buildMonthListItems(events: readonly EventWithTickets[]): MonthListItem[] {
  const isMonthBoundary = (event: EventWithTickets, neighbor?: EventWithTickets): boolean =>
    !neighbor || !isSameMonth(getEventStart(event), getEventStart(neighbor));
  return events.map((event, index) => ({
    event,
    isFirstOfMonth: isMonthBoundary(event, events[index - 1]),
    isLastOfMonth: isMonthBoundary(event, events[index + 1]),
  }));
}

/** Formats as `Home · 7:30 PM`, adding the game type outside the regular season. */
export function formatEventDetails(event: EventRecord): string {
  return [formatHomeAway(event), formatEventTime(event), GAME_TYPE_LABELS[event.gameType]]
    .filter(Boolean)
    .join(' · ');
}
