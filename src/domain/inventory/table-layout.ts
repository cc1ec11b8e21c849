import { formatCents } from '../money';
import { AMOUNT_COLUMNS, REQUIRED_COLUMNS } from './columns';
import { formatValue } from './format-value';
import type { InventorySheet, SheetColumn, SheetEvent, SheetValue } from './sheet-model';

export interface TableColumn {
  column: SheetColumn;
  /** The index of the column's cell in a row. */
  index: number;
  isAmount: boolean;
  totalCents: number | null;
  /** The length of the longest formatted value. */
  valueLength: number;
  totalLength: number;
}

export interface TableRow {
  event: SheetEvent;
  values: SheetValue[];
  isFirstOfEvent: boolean;
}

export const EVENT_DETAIL_COLUMNS: readonly SheetColumn[] = [
  'time',
  'homeAway',
  'venue',
  'section',
  'row',
];

/** Columns whose formatted length does not follow from the stored value's length. */
const FIXED_VALUE_LENGTHS: Partial<Record<SheetColumn, number>> = {
  date: 'May 28'.length,
  saleDate: 'May 28, 2027'.length,
  status: 'Attended'.length,
  attended: 'Yes'.length,
  payoutReceived: 'Yes'.length,
};

export function listTableRows({ events }: InventorySheet): TableRow[] {
  return events.flatMap((event) =>
    event.rows.map((values, index) => ({ event, values, isFirstOfEvent: index === 0 })),
  );
}

/** Formats only the largest amount, because formatting every cell is slow on a large sheet. */
function measureValues({ events, totals }: InventorySheet, index: number): number {
  let textLength = 0;
  let largestCents = 0;
  for (const event of events) {
    for (const row of event.rows) {
      const value = row[index];
      if (typeof value === 'string') textLength = Math.max(textLength, value.length);
      if (typeof value === 'number') largestCents = Math.max(largestCents, Math.abs(value));
    }
  }
  return totals[index] === null ? textLength : formatCents(-largestCents).length;
}

export function listTableColumns(sheet: InventorySheet): TableColumn[] {
  return sheet.columns.map((column, index) => ({
    column,
    totalLength: formatValue(column, sheet.totals[index] ?? null).length,
    index,
    isAmount: AMOUNT_COLUMNS.includes(column),
    totalCents: sheet.totals[index] ?? null,
    valueLength: FIXED_VALUE_LENGTHS[column] ?? measureValues(sheet, index),
  }));
}

export function hasTotals({ totals }: InventorySheet): boolean {
  return totals.some((total) => total !== null);
}

/**
 * Lists the columns that scroll beside the fixed date and opponent. Those that differ by ticket come
 * first, so that a phone shows them without scrolling.
 */
export function listScrollingColumns(sheet: InventorySheet): TableColumn[] {
  const columns = listTableColumns(sheet).filter(
    ({ column }) => !REQUIRED_COLUMNS.includes(column),
  );
  return [
    ...columns.filter(({ column }) => !EVENT_DETAIL_COLUMNS.includes(column)),
    ...columns.filter(({ column }) => EVENT_DETAIL_COLUMNS.includes(column)),
  ];
}
