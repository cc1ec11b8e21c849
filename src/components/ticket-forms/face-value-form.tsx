import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { getAmountError } from '@/domain/draft-fields';
import { formatCount } from '@/domain/labels';
import {
  buildSeatPriceChanges,
  getPriceText,
  type SeatPriceDraft,
} from '@/domain/tickets/seat-price-draft';
import { filterBySeats, getSeatSelectionError, listSeats } from '@/domain/tickets/seat-selection';
import { useFormDraft } from '@/hooks/use-form-draft';
import { useFormSubmit } from '@/hooks/use-form-submit';

import { NoSeatsSheet } from './no-seats-sheet';
import { type EventFormProps, openEventForm } from './open-event-form';
import { SeatPriceFields } from './seat-price-fields';
import { useSaveTickets } from './use-save-tickets';

function FaceValueForm({ events, onClose }: EventFormProps): ReactElement {
  const { saveTickets } = useSaveTickets();
  const selectableTickets = events.flatMap((event) => event.tickets);
  const options = { selectableTickets, skipMessage: '' };
  const { draft, updateDraft, confirmDismiss } = useFormDraft<SeatPriceDraft>(() => ({
    seats: listSeats(selectableTickets),
    basis: 'perSeat',
    typedPriceText: null,
  }));
  const tickets = filterBySeats(selectableTickets, draft.seats);
  const priceText = getPriceText(draft, tickets, 'faceValueCents');
  const { bindField, submitForm } = useFormSubmit({
    seats: getSeatSelectionError(draft.seats),
    price: getAmountError(priceText, 'Enter the face value.'),
  });
  if (selectableTickets.length === 0) {
    return <NoSeatsSheet title="No seats to price" options={options} onClose={onClose} />;
  }

  const saveFaceValue = async (): Promise<void> => {
    const changes = buildSeatPriceChanges(
      tickets,
      priceText,
      draft.basis,
      (ticket, faceValueCents) => ({ ...ticket, faceValueCents }),
    );
    const message = `Face value set on ${formatCount(tickets.length, 'ticket')}.`;
    if (await saveTickets({ tickets: changes }, message)) onClose(true);
  };

  return (
    <Sheet
      title={events.length === 1 ? 'Set face value' : `Price ${formatCount(events.length, 'game')}`}
      confirmDismiss={confirmDismiss}
      footer={<Button label="Save face value" onPress={() => submitForm(saveFaceValue)} />}
    >
      <SeatPriceFields
        label="Face value"
        eventCount={events.length}
        onChange={updateDraft}
        {...{ options, draft, priceText, bindField }}
      />
    </Sheet>
  );
}

/** Sets one face value on seats of `eventIds`. Resolves to whether it saved. */
export function openFaceValueForm(eventIds: string[]): Promise<boolean> {
  return openEventForm(eventIds, (formProps) => <FaceValueForm {...formProps} />);
}
