import type { PlatformAdapters } from '@/lib/platform/platform-adapters';

import type { AppState, AppStore } from '../app-state';
import { createDebouncedTask } from './debounced-task';
import { reconcileNotifications } from './reconcile-notifications';

/** Lets the screen show an edit before its reminders are planned. */
const SCHEDULE_DELAY_MS = 250;

const INPUT_KEYS: readonly (keyof AppState)[] = [
  'data',
  'dataStatus',
  'preferences',
  'pushPermission',
  'storedReminders',
];

/** Keeps the device's notifications in line with the store. Returns the function that stops it. */
export function startNotificationScheduler(
  { state }: AppStore,
  { pushGateway, deviceEvents }: Pick<PlatformAdapters, 'pushGateway' | 'deviceEvents'>,
  reportError: (error: unknown) => void = console.error,
): () => void {
  async function updateNotifications(): Promise<void> {
    state.setState({ pushPermission: await pushGateway.getPermission() });
    const { sessionStatus, dataStatus } = state.getState();
    // Until the account's data is loaded, an empty plan would cancel valid notifications.
    if (sessionStatus === 'signedOut' || dataStatus === 'ready') {
      await reconcileNotifications(pushGateway, state.getState);
    }
  }

  const task = createDebouncedTask(updateNotifications, SCHEDULE_DELAY_MS, reportError);
  const unsubscribeFromState = state.subscribe((current, previous) => {
    // The run after a sign-out also cancels a notification that was being scheduled during it.
    if (current.sessionStatus !== previous.sessionStatus) task.runNow();
    else if (INPUT_KEYS.some((key) => current[key] !== previous[key])) task.runSoon();
  });
  // Also on entering the background, where a pending timer may never fire.
  const unsubscribeFromForeground = deviceEvents.subscribeToForeground(task.runNow);
  task.runSoon();

  return () => {
    unsubscribeFromState();
    unsubscribeFromForeground();
    task.cancel();
  };
}
