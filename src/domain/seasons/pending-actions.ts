import { getEventStart, isEventScheduled, isEventUpcoming } from '../event-time';
import { memoizeByReference } from '../memoize';
import type { EventWithTickets, SeasonData, Team, Ticket } from '../models';
import { getEffectivePurchaseType } from '../ticket-costs';
import { isPayoutPending, isTicketUnsold } from '../ticket-status';

/** In display order. */
const PENDING_ACTION_KINDS = [
  'attendance',
  'disruptedSale',
  'payout',
  'faceValue',
  'purchaseCost',
] as const;

export type PendingActionKind = (typeof PENDING_ACTION_KINDS)[number];

export interface PendingAction {
  kind: PendingActionKind;
  team: Team;
  event: EventWithTickets;
  /** The tickets that the action applies to; never empty. */
  tickets: Ticket[];
}

export interface PendingActionGroup {
  kind: PendingActionKind;
  /** Latest event first; never empty. */
  actions: PendingAction[];
}

/** `attendance` applies only once the event is past, which the caller checks. */
const getTicketsByKind = memoizeByReference(
  (event: EventWithTickets): Record<PendingActionKind, Ticket[]> => {
    const { tickets } = event;
    const purchaseType = getEffectivePurchaseType(event);
    const soldTickets = tickets.filter((ticket) => ticket.status === 'sold');
    const isAttendable = isEventScheduled(event) && purchaseType !== 'notPurchased';
    return {
      attendance: isAttendable
        ? tickets.filter(
            (ticket) => isTicketUnsold(ticket) || (ticket.isAttendancePlanned && !ticket.attended),
          )
        : [],
      disruptedSale: isEventScheduled(event) ? [] : soldTickets,
      payout: soldTickets.filter(isPayoutPending),
      faceValue: soldTickets.filter((ticket) => ticket.faceValueCents === null),
      purchaseCost: purchaseType === 'separate' && event.purchaseCostCents === null ? tickets : [],
    };
  },
);

/** Returns one group per kind that has any action, with one action per event. */
export function listPendingActionGroups(
  seasons: readonly SeasonData[],
  now: Date,
): PendingActionGroup[] {
  const entries = seasons
    .flatMap(({ team, events }) =>
      events.map((event) => ({ team, event, startMs: getEventStart(event).getTime() })),
    )
    .sort((left, right) => right.startMs - left.startMs);

  return PENDING_ACTION_KINDS.map((kind) => ({
    kind,
    actions: entries
      .map(({ team, event }) => ({ kind, team, event, tickets: getTicketsByKind(event)[kind] }))
      .filter(({ tickets }) => tickets.length > 0)
      .filter(({ event }) => kind !== 'attendance' || !isEventUpcoming(event, now)),
  })).filter(({ actions }) => actions.length > 0);
}

/** Returns the sum of sold prices minus fees. */
export function sumNetProceedsCents(tickets: readonly Ticket[]): number {
  return tickets.reduce((sum, ticket) => sum + (ticket.soldPriceCents ?? 0) - ticket.feesCents, 0);
}
