import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { TeamGradient } from '@/components/team-gradient';
import { TeamLogo } from '@/components/team-logo';
import { TicketCard, TicketCardField, TicketCardPerforation } from '@/components/ticket-card';
import { AppText } from '@/components/ui/app-text';
import { formatEventDateTime } from '@/domain/date-format';
import { findOpponentTeam, formatHomeAway, GAME_TYPE_LABELS } from '@/domain/labels';
import type { EventWithTickets, SeasonData } from '@/domain/models';
import { formatPurchase } from '@/domain/tickets/ticket-summary';
import { useAppState } from '@/store/app-context';

interface EventCardProps {
  seasonData: SeasonData;
  event: EventWithTickets;
  /** Shown below the perforation. */
  children: ReactNode;
}

export function EventCard({
  seasonData: { season, team },
  event,
  children,
}: EventCardProps): ReactElement {
  const opponentTeam = useAppState((state) => findOpponentTeam(event, state.data.teamsById));
  const note = [GAME_TYPE_LABELS[event.gameType], event.sourceNote].filter(Boolean).join(' · ');

  return (
    <TicketCard>
      <TeamGradient team={team} className="items-center gap-1 px-4 py-5">
        <View className="mb-1.5 flex-row items-center gap-4">
          <TeamLogo team={team} isInverted />
          <AppText variant="bodyStrong" color="white">
            {event.isHome || event.isNeutralSite ? 'vs' : 'at'}
          </AppText>
          <TeamLogo team={opponentTeam} fallbackName={event.opponent} isInverted />
        </View>
        <AppText role="heading" variant="heading" color="white" className="text-center">
          {event.opponent}
        </AppText>
        <AppText variant="secondary" color="white" className="text-center">
          {[formatEventDateTime(event), event.venue].filter(Boolean).join(' · ')}
        </AppText>
        {note !== '' && (
          <View className="mt-1.5 rounded-pill border border-white/20 bg-black/25 px-2 py-0.5">
            <AppText variant="label" color="white" className="text-center">
              {note}
            </AppText>
          </View>
        )}
      </TeamGradient>
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2 px-4 py-3.5">
        {season.section !== '' && <TicketCardField label="Section" value={season.section} />}
        {season.row !== '' && <TicketCardField label="Row" value={season.row} />}
        <TicketCardField label="Game" value={formatHomeAway(event)} />
        <TicketCardField label="Paid" value={formatPurchase(event)} />
      </View>
      <TicketCardPerforation />
      {children}
    </TicketCard>
  );
}
