import type { ReactElement } from 'react';

import { PurchaseCostField } from '@/components/price-fields';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { OptionRow } from '@/components/ui/option-row';
import { Sheet } from '@/components/ui/sheet';
import { getAmountError, readAmountCents } from '@/domain/draft-fields';
import type { PurchaseType } from '@/domain/models';
import { formatAmountInput } from '@/domain/money';
import { isEventPurchased } from '@/domain/ticket-costs';
import { buildPurchaseChange } from '@/domain/tickets/purchase';
import { useFormDraft } from '@/hooks/use-form-draft';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useSaveChanges } from '@/hooks/use-save-changes';

import { type EventFormProps, openEventForm } from './open-event-form';

const PURCHASE_OPTIONS: readonly { purchaseType: PurchaseType; title: string }[] = [
  { purchaseType: 'separate', title: 'Bought separately' },
  { purchaseType: 'package', title: 'Part of my package' },
  { purchaseType: 'notPurchased', title: 'I don’t have tickets' },
];

const SAVED_MESSAGES: Record<PurchaseType, string> = {
  separate: 'Saved as bought separately.',
  package: 'Added to your package.',
  notPurchased: 'Saved as not in your package.',
};

interface PurchaseDraft {
  purchaseType: PurchaseType;
  costText: string;
}

function PurchaseForm({ events: [event], onClose }: EventFormProps): ReactElement {
  const saveChanges = useSaveChanges();
  const { draft, updateDraft, confirmDismiss } = useFormDraft<PurchaseDraft>(() => ({
    purchaseType: event.purchaseType === 'package' ? 'package' : 'separate',
    costText: formatAmountInput(event.purchaseCostCents),
  }));
  const { purchaseType, costText } = draft;
  const { bindField, submitForm } = useFormSubmit({
    cost: purchaseType === 'separate' ? getAmountError(costText) : undefined,
  });

  const savePurchase = async (): Promise<void> => {
    const change = buildPurchaseChange(event, purchaseType, readAmountCents(costText));
    if (await saveChanges({ events: [change] }, SAVED_MESSAGES[purchaseType])) onClose(true);
  };

  return (
    <Sheet
      title="Your tickets for this game"
      confirmDismiss={confirmDismiss}
      footer={<Button label="Save" onPress={() => submitForm(savePurchase)} />}
    >
      <RowGroup>
        {PURCHASE_OPTIONS.map((option) => (
          <OptionRow
            key={option.purchaseType}
            title={option.title}
            isSelected={option.purchaseType === purchaseType}
            onPress={() => updateDraft({ purchaseType: option.purchaseType })}
          />
        ))}
      </RowGroup>
      {purchaseType === 'separate' && (
        <PurchaseCostField
          seatCount={event.tickets.length}
          value={costText}
          onChangeText={(text) => updateDraft({ costText: text })}
          autoFocus={event.purchaseCostCents === null}
          {...bindField('cost')}
        />
      )}
      {purchaseType === 'notPurchased' && isEventPurchased({ ...event, purchaseType }) && (
        <Banner
          tone="warning"
          icon="information-circle"
          title="Its seats are in use"
          message="The game counts as bought separately until every seat is back to Held."
        />
      )}
    </Sheet>
  );
}

/** Sets the event's purchase type and cost. Resolves to whether it saved. */
export function openPurchaseForm(eventId: string): Promise<boolean> {
  return openEventForm([eventId], (formProps) => <PurchaseForm {...formProps} />);
}
