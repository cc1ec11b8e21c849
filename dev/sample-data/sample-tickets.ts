import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { min } from 'date-fns/min';

import { formatIsoDate } from '@/domain/date-format';
import { getEventStart, isEventUpcoming } from '@/domain/event-time';
import type { EventWithTickets, Ticket } from '@/domain/models';
import {
  markAttendancePlanned,
  markAttended,
  markGiven,
  markListed,
  markSold,
  markUnused,
} from '@/domain/ticket-status';

const PLATFORMS = ['StubHub', 'SeatGeek', 'StubHub', 'Ticketmaster', 'TickPick'];
const PRICE_FACTORS = [1.9, 1.25, 2.6, 0.8, 1.5, 1.05, 3.1, 1.4, 0.65, 2.1, 1.7];
const FEE_RATE = 0.15;
const PAST_OUTCOMES = [
  'sold',
  'attended',
  'sold',
  'sold',
  'given',
  'sold',
  'attended',
  'sold',
  'attended',
  'sold',
  'unused',
];
const UPCOMING_OUTCOMES = [
  'planned',
  'sold',
  'listed',
  'held',
  'given',
  'listed',
  'sold',
  'held',
  'listed',
];
/** Only this many upcoming events have a record, as in a season that is under way. */
const UPCOMING_RECORD_COUNT = 14;

function pickCyclic<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

function applyOutcome(
  outcome: string,
  event: EventWithTickets,
  index: number,
  baseCents: number,
  now: Date,
): Ticket[] {
  const priceCents = Math.round((baseCents * pickCyclic(PRICE_FACTORS, index)) / 500) * 500;
  const platform = pickCyclic(PLATFORMS, index);
  const start = getEventStart(event);
  const sale = {
    soldPriceCents: priceCents,
    feesCents: Math.round(priceCents * FEE_RATE),
    platform,
    saleDate: formatIsoDate(min([addDays(start, -4), addDays(now, -2)])),
    isPayoutReceived: differenceInCalendarDays(now, start) > 7,
  };
  const updaters: Record<string, (ticket: Ticket) => Ticket> = {
    sold: (ticket) => markSold(ticket, sale),
    listed: (ticket) => markListed(ticket, priceCents, platform),
    given: (ticket) => ({ ...markGiven(ticket), recipientName: 'Family' }),
    planned: markAttendancePlanned,
    attended: markAttended,
    unused: markUnused,
  };
  const updateTicket = updaters[outcome];
  return updateTicket ? event.tickets.map(updateTicket) : [];
}

/** Returns a plausible mix of records for the package events, priced around `baseCents`. */
export function buildSampleTickets(
  events: readonly EventWithTickets[],
  baseCents: number,
  now: Date,
): Ticket[] {
  const packageEvents = events.filter((event) => event.purchaseType === 'package');
  // The latest past event stays without a record, so that the To do card has an item.
  const pastEvents = packageEvents.filter((event) => !isEventUpcoming(event, now)).slice(0, -1);
  const upcomingEvents = packageEvents
    .filter((event) => isEventUpcoming(event, now))
    .slice(0, UPCOMING_RECORD_COUNT);
  return [
    ...pastEvents.flatMap((event, index) =>
      applyOutcome(pickCyclic(PAST_OUTCOMES, index), event, index, baseCents, now),
    ),
    ...upcomingEvents.flatMap((event, index) =>
      applyOutcome(pickCyclic(UPCOMING_OUTCOMES, index), event, index, baseCents, now),
    ),
  ];
}
