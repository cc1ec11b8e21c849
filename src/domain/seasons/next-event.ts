import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { type EventTime, getEventStart, isEventScheduled, isEventUpcoming } from '../event-time';
import type { EventWithTickets, SeasonData, Ticket } from '../models';
import { isEventPurchased } from '../ticket-costs';

export interface NextEvent {
  seasonData: SeasonData;
  event: EventWithTickets;
  /** The tickets that are neither sold nor given. */
  tickets: Ticket[];
}

function isTicketRetained({ status }: Ticket): boolean {
  return status !== 'sold' && status !== 'given';
}

/** Returns the soonest scheduled, purchased event with a ticket that is neither sold nor given. */
export function findNextEvent(seasons: readonly SeasonData[], now: Date): NextEvent | undefined {
  const candidates = seasons.flatMap((seasonData) => {
    const event = seasonData.events.find(
      (candidate) =>
        isEventUpcoming(candidate, now) &&
        isEventScheduled(candidate) &&
        isEventPurchased(candidate) &&
        candidate.tickets.some(isTicketRetained),
    );
    return event ? { seasonData, event, tickets: event.tickets.filter(isTicketRetained) } : [];
  });
  return candidates.sort(
    (left, right) => getEventStart(left.event).getTime() - getEventStart(right.event).getTime(),
  )[0];
}

/** Formats as `Today`, `Tomorrow` or `In 12 days`. */
export function formatDaysUntil(event: EventTime, now: Date): string {
  const dayCount = differenceInCalendarDays(getEventStart(event), now);
  if (dayCount === 0) return 'Today';
  return dayCount === 1 ? 'Tomorrow' : `In ${dayCount} days`;
}
