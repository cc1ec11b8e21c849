import type { ReactElement } from 'react';

import { MissingRecordScreen } from '@/components/missing-record-screen';
import type { RootScreenProps } from '@/navigation/routes';
import { useAppState } from '@/store/app-context';
import { selectEvent, selectSeasonDataOfEvent } from '@/store/selectors';

import { TicketForm } from './ticket-form';

export function TicketEditorScreen({
  route,
  navigation,
}: RootScreenProps<'TicketEditor'>): ReactElement {
  const { eventId, ticketId } = route.params;
  const seasonData = useAppState((state) => selectSeasonDataOfEvent(state, eventId));
  const event = useAppState((state) => selectEvent(state, eventId));
  const ticket = event?.tickets.find(({ id }) => id === ticketId);
  if (!seasonData || !event || !ticket) return <MissingRecordScreen recordName="ticket" />;

  const nextTicket = event.tickets[event.tickets.indexOf(ticket) + 1];
  return (
    <TicketForm
      key={ticket.id}
      {...{ seasonData, event, ticket }}
      onClose={navigation.goBack}
      onOpenNextTicket={nextTicket && (() => navigation.setParams({ ticketId: nextTicket.id }))}
    />
  );
}
