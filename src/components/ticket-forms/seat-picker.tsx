import type { ReactElement } from 'react';

import { Chip, ChipGroup } from '@/components/ui/chip';
import { FormField } from '@/components/ui/form-field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { AmountBasis } from '@/domain/tickets/seat-amounts';
import { listSeats, type SeatOptions } from '@/domain/tickets/seat-selection';

/** Above this count the chips show only the seat, and scroll in one row. */
const MAX_WRAPPED_SEAT_COUNT = 4;

const BASIS_OPTIONS = [
  { value: 'total', label: 'Total' },
  { value: 'perSeat', label: 'Per seat' },
] as const;

interface SeatPickerProps {
  options: SeatOptions;
  selectedSeats: string[];
  onChange: (selectedSeats: string[]) => void;
  error: string | undefined;
}

export function SeatPicker({
  options,
  selectedSeats,
  onChange,
  error,
}: SeatPickerProps): ReactElement {
  const seats = listSeats(options.selectableTickets);
  const isCompact = seats.length > MAX_WRAPPED_SEAT_COUNT;
  const isAllSelected = selectedSeats.length === seats.length;
  const toggleSeat = (toggledSeat: string): void =>
    onChange(seats.filter((seat) => selectedSeats.includes(seat) !== (seat === toggledSeat)));

  return (
    <FormField
      label={`Seats · ${selectedSeats.length} of ${seats.length}`}
      isLabelHidden={!isCompact}
      hint={options.skipMessage}
      error={error}
      className="gap-0.5"
    >
      <ChipGroup isScrollable={isCompact}>
        {isCompact && (
          <Chip
            label="All"
            accessibilityLabel="All seats"
            isSelected={isAllSelected}
            onPress={() => onChange(isAllSelected ? [] : seats)}
          />
        )}
        {seats.map((seat) => {
          const isSelected = selectedSeats.includes(seat);
          return (
            <Chip
              key={seat}
              label={isCompact ? seat : `Seat ${seat}`}
              accessibilityLabel={`Seat ${seat}`}
              icon={isSelected ? 'checkmark' : undefined}
              isSelected={isSelected}
              onPress={() => toggleSeat(seat)}
            />
          );
        })}
      </ChipGroup>
    </FormField>
  );
}

interface AmountBasisControlProps {
  basis: AmountBasis;
  onChange: (basis: AmountBasis) => void;
}

export function AmountBasisControl({ basis, onChange }: AmountBasisControlProps): ReactElement {
  return (
    <SegmentedControl
      label="Amounts are"
      options={BASIS_OPTIONS}
      value={basis}
      onChange={onChange}
    />
  );
}
