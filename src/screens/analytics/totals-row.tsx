import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import type { TextColor } from '@/components/ui/tones';
import type { Analytics } from '@/domain/analytics/build-analytics';
import { formatCents, formatSignedCents } from '@/domain/money';

/** The screen's gutters, the card's padding and the gaps between four columns. */
const RESERVED_WIDTH = 86;
const CHARACTER_WIDTHS = { label: 5.8, amount: 9.2 };

interface TotalsCell {
  label: string;
  amount: string;
  color?: TextColor;
}

/** Cents are left out only when no amount has any, so that the row always adds up. */
function listCells(totals: Analytics['totals']): TotalsCell[] {
  const { salesCents, feesCents, soldCostCents, profitCents } = totals;
  const gainColor = profitCents > 0 ? 'success' : 'foreground';
  const cells: TotalsCell[] = [
    { label: 'Sales', amount: formatCents(salesCents) },
    { label: 'Fees', amount: formatCents(-feesCents) },
    { label: 'Cost of sold', amount: formatCents(-soldCostCents) },
    {
      label: 'Profit on sold',
      amount: formatSignedCents(profitCents),
      color: profitCents < 0 ? 'error' : gainColor,
    },
  ];
  if (!cells.every(({ amount }) => amount.endsWith('.00'))) return cells;
  return cells.map((cell) => ({ ...cell, amount: cell.amount.replace('.00', '') }));
}

function estimateCellWidth({ label, amount }: TotalsCell): number {
  return Math.max(label.length * CHARACTER_WIDTHS.label, amount.length * CHARACTER_WIDTHS.amount);
}

/** Sales − fees − cost of sold = profit on sold, in one row, or in two columns if that is too wide. */
export function TotalsRow({ totals }: { totals: Analytics['totals'] }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const cells = listCells(totals);
  const rowWidth = cells.reduce((sum, cell) => sum + estimateCellWidth(cell), 0) * fontScale;
  const fitsOneRow = rowWidth <= width - RESERVED_WIDTH;

  return (
    <View className="flex-row flex-wrap justify-between gap-y-2">
      {cells.map(({ label, amount, color }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${amount}`}
          className={fitsOneRow ? '' : 'min-w-[50%]'}
        >
          <AppText variant="caption" color="muted">
            {label}
          </AppText>
          <AppText variant="bodyStrong" color={color} isTabular>
            {amount}
          </AppText>
        </View>
      ))}
    </View>
  );
}
