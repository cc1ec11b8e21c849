import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { DateBlock } from '@/components/date-block';
import { DisruptionLabel } from '@/components/disruption-label';
import { MonthListRow } from '@/components/month-list-row';
import { AmountField } from '@/components/ui/amount-field';
import { AppText } from '@/components/ui/app-text';
import { SelectionMark } from '@/components/ui/option-row';
import { Touchable } from '@/components/ui/touchable';
import { formatWeekdayDate } from '@/domain/date-format';
import { getEventStart } from '@/domain/event-time';
import { findOpponentTeam, formatMatchup, getDisruptionLabel } from '@/domain/labels';
import type { EventWithTickets } from '@/domain/models';
import { formatEventDetails, type MonthListItem } from '@/domain/seasons/event-list';
import {
  type PackageEventEdit,
  getFaceValueError,
  getFaceValueText,
  getPurchaseNote,
  hasMixedFaceValues,
  isEventInPackage,
} from '@/domain/seasons/package-draft';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useAppState } from '@/store/app-context';

/** Below this window width, the date joins the details to leave the field its width. */
const MIN_WIDTH_FOR_DATE_BLOCK = 360;

interface PackageEventRowProps extends MonthListItem {
  eventEdit: PackageEventEdit | undefined;
  onEdit: (event: EventWithTickets, edit: PackageEventEdit) => void;
}

export const PackageEventRow = memo(function PackageEventRow({
  eventEdit,
  onEdit,
  ...item
}: PackageEventRowProps): ReactElement {
  const { event } = item;
  const opponentTeam = useAppState((state) => findOpponentTeam(event, state.data.teamsById));
  const isFieldInline = !useHasLargeText();
  const hasDateBlock = useWindowDimensions().width >= MIN_WIDTH_FOR_DATE_BLOCK;
  const start = getEventStart(event);
  const matchup = formatMatchup(event, opponentTeam);
  const details = getPurchaseNote(event, eventEdit) ?? formatEventDetails(event);
  const eventLabel = `${matchup}, ${formatWeekdayDate(start)}`;
  const isInPackage = isEventInPackage(event, eventEdit);
  const storedText = getFaceValueText(event);
  const error = getFaceValueError(event, eventEdit);

  return (
    <MonthListRow {...item}>
      <View className={isFieldInline ? 'flex-row items-center pr-2.5' : undefined}>
        <Touchable
          role="checkbox"
          label={[eventLabel, details, getDisruptionLabel(event)].filter(Boolean).join(', ')}
          aria-checked={isInPackage}
          onPress={() => onEdit(event, { isInPackage: !isInPackage })}
          className="min-h-[66px] shrink grow flex-row items-center gap-1.5 py-2 pl-2.5 pr-1"
        >
          <SelectionMark isSelected={isInPackage} />
          {hasDateBlock && <DateBlock date={start} />}
          <View className="flex-1">
            <AppText variant="bodyStrong" color={isInPackage ? 'foreground' : 'muted'}>
              {matchup}
            </AppText>
            <AppText variant="secondary" color="muted">
              {hasDateBlock ? details : `${formatWeekdayDate(start)}\n${details}`}
            </AppText>
            <DisruptionLabel event={event} />
          </View>
        </Touchable>
        {isInPackage && (
          <AmountField
            label={`Face value per seat, ${eventLabel}`}
            isLabelHidden
            placeholder={hasMixedFaceValues(event) ? 'Varies' : 'Face'}
            selectTextOnFocus={eventEdit?.faceValueText === undefined && storedText !== ''}
            value={getFaceValueText(event, eventEdit)}
            onChangeText={(faceValueText) => onEdit(event, { faceValueText })}
            className={isFieldInline ? 'w-[108px]' : 'px-2.5 pb-2.5'}
          />
        )}
      </View>
      {/* The field is too narrow to show its own error. */}
      {error !== null && (
        <AppText role="alert" variant="secondary" color="error" className="px-3 pb-2 text-right">
          {error}
        </AppText>
      )}
    </MonthListRow>
  );
});
