import { openFaceValueForm } from '@/components/ticket-forms/face-value-form';
import { openPurchaseForm } from '@/components/ticket-forms/purchase-form';
import { mapToChanges } from '@/domain/change-set';
import type { Ticket } from '@/domain/models';
import { markPayoutReceived, type PendingAction } from '@/domain/seasons/pending-actions';
import { markAttended, markHeld, markUnused } from '@/domain/ticket-status';
import { describeOutcome } from '@/domain/tickets/bulk-actions';
import { useSaveChanges } from '@/hooks/use-save-changes';

interface PendingActionCommand {
  label: string;
  isPrimary?: boolean;
  run: () => Promise<boolean>;
}

/** Returns the commands that resolve a pending action. */
export function usePendingActionCommands({
  kind,
  event,
  tickets,
}: PendingAction): PendingActionCommand[] {
  const saveChanges = useSaveChanges();
  const updateTickets = (update: (ticket: Ticket) => Ticket, outcome: string): Promise<boolean> =>
    saveChanges({ tickets: mapToChanges(tickets, update) }, describeOutcome(tickets, outcome));

  switch (kind) {
    case 'attendance':
      return [
        { label: 'Unused', run: () => updateTickets(markUnused, 'marked unused') },
        {
          label: 'Went',
          isPrimary: true,
          run: () => updateTickets(markAttended, 'marked attended'),
        },
      ];
    case 'disruptedSale':
      return [{ label: 'Clear sale', run: () => updateTickets(markHeld, 'no longer sold') }];
    case 'payout':
      return [{ label: 'Paid', run: () => updateTickets(markPayoutReceived, 'marked paid') }];
    case 'faceValue':
      return [{ label: 'Add price', run: () => openFaceValueForm([event.id]) }];
    case 'purchaseCost':
      return [{ label: 'Add cost', run: () => openPurchaseForm(event.id) }];
  }
}
