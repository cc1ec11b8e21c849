import { useRef, useState } from 'react';

import { showErrorToast } from '@/components/error-toast';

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
    setIsPending(true);
    try {
      await action(...actionArguments);
    } catch (error) {
      showErrorToast(error, () => run(...actionArguments));
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending };
}
