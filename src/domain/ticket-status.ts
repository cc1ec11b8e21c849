import type { Ticket, TicketStatus } from './models';

/** The stored status, with a held ticket split by its attendance flags. */
export type DisplayStatus = TicketStatus | 'attendancePlanned' | 'attended';

export interface Sale {
  soldPriceCents: number;
  feesCents: number;
  platform: string | null;
  saleDate: string | null;
  isPayoutReceived: boolean;
}

/** The fields whose valid values depend on `status`, so they are saved and merged as one. */
export const STATUS_FIELDS: readonly (keyof Ticket)[] = [
  'status',
  'listPriceCents',
  'soldPriceCents',
  'feesCents',
  'platform',
  'saleDate',
  'isAttendancePlanned',
  'attended',
];

export function getDisplayStatus(ticket: Ticket): DisplayStatus {
  if (ticket.status !== 'held') return ticket.status;
  if (ticket.attended) return 'attended';
  return ticket.isAttendancePlanned ? 'attendancePlanned' : 'held';
}

/** Whether the ticket is held or listed, with no planned or recorded attendance. */
export function isTicketUnsold(ticket: Ticket): boolean {
  const displayStatus = getDisplayStatus(ticket);
  return displayStatus === 'held' || displayStatus === 'listed';
}

export function isPayoutPending(ticket: Ticket): boolean {
  return ticket.status === 'sold' && !ticket.isPayoutReceived;
}

/** Resets the ticket to held, clearing every field that depends on a status. */
export function markHeld(ticket: Ticket): Ticket {
  return {
    ...ticket,
    status: 'held',
    listPriceCents: null,
    soldPriceCents: null,
    feesCents: 0,
    platform: null,
    saleDate: null,
    isPayoutReceived: false,
    isAttendancePlanned: false,
    attended: false,
  };
}

export function markListed(
  ticket: Ticket,
  listPriceCents: number,
  platform: string | null,
): Ticket {
  return { ...markHeld(ticket), status: 'listed', listPriceCents, platform };
}

/** Records `sale`. The list price is retained, so that it can be offered for relisting. */
export function markSold(ticket: Ticket, sale: Sale): Ticket {
  return { ...markHeld(ticket), ...sale, status: 'sold', listPriceCents: ticket.listPriceCents };
}

export function markGiven(ticket: Ticket): Ticket {
  return { ...markHeld(ticket), status: 'given', attended: ticket.attended };
}

export function markUnused(ticket: Ticket): Ticket {
  return { ...markHeld(ticket), status: 'unused' };
}

export function markAttendancePlanned(ticket: Ticket): Ticket {
  return { ...markHeld(ticket), isAttendancePlanned: true };
}

/** A given ticket stays given; any other becomes held. The caller checks that the event started. */
export function markAttended(ticket: Ticket): Ticket {
  return { ...(ticket.status === 'given' ? ticket : markHeld(ticket)), attended: true };
}
