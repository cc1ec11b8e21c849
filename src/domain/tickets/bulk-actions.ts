import { type Change, mapToChanges } from '../change-set';
import type { Ticket } from '../models';
import {
  type DisplayStatus,
  getDisplayStatus,
  markAttendancePlanned,
  markAttended,
  markHeld,
  markUnused,
} from '../ticket-status';
import { describeOutcome, describeSkippedTickets } from './outcome-text';

export interface BulkAction {
  /** Tickets in any other status are skipped. */
  sourceStatuses: readonly DisplayStatus[];
  updateTicket: (ticket: Ticket) => Ticket;
  /** Follows the seats in the message: `Seats 7–8 marked attended.` */
  outcome: string;
}

interface BulkResult {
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

export const CLEAR_SALE: BulkAction = {
  sourceStatuses: ['sold'],
  updateTicket: markHeld,
  outcome: 'no longer sold',
};

export const MARK_PAYOUT_RECEIVED: BulkAction = {
  sourceStatuses: ['sold'],
  updateTicket: (ticket) => ({ ...ticket, isPayoutReceived: true }),
  outcome: 'marked paid',
};

export function applyBulkAction(tickets: readonly Ticket[], action: BulkAction): BulkResult {
  const isApplicable = (ticket: Ticket): boolean =>
    action.sourceStatuses.includes(getDisplayStatus(ticket));
  const changedTickets = tickets.filter(isApplicable);
  const skippedTickets = tickets.filter((ticket) => !isApplicable(ticket));
  return {
    changes: mapToChanges(changedTickets, action.updateTicket),
    message: describeOutcome(
      changedTickets,
      action.outcome,
      describeSkippedTickets(skippedTickets, tickets),
    ),
  };
}

/** Going toggles held seats. It unlists seats only when no seat is held or Going. */
export function chooseAttendancePlanAction(tickets: readonly Ticket[]): BulkAction {
  const statuses = tickets.map(getDisplayStatus);
  if (statuses.includes('held')) return PLAN_ATTENDANCE;
  if (statuses.includes('attendancePlanned')) return CANCEL_PLANNED_ATTENDANCE;
  return UNLIST_AND_PLAN_ATTENDANCE;
}
