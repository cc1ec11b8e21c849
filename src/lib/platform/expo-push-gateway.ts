import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushGateway, PushPermission } from './push-gateway';

const CHANNEL_ID = 'reminders';

/**
 * On Android 13 and later, `status` is `denied` even before the first request, and `granted` stays
 * true when the permission is held but the app's notifications are disabled.
 */
function toPushPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

/** Android shows no permission prompt, and no notification, until a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createExpoPushGateway(): PushGateway {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPushPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await createAndroidChannel();
      return toPushPermission(await Notifications.requestPermissionsAsync());
    },
    // Notifications are local. A device token would require registering with a push vendor.
    getToken: async () => null,
    async schedule({ id, eventId, fireAt, title, body }) {
      await createAndroidChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: eventId === null ? { isSummary: true } : { eventId } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    subscribeToTaps(listener) {
      const handleResponse = (response: Notifications.NotificationResponse | null): void => {
        const { eventId, isSummary } = response?.notification.request.content.data ?? {};
        if (typeof eventId !== 'string' && !isSummary) return;
        Notifications.clearLastNotificationResponse();
        listener(typeof eventId === 'string' ? eventId : null);
      };
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
