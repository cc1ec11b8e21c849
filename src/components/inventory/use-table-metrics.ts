import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { COLUMN_LABELS } from '@/domain/inventory/columns';
import type { InventorySheet } from '@/domain/inventory/sheet-model';
import { listScrollingColumns, type TableColumn } from '@/domain/inventory/table-layout';

export interface SizedColumn extends TableColumn {
  width: number;
}

export interface TableMetrics {
  /** The width of the fixed column, which holds the date and the opponent. */
  fixedWidth: number;
  dateWidth: number;
  columns: SizedColumn[];
}

const MAX_FONT_SCALE = 2;
const DATE_WIDTH = 52;
const FIXED_WIDTH = 164;
const MAX_FIXED_WINDOW_FRACTION = 0.52;
const CELL_PADDING = 16;
const HEADER_CHARACTER_WIDTH = 8.8;
const VALUE_CHARACTER_WIDTH = 7.6;
/** Longer text wraps. */
const MAX_LINE_LENGTH = 32;
/** A status pill's own padding, in characters. */
const PILL_PADDING_LENGTH = 1;

function getContentWidth({ column, valueLength }: TableColumn): number {
  const length = valueLength + (column === 'status' ? PILL_PADDING_LENGTH : 0);
  return Math.max(
    COLUMN_LABELS[column].length * HEADER_CHARACTER_WIDTH,
    Math.min(length, MAX_LINE_LENGTH) * VALUE_CHARACTER_WIDTH,
  );
}

/** Sizes the columns up front, because the rows of a virtualized list are laid out one by one. */
export function useTableMetrics(sheet: InventorySheet): TableMetrics {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  return useMemo(() => {
    const scale = Math.min(fontScale, MAX_FONT_SCALE);
    return {
      fixedWidth: Math.min(FIXED_WIDTH * scale, windowWidth * MAX_FIXED_WINDOW_FRACTION),
      dateWidth: DATE_WIDTH * scale,
      columns: listScrollingColumns(sheet).map((column) => ({
        ...column,
        width: Math.ceil(getContentWidth(column) * scale) + CELL_PADDING,
      })),
    };
  }, [sheet, fontScale, windowWidth]);
}
