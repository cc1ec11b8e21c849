import { format } from 'date-fns/format';
import type { ReactElement, ReactNode } from 'react';

import { getEventStart } from '@/domain/event-time';
import type { MonthListItem } from '@/domain/seasons/event-list';

import { GroupedRow } from './grouped-row';
import { AppText } from './ui/app-text';

/** A row of a list of events that has one card, under a heading, per month. */
export function MonthListRow({
  event,
  isFirstOfMonth,
  isLastOfMonth,
  children,
}: MonthListItem & { children: ReactNode }): ReactElement {
  return (
    <>
      {isFirstOfMonth && (
        <AppText role="heading" variant="overline" color="muted" className="px-4 pb-2 pt-4">
          {format(getEventStart(event), 'MMMM yyyy')}
        </AppText>
      )}
      <GroupedRow isFirst={isFirstOfMonth} isLast={isLastOfMonth}>
        {children}
      </GroupedRow>
    </>
  );
}
