import { useRef, useState } from 'react';

import { showErrorToast } from '@/components/error-toast';

/** An action that ends sooner causes no render and no flash of a spinner. */
const PENDING_DELAY_MS = 150;

interface AsyncAction<Arguments extends unknown[]> {
  /** Ignored while a previous call is pending. A failure shows a toast with Retry. */
  run: (...actionArguments: Arguments) => Promise<void>;
  isPending: boolean;
}

export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  const [isPending, setIsPending] = useState(false);
  // State alone would admit a second tap that arrives before the next render.
  const isPendingRef = useRef(false);

  async function run(...actionArguments: Arguments): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    const pendingTimeout = setTimeout(() => setIsPending(true), PENDING_DELAY_MS);
    try {
      await action(...actionArguments);
    } catch (error) {
      showErrorToast(error, () => run(...actionArguments));
    } finally {
      clearTimeout(pendingTimeout);
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending };
}
