import { type ReactElement, type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { openSheet } from '@/components/ui/overlay-store';
import { Sheet } from '@/components/ui/sheet';
import type { EventWithTickets, SeasonData } from '@/domain/models';
import { useAppStore } from '@/store/app-context';
import { selectEvent, selectSeasonDataOfEvent } from '@/store/selectors';

export interface EventFormProps {
  /** As they were when the form opened, so that a sync does not change the form while in use. */
  events: [EventWithTickets, ...EventWithTickets[]];
  /** The season of the first event. */
  seasonData: SeasonData;
  onClose: (isSaved: boolean) => void;
}

type RenderForm = (formProps: EventFormProps) => ReactElement;

interface EventFormLoaderProps extends Pick<EventFormProps, 'onClose'> {
  eventIds: readonly string[];
  renderForm: RenderForm;
}

function EventFormLoader({ eventIds, renderForm, onClose }: EventFormLoaderProps): ReactNode {
  const [initialState] = useState(useAppStore().state.getState);
  const [firstEvent, ...otherEvents] = eventIds.flatMap(
    (eventId) => selectEvent(initialState, eventId) ?? [],
  );
  const seasonData = firstEvent && selectSeasonDataOfEvent(initialState, firstEvent.id);
  if (firstEvent && seasonData) {
    return renderForm({ events: [firstEvent, ...otherEvents], seasonData, onClose });
  }
  return (
    <Sheet
      title="This game is gone"
      message="It was deleted, here or on another phone."
      footer={<Button label="Close" variant="secondary" onPress={() => onClose(false)} />}
    />
  );
}

/** Opens a form for `eventIds` in a sheet, and resolves to whether it saved. */
export async function openEventForm(
  eventIds: readonly string[],
  renderForm: RenderForm,
): Promise<boolean> {
  const isSaved = await openSheet<boolean>((close) => (
    <EventFormLoader eventIds={eventIds} renderForm={renderForm} onClose={close} />
  ));
  return isSaved === true;
}
