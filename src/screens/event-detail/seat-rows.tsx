import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { StatusPill } from '@/components/status-pill';
import { AppText } from '@/components/ui/app-text';
import { Divider } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ROW_CLASSES } from '@/components/ui/list-row';
import { showToast } from '@/components/ui/overlay-store';
import { Touchable } from '@/components/ui/touchable';
import { STATUS_LABELS } from '@/domain/labels';
import type { EventWithTickets, SeasonData, Ticket } from '@/domain/models';
import { getDisplayStatus } from '@/domain/ticket-status';
import { summarizeTicket, type TicketSummary } from '@/domain/tickets/ticket-summary';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useIsFirstRender } from '@/hooks/use-is-first-render';
import { mergeClassNames } from '@/lib/class-names';
import { useAppActions } from '@/store/app-context';

/** Below this window width, divided by the font scale, the price shares the status pill's line. */
const MIN_WIDTH_FOR_PRICE_COLUMN = 360;

function SeatTile({ seat, isDeleted }: { seat: string; isDeleted?: boolean }): ReactElement {
  return (
    <View
      className={mergeClassNames(
        'min-h-[38px] min-w-[38px] max-w-[30%] items-center justify-center rounded-[11px] px-1.5',
        isDeleted ? 'border border-dashed border-muted' : 'bg-primary/12',
      )}
    >
      <AppText variant="bodyStrong" color={isDeleted ? 'muted' : 'primary'} numberOfLines={1}>
        {seat}
      </AppText>
    </View>
  );
}

interface TicketRowProps extends TicketSummary {
  ticket: Ticket;
}

const TicketRow = memo(function TicketRow({
  ticket,
  price,
  detail,
  profit,
  isLoss,
}: TicketRowProps): ReactElement {
  const navigation = useNavigation();
  const status = getDisplayStatus(ticket);
  const label = [`Seat ${ticket.seat}`, STATUS_LABELS[status], price, detail, profit];
  const { width, fontScale } = useWindowDimensions();
  const hasPriceColumn = width / fontScale >= MIN_WIDTH_FOR_PRICE_COLUMN;
  const priceText = price !== null && (
    <AppText variant="bodyStrong" isTabular>
      {price}
    </AppText>
  );

  return (
    <Touchable
      label={label.filter(Boolean).join(', ')}
      onPress={() =>
        navigation.navigate('TicketEditor', { eventId: ticket.eventId, ticketId: ticket.id })
      }
      className={ROW_CLASSES}
    >
      <SeatTile seat={ticket.seat} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <StatusPill status={status} />
          {!hasPriceColumn && priceText}
        </View>
        {detail !== '' && (
          <AppText variant="secondary" color="muted" numberOfLines={2}>
            {detail}
          </AppText>
        )}
        {profit !== null && (
          <AppText variant="secondaryStrong" color={isLoss ? 'error' : 'success'}>
            {profit}
          </AppText>
        )}
      </View>
      {hasPriceColumn && priceText}
      <Icon name="chevron-forward" size={18} color="muted" />
    </Touchable>
  );
});

function DeletedSeatRow({ eventId, seat }: { eventId: string; seat: string }): ReactElement {
  const { createTicket } = useAppActions();
  const restoration = useAsyncAction(async () => {
    await createTicket(eventId, seat);
    showToast({ message: `Seat ${seat} added back.` });
  });

  return (
    <Touchable
      label={`Add seat ${seat} back`}
      onPress={() => restoration.run()}
      className={ROW_CLASSES}
    >
      <SeatTile seat={seat} isDeleted />
      <AppText color="muted" className="flex-1">
        No ticket
      </AppText>
      <AppText variant="bodyStrong" color="primary">
        Add back
      </AppText>
      <Icon name="add-circle-outline" color="primary" />
    </Touchable>
  );
}

const FIRST_RENDER_SEAT_COUNT = 5;

interface SeatRowsProps {
  seasonData: SeasonData;
  event: EventWithTickets;
}

export function SeatRows({ seasonData, event }: SeatRowsProps): ReactElement[] {
  const { seats } = seasonData.season;
  const renderedSeats = useIsFirstRender() ? seats.slice(0, FIRST_RENDER_SEAT_COUNT) : seats;
  return renderedSeats.map((seat, index) => {
    const ticket = event.tickets.find((candidate) => candidate.seat === seat);
    return (
      <View key={seat}>
        {index > 0 && <Divider />}
        {ticket ? (
          <TicketRow ticket={ticket} {...summarizeTicket(seasonData, ticket)} />
        ) : (
          <DeletedSeatRow eventId={event.id} seat={seat} />
        )}
      </View>
    );
  });
}
