import { showToast } from '@/components/ui/overlay-store';
import type { Ticket } from '@/domain/models';
import { applyBulkAction, type BulkAction } from '@/domain/tickets/bulk-actions';

import { useSaveChanges } from './use-save-changes';

/** Returns a function that applies `action` to `tickets` and reports what it changed and skipped. */
export function useBulkAction(tickets: readonly Ticket[]): (action: BulkAction) => void {
  const saveChanges = useSaveChanges();
  return (action) => {
    const { changes, message } = applyBulkAction(tickets, action);
    if (changes.length === 0) showToast({ message, isError: true });
    else void saveChanges({ tickets: changes }, message);
  };
}
