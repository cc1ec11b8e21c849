import { type ReactElement, useRef, useState } from 'react';
import { AccessibilityInfo, type TextInput, View } from 'react-native';

import { formatCount, formatSeatList } from '@/domain/labels';
import { MAX_SEAT_COUNT, MAX_TEXT_LENGTH } from '@/domain/limits';
import { getParseError } from '@/domain/parse-result';
import type { SeatDraft } from '@/domain/schedule/season-draft';
import { parseSeatList, resizeSeatList } from '@/domain/schedule/seat-list';
import type { FormSubmit } from '@/hooks/use-form-submit';
import { playSelectionHaptic } from '@/lib/haptics';

import { AppText } from './ui/app-text';
import { RowGroup } from './ui/card';
import { IconButton } from './ui/icon-button';
import { TextField } from './ui/text-field';

interface SeatFieldsProps {
  draft: SeatDraft;
  onChange: (changes: Partial<SeatDraft>) => void;
  form: FormSubmit<'seats'>;
  autoFocus?: boolean;
  onSubmit?: () => void;
}

const INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  autoComplete: 'off',
  keyboardType: 'numbers-and-punctuation',
} as const;

/** Section, row, seat numbers, and a quantity that follows and extends the seat numbers. */
export function SeatFields({
  draft,
  onChange,
  form,
  autoFocus,
  onSubmit,
}: SeatFieldsProps): ReactElement {
  const rowInputRef = useRef<TextInput>(null);
  const [isQuantityRefused, setIsQuantityRefused] = useState(false);
  const { error, ...seatsBinding } = form.bindField('seats');
  const seatList = parseSeatList(draft.seatsText);
  const seats = seatList.isValid ? seatList.value : [];

  function changeQuantity(difference: number): void {
    if (!seatList.isValid && draft.seatsText.trim() !== '') return setIsQuantityRefused(true);
    const seatCount = Math.min(Math.max(seats.length + difference, 1), MAX_SEAT_COUNT);
    playSelectionHaptic();
    AccessibilityInfo.announceForAccessibility(formatCount(seatCount, 'seat'));
    onChange({ seatsText: formatSeatList(resizeSeatList(seats, seatCount)) });
  }

  return (
    <>
      <View className="flex-row gap-3">
        <TextField
          {...INPUT_PROPS}
          label="Section"
          autoFocus={autoFocus}
          className="flex-1"
          maxLength={MAX_TEXT_LENGTH}
          value={draft.section}
          onChangeText={(section) => onChange({ section })}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => rowInputRef.current?.focus()}
        />
        <TextField
          {...INPUT_PROPS}
          ref={rowInputRef}
          label="Row"
          className="flex-1"
          maxLength={MAX_TEXT_LENGTH}
          value={draft.row}
          onChangeText={(row) => onChange({ row })}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.focusField('seats')}
        />
      </View>
      <TextField
        {...INPUT_PROPS}
        {...seatsBinding}
        label="Seat numbers"
        hint="A range like 7-8, or a list like 7, 8, 12."
        error={isQuantityRefused ? getParseError(seatList) : error}
        value={draft.seatsText}
        onChangeText={(seatsText) => onChange({ seatsText })}
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
      <RowGroup>
        <View className="flex-row items-center py-1 pl-3.5 pr-1">
          <AppText variant="bodyStrong" className="flex-1">
            Quantity
          </AppText>
          <IconButton icon="remove" label="One seat fewer" onPress={() => changeQuantity(-1)} />
          <AppText variant="figureSmall" className="min-w-8 text-center">
            {seats.length}
          </AppText>
          <IconButton icon="add" label="One seat more" onPress={() => changeQuantity(1)} />
        </View>
      </RowGroup>
    </>
  );
}
