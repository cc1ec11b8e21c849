import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { confirmDiscard } from '@/components/ui/confirm-sheet';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { parseReminderHours } from '@/domain/reminders/reminder-hours';

const PRESETS = [
  { hours: 3, label: '3 hours' },
  { hours: 24, label: '1 day' },
  { hours: 48, label: '2 days' },
  { hours: 168, label: '1 week' },
];

interface ReminderHoursSheetProps {
  initialHours: number;
  onSubmit: (hours: number) => void;
}

export function ReminderHoursSheet({
  initialHours,
  onSubmit,
}: ReminderHoursSheetProps): ReactElement {
  const [text, setText] = useState(String(initialHours));
  const [error, setError] = useState<string | null>(null);

  function changeText(nextText: string): void {
    setText(nextText);
    setError(null);
  }

  function submitHours(): void {
    const result = parseReminderHours(text);
    if (result.isValid) onSubmit(result.value);
    else setError(result.message);
  }

  return (
    <Sheet
      icon="alarm"
      title="Before each game"
      message="How long before the start should we remind you?"
      confirmDismiss={text === String(initialHours) ? undefined : confirmDiscard}
      footer={<Button label="Save" onPress={submitHours} />}
    >
      <ChipGroup>
        {PRESETS.map(({ hours, label }) => (
          <Chip
            key={hours}
            role="radio"
            label={label}
            isSelected={text === String(hours)}
            onPress={() => onSubmit(hours)}
          />
        ))}
      </ChipGroup>
      <TextField
        label="Hours before a game"
        hint="From 1 to 168."
        error={error}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitHours}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
      />
    </Sheet>
  );
}
