import type { ReactElement } from 'react';

import { showErrorToast } from '@/components/error-toast';
import { Banner } from '@/components/ui/banner';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { openSheet } from '@/components/ui/overlay-store';
import { ToggleRow } from '@/components/ui/toggle';
import { formatCount } from '@/domain/labels';
import type { Profile } from '@/domain/models';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useSaveChanges } from '@/hooks/use-save-changes';
import { useAppState, useAppStore, usePlatformAdapters } from '@/store/app-context';
import { requestPushPermission } from '@/store/reminders/push-permission';

import { ReminderHoursSheet } from './reminder-hours-sheet';

function getPushSubtitle(isDenied: boolean, isOn: boolean): string {
  if (isDenied) return 'Off in system settings';
  return isOn ? 'On for this phone' : 'Off for this phone';
}

export function ReminderSettings({ profile }: { profile: Profile }): ReactElement {
  const store = useAppStore();
  const { pushGateway, systemSettings } = usePlatformAdapters();
  const saveChanges = useSaveChanges();
  const permission = useAppState((state) => state.pushPermission);
  const isPushEnabled = useAppState((state) => state.preferences.isPushEnabled);
  const hasLargeText = useHasLargeText();
  const hoursText = formatCount(profile.reminderHours, 'hour');
  const isDenied = permission === 'denied';
  const isPushOn = isPushEnabled && !isDenied && permission !== 'undetermined';

  const enablePush = useAsyncAction(async () => {
    if (permission === 'undetermined') await requestPushPermission(store, pushGateway);
    await store.actions.updatePreferences({ isPushEnabled: true });
    if (isDenied) await systemSettings.openAppSettings();
  });

  function togglePush(isOn: boolean): void {
    if (isOn) void enablePush.run();
    else store.actions.updatePreferences({ isPushEnabled: false }).catch(showErrorToast);
  }

  function saveProfile(changes: Partial<Profile>, message?: string): void {
    void saveChanges({ profile: { before: profile, after: { ...profile, ...changes } } }, message);
  }

  async function editReminderHours(): Promise<void> {
    const reminderHours = await openSheet<number>((close) => (
      <ReminderHoursSheet initialHours={profile.reminderHours} onSubmit={close} />
    ));
    if (reminderHours === undefined || reminderHours === profile.reminderHours) return;
    saveProfile({ reminderHours }, `Reminders come ${formatCount(reminderHours, 'hour')} ahead`);
  }

  return (
    <>
      {(isDenied || permission === 'undetermined') && (
        <Banner
          tone="warning"
          icon="notifications-off"
          title="Notifications are off"
          message="Reminders stay listed here."
          action={{ label: isDenied ? 'Open Settings' : 'Turn on', onPress: enablePush.run }}
        />
      )}
      <RowGroup>
        <ToggleRow
          icon="notifications"
          title="Push notifications"
          subtitle={getPushSubtitle(isDenied, isPushOn)}
          isOn={isPushOn}
          onChange={togglePush}
        />
        <ListRow
          icon="alarm"
          title="Before each game"
          {...(hasLargeText ? { subtitle: hoursText } : { value: hoursText })}
          onPress={editReminderHours}
        />
        <ToggleRow
          icon="pricetag"
          title="Action reminders"
          subtitle="Unsold and unpriced tickets"
          isOn={profile.actionRemindersOn}
          onChange={(actionRemindersOn) => saveProfile({ actionRemindersOn })}
        />
      </RowGroup>
    </>
  );
}
