import type { Change } from '../change-set';
import { readAmountCents } from '../draft-fields';
import type { EventRecord, PurchaseType } from '../models';

/** Whether the event is outside the package and its purchase cost has not been entered. */
export function isPurchaseCostMissing(event: EventRecord): boolean {
  return event.purchaseType !== 'package' && event.purchaseCostCents === null;
}

/** Only a `separate` event stores `purchaseCostCents`. */
export function buildPurchaseChange(
  event: EventRecord,
  purchaseType: PurchaseType,
  purchaseCostCents: number | null,
): Change<EventRecord> {
  return {
    before: event,
    after: {
      ...event,
      purchaseType,
      purchaseCostCents: purchaseType === 'separate' ? purchaseCostCents : null,
    },
  };
}

/** An amount in the "What you paid" field makes the event `separate`; blank changes nothing. */
export function buildPurchaseCostChanges(
  event: EventRecord,
  purchaseCostText: string,
): Change<EventRecord>[] {
  const purchaseCostCents = readAmountCents(purchaseCostText);
  return purchaseCostCents === null
    ? []
    : [buildPurchaseChange(event, 'separate', purchaseCostCents)];
}
