import type { ReactElement } from 'react';

import { DisruptionBanner } from '@/components/disruption-banner';
import { PurchaseCostField } from '@/components/price-fields';
import { ScreenContainer, ScreenScrollView } from '@/components/screen-container';
import { ScreenHeader } from '@/components/screen-header';
import { SaleSummary } from '@/components/ticket-forms/sale-summary';
import { useSaveTickets } from '@/components/ticket-forms/use-save-tickets';
import { Button } from '@/components/ui/button';
import { findOpponentTeam, formatMatchup } from '@/domain/labels';
import type { EventWithTickets, SeasonData, Ticket } from '@/domain/models';
import { previewChanges } from '@/domain/tickets/change-preview';
import { buildPurchaseCostChanges, isPurchaseCostMissing } from '@/domain/tickets/purchase';
import {
  applyTicketDraft,
  hasDraftChanges,
  validateTicketDraft,
} from '@/domain/tickets/ticket-draft';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useAppState } from '@/store/app-context';

import { DeleteTicketButton } from './delete-ticket-button';
import { DetailRows } from './detail-rows';
import { PriceFields } from './price-fields';
import { RecipientFields } from './recipient-fields';
import { StatusControl } from './status-control';
import { useTicketDraft } from './use-ticket-draft';

interface TicketFormProps {
  seasonData: SeasonData;
  event: EventWithTickets;
  ticket: Ticket;
  onClose: () => void;
  /** Undefined for the event's last ticket. */
  onOpenNextTicket: (() => void) | undefined;
}

export function TicketForm({
  seasonData,
  event,
  ticket,
  onClose,
  onOpenNextTicket,
}: TicketFormProps): ReactElement {
  const opponentTeam = useAppState((state) => findOpponentTeam(event, state.data.teamsById));
  const { saveTicketsWithPrompts } = useSaveTickets();
  const { originalTicket, draft, onChange } = useTicketDraft(ticket);
  const { bindField, focusField, submitForm } = useFormSubmit(validateTicketDraft(draft));
  const disableDiscardGuard = useDiscardGuard(hasDraftChanges(originalTicket, draft));
  const editedTicket = applyTicketDraft(originalTicket, draft);
  const changeSet = {
    events: buildPurchaseCostChanges(event, draft.purchaseCostText),
    tickets: [{ before: originalTicket, after: editedTicket }],
  };

  const closeWithoutAsking = (): void => {
    disableDiscardGuard();
    onClose();
  };
  const saveTicket = (onSaved: () => void): void =>
    submitForm(async () => {
      const options = { eventId: event.id, remembersDismissal: false };
      if (await saveTicketsWithPrompts(changeSet, `Seat ${ticket.seat} saved.`, options)) onSaved();
    });

  return (
    <ScreenContainer
      header={
        <ScreenHeader
          title={`Seat ${ticket.seat} · ${formatMatchup(event, opponentTeam)}`}
          isClosable
          actions={<DeleteTicketButton ticket={ticket} onConfirm={closeWithoutAsking} />}
        />
      }
      footer={
        <>
          {onOpenNextTicket && (
            <Button
              label="Save, next seat"
              variant="secondary"
              onPress={() => saveTicket(onOpenNextTicket)}
              className="flex-1"
            />
          )}
          <Button label="Save" onPress={() => saveTicket(closeWithoutAsking)} className="flex-1" />
        </>
      }
    >
      <ScreenScrollView>
        <DisruptionBanner event={event} />
        {(isPurchaseCostMissing(event) || draft.purchaseCostText !== '') && (
          <PurchaseCostField
            seatCount={event.tickets.length}
            value={draft.purchaseCostText}
            onChangeText={(purchaseCostText) => onChange({ purchaseCostText })}
            {...bindField('purchaseCost')}
          />
        )}
        <StatusControl {...{ draft, onChange, focusField }} />
        <SaleSummary preview={previewChanges(seasonData, changeSet)} />
        <PriceFields {...{ draft, onChange, bindField, focusField }} />
        <RecipientFields {...{ draft, onChange, originalTicket }} />
        <DetailRows {...{ event, draft, onChange }} isAttended={editedTicket.attended} />
      </ScreenScrollView>
    </ScreenContainer>
  );
}
