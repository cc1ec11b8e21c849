import type { ReactNode } from 'react';

import { useAsyncAction } from '@/hooks/use-async-action';
import { useAppActions, useAppState } from '@/store/app-context';

import { ScreenScrollView } from './screen-container';
import { Button } from './ui/button';
import { EmptyState } from './ui/empty-state';
import { SkeletonList } from './ui/skeleton';

/** Renders `children` once the account's data is on the device; until then, a skeleton or an error. */
export function AccountDataGate({ children }: { children: ReactNode }): ReactNode {
  const dataStatus = useAppState((state) => state.dataStatus);
  const retry = useAsyncAction(useAppActions().syncNow);
  if (dataStatus === 'ready') return children;

  return (
    <ScreenScrollView>
      {dataStatus === 'loading' ? (
        <SkeletonList />
      ) : (
        <EmptyState
          icon="cloud-offline"
          tone="warning"
          title="Can’t load your seasons"
          message="Check your connection and try again. Nothing is lost."
        >
          <Button label="Retry" onPress={retry.run} isLoading={retry.isPending} />
        </EmptyState>
      )}
    </ScreenScrollView>
  );
}
