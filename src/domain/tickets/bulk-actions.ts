import { type Change, mapToChanges } from '../change-set';
import { formatCount, formatSeats, STATUS_LABELS } from '../labels';
import type { Ticket } from '../models';
import { markPayoutReceived } from '../seasons/pending-actions';
import {
  type DisplayStatus,
  getDisplayStatus,
  markAttendancePlanned,
  markAttended,
  markHeld,
  markUnused,
} from '../ticket-status';

export interface BulkAction {
  /** Tickets in any other status are skipped. */
  sourceStatuses: readonly DisplayStatus[];
  updateTicket: (ticket: Ticket) => Ticket;
  /** Follows the seats in the message: `Seats 7–8 marked attended.` */
  outcome: string;
}

export interface BulkResult {
  changes: Change<Ticket>[];
  message: string;
}

export const MARK_ATTENDED: BulkAction = {
  sourceStatuses: ['held', 'attendancePlanned', 'listed', 'given'],
  updateTicket: markAttended,
  outcome: 'marked attended',
};

export const MARK_UNUSED: BulkAction = {
  sourceStatuses: ['held', 'attendancePlanned', 'listed'],
  updateTicket: markUnused,
  outcome: 'marked unused',
};

export const PLAN_ATTENDANCE: BulkAction = {
  sourceStatuses: ['held'],
  updateTicket: markAttendancePlanned,
  outcome: 'marked Going',
};

export const UNLIST_AND_PLAN_ATTENDANCE: BulkAction = {
  sourceStatuses: ['listed'],
  updateTicket: markAttendancePlanned,
  outcome: 'unlisted and marked Going',
};

export const CANCEL_PLANNED_ATTENDANCE: BulkAction = {
  sourceStatuses: ['attendancePlanned'],
  updateTicket: markHeld,
  outcome: 'no longer marked Going',
};

export const UNLIST: BulkAction = {
  sourceStatuses: ['listed'],
  updateTicket: markHeld,
  outcome: 'unlisted',
};

export const MARK_PAYOUT_RECEIVED: BulkAction = {
  sourceStatuses: ['sold'],
  updateTicket: markPayoutReceived,
  outcome: 'marked paid',
};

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
  otherTickets: readonly Ticket[] = [],
): string {
  if (skippedTickets.length === 0) return '';
  const subject = formatTickets(skippedTickets, [...skippedTickets, ...otherTickets]);
  const statuses = new Set(
    skippedTickets.map((ticket) => STATUS_LABELS[getDisplayStatus(ticket)].toLowerCase()),
  );
  return `${subject} skipped (${[...statuses].join(', ')}).`;
}

export function describeOutcome(
  changedTickets: readonly Ticket[],
  outcome: string,
  skippedTickets: readonly Ticket[] = [],
): string {
  const subject = formatTickets(changedTickets, [...changedTickets, ...skippedTickets]);
  const summary = changedTickets.length === 0 ? 'Nothing changed.' : `${subject} ${outcome}.`;
  return `${summary} ${describeSkippedTickets(skippedTickets, changedTickets)}`.trim();
}

export function applyBulkAction(tickets: readonly Ticket[], action: BulkAction): BulkResult {
  const isApplicable = (ticket: Ticket): boolean =>
    action.sourceStatuses.includes(getDisplayStatus(ticket));
  const changedTickets = tickets.filter(isApplicable);
  const skippedTickets = tickets.filter((ticket) => !isApplicable(ticket));
  return {
    changes: mapToChanges(changedTickets, action.updateTicket),
    message: describeOutcome(changedTickets, action.outcome, skippedTickets),
  };
}

/** Going toggles held seats. It unlists seats only when no seat is held or Going. */
export function chooseAttendancePlanAction(tickets: readonly Ticket[]): BulkAction {
  const statuses = tickets.map(getDisplayStatus);
  if (statuses.includes('held')) return PLAN_ATTENDANCE;
  if (statuses.includes('attendancePlanned')) return CANCEL_PLANNED_ATTENDANCE;
  return UNLIST_AND_PLAN_ATTENDANCE;
}
