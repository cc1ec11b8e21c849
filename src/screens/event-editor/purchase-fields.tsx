import type { ReactElement } from 'react';

import { AmountField } from '@/components/ui/amount-field';
import { FormField } from '@/components/ui/form-field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { parseAmountCents } from '@/domain/money';
import { getParseError } from '@/domain/parse-result';
import type { EventDraft } from '@/domain/schedule/event-draft';

const PURCHASE_TYPE_OPTIONS = [
  { value: 'package', label: 'In my package' },
  { value: 'separate', label: 'Bought separately' },
] as const;

interface PurchaseFieldsProps {
  draft: EventDraft;
  onChange: (changes: Partial<EventDraft>) => void;
  isErrorVisible: boolean;
}

export function PurchaseFields({
  draft,
  onChange,
  isErrorVisible,
}: PurchaseFieldsProps): ReactElement {
  return (
    <>
      <FormField label="Your tickets">
        <SegmentedControl
          label="Your tickets"
          options={PURCHASE_TYPE_OPTIONS}
          value={draft.purchaseType === 'notPurchased' ? null : draft.purchaseType}
          onChange={(purchaseType) => onChange({ purchaseType })}
        />
      </FormField>
      {draft.purchaseType === 'separate' && (
        <AmountField
          label="What you paid, all seats (optional)"
          error={isErrorVisible ? getParseError(parseAmountCents(draft.purchaseCostText)) : null}
          value={draft.purchaseCostText}
          onChangeText={(purchaseCostText) => onChange({ purchaseCostText })}
        />
      )}
    </>
  );
}
