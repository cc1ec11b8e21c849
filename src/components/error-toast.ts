import { getErrorMessage } from '@/lib/api/api-error';

import { showToast } from './ui/overlay-store';

export function showErrorToast(error: unknown, retry?: () => void): void {
  showToast({
    message: getErrorMessage(error),
    isError: true,
    action: retry && { label: 'Retry', onPress: retry },
  });
}
