import { formatEventDateTime } from '../date-format';
import { hasEventStarted } from '../event-time';
import { getDisruptionLabel } from '../labels';
import type { EventRecord, TicketStatus } from '../models';

/** Returns why no ticket of `event` can be marked attended, or null. */
export function getEventAttendanceError(event: EventRecord, now: Date): string | null {
  const disruption = getDisruptionLabel(event)?.toLowerCase();
  if (disruption) return `This game was ${disruption}, so it can’t be marked attended.`;
  if (hasEventStarted(event, now)) return null;
  return `This game hasn’t started yet. You can mark it attended from ${formatEventDateTime(event)}.`;
}

/** Returns why a ticket in `status` cannot be marked attended, or null. */
export function getAttendanceError(
  event: EventRecord,
  status: TicketStatus,
  now: Date,
): string | null {
  const eventError = getEventAttendanceError(event, now);
  if (eventError !== null) return eventError;
  if (status === 'sold') return 'A sold ticket can’t be attended. Clear its sold price first.';
  if (status === 'unused') return 'An unused ticket can’t be attended. Choose Held or Given first.';
  return null;
}
