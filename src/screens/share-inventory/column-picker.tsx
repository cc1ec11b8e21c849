import { type ReactElement, useState } from 'react';

import { Chip, ChipGroup } from '@/components/ui/chip';
import { showToast } from '@/components/ui/overlay-store';
import {
  ALL_COLUMNS,
  AMOUNT_COLUMNS,
  COLUMN_LABELS,
  PRIVATE_COLUMNS,
  REQUIRED_COLUMNS,
  toggleColumn,
} from '@/domain/inventory/columns';
import type { SheetColumn } from '@/domain/inventory/sheet-model';

const MAIN_COLUMNS: SheetColumn[] = [...REQUIRED_COLUMNS, 'seat', 'status', ...AMOUNT_COLUMNS];
const COLLAPSIBLE_COLUMNS = ALL_COLUMNS.filter(
  (column) => !MAIN_COLUMNS.includes(column) && column !== 'buyerNote',
);

interface ColumnPickerProps {
  columns: SheetColumn[];
  onChange: (columns: SheetColumn[]) => void;
}

export function ColumnPicker({ columns, onChange }: ColumnPickerProps): ReactElement {
  // A private column that is on must never be out of sight.
  const [isExpanded, setIsExpanded] = useState(() =>
    columns.some((column) => PRIVATE_COLUMNS.includes(column)),
  );

  const handleToggle = (column: SheetColumn): void => {
    if (REQUIRED_COLUMNS.includes(column)) {
      showToast({ message: 'Date and opponent are always on the sheet.' });
    } else {
      onChange(toggleColumn(columns, column));
    }
  };

  const renderChip = (column: SheetColumn): ReactElement => {
    const label = COLUMN_LABELS[column];
    const isPrivate = PRIVATE_COLUMNS.includes(column);
    return (
      <Chip
        key={column}
        label={label}
        accessibilityLabel={isPrivate ? `${label}, private` : label}
        icon={isPrivate ? 'lock-closed' : undefined}
        isSelected={columns.includes(column)}
        onPress={() => handleToggle(column)}
      />
    );
  };

  return (
    <ChipGroup>
      {MAIN_COLUMNS.map(renderChip)}
      {isExpanded ? (
        COLLAPSIBLE_COLUMNS.map(renderChip)
      ) : (
        <Chip
          role="button"
          label={`${COLLAPSIBLE_COLUMNS.length} more`}
          accessibilityLabel={`${COLLAPSIBLE_COLUMNS.length} more columns`}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {renderChip('buyerNote')}
    </ChipGroup>
  );
}
