import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { Touchable } from '@/components/ui/touchable';
import type { EventAmounts } from '@/domain/analytics/event-amounts';
import { formatFullDate } from '@/domain/date-format';
import { findOpponentTeam, formatMatchup, getDisruptionLabel } from '@/domain/labels';
import { formatSignedCents } from '@/domain/money';
import { mergeClassNames } from '@/lib/class-names';
import { useAppState } from '@/store/app-context';

interface ProfitReadoutProps {
  soldEvents: readonly EventAmounts[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  onOpen: (index: number) => void;
}

/** The selected bar's event. Its buttons reach bars that are too narrow to tap, and serve screen readers. */
export function ProfitReadout({
  soldEvents,
  selectedIndex,
  onSelect,
  onOpen,
}: ProfitReadoutProps): ReactElement | null {
  const teamsById = useAppState((state) => state.data.teamsById);
  const amounts = soldEvents[selectedIndex];
  if (!amounts) return null;

  const { event, startMs, profitCents } = amounts;
  const matchup = formatMatchup(event, findOpponentTeam(event, teamsById));
  const detail = [formatFullDate(new Date(startMs)), getDisruptionLabel(event)]
    .filter(Boolean)
    .join(' · ');
  const profit = formatSignedCents(profitCents);
  const eventCount = soldEvents.length;
  const moveSelection = (offset: number): void =>
    onSelect((selectedIndex + offset + eventCount) % eventCount);

  return (
    <View className="flex-row items-center border-t border-border">
      {eventCount > 1 && (
        <IconButton
          variant="plain"
          icon="chevron-back"
          label="Previous game"
          onPress={() => moveSelection(-1)}
        />
      )}
      <Touchable
        label={`${matchup}, ${detail}, ${profit}`}
        onPress={() => onOpen(selectedIndex)}
        className={mergeClassNames(
          'min-h-14 flex-1 justify-center py-2',
          eventCount === 1 && 'px-3.5',
        )}
      >
        <AppText variant="bodyStrong" numberOfLines={1}>
          {matchup}
        </AppText>
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <AppText variant="secondary" color="muted">
            {detail}
          </AppText>
          <AppText
            variant="secondaryStrong"
            color={profitCents < 0 ? 'error' : 'success'}
            isTabular
          >
            {profit}
          </AppText>
        </View>
      </Touchable>
      {eventCount > 1 && (
        <IconButton
          variant="plain"
          icon="chevron-forward"
          label="Next game"
          onPress={() => moveSelection(1)}
        />
      )}
    </View>
  );
}
