import { addDays } from 'date-fns/addDays';
import { millisecondsInHour } from 'date-fns/constants';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';

import { getEventStart, isEventScheduled, isEventUpcoming } from '../event-time';
import { memoizeByReference } from '../memoize';
import type { AccountData, EventWithTickets, Profile, SeasonData } from '../models';
import { isEventPurchased } from '../ticket-costs';
import { isTicketUnsold } from '../ticket-status';
import type { Reminder } from './reminder-model';

const UNSOLD_LEAD_DAYS = 3;
/** The local hour of a reminder that has no start time to count back from. */
const DEFAULT_FIRE_HOUR = 10;

type ReminderSettings = Pick<Profile, 'reminderHours' | 'actionRemindersOn'>;
type Trigger = Omit<Reminder, 'event' | 'seasonData'>;

/** Memoized, so that planning after an edit reads the tickets of the edited event only. */
const summarizeTickets = memoizeByReference((event: EventWithTickets) => ({
  isPurchased: isEventPurchased(event),
  unsoldCount: event.tickets.filter(isTicketUnsold).length,
  unpricedSales: event.tickets
    .filter(({ status, faceValueCents }) => status === 'sold' && faceValueCents === null)
    .map((ticket) => ({ id: ticket.id, recordedAtMs: Date.parse(ticket.statusDetailsUpdatedAt) }))
    .sort((left, right) => left.recordedAtMs - right.recordedAtMs),
}));

function planGameTrigger(event: EventWithTickets, reminderHours: number): Trigger | null {
  if (event.timeTbd) return null;
  const fireAtMs = getEventStart(event).getTime() - reminderHours * millisecondsInHour;
  return { kind: 'game', fireAtMs, ticketId: null, ticketCount: 0 };
}

function planUnsoldTrigger(event: EventWithTickets): Trigger | null {
  const { unsoldCount } = summarizeTickets(event);
  if (unsoldCount === 0) return null;
  const start = getEventStart(event);
  const fireAtMs = event.timeTbd
    ? setHours(addDays(start, -UNSOLD_LEAD_DAYS), DEFAULT_FIRE_HOUR).getTime()
    : start.getTime() - UNSOLD_LEAD_DAYS * 24 * millisecondsInHour;
  return { kind: 'unsold', fireAtMs, ticketId: null, ticketCount: unsoldCount };
}

function planUnpricedTrigger(event: EventWithTickets): Trigger | null {
  const { unpricedSales } = summarizeTickets(event);
  const [firstSale] = unpricedSales;
  if (!firstSale) return null;
  const sameDay = setHours(startOfDay(firstSale.recordedAtMs), DEFAULT_FIRE_HOUR);
  const fireAt = sameDay.getTime() > firstSale.recordedAtMs ? sameDay : addDays(sameDay, 1);
  return {
    kind: 'unpriced',
    fireAtMs: fireAt.getTime(),
    ticketId: firstSale.id,
    ticketCount: unpricedSales.length,
  };
}

function compareFireTimes(left: Reminder, right: Reminder): number {
  return left.fireAtMs - right.fireAtMs;
}

/** Returns at most one reminder of each kind for `event`, past ones included, in firing order. */
export function planEventReminders(
  event: EventWithTickets,
  seasonData: SeasonData,
  { reminderHours, actionRemindersOn }: ReminderSettings,
): Reminder[] {
  if (!isEventScheduled(event) || !summarizeTickets(event).isPurchased) return [];
  // An event that was played before its season was added never had a reminder before its start.
  const wasUpcoming = isEventUpcoming(event, new Date(seasonData.season.createdAt));
  return [
    wasUpcoming ? planGameTrigger(event, reminderHours) : null,
    wasUpcoming && actionRemindersOn ? planUnsoldTrigger(event) : null,
    actionRemindersOn ? planUnpricedTrigger(event) : null,
  ]
    .filter((trigger) => trigger !== null)
    .map((trigger) => ({ ...trigger, event, seasonData }))
    .sort(compareFireTimes);
}

/** Memoized on both levels, so that an edit plans only its own season again. */
const getSeasonPlanner = memoizeByReference((settings: ReminderSettings) =>
  memoizeByReference((seasonData: SeasonData) =>
    seasonData.events.flatMap((event) => planEventReminders(event, seasonData, settings)),
  ),
);

/** Equal for the events of different seasons that are the same real game. */
function getGameIdentity({ event, seasonData: { season }, fireAtMs }: Reminder): string {
  return event.sourceGameId === null
    ? `${season.teamId}/${fireAtMs}/${event.opponent.toLowerCase()}`
    : `${season.league}/${event.sourceGameId}`;
}

function removeDuplicateGameReminders(reminders: Reminder[]): Reminder[] {
  const seenIdentities = new Set<string>();
  return reminders.filter((reminder) => {
    if (reminder.kind !== 'game') return true;
    const identity = getGameIdentity(reminder);
    if (seenIdentities.has(identity)) return false;
    seenIdentities.add(identity);
    return true;
  });
}

/** Returns every reminder of the account, past ones included, in firing order. */
export const planReminders = memoizeByReference(({ profile, seasons }: AccountData): Reminder[] => {
  if (profile === null) return [];
  const reminders = seasons.flatMap(getSeasonPlanner(profile));
  return removeDuplicateGameReminders(reminders).sort(compareFireTimes);
});
