import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { mapToChanges } from '@/domain/change-set';
import { readOptionalText } from '@/domain/draft-fields';
import { markGiven } from '@/domain/ticket-status';
import { describeOutcome } from '@/domain/tickets/outcome-text';
import { listGiftRecipients } from '@/domain/tickets/recipients';
import { createReimbursementPreset } from '@/domain/tickets/sale-draft';
import {
  filterBySeats,
  getDefaultSeats,
  getSeatOptions,
  getSeatSelectionError,
} from '@/domain/tickets/seat-selection';
import { useFormDraft } from '@/hooks/use-form-draft';
import { useFormSubmit } from '@/hooks/use-form-submit';

import { NoSeatsSheet } from './no-seats-sheet';
import { type EventFormProps, openEventForm } from './open-event-form';
import { RecipientField } from './recipient-field';
import { openSaleForm } from './sale-form';
import { SeatPicker } from './seat-picker';
import { useSaveTickets } from './use-save-tickets';

const MAX_SUGGESTION_COUNT = 8;

function GiftForm({ events: [event], seasonData, onClose }: EventFormProps): ReactElement {
  const { saveTickets } = useSaveTickets();
  const options = getSeatOptions([event]);
  const { draft, updateDraft, confirmDismiss } = useFormDraft(() => ({
    seats: getDefaultSeats(options.selectableTickets),
    recipientName: '',
  }));
  const { bindField, submitForm } = useFormSubmit({ seats: getSeatSelectionError(draft.seats) });
  if (options.selectableTickets.length === 0) {
    return <NoSeatsSheet title="No seats to give" options={options} onClose={onClose} />;
  }

  const tickets = filterBySeats(event.tickets, draft.seats);
  const recipients = listGiftRecipients(seasonData).slice(0, MAX_SUGGESTION_COUNT);
  const saveGift = async (): Promise<void> => {
    const name = readOptionalText(draft.recipientName);
    const changes = mapToChanges(tickets, (ticket) => ({
      ...markGiven(ticket),
      recipientName: name ?? ticket.recipientName,
    }));
    const outcome = name === null ? 'given away' : `given to ${name}`;
    const message = describeOutcome(tickets, outcome, options.skipMessage);
    if (await saveTickets({ tickets: changes }, message)) onClose(true);
  };
  const recordReimbursement = async (): Promise<void> => {
    const preset = createReimbursementPreset(seasonData, tickets, draft.recipientName);
    if (await openSaleForm(event.id, preset)) onClose(true);
  };

  return (
    <Sheet
      title="Give away"
      confirmDismiss={confirmDismiss}
      footer={<Button label="Save gift" onPress={() => submitForm(saveGift)} />}
    >
      <SeatPicker
        options={options}
        selectedSeats={draft.seats}
        onChange={(seats) => updateDraft({ seats })}
        error={bindField('seats').error}
      />
      <RecipientField
        label="Given to"
        placeholder="Name (optional)"
        value={draft.recipientName}
        onChangeText={(recipientName) => updateDraft({ recipientName })}
        autoFocus
      />
      {recipients.length > 0 && (
        <ChipGroup isScrollable>
          {recipients.map((recipientName) => (
            <Chip
              key={recipientName}
              role="radio"
              label={recipientName}
              isSelected={recipientName === draft.recipientName}
              onPress={() => updateDraft({ recipientName })}
            />
          ))}
        </ChipGroup>
      )}
      <RowGroup>
        <ListRow
          icon="swap-horizontal"
          title="They’re paying me back"
          subtitle="Record a private sale at your cost"
          onPress={() => submitForm(recordReimbursement)}
        />
      </RowGroup>
    </Sheet>
  );
}

/** Gives away seats of `eventId`. Resolves to whether it saved. */
export function openGiftForm(eventId: string): Promise<boolean> {
  return openEventForm([eventId], (formProps) => <GiftForm {...formProps} />);
}
