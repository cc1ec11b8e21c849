import type { ReactElement } from 'react';

import { formatCount } from '@/domain/labels';
import { planEventReminders } from '@/domain/reminders/plan-reminders';
import { listPendingReminders } from '@/domain/reminders/reminder-lists';
import type { Reminder } from '@/domain/reminders/reminder-model';
import { formatFireTime } from '@/domain/reminders/reminder-text';
import { useNow } from '@/hooks/use-now';
import { useAppState } from '@/store/app-context';
import { selectEvent, selectSeasonDataOfEvent } from '@/store/selectors';

import { REMINDER_ICONS } from './reminder-icons';
import { RowGroup } from './ui/card';
import { ListRow } from './ui/list-row';
import { SectionHeader } from './ui/section-header';

function formatRowTitle({ kind, ticketCount }: Reminder): string {
  if (kind === 'unsold') return `${formatCount(ticketCount, 'ticket')} unsold`;
  return kind === 'game' ? 'Game reminder' : 'Add a face value';
}

/** A heading and the pending reminders of one event. Renders nothing when there are none. */
export function EventReminderList({ eventId }: { eventId: string }): ReactElement | null {
  const event = useAppState((state) => selectEvent(state, eventId));
  const seasonData = useAppState((state) => selectSeasonDataOfEvent(state, eventId));
  const profile = useAppState((state) => state.data.profile);
  const storedReminders = useAppState((state) => state.storedReminders);
  const now = useNow();
  if (!event || !seasonData || !profile) return null;

  const plan = planEventReminders(event, seasonData, profile);
  const reminders = listPendingReminders(plan, storedReminders, now.getTime());
  if (reminders.length === 0) return null;

  return (
    <>
      <SectionHeader title="Reminders" />
      <RowGroup>
        {reminders.map((reminder) => (
          <ListRow
            key={reminder.kind}
            {...REMINDER_ICONS[reminder.kind]}
            title={formatRowTitle(reminder)}
            subtitle={formatFireTime(reminder, now)}
          />
        ))}
      </RowGroup>
    </>
  );
}
