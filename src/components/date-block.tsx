import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './ui/app-text';

interface DateBlockProps {
  date: Date;
  /** Shows the month instead of the weekday, in a list that has no month headings. */
  showsMonth?: boolean;
}

/** The day of the month under its weekday, at the start of a row. */
export function DateBlock({ date, showsMonth = false }: DateBlockProps): ReactElement {
  return (
    <View className="min-w-9 items-center">
      <AppText variant="overline" color="muted">
        {format(date, showsMonth ? 'MMM' : 'EEE')}
      </AppText>
      <AppText variant="figureSmall">{date.getDate()}</AppText>
    </View>
  );
}
