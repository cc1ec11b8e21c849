import type { ReactElement } from 'react';

import { NetCostSummary } from '@/components/net-cost-summary';
import { AppText } from '@/components/ui/app-text';
import { Card, Divider } from '@/components/ui/card';
import type { Analytics } from '@/domain/analytics/build-analytics';
import { formatCents } from '@/domain/money';

import { TotalsRow } from './totals-row';

interface SummaryCardProps {
  analytics: Analytics;
  isNetCostOn: boolean;
  onNetCostChange: (isOn: boolean) => void;
}

function formatFaceValueDifference(differenceCents: number): string {
  const direction = differenceCents > 0 ? 'over' : 'under';
  return `Face values are ${formatCents(Math.abs(differenceCents))} ${direction} the package cost.`;
}

export function SummaryCard({
  analytics: { totals, faceValueDifferenceCents },
  isNetCostOn,
  onNetCostChange,
}: SummaryCardProps): ReactElement {
  const notes = [
    totals.isEstimated && 'Profit is estimated (missing face values).',
    faceValueDifferenceCents !== 0 && formatFaceValueDifference(faceValueDifferenceCents),
  ].filter(Boolean);

  return (
    <Card className="gap-2.5">
      <NetCostSummary totals={totals} isOn={isNetCostOn} onChange={onNetCostChange} />
      <Divider />
      <TotalsRow totals={totals} />
      {notes.length > 0 && (
        <AppText variant="caption" color="muted">
          {notes.join('\n')}
        </AppText>
      )}
    </Card>
  );
}
