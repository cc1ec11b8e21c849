import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { ReactElement } from 'react';

import { formatFullDate, formatTime } from '@/domain/date-format';
import type { DateTimePickerProps } from '@/lib/platform/platform-adapters';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Resembles the compact iOS control: the value's text, under a transparent browser input. */
export function BrowserDateTimePicker({
  mode,
  label,
  value,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <div className="relative -my-1 rounded-[9px] bg-muted/12 px-3 py-2 font-regular text-[15px] text-foreground">
      {mode === 'date' ? formatFullDate(value) : formatTime(value)}
      <input
        type={mode}
        aria-label={label}
        value={format(value, INPUT_FORMATS[mode])}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => {
          const date = mode === 'date' ? target.value : format(value, INPUT_FORMATS.date);
          const time = mode === 'time' ? target.value : format(value, INPUT_FORMATS.time);
          const nextValue = parse(
            `${date} ${time}`,
            `${INPUT_FORMATS.date} ${INPUT_FORMATS.time}`,
            value,
          );
          if (isValid(nextValue)) onChange(nextValue);
        }}
        className="absolute inset-0 size-full cursor-pointer opacity-0"
      />
    </div>
  );
}
