import { type ReactElement, useState } from 'react';

import { Chip, ChipGroup } from '@/components/ui/chip';
import { FormField } from '@/components/ui/form-field';
import { TextField } from '@/components/ui/text-field';
import { MAX_TEXT_LENGTH } from '@/domain/limits';
import { NAMED_PLATFORMS, OTHER_PLATFORM } from '@/domain/tickets/platform-fees';

interface PlatformPickerProps {
  platform: string | null;
  onChange: (platform: string | null) => void;
}

/** Tapping the selected chip clears the platform. Other takes an optional name. */
export function PlatformPicker({ platform, onChange }: PlatformPickerProps): ReactElement {
  // Keeps Other selected while the typed name passes through a named platform: `Private group`.
  const [typedName, setTypedName] = useState<string | null>(null);
  const isOther = platform !== null && (typedName !== null || !NAMED_PLATFORMS.includes(platform));
  const selectedChip = isOther ? OTHER_PLATFORM : platform;
  // The row scrolls, so the platform that was already set comes first to be visible.
  const [chips] = useState(() =>
    [...NAMED_PLATFORMS, OTHER_PLATFORM].sort(
      (left, right) => Number(right === selectedChip) - Number(left === selectedChip),
    ),
  );

  return (
    <FormField label="Platform" className="gap-0.5">
      <ChipGroup isScrollable>
        {chips.map((chip) => (
          <Chip
            key={chip}
            role="radio"
            label={chip}
            isSelected={chip === selectedChip}
            onPress={() => {
              setTypedName(null);
              onChange(chip === selectedChip ? null : chip);
            }}
          />
        ))}
      </ChipGroup>
      {isOther && (
        <TextField
          label="Platform name"
          isLabelHidden
          placeholder="Platform name (optional)"
          value={typedName ?? (platform === OTHER_PLATFORM ? '' : platform)}
          onChangeText={(name) => {
            setTypedName(name);
            onChange(name.trim() || OTHER_PLATFORM);
          }}
          maxLength={MAX_TEXT_LENGTH}
          autoCapitalize="words"
          returnKeyType="done"
          className="mt-1"
        />
      )}
    </FormField>
  );
}
