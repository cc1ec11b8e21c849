import { parseISO } from 'date-fns/parseISO';

import type { Change } from '../change-set';
import { formatMonthDay } from '../date-format';
import { STATUS_LABELS } from '../labels';
import type { Ticket } from '../models';
import { formatCents } from '../money';
import { getDisplayStatus } from '../ticket-status';
import { quoteCell } from './cell-text';

function describeStatus(ticket: Ticket): string | null {
  const status = getDisplayStatus(ticket);
  if (ticket.soldPriceCents !== null) return `sold for ${formatCents(ticket.soldPriceCents)}`;
  return status === 'held' || status === 'listed' ? null : STATUS_LABELS[status];
}

/** Describes each value that is recorded on `ticket`; a falsy entry has no value. */
function describeValues(ticket: Ticket): Partial<Record<keyof Ticket, string | false | null>> {
  const { listPriceCents, feesCents, faceValueCents, saleDate, recipientName, buyerNote } = ticket;
  return {
    listPriceCents: listPriceCents !== null && `listed at ${formatCents(listPriceCents)}`,
    feesCents: feesCents > 0 && `fees ${formatCents(feesCents)}`,
    faceValueCents: faceValueCents !== null && `face value ${formatCents(faceValueCents)}`,
    platform: ticket.platform,
    saleDate: saleDate && `sale date ${formatMonthDay(parseISO(saleDate))}`,
    isPayoutReceived: ticket.isPayoutReceived && 'payout received',
    attended: ticket.status === 'given' && ticket.attended && STATUS_LABELS.attended,
    recipientName: recipientName && `buyer ${quoteCell(recipientName)}`,
    buyerNote: buyerNote && `note ${quoteCell(buyerNote)}`,
  };
}

/** Describes the recorded values that a change replaces or clears. */
export function listOverwrites({ before, after }: Change<Ticket>): string[] {
  const status = describeStatus(before);
  const descriptions = describeValues(before);
  const values = (Object.keys(descriptions) as (keyof Ticket)[]).flatMap(
    (key) => (before[key] !== after[key] && descriptions[key]) || [],
  );
  return status && status !== describeStatus(after) ? [status, ...values] : values;
}
