import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { TINT_CLASSES, type Tone } from '@/components/ui/tones';
import { formatCents, formatSignedCents } from '@/domain/money';
import type { ChangePreview } from '@/domain/tickets/change-preview';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { mergeClassNames } from '@/lib/class-names';

interface SummaryContent {
  detail: string;
  label: string;
  amount: string;
  tone: Tone;
}

function getSummaryContent(preview: ChangePreview): SummaryContent {
  const { salesCents, feesCents, costCents, profitCents, isCostEstimated } = preview;
  if (!preview.isSale) {
    return {
      detail: 'Enter a sold price to see your profit.',
      label: isCostEstimated ? 'Estimated cost' : 'Cost',
      amount: formatCents(costCents),
      tone: 'muted',
    };
  }
  return {
    detail: `You receive ${formatCents(salesCents - feesCents)}\nCost ${formatCents(costCents)}`,
    label: isCostEstimated ? 'Estimated profit' : 'Profit',
    amount: formatSignedCents(profitCents),
    tone: profitCents < 0 ? 'error' : 'success',
  };
}

/** The live profit or, until there is a sold price, the cost. Both have one height. */
export function SaleSummary({ preview }: { preview: ChangePreview }): ReactElement {
  const { detail, label, amount, tone } = getSummaryContent(preview);
  const hasLargeText = useHasLargeText();
  return (
    <View
      accessible
      className={mergeClassNames(
        'min-h-[68px] flex-row flex-wrap items-center justify-end gap-x-2 rounded-card px-3.5 py-2.5',
        preview.isSale ? TINT_CLASSES[tone] : 'bg-surface',
      )}
    >
      <AppText variant="secondary" color="muted" className={hasLargeText ? 'w-full' : 'flex-1'}>
        {detail}
      </AppText>
      <View className="items-end">
        <AppText variant="overline" color={tone} className="text-right">
          {label}
        </AppText>
        <AppText
          variant="figureSmall"
          color={preview.isSale ? tone : 'foreground'}
          maxFontSizeMultiplier={1.5}
          className="text-[22px] leading-[28px]"
        >
          {amount}
        </AppText>
      </View>
    </View>
  );
}
