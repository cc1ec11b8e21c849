import { confirmAction } from '@/components/ui/confirm-sheet';
import { showToast } from '@/components/ui/overlay-store';
import { formatCount, formatSeats } from '@/domain/labels';
import type { SeasonData } from '@/domain/models';
import { getSeatRemoval, type SeatRemoval } from '@/domain/schedule/seat-list';
import { getErrorCode } from '@/lib/api/api-error';
import { replaceSeats } from '@/lib/api/schedule';
import { useAppStore } from '@/store/app-context';

function confirmRemoval({
  removedSeats,
  recordCount,
  soldTicketIds,
}: SeatRemoval): Promise<boolean> {
  const sales =
    soldTicketIds.length > 0 ? `, including ${formatCount(soldTicketIds.length, 'sale')}` : '';
  return confirmAction({
    title: `Remove ${formatSeats(removedSeats).replace('Seat', 'seat')}?`,
    message: `This deletes what you recorded on ${formatCount(recordCount, 'ticket')}${sales}. It can’t be undone.`,
    confirmLabel: removedSeats.length === 1 ? 'Remove seat' : 'Remove seats',
    isDestructive: true,
  });
}

/**
 * Returns a function that replaces the season's seats on the server, asking first if that deletes
 * records. It resolves to false when the seats were not changed, having shown why.
 */
export function useSeatChange(seasonData: SeasonData): (seats: string[]) => Promise<boolean> {
  const { state, actions, apiClient } = useAppStore();

  return async (seats) => {
    if (!state.getState().isOnline) {
      showToast({ message: 'Connect to change your seats.', isError: true });
      return false;
    }
    const removal = getSeatRemoval(seasonData, seats);
    if (removal.recordCount > 0 && !(await confirmRemoval(removal))) return false;
    try {
      // Queued edits go first, since they may create or change tickets of these seats.
      await actions.syncNow();
      await replaceSeats(apiClient, seasonData.season.id, {
        seats,
        expectedSoldTicketIds: removal.soldTicketIds,
      });
    } catch (error) {
      if (getErrorCode(error) !== 'conflict') throw error;
      // A Retry would repeat the refused request; saving again asks with the current records.
      showToast({
        message: 'A seat you removed was just sold on another phone. Check it and save again.',
        isError: true,
      });
      return false;
    }
    await actions.syncNow();
    return true;
  };
}
