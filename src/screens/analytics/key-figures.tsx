import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { RowGroup } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ROW_CLASSES } from '@/components/ui/list-row';
import type { Tone } from '@/components/ui/tones';
import type { Analytics } from '@/domain/analytics/build-analytics';
import { formatCount } from '@/domain/labels';
import { formatCents } from '@/domain/money';

interface FigureRowProps {
  icon: IconName;
  tone: Tone;
  label: string;
  /** Null when the figure does not exist yet. */
  cents: number | null;
  detail: string;
}

function FigureRow({ icon, tone, label, cents, detail }: FigureRowProps): ReactElement {
  const amount = cents === null ? '–' : formatCents(cents);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${amount}, ${detail}`}
      className={ROW_CLASSES}
    >
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <AppText variant="secondary" color="muted">
          {label}
        </AppText>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <AppText variant="figureSmall">{amount}</AppText>
          <AppText variant="secondary" color="muted">
            {detail}
          </AppText>
        </View>
      </View>
    </View>
  );
}

function describeNetProceeds(totals: Analytics['totals']): string {
  const spentCents = totals.packageCostCents + totals.separateCostCents;
  if (spentCents === 0 || totals.netProceedsCents < 0) return 'After fees';
  return `${Math.floor((totals.netProceedsCents * 100) / spentCents)}% of what you paid`;
}

export function KeyFigures({ analytics }: { analytics: Analytics }): ReactElement {
  const { totals, attendedEventCount, costPerAttendedEventCents } = analytics;
  return (
    <RowGroup>
      <FigureRow
        icon="trending-up"
        tone="success"
        label="Earned back so far"
        cents={totals.netProceedsCents}
        detail={describeNetProceeds(totals)}
      />
      <FigureRow
        icon="people"
        tone="statusAttended"
        label="Cost per game attended"
        cents={costPerAttendedEventCents}
        detail={attendedEventCount === 0 ? 'No games yet' : formatCount(attendedEventCount, 'game')}
      />
      <FigureRow
        icon="hourglass"
        tone="warning"
        label="Payouts pending"
        cents={totals.pendingPayoutCents}
        detail={totals.pendingPayoutCents === 0 ? 'Nothing owed to you' : 'After fees'}
      />
    </RowGroup>
  );
}
