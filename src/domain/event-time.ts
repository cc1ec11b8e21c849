import { addDays } from 'date-fns/addDays';

import type { EventRecord } from './models';

export type EventTime = Pick<EventRecord, 'startsAt' | 'timeTbd'>;

/** Returns the start time. A TBD event starts at 00:00 local time on its calendar date. */
export function getEventStart({ startsAt, timeTbd }: EventTime): Date {
  const start = new Date(startsAt);
  return timeTbd
    ? new Date(start.getUTCFullYear(), start.getUTCMonth(), start.getUTCDate())
    : start;
}

export function hasEventStarted(event: EventTime, now: Date): boolean {
  return getEventStart(event) <= now;
}

/** A TBD event stays upcoming until its calendar date ends. */
export function isEventUpcoming(event: EventTime, now: Date): boolean {
  const start = getEventStart(event);
  return now < (event.timeTbd ? addDays(start, 1) : start);
}

/** Whether the event is neither cancelled nor postponed. */
export function isEventScheduled(event: Pick<EventRecord, 'cancelled' | 'isPostponed'>): boolean {
  return !event.cancelled && !event.isPostponed;
}
