import type { AxiosInstance } from 'axios';

import type { StoredReminder } from '@/domain/reminders/reminder-model';

import type { components } from './schema';

type ReminderList = components['schemas']['ReminderList'];

export async function fetchReminders(
  client: AxiosInstance,
  signal: AbortSignal,
): Promise<StoredReminder[]> {
  return (await client.get<ReminderList>('/reminders', { signal })).data.reminders;
}

/** Replaces the server's pending reminders. It keeps those that are already due. */
export async function uploadReminders(
  client: AxiosInstance,
  reminders: readonly StoredReminder[],
  signal: AbortSignal,
): Promise<void> {
  await client.put('/reminders', { reminders }, { signal });
}
