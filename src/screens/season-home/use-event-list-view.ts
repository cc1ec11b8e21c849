import { useMemo, useState } from 'react';

import type { EventWithTickets } from '@/domain/models';
import {
  type EventFilter,
  type EventPeriod,
  filterEvents,
  splitEventsByPeriod,
} from '@/domain/seasons/event-list';
import { useNow } from '@/hooks/use-now';

export interface EventListView {
  filters: readonly EventFilter[];
  period: EventPeriod;
  /** The events that pass `filters`. */
  eventsByPeriod: Record<EventPeriod, EventWithTickets[]>;
  visibleEvents: EventWithTickets[];
  setFilters: (filters: readonly EventFilter[]) => void;
  setPeriod: (period: EventPeriod) => void;
}

/** Until the user chooses a period, it is `upcoming`, unless only `past` has matching events. */
export function useEventListView(events: readonly EventWithTickets[]): EventListView {
  const now = useNow();
  const [filters, setFilters] = useState<readonly EventFilter[]>([]);
  const [chosenPeriod, setPeriod] = useState<EventPeriod | null>(null);
  const eventsByPeriod = useMemo(
    () => splitEventsByPeriod(filterEvents(events, filters), now),
    [events, filters, now],
  );
  const hasOnlyPastEvents = eventsByPeriod.upcoming.length === 0 && eventsByPeriod.past.length > 0;
  const period = chosenPeriod ?? (hasOnlyPastEvents ? 'past' : 'upcoming');

  return {
    filters,
    period,
    eventsByPeriod,
    visibleEvents: eventsByPeriod[period],
    setFilters,
    setPeriod,
  };
}
