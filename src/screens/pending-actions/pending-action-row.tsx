import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { DateBlock } from '@/components/date-block';
import { DetailLine } from '@/components/detail-line';
import { DisruptionLabel } from '@/components/disruption-label';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Touchable } from '@/components/ui/touchable';
import { formatMonthDay } from '@/domain/date-format';
import { getEventStart } from '@/domain/event-time';
import { findOpponentTeam, formatMatchup, formatSeats, getDisruptionLabel } from '@/domain/labels';
import { formatCents } from '@/domain/money';
import { type PendingAction, sumNetProceedsCents } from '@/domain/seasons/pending-actions';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useAppState } from '@/store/app-context';

import { usePendingActionCommands } from './use-pending-action-commands';

function listDetails({ kind, team, tickets }: PendingAction): string[] {
  if (kind !== 'payout' && kind !== 'disruptedSale') {
    return [team.shortName, formatSeats(tickets.map((ticket) => ticket.seat))];
  }
  const platforms = new Set(tickets.flatMap((ticket) => ticket.platform ?? []));
  return [team.shortName, formatCents(sumNetProceedsCents(tickets)), ...platforms];
}

export const PendingActionRow = memo(function PendingActionRow(
  action: PendingAction,
): ReactElement {
  const navigation = useNavigation();
  const { event } = action;
  const commands = usePendingActionCommands(action);
  const opponentTeam = useAppState((state) => findOpponentTeam(event, state.data.teamsById));
  const hasLargeText = useHasLargeText();
  const start = getEventStart(event);
  const matchup = formatMatchup(event, opponentTeam);
  const eventLabel = `${matchup}, ${formatMonthDay(start)}`;
  const details = listDetails(action);

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2 px-3 py-2.5">
      <Touchable
        label={[eventLabel, ...details, getDisruptionLabel(event)].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
        className={`min-h-11 grow flex-row items-center gap-2.5 ${hasLargeText ? 'basis-full' : 'basis-40'}`}
      >
        <DateBlock date={start} showsMonth />
        <View className="flex-1">
          <AppText variant="bodyStrong">{matchup}</AppText>
          <DetailLine parts={details} color="muted" />
          <DisruptionLabel event={event} />
        </View>
      </Touchable>
      <View className="flex-row gap-1.5">
        {commands.map(({ label, isPrimary, run }) => (
          <Button
            key={label}
            label={label}
            accessibilityLabel={`${label}: ${eventLabel}`}
            variant={isPrimary ? 'primary' : 'secondary'}
            isCompact
            className={isPrimary ? undefined : 'bg-background'}
            onPress={run}
          />
        ))}
      </View>
    </View>
  );
});
