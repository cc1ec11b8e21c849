import { useCallback } from 'react';

import { showErrorToast } from '@/components/error-toast';
import { showToast } from '@/components/ui/overlay-store';
import type { ChangeSet } from '@/domain/change-set';
import { playSaveHaptic } from '@/lib/haptics';
import { useAppActions } from '@/store/app-context';

/**
 * Returns a function that saves `changeSet` and, given a `message`, shows it in a toast with Undo.
 * It resolves to false, after showing the error, when the change could not be persisted.
 */
export function useSaveChanges(): (changeSet: ChangeSet, message?: string) => Promise<boolean> {
  const { saveChanges } = useAppActions();

  return useCallback(
    async (changeSet, message) => {
      try {
        const undoChanges = await saveChanges(changeSet);
        if (message !== undefined) {
          playSaveHaptic();
          showToast({
            message,
            action: { label: 'Undo', onPress: () => undoChanges().catch(showErrorToast) },
          });
        }
        return true;
      } catch (error) {
        showErrorToast(error);
        return false;
      }
    },
    [saveChanges],
  );
}
