import type { ComponentProps, ReactElement } from 'react';

import { getAmountError } from '@/domain/draft-fields';
import { type FeeDraft, formatFeesLabel, getFeesText } from '@/domain/tickets/platform-fees';

import { AmountField } from './ui/amount-field';

type PriceFieldProps = ComponentProps<typeof AmountField> & { value: string };
type LabeledFieldProps = Omit<PriceFieldProps, 'label'>;

/** An amount field that reports invalid text as it is typed. */
export function PriceField({ error, ...fieldProps }: PriceFieldProps): ReactElement {
  return <AmountField {...fieldProps} error={error ?? getAmountError(fieldProps.value)} />;
}

interface FeesFieldProps extends Omit<LabeledFieldProps, 'value'> {
  draft: FeeDraft;
  soldPriceText: string;
}

/** Shows the typed fee, else the suggested one, which typing replaces. */
export function FeesField({ draft, soldPriceText, ...fieldProps }: FeesFieldProps): ReactElement {
  const feesText = getFeesText(draft, soldPriceText);
  return (
    <PriceField
      label={formatFeesLabel(soldPriceText, feesText)}
      aria-label="Fees"
      value={feesText}
      selectTextOnFocus={draft.typedFeesText === null && feesText !== ''}
      {...fieldProps}
    />
  );
}

export function PackageCostField(fieldProps: LabeledFieldProps): ReactElement {
  return (
    <PriceField
      label="Package cost, all seats"
      hint="Got a refund or credit? Lower this amount. For a parking pass, add a second season."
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
