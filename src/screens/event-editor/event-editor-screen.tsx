import type { ReactElement } from 'react';

import { MissingRecordScreen } from '@/components/missing-record-screen';
import { ScreenContainer, ScreenScrollView } from '@/components/screen-container';
import { ScreenHeader } from '@/components/screen-header';
import { EmptyState } from '@/components/ui/empty-state';
import type { RootScreenProps } from '@/navigation/routes';
import { useAppState } from '@/store/app-context';
import { selectEvent, selectSeasonData } from '@/store/selectors';

import { EventForm } from './event-form';

export function EventEditorScreen({ route }: RootScreenProps<'EventEditor'>): ReactElement {
  const { seasonId, eventId } = route.params;
  const seasonData = useAppState((state) => selectSeasonData(state, seasonId));
  const event = useAppState((state) => (eventId ? selectEvent(state, eventId) : undefined));

  if (!seasonData) return <MissingRecordScreen recordName="season" />;
  if (eventId && !event) return <MissingRecordScreen recordName="game" />;
  if (event && !event.manual) {
    return (
      <ScreenContainer header={<ScreenHeader title="Edit game" isClosable />}>
        <ScreenScrollView>
          <EmptyState
            icon="calendar"
            title="This game follows the schedule"
            message="Its date, time and venue update on their own. Your tickets are unchanged."
          />
        </ScreenScrollView>
      </ScreenContainer>
    );
  }
  return <EventForm seasonData={seasonData} event={event} />;
}
