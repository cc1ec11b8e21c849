import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PriceField } from '@/components/price-fields';
import { readAmountCents } from '@/domain/draft-fields';
import { describeSeatAmounts } from '@/domain/tickets/seat-amounts';
import type { SeatPriceDraft } from '@/domain/tickets/seat-price-draft';
import type { SeatOptions } from '@/domain/tickets/seat-selection';
import type { FormSubmit } from '@/hooks/use-form-submit';

import { AmountBasisControl, SeatPicker } from './seat-picker';

interface SeatPriceFieldsProps {
  label: string;
  eventCount: number;
  options: SeatOptions;
  draft: SeatPriceDraft;
  priceText: string;
  onChange: (changes: Partial<SeatPriceDraft>) => void;
  bindField: FormSubmit<'seats' | 'price'>['bindField'];
  /** Shown beside the price. */
  children?: ReactElement;
}

/** Seat chips and one price. Several events take a price per seat, as their seat counts can differ. */
export function SeatPriceFields({
  label,
  eventCount,
  options,
  draft,
  priceText,
  onChange,
  bindField,
  children,
}: SeatPriceFieldsProps): ReactElement {
  const isSingleEvent = eventCount === 1;
  return (
    <>
      <SeatPicker
        options={options}
        selectedSeats={draft.seats}
        onChange={(seats) => onChange({ seats })}
        error={bindField('seats').error}
      />
      {isSingleEvent && options.selectableTickets.length > 1 && (
        <AmountBasisControl basis={draft.basis} onChange={(basis) => onChange({ basis })} />
      )}
      <View className="flex-row gap-3">
        <PriceField
          label={isSingleEvent ? label : `${label} per seat`}
          value={priceText}
          onChangeText={(typedPriceText) => onChange({ typedPriceText })}
          hint={
            isSingleEvent
              ? describeSeatAmounts(readAmountCents(priceText), draft.basis, draft.seats.length)
              : undefined
          }
          autoFocus
          // The selection is asynchronous, so in a blank field it could take the first typed digit.
          selectTextOnFocus={draft.typedPriceText === null && priceText !== ''}
          className="flex-1"
          {...bindField('price')}
        />
        {children}
      </View>
    </>
  );
}
