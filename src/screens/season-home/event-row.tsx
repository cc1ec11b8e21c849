import { format } from 'date-fns/format';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { DateBlock } from '@/components/date-block';
import { DisruptionLabel } from '@/components/disruption-label';
import { MonthListRow } from '@/components/month-list-row';
import { TeamLogo } from '@/components/team-logo';
import { AppText } from '@/components/ui/app-text';
import { SelectionMark } from '@/components/ui/option-row';
import { Touchable } from '@/components/ui/touchable';
import { formatWeekdayDate } from '@/domain/date-format';
import { getEventStart } from '@/domain/event-time';
import {
  findOpponentTeam,
  formatHomeAway,
  formatMatchup,
  getDisruptionLabel,
} from '@/domain/labels';
import type { EventWithTickets, Team } from '@/domain/models';
import { formatEventDetails, type MonthListItem } from '@/domain/seasons/event-list';
import { formatTicketStatuses } from '@/domain/seasons/season-summary';
import { isEventPurchased } from '@/domain/ticket-costs';
import { mergeClassNames } from '@/lib/class-names';
import { useAppState } from '@/store/app-context';

import { MutedTicketChips, TicketChips } from './ticket-chips';

/** Widths are the window's width divided by the font scale. */
const MIN_WIDTH_FOR_LOGO = 360;
const MIN_WIDTH_FOR_INLINE_CHIPS = 300;
const MAX_STACKED_CHIP_COUNT = 2;

export function estimateRowHeight(event: EventWithTickets): number {
  if (!isEventPurchased(event)) return 44;
  return event.tickets.length > MAX_STACKED_CHIP_COUNT ? 100 : 68;
}

interface EventContentProps {
  event: EventWithTickets;
  opponentTeam: Team | undefined;
}

function PurchasedEventContent({
  event,
  opponentTeam,
  showsLogo,
}: EventContentProps & { showsLogo: boolean }): ReactElement {
  return (
    <>
      <DateBlock date={getEventStart(event)} />
      {showsLogo && <TeamLogo team={opponentTeam} fallbackName={event.opponent} size={34} />}
      <View className="flex-1">
        <AppText
          variant="bodyStrong"
          numberOfLines={2}
          className={event.cancelled ? 'line-through' : 'no-underline'}
        >
          {formatMatchup(event, opponentTeam)}
        </AppText>
        <AppText variant="secondary" color="muted">
          {formatEventDetails(event)}
        </AppText>
        <DisruptionLabel event={event} />
      </View>
    </>
  );
}

function NotPurchasedEventContent({ event, opponentTeam }: EventContentProps): ReactElement {
  // Only a home event needs the explanation, and without it a row fits on one line.
  const reason = event.isHome && !event.isNeutralSite ? ', not mine' : '';
  return (
    <>
      <AppText variant="caption" color="muted" className="min-w-11">
        {format(getEventStart(event), 'EEE d')}
      </AppText>
      <View className="flex-1">
        <AppText variant="caption" color="muted">
          {`${formatMatchup(event, opponentTeam)} · ${formatHomeAway(event)}${reason}`}
        </AppText>
        <DisruptionLabel event={event} />
      </View>
    </>
  );
}

function formatRowLabel(event: EventWithTickets, opponentTeam: Team | undefined): string {
  return [
    formatMatchup(event, opponentTeam),
    formatWeekdayDate(getEventStart(event)),
    formatEventDetails(event),
    getDisruptionLabel(event),
    !isEventPurchased(event) && 'not in package',
    formatTicketStatuses(event.tickets),
  ]
    .filter(Boolean)
    .join(', ');
}

interface EventRowProps extends MonthListItem {
  /** Undefined while no selection is active. */
  isSelected: boolean | undefined;
  onPress: (eventId: string) => void;
  onLongPress: (eventId: string) => void;
}

export const EventRow = memo(function EventRow({
  isSelected,
  onPress,
  onLongPress,
  ...item
}: EventRowProps): ReactElement {
  const { event } = item;
  const opponentTeam = useAppState((state) => findOpponentTeam(event, state.data.teamsById));
  const { width, fontScale } = useWindowDimensions();
  const isSelectable = isSelected !== undefined;
  const isPurchased = isEventPurchased(event);
  const isWide = width / fontScale >= MIN_WIDTH_FOR_LOGO;
  const hasSpareWidth = isWide || !isSelectable;
  const hasInlineChips =
    (!isPurchased || event.tickets.length <= MAX_STACKED_CHIP_COUNT) &&
    width / fontScale >= MIN_WIDTH_FOR_INLINE_CHIPS;
  const chips = isPurchased ? (
    <TicketChips tickets={event.tickets} isStacked={hasInlineChips} showsPrices={hasSpareWidth} />
  ) : (
    hasSpareWidth && <MutedTicketChips tickets={event.tickets} isStacked={hasInlineChips} />
  );

  return (
    <MonthListRow {...item}>
      <Touchable
        role={isSelectable ? 'checkbox' : 'button'}
        label={formatRowLabel(event, opponentTeam)}
        aria-checked={isSelected}
        onPress={() => onPress(event.id)}
        onLongPress={() => onLongPress(event.id)}
        className={mergeClassNames(
          'justify-center px-3',
          isPurchased ? 'min-h-[68px] gap-2 py-2.5' : 'min-h-11 gap-1 py-1.5',
          isSelected ? 'bg-background' : 'bg-surface',
        )}
      >
        <View className="flex-row items-center gap-2.5">
          {isSelectable && <SelectionMark isSelected={isSelected} />}
          {isPurchased ? (
            <PurchasedEventContent
              event={event}
              opponentTeam={opponentTeam}
              showsLogo={isWide && !isSelectable}
            />
          ) : (
            <NotPurchasedEventContent event={event} opponentTeam={opponentTeam} />
          )}
          {hasInlineChips && chips}
        </View>
        {!hasInlineChips && chips}
      </Touchable>
    </MonthListRow>
  );
});
