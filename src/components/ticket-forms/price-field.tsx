import type { ComponentProps, ReactElement } from 'react';

import { AmountField } from '@/components/ui/amount-field';
import { getAmountError } from '@/domain/tickets/draft-fields';
import { formatFeesLabel } from '@/domain/tickets/platform-fees';

type PriceFieldProps = ComponentProps<typeof AmountField> & { value: string };
type LabeledFieldProps = Omit<PriceFieldProps, 'label'>;

/** An amount field that reports invalid text as it is typed. */
export function PriceField({ error, ...fieldProps }: PriceFieldProps): ReactElement {
  return <AmountField {...fieldProps} error={error ?? getAmountError(fieldProps.value)} />;
}

export function FeesField({
  soldPriceText,
  ...fieldProps
}: LabeledFieldProps & { soldPriceText: string }): ReactElement {
  return (
    <PriceField
      label={formatFeesLabel(soldPriceText, fieldProps.value)}
      aria-label="Fees"
      selectTextOnFocus
      {...fieldProps}
    />
  );
}

export function PurchaseCostField({
  seatCount,
  ...fieldProps
}: LabeledFieldProps & { seatCount: number }): ReactElement {
  const seats = seatCount === 1 ? 'your seat' : `${seatCount} seats together`;
  return (
    <PriceField
      label="What you paid"
      hint={`For ${seats}, outside your package.`}
      {...fieldProps}
    />
  );
}
