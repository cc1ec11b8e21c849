import type { ReactElement } from 'react';

import { DisruptionBanner } from '@/components/disruption-banner';
import { EventReminderList } from '@/components/event-reminder-list';
import { MissingRecordScreen } from '@/components/missing-record-screen';
import { ScreenContainer, ScreenScrollView } from '@/components/screen-container';
import { ScreenHeader } from '@/components/screen-header';
import type { RootScreenProps } from '@/navigation/routes';
import { useAppState } from '@/store/app-context';
import { selectEvent, selectSeasonDataOfEvent } from '@/store/selectors';

import { BulkActionButtons } from './bulk-action-buttons';
import { EventCard } from './event-card';
import { EventMenuButton } from './event-menu-button';
import { PurchaseBanner } from './purchase-banner';
import { SeatActionTiles } from './seat-action-tiles';
import { SeatRows } from './seat-rows';

/** With more seats, the actions go above the card, where they are visible without scrolling. */
const MAX_SEAT_COUNT_ABOVE_ACTIONS = 3;

export function EventDetailScreen({ route }: RootScreenProps<'EventDetail'>): ReactElement {
  const { eventId } = route.params;
  const seasonData = useAppState((state) => selectSeasonDataOfEvent(state, eventId));
  const event = useAppState((state) => selectEvent(state, eventId));
  if (!seasonData || !event) return <MissingRecordScreen recordName="game" />;

  const hasTickets = event.tickets.length > 0;
  const hasManySeats = seasonData.season.seats.length > MAX_SEAT_COUNT_ABOVE_ACTIONS;
  const actionTiles = hasTickets && <SeatActionTiles event={event} />;
  return (
    <ScreenContainer
      header={<ScreenHeader title="Game" actions={<EventMenuButton event={event} />} />}
      footer={hasTickets && <BulkActionButtons event={event} />}
    >
      <ScreenScrollView>
        <DisruptionBanner event={event} />
        <PurchaseBanner event={event} />
        {hasManySeats && actionTiles}
        <EventCard seasonData={seasonData} event={event}>
          <SeatRows seasonData={seasonData} event={event} />
        </EventCard>
        {!hasManySeats && actionTiles}
        <EventReminderList eventId={eventId} />
      </ScreenScrollView>
    </ScreenContainer>
  );
}
