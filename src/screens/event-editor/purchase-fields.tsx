import type { ReactElement } from 'react';

import { PurchaseCostField } from '@/components/price-fields';
import { FormField } from '@/components/ui/form-field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { EventDraft } from '@/domain/schedule/event-draft';
import type { FieldBinding } from '@/hooks/use-form-submit';

const PURCHASE_TYPE_OPTIONS = [
  { value: 'package', label: 'In my package' },
  { value: 'separate', label: 'Bought separately' },
] as const;

interface PurchaseFieldsProps {
  draft: EventDraft;
  onChange: (changes: Partial<EventDraft>) => void;
  seatCount: number;
  costField: FieldBinding;
}

export function PurchaseFields({
  draft,
  onChange,
  seatCount,
  costField,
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
        <PurchaseCostField
          seatCount={seatCount}
          value={draft.purchaseCostText}
          onChangeText={(purchaseCostText) => onChange({ purchaseCostText })}
          {...costField}
        />
      )}
    </>
  );
}
