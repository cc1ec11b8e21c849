import { showToast } from '@/components/ui/overlay-store';
import { formatImportSummary } from '@/domain/schedule/import-summary';
import { importSchedule } from '@/lib/api/schedule';
import { useAppStore } from '@/store/app-context';

import { useAsyncAction } from './use-async-action';

interface ScheduleRefresh {
  isRefreshing: boolean;
  /** Re-imports the schedule, and reports what changed, or the failure, in a toast. */
  refreshSchedule: () => void;
}

export function useScheduleRefresh(seasonId: string): ScheduleRefresh {
  const { state, actions, apiClient } = useAppStore();

  const refresh = useAsyncAction(async () => {
    try {
      // The import depends on edits that may still be queued: manual games, the preseason switch.
      if (state.getState().pendingMutationCount > 0) await actions.syncNow();
      const summary = await importSchedule(apiClient, seasonId);
      await actions.syncNow();
      showToast({ message: formatImportSummary(summary) });
    } catch (error) {
      if (state.getState().isOnline) throw error;
      showToast({
        message: 'Connect to import schedule',
        isError: true,
        action: { label: 'Retry', onPress: refreshSchedule },
      });
    }
  });

  function refreshSchedule(): void {
    void refresh.run();
  }

  return { isRefreshing: refresh.isPending, refreshSchedule };
}
