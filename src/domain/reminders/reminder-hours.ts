import type { ParseResult } from '../parse-result';

const MIN_REMINDER_HOURS = 1;
const MAX_REMINDER_HOURS = 168;

/** Parses a typed number of hours before an event, such as `24`, `24h` or `24 hours`. */
export function parseReminderHours(text: string): ParseResult<number> {
  const digits = /^(-?\d+)\s*(?:h|hrs?|hours?)?$/i.exec(text.trim())?.[1];
  if (digits === undefined) {
    return { isValid: false, message: 'Enter a whole number of hours, like 24.' };
  }
  const hours = Number(digits);
  if (hours < MIN_REMINDER_HOURS || hours > MAX_REMINDER_HOURS) {
    const message = `Choose from ${MIN_REMINDER_HOURS} to ${MAX_REMINDER_HOURS} hours (one week).`;
    return { isValid: false, message };
  }
  return { isValid: true, value: hours };
}
