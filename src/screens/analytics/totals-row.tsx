import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText, type TextVariant } from '@/components/ui/app-text';
import type { TextColor } from '@/components/ui/tones';
import type { Analytics } from '@/domain/analytics/build-analytics';
import { formatCents, formatSignedCents } from '@/domain/money';

/** The screen's gutters, the card's padding and the gaps between four columns. */
const RESERVED_WIDTH = 86;
const CHARACTER_WIDTHS = { caption: 5.8, bodyStrong: 9.2, secondaryStrong: 8 };
const AMOUNT_VARIANTS = ['bodyStrong', 'secondaryStrong'] as const;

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

/** Returns the largest text variant in which the amounts fit one row of `availableWidth`. */
function findRowVariant(
  cells: readonly TotalsCell[],
  availableWidth: number,
): TextVariant | undefined {
  return AMOUNT_VARIANTS.find((variant) => {
    const cellWidths = cells.map(({ label, amount }) =>
      Math.max(label.length * CHARACTER_WIDTHS.caption, amount.length * CHARACTER_WIDTHS[variant]),
    );
    return cellWidths.reduce((sum, cellWidth) => sum + cellWidth) <= availableWidth;
  });
}

/** Sales − fees − cost of sold = profit on sold, in one row, or in two columns if that is too wide. */
export function TotalsRow({ totals }: { totals: Analytics['totals'] }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const cells = listCells(totals);
  const rowVariant = findRowVariant(cells, (width - RESERVED_WIDTH) / fontScale);

  return (
    <View className="flex-row flex-wrap justify-between gap-y-2">
      {cells.map(({ label, amount, color }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${amount}`}
          className={rowVariant ? '' : 'min-w-[50%]'}
        >
          <AppText variant="caption" color="muted">
            {label}
          </AppText>
          <AppText variant={rowVariant ?? 'bodyStrong'} color={color} isTabular>
            {amount}
          </AppText>
        </View>
      ))}
    </View>
  );
}
