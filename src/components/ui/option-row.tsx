import type { ReactElement } from 'react';

import { mergeClassNames } from '@/lib/class-names';

import { CARD_CLASSES } from './card';
import { Icon } from './icon';
import { ROW_CLASSES, RowContent, type RowContentProps } from './list-row';
import { Touchable } from './touchable';

export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  return (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      color={isSelected ? 'primary' : 'muted'}
    />
  );
}

interface OptionRowProps extends RowContentProps {
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  /** Draws the option as a card of its own instead of a row of a `RowGroup`. */
  isCard?: boolean;
}

export function OptionRow({
  isSelected,
  onPress,
  role = 'radio',
  isCard = false,
  ...contentProps
}: OptionRowProps): ReactElement {
  return (
    <Touchable
      role={role}
      label={[contentProps.title, contentProps.subtitle].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={mergeClassNames(
        ROW_CLASSES,
        isCard && CARD_CLASSES,
        // The padding shrinks by the added border width, so that the content does not move.
        isCard && isSelected && 'border-2 border-primary px-[13px] py-[11px]',
      )}
    >
      <RowContent {...contentProps} />
      <SelectionMark isSelected={isSelected} />
    </Touchable>
  );
}
