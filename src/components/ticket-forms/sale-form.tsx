import { type ReactElement, useState } from 'react';

import { FeesField, PurchaseCostField } from '@/components/price-fields';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { Sheet } from '@/components/ui/sheet';
import { formatIsoDate } from '@/domain/date-format';
import { previewChanges } from '@/domain/tickets/change-preview';
import { describeOutcome } from '@/domain/tickets/outcome-text';
import { isFeeUnknown, selectPlatform } from '@/domain/tickets/platform-fees';
import { isPurchaseCostMissing } from '@/domain/tickets/purchase';
import {
  createSaleDraft,
  parseSaleDraft,
  type SaleDraft,
  type SalePreset,
} from '@/domain/tickets/sale-draft';
import { filterBySeats, getSeatOptions } from '@/domain/tickets/seat-selection';
import { useFormDraft } from '@/hooks/use-form-draft';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useAppState } from '@/store/app-context';

import { NoSeatsSheet } from './no-seats-sheet';
import { type EventFormProps, openEventForm } from './open-event-form';
import { PlatformPicker } from './platform-picker';
import { RecipientField } from './recipient-field';
import { SaleDetailRows } from './sale-detail-rows';
import { SaleSummary } from './sale-summary';
import { SeatPriceFields } from './seat-price-fields';
import { useSaveTickets } from './use-save-tickets';

interface OptionalSaleFieldsProps {
  draft: SaleDraft;
  onChange: (changes: Partial<SaleDraft>) => void;
}

function OptionalSaleFields({ draft, onChange }: OptionalSaleFieldsProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(draft.recipientName !== '');
  if (!isExpanded) {
    return (
      <Button
        label="More: buyer, date, payout"
        variant="link"
        icon="chevron-down"
        onPress={() => setIsExpanded(true)}
        className="-my-2 flex-row-reverse gap-1 self-start"
      />
    );
  }
  return (
    <>
      <RecipientField
        label="Buyer"
        value={draft.recipientName}
        onChangeText={(recipientName) => onChange({ recipientName })}
      />
      <RowGroup>
        <SaleDetailRows
          saleDate={draft.saleDate}
          isPayoutReceived={draft.isPayoutReceived}
          onChange={onChange}
        />
      </RowGroup>
    </>
  );
}

function SaleForm({
  events: [event],
  seasonData,
  preset,
  onClose,
}: EventFormProps & { preset: SalePreset }): ReactElement {
  const { saveTicketsWithPrompts } = useSaveTickets();
  const seasons = useAppState((state) => state.data.seasons);
  const { draft, updateDraft, confirmDismiss } = useFormDraft(() =>
    createSaleDraft(seasons, event, preset, formatIsoDate(new Date())),
  );
  const { priceText, errors, changeSet } = parseSaleDraft(event, draft);
  const { bindField, focusField, submitForm } = useFormSubmit(errors);
  const options = getSeatOptions([event]);
  if (options.selectableTickets.length === 0) {
    return <NoSeatsSheet title="No seats to sell" options={options} onClose={onClose} />;
  }

  const tickets = filterBySeats(event.tickets, draft.seats);
  const changePlatform = (platform: string | null): void => {
    const changes = selectPlatform(seasons, platform);
    updateDraft(changes);
    if (priceText !== '' && isFeeUnknown({ ...draft, ...changes })) focusField('fees');
  };
  const saveSale = async (): Promise<void> => {
    const message = describeOutcome(tickets, 'sold', options.skipMessage);
    const promptOptions = { eventId: event.id, remembersDismissal: true };
    if (await saveTicketsWithPrompts(changeSet, message, promptOptions)) onClose(true);
  };

  return (
    <Sheet
      title="Record a sale"
      confirmDismiss={confirmDismiss}
      footer={<Button label="Save sale" onPress={() => submitForm(saveSale)} />}
    >
      {isPurchaseCostMissing(event) && (
        <PurchaseCostField
          seatCount={event.tickets.length}
          value={draft.purchaseCostText}
          onChangeText={(purchaseCostText) => updateDraft({ purchaseCostText })}
          {...bindField('purchaseCost')}
        />
      )}
      <SeatPriceFields
        label="Sold for"
        eventCount={1}
        onChange={updateDraft}
        {...{ options, draft, priceText, bindField }}
      >
        <FeesField
          soldPriceText={priceText}
          draft={draft}
          onChangeText={(typedFeesText) => updateDraft({ typedFeesText })}
          className="flex-1"
          {...bindField('fees')}
        />
      </SeatPriceFields>
      <PlatformPicker platform={draft.platform} onChange={changePlatform} />
      <OptionalSaleFields draft={draft} onChange={updateDraft} />
      <SaleSummary preview={previewChanges(seasonData, changeSet)} />
    </Sheet>
  );
}

/** Records one sale of several seats of `eventId`. Resolves to whether it saved. */
export function openSaleForm(eventId: string, preset: SalePreset): Promise<boolean> {
  return openEventForm([eventId], (formProps) => <SaleForm {...formProps} preset={preset} />);
}
