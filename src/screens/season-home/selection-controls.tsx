import type { ReactElement } from 'react';

import { ScreenHeader } from '@/components/screen-header';
import { openFaceValueForm } from '@/components/ticket-forms/face-value-form';
import { openListingForm } from '@/components/ticket-forms/listing-form';
import { Button } from '@/components/ui/button';
import { showToast } from '@/components/ui/overlay-store';
import { formatCount } from '@/domain/labels';
import type { EventWithTickets } from '@/domain/models';
import { isEventPurchased } from '@/domain/ticket-costs';
import { isPayoutPending } from '@/domain/ticket-status';
import { applyBulkAction, MARK_PAYOUT_RECEIVED } from '@/domain/tickets/bulk-actions';
import { useSaveChanges } from '@/hooks/use-save-changes';

import type { EventSelection } from './use-event-selection';

interface SelectionHeaderProps {
  selection: EventSelection;
  visibleEvents: readonly EventWithTickets[];
}

export function SelectionHeader({ selection, visibleEvents }: SelectionHeaderProps): ReactElement {
  const { selectedEvents, isSelected, selectEvents, stop } = selection;
  // Listing an event that was not purchased would turn it into a separate purchase.
  const purchasedEvents = visibleEvents.filter(isEventPurchased);
  const areAllSelected =
    selectedEvents.length > 0 && purchasedEvents.every(({ id }) => isSelected(id));
  return (
    <ScreenHeader
      title={selectedEvents.length === 0 ? 'Select games' : `${selectedEvents.length} selected`}
      isClosable
      onBack={stop}
      actions={
        <Button
          label={areAllSelected ? 'None' : 'All'}
          accessibilityLabel={areAllSelected ? 'Select none' : 'Select all'}
          variant="link"
          className="min-w-11"
          onPress={() =>
            selectEvents(areAllSelected ? [] : [...selectedEvents, ...purchasedEvents])
          }
        />
      }
    />
  );
}

export function SelectionActions({ selection }: { selection: EventSelection }): ReactElement {
  const saveChanges = useSaveChanges();
  const { selectedEvents } = selection;
  const eventIds = selectedEvents.map((event) => event.id);

  async function markPayoutsReceived(): Promise<boolean> {
    const unpaidTickets = selectedEvents.flatMap((event) => event.tickets.filter(isPayoutPending));
    const { changes } = applyBulkAction(unpaidTickets, MARK_PAYOUT_RECEIVED);
    if (changes.length === 0) {
      showToast({ message: 'No payout is waiting for these games.', isError: true });
      return false;
    }
    const skippedCount = selectedEvents.filter(
      (event) => !event.tickets.some(isPayoutPending),
    ).length;
    const skippedText =
      skippedCount > 0 ? ` Skipped ${formatCount(skippedCount, 'game')} with no payout due.` : '';
    return saveChanges(
      { tickets: changes },
      `${formatCount(changes.length, 'ticket')} marked paid.${skippedText}`,
    );
  }

  const actions = [
    { label: 'Face value', run: () => openFaceValueForm(eventIds) },
    { label: 'List', run: () => openListingForm(eventIds) },
    { label: 'Mark paid', run: markPayoutsReceived },
  ];

  return (
    <>
      {actions.map(({ label, run }) => (
        <Button
          key={label}
          label={label}
          variant="secondary"
          isDisabled={eventIds.length === 0}
          className="flex-1 px-1"
          onPress={async () => {
            if (await run()) selection.stop();
          }}
        />
      ))}
    </>
  );
}
