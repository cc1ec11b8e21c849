import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DetailLine } from '@/components/detail-line';
import { StatusPill } from '@/components/status-pill';
import { TeamGradient } from '@/components/team-gradient';
import { TeamLogo } from '@/components/team-logo';
import { TicketCard, TicketCardField } from '@/components/ticket-card';
import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { formatEventDateTime } from '@/domain/date-format';
import { formatMatchup, formatSeatList, formatSeatLocation } from '@/domain/labels';
import { formatDaysUntil, type NextEvent } from '@/domain/seasons/next-event';
import { formatTicketStatuses } from '@/domain/seasons/season-summary';
import { getDisplayStatus } from '@/domain/ticket-status';

interface NextEventCardProps {
  nextEvent: NextEvent;
  now: Date;
}

export function NextEventCard({ nextEvent, now }: NextEventCardProps): ReactElement {
  const navigation = useNavigation();
  const { event, tickets, seasonData } = nextEvent;
  const { season, team } = seasonData;
  const seats = tickets.map((ticket) => ticket.seat);
  const schedule = [formatEventDateTime(event), event.venue].filter((part) => part !== null);
  const label = [
    `Next game: ${team.shortName} ${formatMatchup(event)}`,
    formatDaysUntil(event, now),
    ...schedule,
    formatSeatLocation({ ...season, seats }),
    formatTicketStatuses(tickets),
  ].join(', ');

  return (
    <Touchable
      label={label}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    >
      <TicketCard>
        <TeamGradient team={team} className="gap-2 p-4">
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <AppText variant="overline" color="white">
              Next game
            </AppText>
            <View className="rounded-pill border border-white/20 bg-black/25 px-2 py-0.5">
              <AppText variant="label" color="white">
                {formatDaysUntil(event, now)}
              </AppText>
            </View>
          </View>
          <View className="flex-row items-center gap-3">
            <TeamLogo team={team} isInverted />
            <View className="flex-1 gap-0.5">
              <AppText variant="heading" color="white" className="text-[20px] leading-[24px]">
                {formatMatchup(event)}
              </AppText>
              <DetailLine parts={schedule} color="white" />
            </View>
          </View>
        </TeamGradient>
        <View className="flex-row flex-wrap items-center gap-x-5 gap-y-2 px-4 py-3">
          {season.section !== '' && <TicketCardField label="Section" value={season.section} />}
          {season.row !== '' && <TicketCardField label="Row" value={season.row} />}
          <TicketCardField
            label={seats.length === 1 ? 'Seat' : 'Seats'}
            value={formatSeatList(seats)}
          />
          <View className="grow flex-row justify-end gap-1">
            {[...new Set(tickets.map(getDisplayStatus))].map((status) => (
              <StatusPill key={status} status={status} />
            ))}
          </View>
        </View>
      </TicketCard>
    </Touchable>
  );
}
