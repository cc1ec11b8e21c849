import type { ReactElement } from 'react';

import { openSaleForm } from '@/components/ticket-forms/sale-form';
import { Button } from '@/components/ui/button';
import { showToast } from '@/components/ui/overlay-store';
import type { EventWithTickets } from '@/domain/models';
import { getEventAttendanceError } from '@/domain/tickets/attendance';
import { MARK_ATTENDED } from '@/domain/tickets/bulk-actions';
import { getHeldOrListedSeats } from '@/domain/tickets/seat-selection';
import { useBulkAction } from '@/hooks/use-bulk-action';

export function BulkActionButtons({ event }: { event: EventWithTickets }): ReactElement {
  const runBulkAction = useBulkAction(event.tickets);

  const markAllAttended = (): void => {
    const message = getEventAttendanceError(event, new Date());
    if (message === null) runBulkAction(MARK_ATTENDED);
    else showToast({ message, isError: true });
  };

  return (
    <>
      <Button
        label="Mark all attended"
        variant="secondary"
        onPress={markAllAttended}
        className="shrink grow px-2"
      />
      <Button
        label="Mark all sold"
        onPress={() => openSaleForm(event.id, { seats: getHeldOrListedSeats(event.tickets) })}
        className="shrink grow px-2"
      />
    </>
  );
}
