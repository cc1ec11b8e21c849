import type { ReactElement } from 'react';

import { openPurchaseForm } from '@/components/ticket-forms/purchase-form';
import { Banner } from '@/components/ui/banner';
import type { EventWithTickets } from '@/domain/models';
import { isEventPurchased } from '@/domain/ticket-costs';
import { isPurchaseCostMissing } from '@/domain/tickets/purchase';

/** Asks about an event outside the package until its cost is entered. */
export function PurchaseBanner({ event }: { event: EventWithTickets }): ReactElement | null {
  if (!isPurchaseCostMissing(event)) return null;
  const onPress = (): void => void openPurchaseForm(event.id);

  return isEventPurchased(event) ? (
    <Banner
      tone="warning"
      icon="receipt"
      title="Bought separately"
      message="What did you pay?"
      action={{ label: 'Add cost', onPress }}
    />
  ) : (
    <Banner
      tone="primary"
      icon="ticket-outline"
      title="Not in package"
      message="It adds no cost."
      action={{ label: 'I have tickets', onPress }}
    />
  );
}
