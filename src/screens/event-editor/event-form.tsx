import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ScreenContainer, ScreenScrollView } from '@/components/screen-container';
import { ScreenHeader } from '@/components/screen-header';
import { Button } from '@/components/ui/button';
import { confirmAction } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { showToast } from '@/components/ui/overlay-store';
import type { EventWithTickets, SeasonData } from '@/domain/models';
import {
  buildEventChanges,
  convertDraftToValues,
  convertEventToDraft,
  createEventDraft,
  describeEventDeletion,
  getHomeVenue,
  validateEventDraft,
} from '@/domain/schedule/event-draft';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useFormDraft } from '@/hooks/use-form-draft';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useSaveChanges } from '@/hooks/use-save-changes';
import { playSaveHaptic } from '@/lib/haptics';
import type { RootScreenProps } from '@/navigation/routes';
import { useAppActions } from '@/store/app-context';

import { OpponentField, useOpponentTeams } from './opponent-field';
import { PurchaseFields } from './purchase-fields';
import { ScheduleFields } from './schedule-fields';

interface EventFormProps {
  seasonData: SeasonData;
  /** Undefined when adding a game. */
  event: EventWithTickets | undefined;
}

export function EventForm({ seasonData, event }: EventFormProps): ReactElement {
  const navigation = useNavigation<RootScreenProps<'EventEditor'>['navigation']>();
  const { createEvent, deleteEvent } = useAppActions();
  const saveChanges = useSaveChanges();
  const teams = useOpponentTeams(seasonData.team);
  const homeVenue = getHomeVenue(seasonData.events);
  // Edits are compared with the event as it was opened, so that another phone's changes survive.
  const [initialEvent] = useState(event);
  const { draft, updateDraft, isDirty } = useFormDraft(() =>
    event ? convertEventToDraft(event) : createEventDraft(homeVenue, new Date()),
  );
  const { bindField, submitForm, isSubmitting } = useFormSubmit(validateEventDraft(draft));
  const disableDiscardGuard = useDiscardGuard(isDirty);

  async function saveEvent(): Promise<void> {
    const values = convertDraftToValues(draft, teams);
    if (initialEvent) {
      const changes = buildEventChanges(initialEvent, values, new Date());
      if (!(await saveChanges(changes, 'Game saved.'))) return;
    } else {
      await createEvent({ ...values, seasonId: seasonData.season.id });
      playSaveHaptic();
      showToast({ message: 'Game added.' });
    }
    disableDiscardGuard();
    navigation.goBack();
  }

  const deletion = useAsyncAction(async (deletedEvent: EventWithTickets) => {
    const isConfirmed = await confirmAction({
      title: 'Delete this game?',
      message: describeEventDeletion(deletedEvent),
      confirmLabel: 'Delete game',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    disableDiscardGuard();
    navigation.pop(navigation.getState().routes.at(-2)?.name === 'EventDetail' ? 2 : 1);
    await deleteEvent(deletedEvent);
    showToast({ message: 'Game deleted.' });
  });

  return (
    <ScreenContainer
      header={
        <ScreenHeader
          title={event ? 'Edit game' : 'Add game'}
          isClosable
          actions={
            event && (
              <IconButton
                icon="trash-outline"
                label="Delete game"
                onPress={() => deletion.run(event)}
              />
            )
          }
        />
      }
      footer={
        <Button
          label={event ? 'Save' : 'Add game'}
          onPress={() => submitForm(saveEvent)}
          isLoading={isSubmitting}
          className="flex-1"
        />
      }
    >
      <ScreenScrollView contentContainerStyle={{ paddingTop: 8 }}>
        <OpponentField
          teams={teams}
          value={draft.opponent}
          onChangeText={(opponent) => updateDraft({ opponent })}
          autoFocus={!event}
          {...bindField('opponent')}
        />
        <ScheduleFields
          draft={draft}
          onChange={updateDraft}
          homeVenue={homeVenue}
          isCancellable={event !== undefined}
        />
        <PurchaseFields
          draft={draft}
          onChange={updateDraft}
          seatCount={event?.tickets.length ?? seasonData.season.seats.length}
          costField={bindField('purchaseCost')}
        />
      </ScreenScrollView>
    </ScreenContainer>
  );
}
