import type { ReactElement } from 'react';

import { SaleDetailRows } from '@/components/ticket-forms/sale-detail-rows';
import { RowGroup } from '@/components/ui/card';
import { showToast } from '@/components/ui/overlay-store';
import { ToggleRow } from '@/components/ui/toggle';
import { hasEventStarted, isEventUpcoming } from '@/domain/event-time';
import type { EventRecord } from '@/domain/models';
import { getAttendanceError } from '@/domain/tickets/attendance';
import { setDraftAttended } from '@/domain/tickets/ticket-draft-transitions';
import { useNow } from '@/hooks/use-now';

import type { TicketDraftProps } from './use-ticket-draft';

interface DetailRowsProps extends TicketDraftProps {
  event: EventRecord;
  /** The value that would be saved, which `draft.status` can rule out. */
  isAttended: boolean;
}

export function DetailRows({ event, draft, isAttended, onChange }: DetailRowsProps): ReactElement {
  const now = useNow();
  const canPlanAttendance =
    draft.status === 'held' &&
    !isAttended &&
    (isEventUpcoming(event, now) || draft.isAttendancePlanned);

  const toggleAttended = (isOn: boolean): void => {
    const message = isOn ? getAttendanceError(event, draft.status, new Date()) : null;
    if (message === null) onChange(setDraftAttended(draft, isOn));
    else showToast({ message, isError: true });
  };

  return (
    <RowGroup>
      {draft.status === 'sold' && (
        <SaleDetailRows
          saleDate={draft.saleDate}
          isPayoutReceived={draft.isPayoutReceived}
          onChange={onChange}
        />
      )}
      {canPlanAttendance && (
        <ToggleRow
          title="Going"
          subtitle="Keeps this seat out of Unsold"
          isOn={draft.isAttendancePlanned}
          onChange={(isAttendancePlanned) => onChange({ isAttendancePlanned })}
        />
      )}
      <ToggleRow
        title="Attended"
        subtitle={
          hasEventStarted(event, now) ? 'For held or given tickets' : 'Once the game starts'
        }
        isOn={isAttended}
        onChange={toggleAttended}
      />
    </RowGroup>
  );
}
