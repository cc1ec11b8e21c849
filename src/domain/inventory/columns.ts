import type { SheetColumn } from './sheet-model';

/** In display order. The labels are also the CSV headers. */
export const COLUMN_LABELS: Record<SheetColumn, string> = {
  date: 'Date',
  time: 'Time',
  opponent: 'Opponent',
  homeAway: 'Home/Away',
  venue: 'Venue',
  section: 'Section',
  row: 'Row',
  seat: 'Seat',
  status: 'Status',
  faceValue: 'Face value',
  listPrice: 'List price',
  soldPrice: 'Sold price',
  fees: 'Fees',
  profit: 'Profit',
  platform: 'Platform',
  attended: 'Attended',
  saleDate: 'Sale date',
  payoutReceived: 'Payout received',
  recipientName: 'Buyer',
  buyerNote: 'Buyer note',
};

export const ALL_COLUMNS = Object.keys(COLUMN_LABELS) as SheetColumn[];

export const REQUIRED_COLUMNS: readonly SheetColumn[] = ['date', 'opponent'];

export const PRIVATE_COLUMNS: readonly SheetColumn[] = [
  'saleDate',
  'payoutReceived',
  'recipientName',
  'buyerNote',
];

export const AMOUNT_COLUMNS: readonly SheetColumn[] = [
  'faceValue',
  'listPrice',
  'soldPrice',
  'fees',
  'profit',
];

/** The terms of profit = sold price − fees − face value. */
const PROFIT_EQUATION_COLUMNS: readonly SheetColumn[] = [
  'faceValue',
  'soldPrice',
  'fees',
  'profit',
];

/** Shows or hides `toggledColumn`, keeping the display order. A required column stays visible. */
export function toggleColumn(
  columns: readonly SheetColumn[],
  toggledColumn: SheetColumn,
): SheetColumn[] {
  return ALL_COLUMNS.filter(
    (column) =>
      REQUIRED_COLUMNS.includes(column) || columns.includes(column) !== (column === toggledColumn),
  );
}

/** Returns the hidden column that a viewer can calculate from the visible amounts, if any. */
export function findDerivableColumn(columns: readonly SheetColumn[]): SheetColumn | undefined {
  const hiddenColumns = PROFIT_EQUATION_COLUMNS.filter((column) => !columns.includes(column));
  return hiddenColumns.length === 1 ? hiddenColumns[0] : undefined;
}
