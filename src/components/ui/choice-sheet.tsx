import { RowGroup } from './card';
import type { RowContentProps } from './list-row';
import { OptionRow } from './option-row';
import { openSheet } from './overlay-store';
import { Sheet } from './sheet';

interface Choice<Value> extends RowContentProps {
  value: Value;
}

/** Opens a single-choice list. Resolves to the chosen value, or to undefined when dismissed. */
export function openChoiceSheet<Value extends string | number>(
  title: string,
  choices: readonly Choice<Value>[],
  selectedValue: Value | null,
): Promise<Value | undefined> {
  return openSheet<Value>((close) => (
    <Sheet title={title}>
      <RowGroup>
        {choices.map(({ value, ...contentProps }) => (
          <OptionRow
            key={value}
            {...contentProps}
            isSelected={value === selectedValue}
            onPress={() => close(value)}
          />
        ))}
      </RowGroup>
    </Sheet>
  ));
}
