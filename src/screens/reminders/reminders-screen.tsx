import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AccountDataGate } from '@/components/account-data-gate';
import { ScreenContainer, ScreenScrollView } from '@/components/screen-container';
import { TabHeader } from '@/components/screen-header';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { SectionHeader } from '@/components/ui/section-header';
import { planReminders } from '@/domain/reminders/plan-reminders';
import { listPendingReminders, listRecentReminders } from '@/domain/reminders/reminder-lists';
import { useNow } from '@/hooks/use-now';
import { useAppState } from '@/store/app-context';

import { ReminderSection } from './reminder-section';
import { ReminderSettings } from './reminder-settings';

function NoPendingReminders({ hasSeason }: { hasSeason: boolean }): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title="Coming up" />
      <Card className="p-0">
        <EmptyState
          icon="alarm"
          title="Nothing coming up"
          message={
            hasSeason
              ? 'Reminders appear here when you have tickets to an upcoming game.'
              : 'Add a season, and every game gets its reminder.'
          }
        >
          {!hasSeason && (
            <Button
              label="Add Season"
              icon="add"
              onPress={() => navigation.navigate('AddSeason')}
            />
          )}
        </EmptyState>
      </Card>
    </>
  );
}

function RemindersContent(): ReactElement {
  const data = useAppState((state) => state.data);
  const storedReminders = useAppState((state) => state.storedReminders);
  const now = useNow();
  const pending = listPendingReminders(planReminders(data), storedReminders, now.getTime());
  const recent = listRecentReminders(data, storedReminders, now.getTime());

  return (
    <ScreenScrollView>
      {data.profile && <ReminderSettings profile={data.profile} />}
      {pending.length > 0 ? (
        <ReminderSection title="Coming up" reminders={pending} now={now} />
      ) : (
        <NoPendingReminders hasSeason={data.seasons.length > 0} />
      )}
      {recent.length > 0 && <ReminderSection title="Recent" reminders={recent} now={now} />}
    </ScreenScrollView>
  );
}

export function RemindersScreen(): ReactElement {
  return (
    <ScreenContainer header={<TabHeader title="Reminders" />}>
      <AccountDataGate>
        <RemindersContent />
      </AccountDataGate>
    </ScreenContainer>
  );
}
