import { format } from 'date-fns/format';

import { type EventTime, getEventStart } from './event-time';

/** Formats as `Mon, Jan 18`. */
export function formatWeekdayDate(date: Date): string {
  return format(date, 'EEE, MMM d');
}

/** Formats as `Jan 18`. */
export function formatMonthDay(date: Date): string {
  return format(date, 'MMM d');
}

/** Formats as `Jan 18, 2027`. */
export function formatFullDate(date: Date): string {
  return format(date, 'MMM d, yyyy');
}

/** Formats as `7:30 PM`. */
export function formatTime(date: Date): string {
  return format(date, 'h:mm a');
}

/** Formats the local calendar date as `2027-01-18`. */
export function formatIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** Formats as `7:30 PM` or `Time TBD`. */
export function formatEventTime(event: EventTime): string {
  return event.timeTbd ? 'Time TBD' : formatTime(getEventStart(event));
}

/** Formats as `Mon, Jan 18 · 7:30 PM`. */
export function formatEventDateTime(event: EventTime): string {
  return `${formatWeekdayDate(getEventStart(event))} · ${formatEventTime(event)}`;
}
