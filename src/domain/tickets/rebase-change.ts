import type { Change } from '../change-set';
import type { Ticket } from '../models';
import { STATUS_FIELDS } from '../ticket-status';

function pickFields(ticket: Ticket, fields: readonly (keyof Ticket)[]): Partial<Ticket> {
  return Object.fromEntries(fields.map((field) => [field, ticket[field]]));
}

/**
 * Reapplies the fields that `change` modifies to `currentTicket`, which another device may have
 * edited since. If either side changed the status, edited status fields are based on what the user
 * saw instead, so that the server can refuse to remove an unseen sale.
 */
export function rebaseTicketChange(
  { before, after }: Change<Ticket>,
  currentTicket: Ticket,
): Change<Ticket> {
  const changedFields = (Object.keys(after) as (keyof Ticket)[]).filter(
    (field) => before[field] !== after[field],
  );
  const hasStatusEdit = changedFields.some((field) => STATUS_FIELDS.includes(field));
  const hasStatusChanged = after.status !== before.status || currentTicket.status !== before.status;
  const baseTicket =
    hasStatusEdit && hasStatusChanged
      ? { ...currentTicket, ...pickFields(before, STATUS_FIELDS) }
      : currentTicket;
  const rebasedTicket = { ...baseTicket, ...pickFields(after, changedFields) };
  const isPayoutReceived = rebasedTicket.isPayoutReceived && rebasedTicket.status === 'sold';
  return { before: baseTicket, after: { ...rebasedTicket, isPayoutReceived } };
}
