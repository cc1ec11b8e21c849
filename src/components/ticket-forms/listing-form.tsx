import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import type { Change } from '@/domain/change-set';
import { getAmountError } from '@/domain/draft-fields';
import { formatCount } from '@/domain/labels';
import type { Ticket } from '@/domain/models';
import { markListed } from '@/domain/ticket-status';
import { applyBulkAction, UNLIST } from '@/domain/tickets/bulk-actions';
import { describeOutcome } from '@/domain/tickets/outcome-text';
import { findCommonPlatform } from '@/domain/tickets/platform-fees';
import {
  buildSeatPriceChanges,
  getPriceText,
  type SeatPriceDraft,
} from '@/domain/tickets/seat-price-draft';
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
import { PlatformPicker } from './platform-picker';
import { SeatPriceFields } from './seat-price-fields';
import { useSaveTickets } from './use-save-tickets';

interface ListingDraft extends SeatPriceDraft {
  platform: string | null;
}

function createListingDraft(selectableTickets: Ticket[]): ListingDraft {
  const seats = getDefaultSeats(selectableTickets);
  const platform = findCommonPlatform(filterBySeats(selectableTickets, seats));
  return { seats, basis: 'perSeat', typedPriceText: null, platform };
}

function ListingForm({ events, onClose }: EventFormProps): ReactElement {
  const { saveTickets } = useSaveTickets();
  const options = getSeatOptions(events);
  const { draft, updateDraft, confirmDismiss } = useFormDraft(() =>
    createListingDraft(options.selectableTickets),
  );
  const tickets = filterBySeats(options.selectableTickets, draft.seats);
  const priceText = getPriceText(draft, tickets, 'listPriceCents');
  const { bindField, submitForm } = useFormSubmit({
    seats: getSeatSelectionError(draft.seats),
    price: getAmountError(priceText, 'Enter the list price.'),
  });
  if (options.selectableTickets.length === 0) {
    return <NoSeatsSheet title="No seats to list" options={options} onClose={onClose} />;
  }

  const saveAndClose = async (changes: Change<Ticket>[], message: string): Promise<void> => {
    if (await saveTickets({ tickets: changes }, message)) onClose(true);
  };
  const saveListing = (): Promise<void> =>
    saveAndClose(
      buildSeatPriceChanges(tickets, priceText, draft.basis, (ticket, priceCents) =>
        markListed(ticket, priceCents, draft.platform),
      ),
      describeOutcome(tickets, 'listed', options.skipMessage),
    );
  const unlisting = applyBulkAction(tickets, UNLIST);

  return (
    <Sheet
      title={events.length === 1 ? 'List for sale' : `List ${formatCount(events.length, 'game')}`}
      confirmDismiss={confirmDismiss}
      footer={
        <View className="flex-row gap-2">
          {unlisting.changes.length > 0 && (
            <Button
              label="Unlist"
              variant="secondary"
              onPress={() => saveAndClose(unlisting.changes, unlisting.message)}
              className="flex-1"
            />
          )}
          <Button label="Save listing" onPress={() => submitForm(saveListing)} className="flex-1" />
        </View>
      }
    >
      <SeatPriceFields
        label="List price"
        eventCount={events.length}
        onChange={updateDraft}
        {...{ options, draft, priceText, bindField }}
      />
      <PlatformPicker
        platform={draft.platform}
        onChange={(platform) => updateDraft({ platform })}
      />
    </Sheet>
  );
}

/** Lists seats of `eventIds` at one price. Resolves to whether it saved. */
export function openListingForm(eventIds: string[]): Promise<boolean> {
  return openEventForm(eventIds, (formProps) => <ListingForm {...formProps} />);
}
