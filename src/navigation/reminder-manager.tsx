import { type NavigationContainerRefWithCurrent, StackActions } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { usePushPermissionPrompt } from '@/hooks/use-push-permission-prompt';
import { useReminderServices } from '@/hooks/use-reminder-services';
import { useAppStore, usePlatformAdapters } from '@/store/app-context';

import type { RootStackParamList } from './routes';

type NavigationRef = NavigationContainerRefWithCurrent<RootStackParamList>;

/** Routes on which the permission prompt interrupts no form. */
const PROMPT_ROUTE_NAMES = ['Seasons', 'SeasonHome', 'Reminders'];

/** Returns undefined until the navigator is mounted. */
function useCurrentRouteName(navigationRef: NavigationRef): string | undefined {
  return useSyncExternalStore(
    useCallback((listener) => navigationRef.addListener('state', listener), [navigationRef]),
    () => (navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined),
  );
}

/** Subscribes only once `isNavigationReady`, because the launching tap is reported at once. */
function useNotificationTaps(navigationRef: NavigationRef, isNavigationReady: boolean): void {
  const { state } = useAppStore();
  const { pushGateway } = usePlatformAdapters();

  const openReminder = useEffectEvent((eventId: string | null) => {
    if (state.getState().sessionStatus !== 'signedIn') return;
    if (eventId === null)
      return navigationRef.navigate('PendingActions', { firstKind: 'faceValue' });
    const { name, params = {} } = navigationRef.getCurrentRoute() ?? {};
    if (name === 'EventDetail' && 'eventId' in params && params.eventId === eventId) return;
    // `navigate` would replace another event that is open, and with it the way back.
    navigationRef.dispatch(StackActions.push('EventDetail', { eventId }));
  });

  useEffect(() => {
    if (isNavigationReady) return pushGateway.subscribeToTaps((eventId) => openReminder(eventId));
  }, [isNavigationReady, pushGateway]);
}

/** Hosts the reminder hooks in a leaf, so that their updates do not re-render the navigator. */
export function ReminderManager({ navigationRef }: { navigationRef: NavigationRef }): null {
  const routeName = useCurrentRouteName(navigationRef);
  useReminderServices();
  useNotificationTaps(navigationRef, routeName !== undefined);
  usePushPermissionPrompt(routeName !== undefined && PROMPT_ROUTE_NAMES.includes(routeName));
  return null;
}
