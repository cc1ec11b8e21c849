import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatPendingActionCount, PENDING_ACTION_TEXTS } from '@/components/pending-action-kinds';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { formatCents } from '@/domain/money';
import { type PendingActionGroup, sumNetProceedsCents } from '@/domain/seasons/pending-actions';
import { MARK_ATTENDED, MARK_PAYOUT_RECEIVED } from '@/domain/tickets/bulk-actions';
import { useBulkAction } from '@/hooks/use-bulk-action';
import { useHasLargeText } from '@/hooks/use-has-large-text';

function formatGroupSubtitle({ kind, actions }: PendingActionGroup): string {
  switch (kind) {
    case 'disruptedSale':
      return 'A sale counts until you clear it.';
    case 'payout':
      return `${formatCents(sumNetProceedsCents(actions.flatMap(({ tickets }) => tickets)))} due`;
    case 'faceValue':
      return 'Your profit on these sales may be an estimate.';
    case 'purchaseCost':
      return 'Bought outside your package. $0 is an answer.';
    case 'attendance':
      return formatPendingActionCount(kind, actions.length);
  }
}

export function PendingActionGroupHeader({ group }: { group: PendingActionGroup }): ReactElement {
  const hasLargeText = useHasLargeText();
  const runBulkAction = useBulkAction(group.actions.flatMap(({ tickets }) => tickets));

  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2 bg-background px-4 pb-2 pt-4">
      <View className={hasLargeText ? 'w-full' : 'flex-1'}>
        <AppText role="heading" variant="subheading">
          {PENDING_ACTION_TEXTS[group.kind].title}
        </AppText>
        <AppText variant="secondary" color="muted">
          {formatGroupSubtitle(group)}
        </AppText>
      </View>
      {group.kind === 'payout' && (
        <Button
          label="Mark all paid"
          isCompact
          onPress={() => runBulkAction(MARK_PAYOUT_RECEIVED)}
        />
      )}
      {group.kind === 'attendance' && group.actions.length > 1 && (
        <Button
          label="Went to all"
          variant="secondary"
          isCompact
          onPress={() => runBulkAction(MARK_ATTENDED)}
        />
      )}
    </View>
  );
}
