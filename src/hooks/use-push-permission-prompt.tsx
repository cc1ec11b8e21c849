import { useEffect, useEffectEvent } from 'react';

import { Button } from '@/components/ui/button';
import { openSheet, useOverlayStore } from '@/components/ui/overlay-store';
import { Sheet } from '@/components/ui/sheet';
import { useAppState, useAppStore, usePlatformAdapters } from '@/store/app-context';
import type { AppState } from '@/store/app-state';
import { requestPushPermission } from '@/store/reminders/push-permission';

import { useAsyncAction } from './use-async-action';

function selectIsPromptDue({ pushPermission, preferences, data }: AppState): boolean {
  return (
    pushPermission === 'undetermined' &&
    preferences.isPushEnabled &&
    !preferences.hasDeclinedPushPrompt &&
    data.seasons.length > 0
  );
}

function openExplanationSheet(): Promise<boolean | undefined> {
  return openSheet<boolean>((close) => (
    <Sheet
      icon="notifications"
      title="Never miss a game"
      message="Get a reminder before each game, and while there’s still time to sell."
      footer={
        <>
          <Button label="Turn on reminders" onPress={() => close(true)} />
          <Button label="Not now" variant="plain" onPress={() => close(false)} />
        </>
      }
    />
  ));
}

/** Explains and requests the notification permission, once, at a moment when `canInterrupt`. */
export function usePushPermissionPrompt(canInterrupt: boolean): void {
  const store = useAppStore();
  const { pushGateway } = usePlatformAdapters();
  const isPromptDue = useAppState(selectIsPromptDue);
  const hasOpenSheet = useOverlayStore(({ sheets }) => sheets.length > 0);

  const prompt = useAsyncAction(async () => {
    const isAccepted = await openExplanationSheet();
    // Set before the request too, so that a failed request does not reopen the sheet.
    await store.actions.updatePreferences({ hasDeclinedPushPrompt: true });
    if (isAccepted) await requestPushPermission(store, pushGateway);
  });
  const showPrompt = useEffectEvent(prompt.run);

  useEffect(() => {
    if (canInterrupt && isPromptDue && !hasOpenSheet) void showPrompt();
  }, [canInterrupt, isPromptDue, hasOpenSheet]);
}
