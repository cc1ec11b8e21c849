import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, Pressable, Text } from 'react-native';

import { formatFullDate, formatTime } from '@/domain/date-format';

import type { DateTimePickerProps } from './platform-adapters';

/** On iOS, the compact system control. On Android, a button that opens the system dialog. */
export function NativeDateTimePicker({
  mode,
  label,
  value,
  onChange,
}: DateTimePickerProps): ReactElement {
  const pickerOptions = {
    mode,
    value,
    onValueChange: (_event: unknown, date: Date) => onChange(date),
  };
  if (Platform.OS === 'ios') {
    return <DateTimePicker {...pickerOptions} display="compact" accessibilityLabel={label} />;
  }

  const valueText = mode === 'date' ? formatFullDate(value) : formatTime(value);
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${valueText}`}
      onPress={() => DateTimePickerAndroid.open(pickerOptions)}
      className="-my-2 min-h-11 justify-center rounded-input bg-muted/12 px-3 active:opacity-60"
    >
      <Text maxFontSizeMultiplier={2} className="font-regular text-[15px] text-foreground">
        {valueText}
      </Text>
    </Pressable>
  );
}
