import { isAxiosError } from 'axios';

import { planReminders } from '@/domain/reminders/plan-reminders';
import { listPendingReminders, replacePendingReminders } from '@/domain/reminders/reminder-lists';
import { toStoredReminder } from '@/domain/reminders/reminder-model';
import { isPermanentError } from '@/lib/api/api-error';
import { fetchReminders, uploadReminders } from '@/lib/api/reminders';
import type { DeviceEvents } from '@/lib/platform/platform-adapters';

import type { AppState, AppStore } from '../app-state';
import { createDebouncedTask } from './debounced-task';

const UPLOAD_DELAY_MS = 1000;

function isSynced({ dataStatus, isOnline, pendingMutationCount }: AppState): boolean {
  return dataStatus === 'ready' && isOnline && pendingMutationCount === 0;
}

/**
 * Keeps the server's pending reminders equal to the plan, and `storedReminders` equal to the
 * server's rows. Runs for one session; returns the function that stops it.
 */
export function startReminderUploader(
  { state, actions, apiClient }: AppStore,
  deviceEvents: DeviceEvents,
  reportError: (error: unknown) => void = console.error,
): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  let isDownloadRequired = true;

  async function downloadReminders(): Promise<void> {
    // The cache may be stale, and its plan must not replace that of a device with current data.
    await actions.syncNow();
    state.setState({ storedReminders: await fetchReminders(apiClient, signal) });
    isDownloadRequired = false;
  }

  async function uploadChangedPlan(): Promise<void> {
    const { data, storedReminders } = state.getState();
    const nowMs = Date.now();
    const pendingReminders = listPendingReminders(planReminders(data), storedReminders, nowMs).map(
      toStoredReminder,
    );
    const nextReminders = replacePendingReminders(storedReminders, pendingReminders, nowMs);
    if (nextReminders === null) return;
    await uploadReminders(apiClient, pendingReminders, signal);
    state.setState({ storedReminders: nextReminders });
  }

  async function syncReminders(): Promise<void> {
    if (isDownloadRequired && isSynced(state.getState())) await downloadReminders();
    if (!isDownloadRequired && isSynced(state.getState())) await uploadChangedPlan();
  }

  function handleError(error: unknown): void {
    // A transient failure is retried on the next edit, reconnection or return to the foreground.
    isDownloadRequired = true;
    if (signal.aborted) return;
    if (!isAxiosError(error) || isPermanentError(error)) reportError(error);
  }

  const task = createDebouncedTask(syncReminders, UPLOAD_DELAY_MS, handleError);
  const unsubscribeFromState = state.subscribe((current, previous) => {
    if (isSynced(current) && (current.data !== previous.data || !isSynced(previous))) {
      task.runSoon();
    }
  });
  const unsubscribeFromForeground = deviceEvents.subscribeToForeground((isForeground) => {
    if (!isForeground) return;
    isDownloadRequired = true;
    task.runSoon();
  });
  task.runSoon();

  return () => {
    unsubscribeFromState();
    unsubscribeFromForeground();
    task.cancel();
    controller.abort();
  };
}
