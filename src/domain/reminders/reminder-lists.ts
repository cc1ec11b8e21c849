import { millisecondsInDay } from 'date-fns/constants';

import { groupBy } from '../collections';
import type { AccountData } from '../models';
import { planReminders } from './plan-reminders';
import { getReminderKey, type Reminder, type StoredReminder } from './reminder-model';

const RECENT_PERIOD_MS = 30 * millisecondsInDay;

function isStoredReminderDue({ fireAt }: StoredReminder, nowMs: number): boolean {
  return Date.parse(fireAt) <= nowMs;
}

/**
 * Returns the reminders of `plan` that have yet to fire. Editing a sale plans its `unpriced`
 * reminder anew, so one that `storedReminders` shows as fired for the same ticket is left out.
 */
export function listPendingReminders(
  plan: readonly Reminder[],
  storedReminders: readonly StoredReminder[],
  nowMs: number,
): Reminder[] {
  const remindedTicketIds = new Set(
    storedReminders
      .filter((stored) => stored.ticketId !== null && isStoredReminderDue(stored, nowMs))
      .map(({ ticketId }) => ticketId),
  );
  return plan.filter(
    ({ fireAtMs, ticketId }) => fireAtMs > nowMs && !remindedTicketIds.has(ticketId),
  );
}

/** Returns the reminders of each notification. `unpriced` ones that fire together share one. */
export function groupByNotification(reminders: readonly Reminder[]): Reminder[][] {
  const groups = groupBy(reminders, (reminder) =>
    reminder.kind === 'unpriced' ? String(reminder.fireAtMs) : getReminderKey(reminder),
  );
  return [...groups.values()];
}

/** Joins each of `storedReminders` to its event. One whose event was deleted is left out. */
function resolveStoredReminders(
  data: AccountData,
  storedReminders: readonly StoredReminder[],
): Reminder[] {
  const contextsByEventId = new Map(
    data.seasons.flatMap((seasonData) =>
      seasonData.events.map((event) => [event.id, { event, seasonData }] as const),
    ),
  );
  return storedReminders.flatMap(({ eventId, ticketId, kind, fireAt }) => {
    const context = contextsByEventId.get(eventId);
    if (!context) return [];
    return { ...context, kind, ticketId, fireAtMs: Date.parse(fireAt), ticketCount: 0 };
  });
}

/**
 * Returns the reminders of the last 30 days, newest first, one for each event and kind: those that
 * the server recorded, and those whose time had already passed when they were planned.
 */
export function listRecentReminders(
  data: AccountData,
  storedReminders: readonly StoredReminder[],
  nowMs: number,
): Reminder[] {
  const isRecent = ({ fireAtMs }: Reminder): boolean =>
    fireAtMs <= nowMs && fireAtMs > nowMs - RECENT_PERIOD_MS;
  const firedReminders = resolveStoredReminders(data, storedReminders)
    .filter(isRecent)
    .sort((left, right) => left.fireAtMs - right.fireAtMs);

  const remindersByKey = new Map<string, Reminder>();
  for (const reminder of [...planReminders(data).filter(isRecent), ...firedReminders]) {
    const key = `${reminder.event.id}/${reminder.kind}`;
    // The server stores no count, so it comes from the plan while the reminder still applies.
    const { ticketCount } = remindersByKey.get(key) ?? reminder;
    remindersByKey.set(key, { ...reminder, ticketCount });
  }
  return [...remindersByKey.values()].sort((left, right) => right.fireAtMs - left.fireAtMs);
}

/** Returns `storedReminders` with its pending part replaced, or null when that part is unchanged. */
export function replacePendingReminders(
  storedReminders: readonly StoredReminder[],
  pendingReminders: readonly StoredReminder[],
  nowMs: number,
): StoredReminder[] | null {
  const getKey = ({ eventId, ticketId, kind, fireAt }: StoredReminder): string =>
    `${eventId}/${ticketId}/${kind}/${Date.parse(fireAt)}`;
  const storedKeys = new Set(
    storedReminders.filter((stored) => !isStoredReminderDue(stored, nowMs)).map(getKey),
  );
  const isUnchanged =
    storedKeys.size === pendingReminders.length &&
    pendingReminders.every((reminder) => storedKeys.has(getKey(reminder)));
  if (isUnchanged) return null;
  const dueReminders = storedReminders.filter((stored) => isStoredReminderDue(stored, nowMs));
  return [...dueReminders, ...pendingReminders];
}
