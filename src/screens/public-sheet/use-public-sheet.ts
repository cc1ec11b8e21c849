import { useEffect, useState } from 'react';

import type { InventorySheet } from '@/domain/inventory/sheet-model';
import { fetchPublicSheet } from '@/lib/api/share-links';
import { useApiClient } from '@/store/app-context';

type LoadState =
  | { status: 'loading' | 'inactive' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; sheet: InventorySheet };

/** Loads the sheet of a link. It is never cached, so that revoking applies to the next load. */
export function usePublicSheet(slug: string): { state: LoadState; reload: () => void } {
  const apiClient = useApiClient();
  const [state, setState] = useState<LoadState>({ status: 'loading' });
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    fetchPublicSheet(apiClient, slug).then(
      (sheet) => setState(sheet ? { status: 'ready', sheet } : { status: 'inactive' }),
      (error: unknown) => setState({ status: 'failed', error }),
    );
  }, [apiClient, slug, isLoading]);

  return { state, reload: () => setState({ status: 'loading' }) };
}
