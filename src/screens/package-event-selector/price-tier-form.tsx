import { type ReactElement, useState } from 'react';

import { PriceField } from '@/components/price-fields';
import { Button } from '@/components/ui/button';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { confirmDiscard } from '@/components/ui/confirm-sheet';
import { FormField } from '@/components/ui/form-field';
import { Sheet } from '@/components/ui/sheet';
import { getAmountError } from '@/domain/draft-fields';
import { formatCount } from '@/domain/labels';
import type { EventWithTickets } from '@/domain/models';
import type { PriceGroup } from '@/domain/seasons/package-presets';
import { useFormSubmit } from '@/hooks/use-form-submit';

export interface PriceTier {
  events: EventWithTickets[];
  faceValueText: string;
}

interface PriceTierFormProps {
  generalGroups: PriceGroup[];
  opponentGroups: PriceGroup[];
  onSubmit: (tier: PriceTier) => void;
}

/** Assigns one face value to the union of the chosen groups. */
export function PriceTierForm({
  generalGroups,
  opponentGroups,
  onSubmit,
}: PriceTierFormProps): ReactElement {
  const [amountText, setAmountText] = useState('');
  const [selectedGroups, setSelectedGroups] = useState<PriceGroup[]>([]);
  const { bindField, submitForm } = useFormSubmit({
    amount: getAmountError(amountText, 'Enter the face value of one seat.'),
  });
  const events = [...new Set(selectedGroups.flatMap((group) => group.events))];

  function renderChip(group: PriceGroup): ReactElement {
    const isSelected = selectedGroups.includes(group);
    const otherGroups = selectedGroups.filter((other) => other !== group);
    return (
      <Chip
        key={group.key}
        label={group.label}
        isSelected={isSelected}
        onPress={() => setSelectedGroups(isSelected ? otherGroups : [...otherGroups, group])}
      />
    );
  }

  return (
    <Sheet
      title="Set prices"
      confirmDismiss={amountText === '' ? undefined : confirmDiscard}
      footer={
        <Button
          label={
            events.length === 0
              ? 'Choose the games'
              : `Set for ${formatCount(events.length, 'game')}`
          }
          isDisabled={events.length === 0}
          onPress={() => submitForm(() => onSubmit({ events, faceValueText: amountText }))}
        />
      }
    >
      <PriceField
        label="Face value per seat"
        value={amountText}
        onChangeText={setAmountText}
        {...bindField('amount')}
      />
      <FormField label="For these games">
        <ChipGroup>{generalGroups.map(renderChip)}</ChipGroup>
      </FormField>
      <FormField label="Or by opponent">
        <ChipGroup>{opponentGroups.map(renderChip)}</ChipGroup>
      </FormField>
    </Sheet>
  );
}
