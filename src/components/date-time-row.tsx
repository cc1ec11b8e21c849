import type { ReactElement } from 'react';

import type { DateTimePickerProps } from '@/lib/platform/platform-adapters';
import { usePlatformAdapters } from '@/store/app-context';

import { ListRow } from './ui/list-row';

/** A row of a `RowGroup` that edits a date or a time with the platform's picker. */
export function DateTimeRow(pickerProps: DateTimePickerProps): ReactElement {
  const { DateTimePicker } = usePlatformAdapters();
  return <ListRow title={pickerProps.label} trailing={<DateTimePicker {...pickerProps} />} />;
}
