import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { DateTimeRow } from '@/components/date-time-row';
import { ScreenContainer, ScreenScrollView } from '@/components/screen-container';
import { ScreenHeader } from '@/components/screen-header';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { confirmAction } from '@/components/ui/confirm-sheet';
import { FormField } from '@/components/ui/form-field';
import { IconButton } from '@/components/ui/icon-button';
import { showToast } from '@/components/ui/overlay-store';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { TextField } from '@/components/ui/text-field';
import { ToggleRow } from '@/components/ui/toggle';
import { MAX_TEXT_LENGTH } from '@/domain/limits';
import type { EventWithTickets, SeasonData } from '@/domain/models';
import {
  buildEventChanges,
  changeGameType,
  changeHomeAway,
  convertEventToDraft,
  createEventDraft,
  describeEventDeletion,
  type EventDraft,
  getHomeVenue,
  parseEventDraft,
} from '@/domain/schedule/event-draft';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useSaveChanges } from '@/hooks/use-save-changes';
import { playSaveHaptic } from '@/lib/haptics';
import type { RootScreenProps } from '@/navigation/routes';
import { useAppActions } from '@/store/app-context';

import { OpponentField, useOpponentTeams } from './opponent-field';
import { PurchaseFields } from './purchase-fields';

const HOME_AWAY_OPTIONS = [
  { value: 'home', label: 'Home' },
  { value: 'away', label: 'Away' },
] as const;

const GAME_TYPE_OPTIONS = [
  { value: 'pre', label: 'Preseason' },
  { value: 'regular', label: 'Regular' },
  { value: 'post', label: 'Postseason' },
] as const;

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
  const [initialDraft] = useState(() =>
    event ? convertEventToDraft(event) : createEventDraft(homeVenue, new Date()),
  );
  const [draft, setDraft] = useState(initialDraft);
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const disableDiscardGuard = useDiscardGuard(
    JSON.stringify(draft) !== JSON.stringify(initialDraft),
  );

  function updateDraft(changes: Partial<EventDraft>): void {
    setDraft((current) => ({ ...current, ...changes }));
  }

  const save = useAsyncAction(async () => {
    const values = parseEventDraft(draft, teams);
    if (values === null) return setIsErrorVisible(true);
    if (initialEvent) {
      const changes = buildEventChanges(initialEvent, values, new Date());
      if (!(await saveChanges(changes, 'Game saved'))) return;
    } else {
      await createEvent({ ...values, seasonId: seasonData.season.id });
      playSaveHaptic();
      showToast({ message: 'Game added' });
    }
    disableDiscardGuard();
    navigation.goBack();
  });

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
    showToast({ message: 'Game deleted' });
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
          onPress={save.run}
          isLoading={save.isPending}
          className="flex-1"
        />
      }
    >
      <ScreenScrollView>
        <OpponentField
          teams={teams}
          value={draft.opponent}
          onChangeText={(opponent) => updateDraft({ opponent })}
          isErrorVisible={isErrorVisible}
        />
        <SegmentedControl
          label="Home or away"
          options={HOME_AWAY_OPTIONS}
          value={draft.isHome ? 'home' : 'away'}
          onChange={(side) => setDraft(changeHomeAway(draft, side === 'home', homeVenue))}
        />
        <RowGroup>
          <DateTimeRow
            mode="date"
            label="Date"
            value={draft.date}
            onChange={(date) => updateDraft({ date })}
          />
          {!draft.timeTbd && (
            <DateTimeRow
              mode="time"
              label="Start time"
              value={draft.time}
              onChange={(time) => updateDraft({ time })}
            />
          )}
          <ToggleRow
            title="Time TBD"
            isOn={draft.timeTbd}
            onChange={(timeTbd) => updateDraft({ timeTbd })}
          />
          {event && (
            <ToggleRow
              title="Cancelled"
              isOn={draft.cancelled}
              onChange={(cancelled) => updateDraft({ cancelled })}
            />
          )}
        </RowGroup>
        <TextField
          label="Venue (optional)"
          value={draft.venue}
          onChangeText={(venue) => updateDraft({ venue })}
          maxLength={MAX_TEXT_LENGTH}
          autoCapitalize="words"
          returnKeyType="done"
        />
        <FormField label="Type of game">
          <SegmentedControl
            label="Type of game"
            options={GAME_TYPE_OPTIONS}
            value={draft.gameType}
            onChange={(gameType) => setDraft(changeGameType(draft, gameType))}
          />
        </FormField>
        <PurchaseFields draft={draft} onChange={updateDraft} isErrorVisible={isErrorVisible} />
      </ScreenScrollView>
    </ScreenContainer>
  );
}
