import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatCount } from '@/domain/labels';
import { useAppState } from '@/store/app-context';

import { RejectedEditsNotice } from './rejected-edits/rejected-edits-notice';
import { AppText } from './ui/app-text';
import { Icon } from './ui/icon';

/** Longer than a normal save takes to reach the server. */
const WAITING_DELAY_MS = 2500;

/** Returns true once `value` has been true for `delayMs` without interruption. */
function useDelayedFlag(value: boolean, delayMs: number): boolean {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    if (!value) return;
    const timeout = setTimeout(() => setHasDelayElapsed(true), delayMs);
    return () => {
      clearTimeout(timeout);
      setHasDelayElapsed(false);
    };
  }, [value, delayMs]);
  return value && hasDelayElapsed;
}

function SyncStatusLine({ isOnline }: { isOnline: boolean }): ReactElement {
  const pendingCount = useAppState((state) => state.pendingMutationCount);
  const parts = [
    !isOnline && 'Offline',
    pendingCount > 0 && `${formatCount(pendingCount, 'change')} waiting`,
  ];
  return (
    <View
      accessible
      aria-live="polite"
      className="flex-row items-center justify-center gap-1.5 bg-muted/12 px-4 py-1"
    >
      <Icon
        name={isOnline ? 'cloud-upload-outline' : 'cloud-offline-outline'}
        size={14}
        color="muted"
      />
      <AppText variant="label" color="muted" className="shrink">
        {parts.filter(Boolean).join(', ')}
      </AppText>
    </View>
  );
}

/** Shows the sync status line and the rejected edits between the status bar and `children`. */
export function SyncStatusFrame({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const isOnline = useAppState((state) => state.isOnline);
  const rejectedEdits = useAppState((state) => state.rejectedEdits);
  const hasPendingMutations = useAppState((state) => state.pendingMutationCount > 0);
  const isLineVisible = useDelayedFlag(hasPendingMutations, WAITING_DELAY_MS) || !isOnline;
  const coversTopInset = isLineVisible || rejectedEdits.length > 0;
  const childInsets = useMemo(
    () => (coversTopInset ? { ...insets, top: 0 } : insets),
    [coversTopInset, insets],
  );

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: coversTopInset ? insets.top : 0 }}>
      {isLineVisible && <SyncStatusLine isOnline={isOnline} />}
      {rejectedEdits.length > 0 && <RejectedEditsNotice rejectedEdits={rejectedEdits} />}
      <SafeAreaInsetsContext value={childInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}
