import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { formatCount } from '@/domain/labels';
import { formatCents } from '@/domain/money';
import { formatPackageBalance, type PackageTotals } from '@/domain/seasons/package-draft';

interface PackageTotalCardProps {
  totals: PackageTotals;
  packageCostCents: number;
}

/** The running total of the face values against the package cost. */
export function PackageTotalCard({
  totals,
  packageCostCents,
}: PackageTotalCardProps): ReactElement {
  const { eventCount, faceValueTotalCents } = totals;
  const isOverCost = faceValueTotalCents > packageCostCents;
  const fraction = faceValueTotalCents / Math.max(packageCostCents, 1);

  return (
    <Card accessible className="mx-4 mb-2 gap-2 py-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <AppText variant="figureSmall">{formatCount(eventCount, 'game')}</AppText>
        <AppText variant="secondaryStrong" isTabular>
          {`${formatCents(faceValueTotalCents)} of ${formatCents(packageCostCents)}`}
        </AppText>
      </View>
      <ProgressBar segments={[{ color: isOverCost ? 'warning' : 'success', fraction }]} />
      <AppText variant="secondary" color={isOverCost ? 'warning' : 'muted'}>
        {formatPackageBalance(totals, packageCostCents)}
      </AppText>
    </Card>
  );
}
