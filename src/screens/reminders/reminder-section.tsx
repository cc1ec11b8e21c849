import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { REMINDER_ICONS } from '@/components/reminder-icons';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { formatMonthDay } from '@/domain/date-format';
import { getEventStart } from '@/domain/event-time';
import { getReminderKey, type Reminder } from '@/domain/reminders/reminder-model';
import { formatFireTime, formatReminderTitle } from '@/domain/reminders/reminder-text';
import { useAppState } from '@/store/app-context';

/** Short, so that the next section is within reach and few rows are ever formatted. */
const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_INCREMENT = 20;

interface ReminderSectionProps {
  title: string;
  reminders: readonly Reminder[];
  now: Date;
}

/** The firing time of an `unpriced` reminder does not tell apart two games against one opponent. */
function formatSubtitle(reminder: Reminder, now: Date): string {
  const fireTime = formatFireTime(reminder, now);
  if (reminder.kind !== 'unpriced') return fireTime;
  return `${fireTime} · ${formatMonthDay(getEventStart(reminder.event))} game`;
}

export function ReminderSection({ title, reminders, now }: ReminderSectionProps): ReactElement {
  const navigation = useNavigation();
  const teamsById = useAppState((state) => state.data.teamsById);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const nextRowCount = Math.min(reminders.length - rowCount, ROW_COUNT_INCREMENT);

  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {reminders.slice(0, rowCount).map((reminder) => (
          <ListRow
            key={getReminderKey(reminder)}
            {...REMINDER_ICONS[reminder.kind]}
            title={formatReminderTitle(reminder, teamsById)}
            subtitle={formatSubtitle(reminder, now)}
            onPress={() => navigation.navigate('EventDetail', { eventId: reminder.event.id })}
          />
        ))}
        {nextRowCount > 0 && (
          <Button
            variant="link"
            label={`Show ${nextRowCount} more`}
            accessibilityLabel={`Show ${nextRowCount} more under ${title}`}
            isCompact
            onPress={() => setRowCount(rowCount + nextRowCount)}
          />
        )}
      </RowGroup>
    </>
  );
}
