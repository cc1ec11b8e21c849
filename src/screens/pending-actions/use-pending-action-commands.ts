import { openFaceValueForm } from '@/components/ticket-forms/face-value-form';
import { openPurchaseForm } from '@/components/ticket-forms/purchase-form';
import type { PendingAction } from '@/domain/seasons/pending-actions';
import {
  CLEAR_SALE,
  MARK_ATTENDED,
  MARK_PAYOUT_RECEIVED,
  MARK_UNUSED,
} from '@/domain/tickets/bulk-actions';
import { useBulkAction } from '@/hooks/use-bulk-action';

interface PendingActionCommand {
  label: string;
  isPrimary?: boolean;
  run: () => void;
}

/** Returns the commands that resolve a pending action. */
export function usePendingActionCommands({
  kind,
  event,
  tickets,
}: PendingAction): PendingActionCommand[] {
  const runBulkAction = useBulkAction(tickets);

  switch (kind) {
    case 'attendance':
      return [
        { label: 'Unused', run: () => runBulkAction(MARK_UNUSED) },
        { label: 'Went', isPrimary: true, run: () => runBulkAction(MARK_ATTENDED) },
      ];
    case 'disruptedSale':
      return [{ label: 'Clear sale', run: () => runBulkAction(CLEAR_SALE) }];
    case 'payout':
      return [{ label: 'Paid', run: () => runBulkAction(MARK_PAYOUT_RECEIVED) }];
    case 'faceValue':
      return [{ label: 'Add price', run: () => openFaceValueForm([event.id]) }];
    case 'purchaseCost':
      return [{ label: 'Add cost', run: () => openPurchaseForm(event.id) }];
  }
}
