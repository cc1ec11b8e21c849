import { parseISO } from 'date-fns/parseISO';

import { sumBy } from '../collections';
import { formatMonthDay } from '../date-format';
import { STATUS_LABELS } from '../labels';
import type { Ticket } from '../models';
import { formatCents } from '../money';
import { type DisplayStatus, getDisplayStatus } from '../ticket-status';
import { quoteCell } from './cell-text';
import type { MatchedRow } from './preview-model';

interface RowSummary {
  /** Null when the row's tickets differ in status. */
  status: DisplayStatus | null;
  /** The sold or list price of all the row's tickets. */
  priceText: string | undefined;
  details: string[];
}

type AmountKey = 'faceValueCents' | 'listPriceCents' | 'soldPriceCents' | 'feesCents';

function sumAmounts(tickets: readonly Ticket[], key: AmountKey): number {
  return sumBy(tickets, (ticket) => ticket[key] ?? 0);
}

function listDetails(tickets: readonly Ticket[], firstTicket: Ticket): string[] {
  const { status, faceValueCents, saleDate, recipientName, buyerNote } = firstTicket;
  const feesCents = sumAmounts(tickets, 'feesCents');
  const eachSuffix = tickets.length > 1 ? ' each' : '';
  return [
    feesCents > 0 && `Fees ${formatCents(feesCents)}`,
    firstTicket.platform,
    saleDate && `Sold ${formatMonthDay(parseISO(saleDate))}`,
    firstTicket.isPayoutReceived && 'Paid',
    status === 'given' && firstTicket.attended && STATUS_LABELS.attended,
    faceValueCents !== null && `Face ${formatCents(faceValueCents)}${eachSuffix}`,
    recipientName,
    buyerNote && quoteCell(buyerNote),
  ].flatMap((detail) => detail || []);
}

/** Describes the tickets of `row` as they will be after the import. */
export function summarizeRow({ changes }: MatchedRow): RowSummary {
  const tickets = changes.map(({ after }) => after);
  const [firstTicket] = tickets;
  if (!firstTicket) throw new Error('row.changes must not be empty');

  const status = getDisplayStatus(firstTicket);
  const isUniform = tickets.every((ticket) => getDisplayStatus(ticket) === status);
  const priceKey = status === 'sold' ? 'soldPriceCents' : 'listPriceCents';
  return {
    status: isUniform ? status : null,
    priceText:
      firstTicket[priceKey] === null ? undefined : formatCents(sumAmounts(tickets, priceKey)),
    details: listDetails(tickets, firstTicket),
  };
}
