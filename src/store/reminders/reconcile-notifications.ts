import { millisecondsInHour } from 'date-fns/constants';

import type { Team } from '@/domain/models';
import { planReminders } from '@/domain/reminders/plan-reminders';
import { groupByNotification, listPendingReminders } from '@/domain/reminders/reminder-lists';
import { getReminderKey, type Reminder } from '@/domain/reminders/reminder-model';
import {
  formatReminderBody,
  formatReminderTitle,
  formatUnpricedSummary,
} from '@/domain/reminders/reminder-text';
import type { PushGateway, PushReminder } from '@/lib/platform/push-gateway';

import type { AppState } from '../app-state';

/** iOS keeps 64 pending notifications and drops the rest. */
const MAX_NOTIFICATION_COUNT = 60;
/** iOS truncates a trigger to whole seconds, and throws unless the result is in the future. */
const MIN_LEAD_MS = 2000;
/** Android may defer an inexact alarm by this long, during which it must not be cancelled. */
const MAX_DELIVERY_DELAY_MS = millisecondsInHour;

/** The id includes the text, so comparing ids also detects a notification whose text is outdated. */
function toPushReminder(reminders: Reminder[], teamsById: Record<string, Team>): PushReminder {
  const [reminder] = reminders;
  if (!reminder) throw new Error('reminders must not be empty');
  const isSummary = reminders.length > 1;
  const { title, body } = isSummary
    ? formatUnpricedSummary(reminders)
    : { title: formatReminderTitle(reminder, teamsById), body: formatReminderBody(reminder) };
  return {
    id: `${getReminderKey(reminder)}/${title}/${body}`,
    eventId: isSummary ? null : reminder.event.id,
    fireAt: new Date(reminder.fireAtMs),
    title,
    body,
  };
}

function listExpectedNotifications(
  { sessionStatus, pushPermission, preferences, data, storedReminders }: AppState,
  scheduledIds: ReadonlySet<string>,
  nowMs: number,
): PushReminder[] {
  if (sessionStatus !== 'signedIn' || pushPermission !== 'granted' || !preferences.isPushEnabled) {
    return [];
  }
  const earliestMs = nowMs - MAX_DELIVERY_DELAY_MS;
  const pendingReminders = listPendingReminders(planReminders(data), storedReminders, earliestMs);
  const notifications: PushReminder[] = [];
  for (const reminders of groupByNotification(pendingReminders)) {
    const notification = toPushReminder(reminders, data.teamsById);
    const isSchedulable = notification.fireAt.getTime() >= nowMs + MIN_LEAD_MS;
    if (isSchedulable || scheduledIds.has(notification.id)) notifications.push(notification);
    if (notifications.length === MAX_NOTIFICATION_COUNT) break;
  }
  return notifications;
}

/** Makes the gateway hold the nearest reminders, calling it only for the differences. */
export async function reconcileNotifications(
  pushGateway: PushGateway,
  getState: () => AppState,
): Promise<void> {
  const scheduledIds = new Set(await pushGateway.listScheduledIds());
  const notifications = listExpectedNotifications(getState(), scheduledIds, Date.now());
  const expectedIds = new Set(notifications.map(({ id }) => id));

  // Cancelling first keeps the pending count within the limit throughout.
  for (const id of scheduledIds) {
    if (!expectedIds.has(id)) await pushGateway.cancel(id);
  }
  for (const notification of notifications) {
    if (getState().sessionStatus !== 'signedIn') return;
    if (!scheduledIds.has(notification.id)) await pushGateway.schedule(notification);
  }
}
