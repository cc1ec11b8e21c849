import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { sumBy } from '@/domain/collections';
import { COLUMN_LABELS } from '@/domain/inventory/columns';
import { getShortOpponent } from '@/domain/inventory/sheet-labels';
import type { InventorySheet } from '@/domain/inventory/sheet-model';
import { listScrollingColumns, type TableColumn } from '@/domain/inventory/table-layout';
import { useIsFirstRender } from '@/hooks/use-is-first-render';

export interface SizedColumn extends TableColumn {
  width: number;
}

export interface TableMetrics {
  /** The width of the fixed column, which holds the date and the opponent. */
  fixedWidth: number;
  dateWidth: number;
  columns: SizedColumn[];
  isWiderThanWindow: boolean;
}

const MAX_FONT_SCALE = 2;
/** Enough to fill the widest phone beside the fixed column. */
const FIRST_RENDER_COLUMN_COUNT = 5;
const DATE_WIDTH = 54;
const MAX_FIXED_WINDOW_FRACTION = 0.54;
const SCREEN_GUTTERS_WIDTH = 32;
const FIXED_CELL_PADDING = 16;
const CELL_PADDING = 12;
const HEADER_CHARACTER_WIDTH = 9.6;
const VALUE_CHARACTER_WIDTH = 7.6;
const STRONG_CHARACTER_WIDTH = 8.2;
const STATUS_PILL_WIDTH = 72;
/** Longer text wraps. */
const MAX_LINE_LENGTH = 32;

/** A header wraps between words. */
function getContentWidth(
  { column, valueLength, totalLength }: TableColumn,
  hasTotalsRow: boolean,
): number {
  if (column === 'status') return STATUS_PILL_WIDTH;
  const headerLength = Math.max(...COLUMN_LABELS[column].split(' ').map((word) => word.length));
  return Math.max(
    headerLength * HEADER_CHARACTER_WIDTH,
    Math.min(valueLength, MAX_LINE_LENGTH) * VALUE_CHARACTER_WIDTH,
    hasTotalsRow ? totalLength * STRONG_CHARACTER_WIDTH : 0,
  );
}

function getOpponentWidth({ events }: InventorySheet): number {
  return Math.max(
    COLUMN_LABELS.opponent.length * HEADER_CHARACTER_WIDTH,
    ...events.map((event) => getShortOpponent(event).length * STRONG_CHARACTER_WIDTH),
  );
}

/** Sizes the columns up front, because the rows of a virtualized list are laid out one by one. */
export function useTableMetrics(sheet: InventorySheet, hasTotalsRow: boolean): TableMetrics {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const metrics = useMemo(() => {
    const scale = Math.min(fontScale, MAX_FONT_SCALE);
    const fixedWidth = Math.min(
      (DATE_WIDTH + getOpponentWidth(sheet)) * scale + FIXED_CELL_PADDING,
      windowWidth * MAX_FIXED_WINDOW_FRACTION,
    );
    const columns = listScrollingColumns(sheet).map((column) => ({
      ...column,
      width: Math.ceil(getContentWidth(column, hasTotalsRow) * scale) + CELL_PADDING,
    }));
    const tableWidth = fixedWidth + sumBy(columns, ({ width }) => width);
    return {
      fixedWidth,
      dateWidth: DATE_WIDTH * scale,
      columns,
      isWiderThanWindow: tableWidth > windowWidth - SCREEN_GUTTERS_WIDTH,
    };
  }, [sheet, hasTotalsRow, fontScale, windowWidth]);

  return useIsFirstRender()
    ? { ...metrics, columns: metrics.columns.slice(0, FIRST_RENDER_COLUMN_COUNT) }
    : metrics;
}
