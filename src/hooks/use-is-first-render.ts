import { useDeferredValue } from 'react';

/**
 * True during the first render only; React then renders again in the background. A screen opens
 * sooner when its first render leaves out what is off screen.
 */
export function useIsFirstRender(): boolean {
  return useDeferredValue(false, true);
}
