import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { DateBlock } from '@/components/date-block';
import { DisruptionLabel } from '@/components/disruption-label';
import { StatusPill } from '@/components/status-pill';
import { AppText } from '@/components/ui/app-text';
import { Pill } from '@/components/ui/pill';
import { Toggle } from '@/components/ui/toggle';
import { formatEventTime } from '@/domain/date-format';
import { getEventStart } from '@/domain/event-time';
import { findOpponentTeam, formatMatchup, formatSeats } from '@/domain/labels';
import type { MatchedRow } from '@/domain/spreadsheet/preview-model';
import { summarizeRow } from '@/domain/spreadsheet/row-summary';
import { useAppState } from '@/store/app-context';

import { ChooseEventButton } from './choose-event-button';
import { setMembership, type UpdateOptions } from './use-import-preview';

interface MatchedRowItemProps {
  row: MatchedRow;
  updateOptions: UpdateOptions;
}

function OutcomePill({ row }: { row: MatchedRow }): ReactElement | null {
  const { status, priceText } = summarizeRow(row);
  if (!row.hasChanges) return <Pill label="No change" tone="muted" />;
  if (!row.isIncluded)
    return <Pill label={priceText ? `${priceText} left out` : 'Left out'} tone="muted" />;
  return status && <StatusPill status={status} detail={priceText} />;
}

function RowOutcome({ row }: { row: MatchedRow }): ReactElement {
  const { event, changes, overwrites } = row;
  const opponentTeam = useAppState((state) => findOpponentTeam(event, state.data.teamsById));
  const { details } = summarizeRow(row);
  const seatsText = formatSeats(changes.map(({ after }) => after.seat));

  return (
    <View accessible className="gap-0.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
        <AppText variant="bodyStrong" className="shrink">
          {formatMatchup(event, opponentTeam)}
        </AppText>
        <OutcomePill row={row} />
      </View>
      <AppText variant="secondary" color="muted">
        {[formatEventTime(event), seatsText, ...details].join(' · ')}
      </AppText>
      <DisruptionLabel event={event} />
      {overwrites.length > 0 && (
        <AppText variant="secondary" color="warning">
          <AppText variant="secondaryStrong" color="warning">
            {'Replaces: '}
          </AppText>
          {overwrites.join(', ')}
        </AppText>
      )}
    </View>
  );
}

function IncludeToggle({ row, updateOptions }: MatchedRowItemProps): ReactElement {
  const { rowNumber, isIncluded } = row;
  const warningText = row.warnings.join(' ');
  return (
    <Toggle
      label={`Include row ${rowNumber}, ${warningText}`}
      isOn={isIncluded}
      onChange={(isOn) =>
        updateOptions(({ includedRowNumbers }) => ({
          includedRowNumbers: setMembership(includedRowNumbers, rowNumber, isOn),
        }))
      }
      className="min-h-11 flex-row items-center gap-3 rounded-input bg-warning/12 px-3 py-2.5"
    >
      <View className="flex-1">
        <AppText variant="secondaryStrong" color="warning">
          {`Include row ${rowNumber}?`}
        </AppText>
        <AppText variant="secondary">{warningText}</AppText>
      </View>
    </Toggle>
  );
}

export const MatchedRowItem = memo(function MatchedRowItem({
  row,
  updateOptions,
}: MatchedRowItemProps): ReactElement {
  return (
    <View className="gap-2.5 px-3.5 py-3">
      <View className="flex-row items-start gap-3">
        <DateBlock showsMonth date={getEventStart(row.event)} />
        <View className="flex-1 gap-1">
          <RowOutcome row={row} />
          <ChooseEventButton row={row} updateOptions={updateOptions} />
        </View>
      </View>
      {row.warnings.length > 0 && <IncludeToggle row={row} updateOptions={updateOptions} />}
    </View>
  );
});
