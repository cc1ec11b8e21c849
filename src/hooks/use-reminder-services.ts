import { useEffect } from 'react';

import { useAppState, useAppStore, usePlatformAdapters } from '@/store/app-context';
import { startNotificationScheduler } from '@/store/reminders/notification-scheduler';
import { savePushToken } from '@/store/reminders/push-permission';
import { startReminderUploader } from '@/store/reminders/reminder-uploader';

/** Runs the background work of reminders for as long as the calling component is mounted. */
export function useReminderServices(): void {
  const store = useAppStore();
  const adapters = usePlatformAdapters();
  const isAccountReady = useAppState((state) => state.dataStatus === 'ready');
  const isPermissionGranted = useAppState((state) => state.pushPermission === 'granted');

  useEffect(() => startNotificationScheduler(store, adapters), [store, adapters]);

  useEffect(
    () => (isAccountReady ? startReminderUploader(store, adapters.deviceEvents) : undefined),
    [store, adapters, isAccountReady],
  );

  useEffect(() => {
    if (isAccountReady && isPermissionGranted) {
      savePushToken(store, adapters.pushGateway).catch(console.error);
    }
  }, [store, adapters, isAccountReady, isPermissionGranted]);
}
