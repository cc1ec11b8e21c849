import { parseISO } from 'date-fns/parseISO';

import { groupBy } from '@/domain/collections';
import { formatEventDateTime, formatMonthDay } from '@/domain/date-format';
import { getEventStart } from '@/domain/event-time';
import { formatCount, formatSeats, STATUS_LABELS } from '@/domain/labels';
import type { EventRecord, Profile, PurchaseType, Season, Ticket } from '@/domain/models';
import { formatCents } from '@/domain/money';
import type { GroupEdits } from '@/lib/sync/field-groups';
import type { Operation, RejectedEdit, Subject } from '@/lib/sync/operations';

export interface RejectedEditDescription {
  key: string;
  title: string;
  /** What the user entered. */
  values: string;
  reason: string;
}

/** A falsy phrase does not apply and is omitted. */
type Phrases = (string | false | null | undefined)[];

const PURCHASE_LABELS: Record<PurchaseType, string> = {
  package: 'In your package',
  separate: 'Bought separately',
  notPurchased: 'No tickets',
};

const REASONS: Record<RejectedEdit['outcome'], string> = {
  superseded: 'A newer change from another phone was kept.',
  conflict: 'A sale recorded on another phone was kept.',
  deleted: 'It was deleted on another phone.',
  invalid: 'It could not be saved.',
};

function describeAmount(label: string, cents: number | null | undefined): string | false {
  return typeof cents === 'number' && `${label} ${formatCents(cents)}`;
}

function describeStatus(ticket: Partial<Ticket>): Phrases {
  return [
    describeAmount('Sold for', ticket.soldPriceCents) ||
      describeAmount('Listed for', ticket.listPriceCents) ||
      (ticket.status && STATUS_LABELS[ticket.status]),
    Boolean(ticket.feesCents) && describeAmount('Fees', ticket.feesCents),
    ticket.platform,
    ticket.saleDate && `Sale date ${formatMonthDay(parseISO(ticket.saleDate))}`,
    ticket.isAttendancePlanned && STATUS_LABELS.attendancePlanned,
    ticket.attended && STATUS_LABELS.attended,
  ];
}

function describeTicket({
  statusDetails,
  faceValue,
  payout,
  recipientDetails,
}: GroupEdits<Ticket>): Phrases {
  return [
    ...(statusDetails ? describeStatus(statusDetails) : []),
    faceValue && (describeAmount('Face value', faceValue.faceValueCents) || 'No face value'),
    payout && (payout.isPayoutReceived ? 'Payout received' : 'Payout not received'),
    recipientDetails?.recipientName && `To ${recipientDetails.recipientName}`,
    recipientDetails &&
      (recipientDetails.buyerNote ? `Note: ${recipientDetails.buyerNote}` : 'No note'),
  ];
}

function describeEvent({ schedule, purchase }: GroupEdits<EventRecord>): Phrases {
  return [
    schedule?.opponent,
    schedule?.startsAt &&
      formatEventDateTime({ startsAt: schedule.startsAt, timeTbd: schedule.timeTbd === true }),
    schedule?.venue,
    schedule?.cancelled && 'Cancelled',
    purchase?.purchaseType && PURCHASE_LABELS[purchase.purchaseType],
    describeAmount('Paid', purchase?.purchaseCostCents),
  ];
}

function describeSeason({ packageDetails, netCost }: GroupEdits<Season>): Phrases {
  return [
    packageDetails?.section && `Sec ${packageDetails.section}`,
    packageDetails?.row && `Row ${packageDetails.row}`,
    describeAmount('Package', packageDetails?.packageCostCents),
    describeAmount('Face value', packageDetails?.faceValueCents),
    packageDetails?.includesPreseason && 'Preseason too',
    netCost && `Net cost ${netCost.netCostOn ? 'on' : 'off'}`,
  ];
}

function describeProfile({ profile }: GroupEdits<Profile>): Phrases {
  return [
    profile?.reminderHours !== undefined &&
      `${formatCount(profile.reminderHours, 'hour')} before a game`,
    `Action reminders ${profile?.actionRemindersOn ? 'on' : 'off'}`,
  ];
}

function describeOperation(operation: Operation): Phrases {
  switch (operation.kind) {
    case 'editTicket':
      return [operation.create && 'Add ticket', ...describeTicket(operation.groups)];
    case 'editEvent':
      return [operation.create && 'Add game', ...describeEvent(operation.groups)];
    case 'editSeason':
      return describeSeason(operation.groups);
    case 'editProfile':
      return describeProfile(operation.groups);
    case 'deleteTicket':
      return ['Delete ticket'];
    case 'deleteEvent':
      return ['Delete game'];
    case 'deleteSeason':
      return ['Delete season'];
  }
}

function formatSubject({ title, eventTime }: Subject, seats: string[]): string {
  const date = eventTime && formatMonthDay(getEventStart(eventTime));
  return [title, date, seats.length > 0 && formatSeats(seats)].filter(Boolean).join(' · ');
}

/** Describes `rejectedEdits` for the user, merging the seats of a game that have equal values. */
export function describeRejectedEdits(
  rejectedEdits: readonly RejectedEdit[],
): RejectedEditDescription[] {
  const rows = rejectedEdits.map(({ operation, outcome, message }) => ({
    parentId: 'eventId' in operation ? operation.eventId : operation.id,
    subject: operation.subject,
    values: describeOperation(operation).filter(Boolean).join(' · '),
    reason: (outcome === 'invalid' && message) || REASONS[outcome],
  }));
  const rowsByKey = groupBy(rows, ({ parentId, values, reason }) =>
    [parentId, values, reason].join(),
  );
  return [...rowsByKey].flatMap(([key, mergedRows]) => {
    const seats = new Set(mergedRows.flatMap(({ subject }) => subject.seat ?? []));
    const [row] = mergedRows;
    return row
      ? {
          key,
          title: formatSubject(row.subject, [...seats]),
          values: row.values,
          reason: row.reason,
        }
      : [];
  });
}
