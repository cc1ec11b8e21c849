import { type Change, type ChangeSet, mapToChanges } from '../change-set';
import { getAmountError } from '../draft-fields';
import { formatCount } from '../labels';
import type { EventRecord, EventWithTickets, Ticket } from '../models';
import { formatAmountInput, formatCents, parseAmountCents } from '../money';
import { isEventPurchased, isTicketVoid } from '../ticket-costs';
import { buildPurchaseChange } from '../tickets/purchase';

/** An absent field is unedited, and follows the stored value even when that changes remotely. */
export interface PackageEventEdit {
  isInPackage?: boolean;
  faceValueText?: string;
}

/** The unsaved edits of the package event selector, by event id. */
export type PackageDraft = Readonly<Record<string, PackageEventEdit>>;

export interface PackageTotals {
  eventCount: number;
  ticketCount: number;
  faceValueTotalCents: number;
  /** The number of package events with a ticket that has no face value. */
  unpricedEventCount: number;
}

export function updatePackageDraft(
  draft: PackageDraft,
  events: readonly EventWithTickets[],
  getEdit: (event: EventWithTickets, index: number) => PackageEventEdit,
): PackageDraft {
  const entries = events.map((event, index) => [
    event.id,
    { ...draft[event.id], ...getEdit(event, index) },
  ]);
  return { ...draft, ...Object.fromEntries(entries) };
}

export function isEventInPackage(event: EventWithTickets, eventEdit?: PackageEventEdit): boolean {
  return eventEdit?.isInPackage ?? event.purchaseType === 'package';
}

/** Returns the consequence of the draft for an event that is, or becomes, a separate purchase. */
export function getPurchaseNote(
  event: EventWithTickets,
  eventEdit?: PackageEventEdit,
): string | null {
  if (isEventInPackage(event, eventEdit)) {
    const { purchaseCostCents } = event;
    return purchaseCostCents === null
      ? null
      : `Clears the ${formatCents(purchaseCostCents)} you paid`;
  }
  const isSeparate =
    event.purchaseType === 'separate' ||
    isEventPurchased({ ...event, purchaseType: 'notPurchased' });
  return isSeparate ? 'Counts as bought separately' : null;
}

export function hasMixedFaceValues({ tickets }: EventWithTickets): boolean {
  return new Set(tickets.map((ticket) => ticket.faceValueCents)).size > 1;
}

/** Returns the typed text, else the face value that all tickets share, else blank. */
export function getFaceValueText(event: EventWithTickets, eventEdit?: PackageEventEdit): string {
  const sharedCents = hasMixedFaceValues(event) ? null : event.tickets[0]?.faceValueCents;
  return eventEdit?.faceValueText ?? formatAmountInput(sharedCents ?? null);
}

/** Text that was typed for an event outside the package is ignored, so it has no error. */
export function getFaceValueError(
  event: EventWithTickets,
  eventEdit?: PackageEventEdit,
): string | null {
  if (!isEventInPackage(event, eventEdit)) return null;
  return getAmountError(eventEdit?.faceValueText ?? '') ?? null;
}

/** Returns the event's tickets with the typed face value, if there is a valid one. */
function applyFaceValue(event: EventWithTickets, eventEdit?: PackageEventEdit): Ticket[] {
  if (eventEdit?.faceValueText === undefined) return event.tickets;
  const result = parseAmountCents(eventEdit.faceValueText);
  if (!result.isValid) return event.tickets;
  return event.tickets.map((ticket) => ({ ...ticket, faceValueCents: result.value }));
}

export function isEventUnpriced(event: EventWithTickets, eventEdit?: PackageEventEdit): boolean {
  return applyFaceValue(event, eventEdit).some(
    (ticket) => ticket.faceValueCents === null && !isTicketVoid(event, ticket),
  );
}

export function listPackageEvents(
  events: readonly EventWithTickets[],
  draft: PackageDraft,
): EventWithTickets[] {
  return events.filter((event) => isEventInPackage(event, draft[event.id]));
}

/** Like the allocated cost, the totals leave out the unsold tickets of cancelled events. */
export function getPackageTotals(
  events: readonly EventWithTickets[],
  draft: PackageDraft,
): PackageTotals {
  const packageEvents = listPackageEvents(events, draft);
  const tickets = packageEvents.flatMap((event) =>
    applyFaceValue(event, draft[event.id]).filter((ticket) => !isTicketVoid(event, ticket)),
  );
  return {
    eventCount: packageEvents.length,
    ticketCount: tickets.length,
    faceValueTotalCents: tickets.reduce((sum, ticket) => sum + (ticket.faceValueCents ?? 0), 0),
    unpricedEventCount: packageEvents.filter((event) => isEventUnpriced(event, draft[event.id]))
      .length,
  };
}

/** Describes how the face values compare with `packageCostCents`. */
export function formatPackageBalance(totals: PackageTotals, packageCostCents: number): string {
  const { ticketCount, faceValueTotalCents, unpricedEventCount } = totals;
  if (ticketCount === 0) return 'Check the games that your package covers.';
  if (faceValueTotalCents === 0 && unpricedEventCount > 0) {
    return `Without face values, a ticket costs ${formatCents(Math.floor(packageCostCents / ticketCount))}.`;
  }
  const remainingCents = packageCostCents - faceValueTotalCents;
  const difference = `${formatCents(Math.abs(remainingCents))} ${remainingCents < 0 ? 'over' : 'under'}`;
  const balance = `${remainingCents === 0 ? 'Matches' : difference} your package`;
  if (unpricedEventCount === 0) return balance;
  return `${balance} · ${formatCount(unpricedEventCount, 'game')} to price`;
}

function buildPurchaseChanges(
  events: readonly EventWithTickets[],
  draft: PackageDraft,
): Change<EventRecord>[] {
  const toggledEvents = events.filter(
    (event) => isEventInPackage(event, draft[event.id]) !== isEventInPackage(event),
  );
  return toggledEvents.map((event) =>
    buildPurchaseChange(event, isEventInPackage(event) ? 'notPurchased' : 'package', null),
  );
}

function buildFaceValueChanges(
  event: EventWithTickets,
  eventEdit?: PackageEventEdit,
): Change<Ticket>[] {
  const editedTickets = applyFaceValue(event, eventEdit);
  return mapToChanges(event.tickets, (ticket, index) => editedTickets[index] ?? ticket).filter(
    ({ before, after }) => before.faceValueCents !== after.faceValueCents,
  );
}

/** Returns only the rows that `draft` changes. The caller checks `getFaceValueError` first. */
export function buildPackageChanges(
  events: readonly EventWithTickets[],
  draft: PackageDraft,
): Required<Pick<ChangeSet, 'events' | 'tickets'>> {
  return {
    events: buildPurchaseChanges(events, draft),
    tickets: listPackageEvents(events, draft).flatMap((event) =>
      buildFaceValueChanges(event, draft[event.id]),
    ),
  };
}
